// A plain reducer: Immer would deep-freeze every line of a quote on each edit.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Entities } from '../../domain/records/entityRecord';
import { databaseLoaded, transactionCommitted } from '../actions';

export type OpenDocumentType = 'quote' | 'invoice';

export type DocumentLoadResult<Type extends OpenDocumentType> =
  { status: 'loaded'; document: Entities[Type] } | { status: 'missing' | 'unreadable' };

/** The documents opened since launch, by id. */
type DocumentsState = {
  [Type in OpenDocumentType]: Record<string, DocumentLoadResult<Type> | undefined>;
};

interface DocumentUpdate {
  entityType: OpenDocumentType;
  id: string;
  result: DocumentLoadResult<OpenDocumentType>;
}

export const documentLoaded = createAction<DocumentUpdate>('documents/loaded');

const EMPTY_STATE: DocumentsState = { quote: {}, invoice: {} };

function setDocument(
  state: DocumentsState,
  { entityType, id, result }: DocumentUpdate,
): DocumentsState {
  return { ...state, [entityType]: { ...state[entityType], [id]: result } };
}

export function documentsReducer(
  state: DocumentsState = EMPTY_STATE,
  action: UnknownAction,
): DocumentsState {
  if (databaseLoaded.match(action)) {
    return EMPTY_STATE;
  }
  if (documentLoaded.match(action)) {
    return setDocument(state, action.payload);
  }
  if (!transactionCommitted.match(action)) {
    return state;
  }
  let nextState = state;
  for (const { record, entry } of action.payload.changes) {
    if (record?.entityType !== 'quote' && record?.entityType !== 'invoice') {
      continue;
    }
    const { entityType, id, deleted, data } = record;
    const isLocalEdit = entry.syncedGeneration === undefined;
    if (isLocalEdit || state[entityType][id]) {
      nextState = setDocument(nextState, {
        entityType,
        id,
        result: deleted ? { status: 'missing' } : { status: 'loaded', document: data },
      });
    }
  }
  return nextState;
}
