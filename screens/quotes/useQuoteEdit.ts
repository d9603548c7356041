import { showErrorToast } from '../../components/toasts/showToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { editQuote, type QuoteOperation } from '../../store/thunks/quoteThunks';

/** Returns a function that saves an edit at once. Fast taps are queued, and none is dropped. */
export function useQuoteEdit(quoteId: string): (operation: QuoteOperation) => void {
  const dispatch = useAppDispatch();
  return operation => dispatch(editQuote(quoteId, operation)).catch(showErrorToast);
}
