import { showToast } from '../../components/toasts/showToast';
import type { DocumentLine, TierName } from '../../domain/entities/documentParts';
import { addLines, removeLine } from '../../domain/quotes/quoteEdits';
import { type Action, useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { editQuote } from '../../store/thunks/quoteThunks';

/** Removes a line without asking, and offers Undo. */
export function useLineRemoval(quoteId: string, tierName: TierName): Action<[DocumentLine]> {
  const dispatch = useAppDispatch();
  return useAction(async (line: DocumentLine) => {
    await dispatch(editQuote(quoteId, quote => removeLine(quote, tierName, line.id)));
    showToast(t('quotes.lineRemoved'), {
      onUndo: () => dispatch(editQuote(quoteId, quote => addLines(quote, tierName, [line]))),
    });
  });
}
