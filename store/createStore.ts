import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../database/database';
import type { DatabaseEvent } from '../database/types';
import { mapEntityTypes } from '../domain/records/envelope';
import type { Services } from '../services/createServices';
import { databaseLoaded, type SummaryLists, transactionCommitted } from './actions';
import { appReducer, syncStatusChanged, unreadableCountChanged } from './slices/appSlice';
import { documentsReducer } from './slices/documentsSlice';
import { summariesReducer } from './slices/summariesSlice';

const rootReducer = combineReducers({
  app: appReducer,
  summaries: summariesReducer,
  documents: documentsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkServices extends Services {
  /** Resolves after the first later action that makes `predicate` true. */
  waitForState(predicate: (state: RootState) => boolean): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function convertEventToAction(event: DatabaseEvent, database: Database): UnknownAction {
  switch (event.type) {
    case 'loaded': {
      const summaries = mapEntityTypes(entityType => database.index.getSummaries(entityType));
      return databaseLoaded({
        summaries: summaries as SummaryLists,
        deviceState: database.deviceState,
      });
    }
    case 'committed':
      return transactionCommitted(event);
    case 'unreadableCountChanged':
      return unreadableCountChanged(event.unreadableCount);
  }
}

/** Creates a store that mirrors what the database has saved. */
export function createStore(services: Services): AppStore {
  const extraArgument: ThunkServices = {
    ...services,
    waitForState: predicate =>
      new Promise(resolve => {
        const unsubscribe = store.subscribe(() => {
          if (predicate(store.getState())) {
            unsubscribe();
            resolve();
          }
        });
      }),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state after each action, which takes seconds with years of data.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.database.subscribe(event =>
    store.dispatch(convertEventToAction(event, services.database)),
  );
  services.syncEngine.subscribe(status => store.dispatch(syncStatusChanged(status)));
  return store;
}
