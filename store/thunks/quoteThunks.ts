import type { TierName } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import type { Settings } from '../../domain/entities/shop';
import { ValidationError } from '../../domain/errors';
import { createTaskLine } from '../../domain/quotes/lines';
import { createDraftQuote, createDuplicateQuote } from '../../domain/quotes/quoteCreation';
import { addLines } from '../../domain/quotes/quoteEdits';
import type { AppThunk } from '../createStore';
import { selectSettings, selectShopRates } from '../selectors/shopSelectors';
import { selectTasksById } from '../selectors/taskSelectors';
import { applyQuoteEdit, getCustomer, insertQuote } from './quoteOperations';
import { runUserEdit } from './userEdit';

const MAX_RECENT_TASKS = 8;

export type QuoteOperation = (quote: Quote, settings: Settings) => Quote;

/** The line's id is fixed when the task is picked, so that a repeated dispatch adds it once. */
export interface TaskSelection {
  taskId: string;
  lineId: string;
}

export function createQuote(quoteId: string, customerId: string): AppThunk {
  return runUserEdit(context =>
    insertQuote(context, quoteId, identity =>
      createDraftQuote(identity, getCustomer(context, customerId), selectSettings(context.state)),
    ),
  );
}

export function duplicateQuote(sourceQuoteId: string, newQuoteId: string): AppThunk {
  return runUserEdit(async context => {
    const source = await context.transaction.getEntity('quote', sourceQuoteId);
    await insertQuote(context, newQuoteId, identity =>
      createDuplicateQuote(identity, source, selectSettings(context.state)),
    );
  });
}

/** Applies `operation` to the quote as it is stored when the transaction runs. */
export function editQuote(quoteId: string, operation: QuoteOperation): AppThunk {
  return runUserEdit(context =>
    applyQuoteEdit(context, quoteId, quote => operation(quote, selectSettings(context.state))),
  );
}

export function addTasksToTier(
  quoteId: string,
  tierName: TierName,
  selections: TaskSelection[],
): AppThunk {
  return runUserEdit(async context => {
    const { transaction, state } = context;
    const lines = selections.flatMap(({ taskId, lineId }) => {
      const task = selectTasksById(state).get(taskId);
      return task ? [createTaskLine(lineId, task, selectShopRates(state))] : [];
    });
    await applyQuoteEdit(context, quoteId, quote => addLines(quote, tierName, lines));
    const recentTaskIds = new Set([
      ...selections.map(({ taskId }) => taskId),
      ...transaction.deviceState.recentTaskIds,
    ]);
    transaction.updateDeviceState({ recentTaskIds: [...recentTaskIds].slice(0, MAX_RECENT_TASKS) });
  });
}

export function deleteDraftQuote(quoteId: string): AppThunk {
  return runUserEdit(async ({ transaction }) => {
    const { status } = await transaction.getEntity('quote', quoteId);
    if (status !== 'draft') {
      throw new ValidationError('quoteNotDraft', `status must be draft, received ${status}`);
    }
    await transaction.deleteEntity('quote', quoteId);
  });
}
