import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** The time of the current render. The component renders again when the date changes. */
export function useCurrentTime(): Date {
  useAppSelector(state => state.app.currentDate);
  return useServices().adapters.clock.getNow();
}
