import { Database } from '../database/database';
import { createSerialQueue, type SerialQueue } from '../database/serialQueue';
import { type ApiClient, createApiClient } from './sync/apiClient';
import { SyncEngine } from './sync/syncEngine';
import type { ServiceContext } from './types';

/** The long-lived objects of one running app. */
export interface Services extends ServiceContext {
  api: ApiClient;
  syncEngine: SyncEngine;
  /** The PDF library fails or hangs when two calls overlap. */
  enqueuePdfJob: SerialQueue;
}

export function createServices(adapters: ServiceContext['adapters']): Services {
  const database = new Database(adapters);
  const api = createApiClient(adapters);
  const syncEngine = new SyncEngine({ adapters, database }, api);
  return { adapters, database, api, syncEngine, enqueuePdfJob: createSerialQueue() };
}
