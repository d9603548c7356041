import type { EntityRecord } from '../domain/records/entityRecord';
import { buildSummary } from '../domain/records/summaries';
import type { IndexEntry } from './types';

/** Small enough that a page of the largest possible summaries stays below 2 MB. */
const ENTRIES_PER_PAGE = 64;

export function createIndexEntry(record: EntityRecord, syncedGeneration?: number): IndexEntry {
  return {
    summary: buildSummary(record.entityType, record.data),
    deleted: record.deleted || undefined,
    syncedGeneration,
  };
}

/**
 * The index entries of one entity type, in insertion order. They are stored in pages, so that
 * startup reads a few hundred keys instead of one per record, and an edit rewrites one page.
 */
export class EntityIndex {
  readonly entries: IndexEntry[];
  private positionsById?: Map<string, number>;

  constructor(entries: IndexEntry[] = []) {
    this.entries = entries;
  }

  get pageCount(): number {
    return Math.ceil(this.entries.length / ENTRIES_PER_PAGE);
  }

  getEntry(id: string): IndexEntry | undefined {
    const position = this.getPositions().get(id);
    return position === undefined ? undefined : this.entries[position];
  }

  getPage(pageIndex: number): IndexEntry[] {
    return this.entries.slice(pageIndex * ENTRIES_PER_PAGE, (pageIndex + 1) * ENTRIES_PER_PAGE);
  }

  /** Returns, by page index, the pages as they will be after `setEntry` of each entry. */
  buildChangedPages(changedEntries: IndexEntry[]): Map<number, IndexEntry[]> {
    const pages = new Map<number, IndexEntry[]>();
    let nextPosition = this.entries.length;
    for (const entry of changedEntries) {
      const position = this.getPositions().get(entry.summary.id) ?? nextPosition++;
      const pageIndex = Math.floor(position / ENTRIES_PER_PAGE);
      const page = pages.get(pageIndex) ?? this.getPage(pageIndex);
      page[position % ENTRIES_PER_PAGE] = entry;
      pages.set(pageIndex, page);
    }
    return pages;
  }

  setEntry(entry: IndexEntry): void {
    const position = this.getPositions().get(entry.summary.id) ?? this.entries.length;
    this.getPositions().set(entry.summary.id, position);
    this.entries[position] = entry;
  }

  /** Built on first use, because startup does not need it. */
  private getPositions(): Map<string, number> {
    if (!this.positionsById) {
      const positionsById = new Map<string, number>();
      this.entries.forEach((entry, position) => positionsById.set(entry.summary.id, position));
      this.positionsById = positionsById;
    }
    return this.positionsById;
  }
}
