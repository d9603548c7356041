import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/dates';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../../domain/deviceState';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '../../services/sync/syncEngine';
import { databaseLoaded, transactionCommitted } from '../actions';

interface AppSliceState {
  deviceState: DeviceState;
  syncStatus: SyncStatus;
  unreadableRecordCount: number;
  /** True while an edit waits for the user to subscribe or to close the paywall. */
  isPaywallRequested: boolean;
  /** Changes at midnight, so that text such as "7 days left" is computed again. */
  currentDate?: LocalDate;
}

const initialState: AppSliceState = {
  deviceState: INITIAL_DEVICE_STATE,
  syncStatus: INITIAL_SYNC_STATUS,
  unreadableRecordCount: 0,
  isPaywallRequested: false,
};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<SyncStatus>) {
      state.syncStatus = action.payload;
    },
    unreadableCountChanged(state, action: PayloadAction<number>) {
      state.unreadableRecordCount = action.payload;
    },
    dateObserved(state, action: PayloadAction<LocalDate>) {
      state.currentDate = action.payload;
    },
    paywallRequested(state) {
      state.isPaywallRequested = true;
    },
    paywallClosed(state) {
      state.isPaywallRequested = false;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(databaseLoaded, transactionCommitted), (state, action) => {
      state.deviceState = action.payload.deviceState;
    }),
});

export const {
  syncStatusChanged,
  dateObserved,
  unreadableCountChanged,
  paywallRequested,
  paywallClosed,
} = appSlice.actions;
export const appReducer = appSlice.reducer;
