import type { Transaction } from '../../database/transaction';
import { AppError } from '../../domain/errors';
import type { AppThunk, RootState, ThunkServices } from '../createStore';
import { selectIsReadOnly } from '../selectors/appSelectors';
import { paywallRequested } from '../slices/appSlice';

export class ReadOnlyError extends AppError<'readOnly'> {}

export interface EditContext {
  transaction: Transaction;
  /** Mirrors every transaction before this one. */
  state: RootState;
  adapters: ThunkServices['adapters'];
  now: Date;
}

/** In read-only mode, opens the paywall and resolves to whether the user subscribed. */
export function requestWriteAccess(): AppThunk<boolean> {
  return async (dispatch, getState, { waitForState }) => {
    if (selectIsReadOnly(getState())) {
      dispatch(paywallRequested());
      await waitForState(state => !state.app.isPaywallRequested);
    }
    return !selectIsReadOnly(getState());
  };
}

/** The write path of every user edit: one read-only check, then one transaction. */
export function runUserEdit<Result>(
  edit: (context: EditContext) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, getState, { adapters, database }) => {
    if (!(await dispatch(requestWriteAccess()))) {
      throw new ReadOnlyError('readOnly', 'user edits need an active entitlement');
    }
    return database.runTransaction(transaction =>
      edit({ transaction, state: getState(), adapters, now: adapters.clock.getNow() }),
    );
  };
}
