import { RECORDS_PER_BATCH } from '../../constants/batching';
import { splitIntoBatches } from '../../domain/collections';
import type { Task } from '../../domain/entities/task';
import { FileError } from '../../domain/errors';
import { applyRowToTask } from '../../domain/priceBook/importPlan';
import type { ImportChange } from '../../services/priceBookFiles';
import type { ProgressListener } from '../../services/types';
import type { AppThunk } from '../createStore';
import { selectShopRates } from '../selectors/shopSelectors';
import { ReadOnlyError, runUserEdit } from './userEdit';

export type TaskFields = Omit<Task, 'id' | 'isStarter'>;

export function createTask(id: string, fields: TaskFields): AppThunk {
  return runUserEdit(({ transaction }) =>
    transaction.saveEntity('task', { ...fields, id, isStarter: false }),
  );
}

export function updateTask(id: string, changes: Partial<TaskFields>): AppThunk {
  return updateTasks([id], changes);
}

function updateTasks(ids: string[], changes: Partial<TaskFields>): AppThunk {
  return runUserEdit(async ({ transaction }) => {
    await transaction.preloadRecords(ids.map(id => ({ entityType: 'task', id })));
    for (const id of ids) {
      await transaction.saveEntity('task', {
        ...(await transaction.getEntity('task', id)),
        ...changes,
      });
    }
  });
}

export function deleteTask(id: string): AppThunk {
  return runUserEdit(({ transaction }) => transaction.deleteEntity('task', id));
}

/** Removes the tasks' overrides, so that their prices are computed again. */
export function resetTaskPrices(ids: string[]): AppThunk {
  return async dispatch => {
    for (const idBatch of splitIntoBatches(ids, RECORDS_PER_BATCH)) {
      await dispatch(updateTasks(idBatch, { overridePriceCents: undefined }));
    }
  };
}

function importBatch(changes: ImportChange[]): AppThunk {
  return runUserEdit(async ({ transaction, state }) => {
    await transaction.preloadRecords(
      changes.map(({ task }) => ({ entityType: 'task', id: task.id })),
    );
    for (const { row, task } of changes) {
      // Sync may have changed the task since the preview, so the row is applied to what is stored.
      const record = await transaction.getRecord('task', task.id);
      await transaction.saveEntity(
        'task',
        record ? applyRowToTask(record.data, row, selectShopRates(state)) : task,
      );
    }
  });
}

/** Saves in batches. After a failure, importing the file again saves the remaining rows. */
export function importTasks(changes: ImportChange[], onProgress: ProgressListener): AppThunk {
  return async dispatch => {
    let savedCount = 0;
    try {
      for (const batch of splitIntoBatches(changes, RECORDS_PER_BATCH)) {
        await dispatch(importBatch(batch));
        savedCount += batch.length;
        onProgress(savedCount / changes.length);
      }
    } catch (error) {
      if (error instanceof ReadOnlyError && savedCount === 0) {
        throw error;
      }
      const params = { savedCount, totalCount: changes.length };
      throw new FileError(
        'importInterrupted',
        `import stopped after ${savedCount} rows: ${error}`,
        params,
      );
    }
  };
}
