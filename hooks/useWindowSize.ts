import { useWindowDimensions } from 'react-native';
import { MULTI_PANE_MIN_WIDTH, SHORT_WINDOW_MAX_HEIGHT } from '../styles/dimensions';

export interface WindowSize {
  isMultiPane: boolean;
  isLandscape: boolean;
  isShort: boolean;
}

export function useWindowSize(): WindowSize {
  const { width, height } = useWindowDimensions();
  return {
    isMultiPane: width >= MULTI_PANE_MIN_WIDTH,
    isLandscape: width > height,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
  };
}
