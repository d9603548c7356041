import type { Adapters } from '../adapters/types';
import type { Database } from '../database/database';

export interface ServiceContext {
  adapters: Omit<Adapters, 'components'>;
  database: Database;
}

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
