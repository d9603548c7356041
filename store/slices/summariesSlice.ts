// A plain reducer: Immer would proxy and freeze tens of thousands of summaries.
import type { UnknownAction } from '@reduxjs/toolkit';
import type { RecordChange } from '../../database/types';
import { compareStrings } from '../../domain/collections';
import { type EntityType, mapEntityTypes } from '../../domain/records/envelope';
import type { Summaries } from '../../domain/records/summaries';
import { databaseLoaded, type SummaryLists, transactionCommitted } from '../actions';

type Summary = Summaries[EntityType];
type DocumentSummary = Summaries['quote' | 'invoice'];

const EMPTY_LISTS: SummaryLists = mapEntityTypes(() => []);

function compareNewestFirst(left: DocumentSummary, right: DocumentSummary): number {
  return (
    compareStrings(right.createdAt, left.createdAt) || compareStrings(right.number, left.number)
  );
}

function findSortedPosition(list: DocumentSummary[], summary: DocumentSummary): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareNewestFirst(list[middle], summary) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The store and the database share summary objects, so the previous one is found by identity. */
function applyChange(list: Summary[], { entityType, previousEntry, entry }: RecordChange): void {
  const previousPosition = previousEntry ? list.indexOf(previousEntry.summary) : -1;
  if (previousPosition !== -1) {
    list.splice(previousPosition, 1);
  }
  if (entry.deleted) {
    return;
  }
  if (entityType === 'quote' || entityType === 'invoice') {
    list.splice(
      findSortedPosition(list as DocumentSummary[], entry.summary as DocumentSummary),
      0,
      entry.summary,
    );
  } else {
    list.splice(previousPosition === -1 ? list.length : previousPosition, 0, entry.summary);
  }
}

function applyChanges(state: SummaryLists, changes: RecordChange[]): SummaryLists {
  const changedLists: Partial<Record<EntityType, Summary[]>> = {};
  for (const change of changes) {
    const list = changedLists[change.entityType] ?? state[change.entityType].slice();
    applyChange(list, change);
    changedLists[change.entityType] = list;
  }
  return { ...state, ...changedLists } as SummaryLists;
}

/** Live summaries. Quotes and invoices stay sorted newest first; the rest are in creation order. */
export function summariesReducer(
  state: SummaryLists = EMPTY_LISTS,
  action: UnknownAction,
): SummaryLists {
  if (databaseLoaded.match(action)) {
    const { summaries } = action.payload;
    return {
      ...summaries,
      quote: summaries.quote.slice().sort(compareNewestFirst),
      invoice: summaries.invoice.slice().sort(compareNewestFirst),
    };
  }
  if (transactionCommitted.match(action)) {
    const changes = action.payload.changes.filter(change => change.record);
    return changes.length > 0 ? applyChanges(state, changes) : state;
  }
  return state;
}
