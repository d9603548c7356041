import { z } from 'zod';
import type { KeyValueStorage } from '../adapters/types';
import { tryParseJson } from '../domain/json';
import { type EntityRecord, tryParseRecord } from '../domain/records/entityRecord';
import { ENTITY_TYPES, type EntityType, mapEntityTypes } from '../domain/records/envelope';
import { type Summaries, SUMMARY_VERSION } from '../domain/records/summaries';
import { EntityIndex } from './entityIndex';
import { readValues } from './storageAccess';
import { getIndexPageKey, getManifestKey, getRecordStorageKey } from './storageKeys';
import type { IndexEntry, IndexUpdate } from './types';

/** An index of another summary version fails this schema, and is rebuilt. */
export const manifestSchema = z.object({
  summaryVersion: z.literal(SUMMARY_VERSION),
  pageCounts: z.record(z.enum(ENTITY_TYPES), z.int().min(0)),
  unreadableKeys: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

/** One complete set of records under one key prefix, with its in-memory index. */
export class Dataset {
  readonly id: number;
  readonly indexes = mapEntityTypes(() => new EntityIndex());
  /** The storage keys of records that failed to parse or validate. */
  readonly unreadableKeys = new Set<string>();
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage, id: number) {
    this.storage = storage;
    this.id = id;
  }

  getStorageKey(entityType: EntityType, id: string): string {
    return getRecordStorageKey(this.id, entityType, id);
  }

  /** Includes tombstones. */
  getIndexEntries<Type extends EntityType>(entityType: Type): readonly IndexEntry<Type>[] {
    return this.indexes[entityType].entries as IndexEntry<Type>[];
  }

  /** Excludes tombstones. */
  getSummaries<Type extends EntityType>(entityType: Type): Summaries[Type][] {
    return this.getIndexEntries(entityType)
      .filter(entry => !entry.deleted)
      .map(entry => entry.summary);
  }

  /** True for a tombstone and for an unreadable record too. */
  hasRecord(entityType: EntityType, id: string): boolean {
    return (
      this.indexes[entityType].getEntry(id) !== undefined ||
      this.unreadableKeys.has(this.getStorageKey(entityType, id))
    );
  }

  /** Returns the records that exist and are valid. The invalid ones join `unreadableKeys`. */
  async readRecords<Type extends EntityType>(
    entityType: Type,
    ids: string[],
  ): Promise<EntityRecord<Type>[]> {
    const keys = ids.map(id => this.getStorageKey(entityType, id));
    const values = await readValues(this.storage, keys);
    return values.flatMap((value, index) => {
      const record = tryParseRecord(tryParseJson(value));
      if (record?.entityType === entityType && record.id === ids[index]) {
        return [record as EntityRecord<Type>];
      }
      if (value !== null || this.hasRecord(entityType, ids[index])) {
        this.unreadableKeys.add(keys[index]);
      }
      return [];
    });
  }

  /** Returns the index pages and manifest that must be stored together with `updates`. */
  serializeIndexUpdates(updates: IndexUpdate[], repairedKeys: string[]): Record<string, string> {
    const storageEntries: Record<string, string> = {};
    const pageCounts = this.getPageCounts();
    let hasNewPage = false;
    for (const entityType of new Set(updates.map(update => update.entityType))) {
      const entries = updates
        .filter(update => update.entityType === entityType)
        .map(update => update.entry);
      this.indexes[entityType].buildChangedPages(entries).forEach((page, pageIndex) => {
        storageEntries[getIndexPageKey(this.id, entityType, pageIndex)] = JSON.stringify(page);
        if (pageIndex >= pageCounts[entityType]) {
          pageCounts[entityType] = pageIndex + 1;
          hasNewPage = true;
        }
      });
    }
    if (hasNewPage || repairedKeys.length > 0) {
      storageEntries[getManifestKey(this.id)] = this.serializeManifest(pageCounts, repairedKeys);
    }
    return storageEntries;
  }

  serializeManifest(
    pageCounts: Manifest['pageCounts'] = this.getPageCounts(),
    repairedKeys: string[] = [],
  ): string {
    const unreadableKeys = [...this.unreadableKeys].filter(key => !repairedKeys.includes(key));
    const manifest: Manifest = { summaryVersion: SUMMARY_VERSION, pageCounts, unreadableKeys };
    return JSON.stringify(manifest);
  }

  private getPageCounts(): Manifest['pageCounts'] {
    return mapEntityTypes(entityType => this.indexes[entityType].pageCount);
  }
}

export type DatasetReader = Pick<
  Dataset,
  'getIndexEntries' | 'getSummaries' | 'hasRecord' | 'readRecords'
>;
