import { removeOldExports } from '../../services/exportFiles';
import { seedStarterData } from '../../services/starterData';
import type { AppThunk } from '../createStore';
import { documentLoaded, type OpenDocumentType } from '../slices/documentsSlice';

/** Rejects only when the stored data cannot be read. */
export function startApp(): AppThunk {
  return async (_dispatch, _getState, { adapters, database, syncEngine }) => {
    await database.open();
    // A full disk or a locked keychain must not keep users from their data. The next launch retries.
    const optionalSteps = [
      seedStarterData(database),
      syncEngine.resumeSession(),
      removeOldExports(adapters.fileSystem),
    ];
    await Promise.all(
      optionalSteps.map(step => step.catch(error => console.warn('A startup step failed', error))),
    );
  };
}

export function loadDocument(entityType: OpenDocumentType, id: string): AppThunk {
  return (dispatch, _getState, { database }) =>
    // Dispatching inside the snapshot keeps a later edit from being replaced by this read.
    database.readSnapshot(async reader => {
      const [record] = await reader.readRecords(entityType, [id]);
      if (record && !record.deleted) {
        dispatch(
          documentLoaded({ entityType, id, result: { status: 'loaded', document: record.data } }),
        );
      } else {
        const status = !record && reader.hasRecord(entityType, id) ? 'unreadable' : 'missing';
        dispatch(documentLoaded({ entityType, id, result: { status } }));
      }
    });
}
