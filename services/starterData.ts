import { RECORDS_PER_BATCH } from '../constants/batching';
import type { Database } from '../database/database';
import { splitIntoBatches } from '../domain/collections';
import type { Entities } from '../domain/records/entityRecord';
import { EPOCH_TIMESTAMP } from '../domain/records/envelope';
import { STARTER_TASKS } from '../domain/starterTasks';
import { STARTER_TEMPLATES } from '../domain/starterTemplates';

async function seedEntities<Type extends 'task' | 'quoteTemplate'>(
  database: Database,
  entityType: Type,
  entities: Entities[Type][],
): Promise<void> {
  for (const batch of splitIntoBatches(entities, RECORDS_PER_BATCH)) {
    await database.runTransaction(transaction => {
      batch
        .filter(entity => !transaction.committed.hasRecord(entityType, entity.id))
        .forEach(entity => transaction.putEntity(entityType, entity, EPOCH_TIMESTAMP));
    });
  }
}

/** Adds the starter tasks and templates that have neither a record nor a tombstone. */
export async function seedStarterData(database: Database): Promise<void> {
  await seedEntities(database, 'task', STARTER_TASKS);
  await seedEntities(database, 'quoteTemplate', STARTER_TEMPLATES);
}
