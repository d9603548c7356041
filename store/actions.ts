import { createAction } from '@reduxjs/toolkit';
import type { RecordChange } from '../database/types';
import type { DeviceState } from '../domain/deviceState';
import type { EntityType } from '../domain/records/envelope';
import type { Summaries } from '../domain/records/summaries';

export type SummaryLists = { [Type in EntityType]: readonly Summaries[Type][] };

/** The database was opened or restored. */
export const databaseLoaded = createAction<{ summaries: SummaryLists; deviceState: DeviceState }>(
  'database/loaded',
);

/** One transaction was stored. */
export const transactionCommitted = createAction<{
  changes: RecordChange[];
  deviceState: DeviceState;
}>('database/committed');
