import { requestWriteAccess } from '../store/thunks/userEdit';
import { useAction } from './useAction';
import { useAppDispatch } from './useAppStore';

/**
 * Returns a function that runs `startEdit` once editing is allowed. The write path enforces
 * read-only mode anyway; this shows the paywall before a form instead of after it.
 */
export function useWriteAccess(): (startEdit: () => void) => void {
  const dispatch = useAppDispatch();
  return useAction(async (startEdit: () => void) => {
    if (await dispatch(requestWriteAccess())) {
      startEdit();
    }
  }).run;
}
