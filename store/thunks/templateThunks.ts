import { ValidationError } from '../../domain/errors';
import {
  createTemplateFromQuote,
  fillQuoteFromTemplate,
  hasDeletedTasks,
} from '../../domain/quotes/templates';
import { getOfferedTierNames } from '../../domain/quotes/tierPricing';
import type { AppThunk } from '../createStore';
import { selectSettings, selectShopRates } from '../selectors/shopSelectors';
import { selectTasksById } from '../selectors/taskSelectors';
import { applyQuoteEdit } from './quoteOperations';
import { runUserEdit } from './userEdit';

/** Fills an empty quote. `hasOmittedTasks` is true when the template names a deleted task. */
export function applyTemplate(
  quoteId: string,
  templateId: string,
): AppThunk<{ hasOmittedTasks: boolean }> {
  return runUserEdit(async context => {
    const { transaction, state, adapters } = context;
    const template = await transaction.getEntity('quoteTemplate', templateId);
    const tasksById = selectTasksById(state);
    await applyQuoteEdit(context, quoteId, quote => {
      if (getOfferedTierNames(quote).length > 0) {
        throw new ValidationError(
          'quoteChanged',
          `quote ${quoteId} must be empty to take a template`,
        );
      }
      return fillQuoteFromTemplate(quote, template, {
        tasksById,
        rates: selectShopRates(state),
        settings: selectSettings(state),
        generateId: adapters.generateId,
      });
    });
    return { hasOmittedTasks: hasDeletedTasks(template, tasksById) };
  });
}

export function saveQuoteAsTemplate(quoteId: string, templateId: string, name: string): AppThunk {
  return runUserEdit(async ({ transaction }) => {
    const quote = await transaction.getEntity('quote', quoteId);
    await transaction.saveEntity('quoteTemplate', createTemplateFromQuote(templateId, name, quote));
  });
}

export function renameTemplate(templateId: string, name: string): AppThunk {
  return runUserEdit(async ({ transaction }) => {
    await transaction.saveEntity('quoteTemplate', {
      ...(await transaction.getEntity('quoteTemplate', templateId)),
      name,
    });
  });
}

export function deleteTemplate(templateId: string): AppThunk {
  return runUserEdit(({ transaction }) => transaction.deleteEntity('quoteTemplate', templateId));
}
