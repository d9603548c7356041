import type { ServiceContext } from '../types';
import type { ApiClient } from './apiClient';

/** What the push and pull phases of one sync share. */
export interface SyncRun extends ServiceContext {
  api: ApiClient;
  token: string;
  generation: number;
  /** True after a sign-out, an account change or a restore. Responses are then discarded. */
  isStale(): boolean;
  onRecordsTransferred(recordCount: number): void;
}
