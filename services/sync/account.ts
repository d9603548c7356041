import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../domain/errors';
import { EPOCH_TIMESTAMP } from '../../domain/records/envelope';
import { getNextTimestamp } from '../../domain/records/versionOrder';
import type { VerifyResponse } from '../../domain/sync/protocol';
import { resetSyncProgress } from '../../domain/sync/syncState';
import type { Services } from '../createServices';

const SINGLETON_TYPES = ['businessProfile', 'rateInputs', 'settings'] as const;

export interface VerifiedAccount extends VerifyResponse {
  email: string;
}

/** Whose rates, settings and business profile apply after joining an account. */
export type SingletonSource = 'device' | 'account';

export interface SignInPlan {
  /** True when the data on the device last synced with a different account. */
  needsAccountChangeConfirmation: boolean;
  /** Undefined when the user must choose. */
  singletonSource?: SingletonSource;
}

export function planSignIn({ database }: Services, account: VerifiedAccount): SignInPlan {
  const { userId } = database.deviceState.sync;
  const needsAccountChangeConfirmation = userId !== undefined && userId !== account.userId;
  if (account.isNewUser || userId === account.userId) {
    return { needsAccountChangeConfirmation, singletonSource: 'device' };
  }
  // Without quotes the device is new, and its wizard answers must not reprice the shop.
  const hasQuotes = database.index.getSummaries('quote').length > 0;
  return { needsAccountChangeConfirmation, singletonSource: hasQuotes ? undefined : 'account' };
}

/** Gives the device's singletons a version that wins against the account's, or one that loses. */
async function setSingletonVersions(
  transaction: Transaction,
  source: SingletonSource,
  now: Date,
): Promise<void> {
  for (const entityType of SINGLETON_TYPES) {
    for (const entity of transaction.committed.getSummaries(entityType)) {
      const record = await transaction.getRecord(entityType, entity.id);
      transaction.putEntity(
        entityType,
        entity,
        source === 'device' ? getNextTimestamp(now, record?.updatedAt) : EPOCH_TIMESTAMP,
      );
    }
  }
}

export async function completeSignIn(
  services: Services,
  account: VerifiedAccount,
  singletonSource: SingletonSource,
): Promise<void> {
  const { adapters, database, syncEngine } = services;
  // An earlier token must be gone before the sync state names another account.
  await syncEngine.endSession();
  await database.runTransaction(async transaction => {
    if (transaction.deviceState.sync.userId !== account.userId) {
      transaction.updateSyncState(resetSyncProgress(transaction.deviceState.sync));
      await setSingletonVersions(transaction, singletonSource, adapters.clock.getNow());
    }
    transaction.updateSyncState({ isSignedIn: true, userId: account.userId, email: account.email });
  });
  await syncEngine.startSession(account.token);
}

/** Does not wait for the server. A token that it fails to revoke expires unused. */
function revokeToken({ api }: Services, token: string): void {
  api.deleteSession(token).catch(() => undefined);
}

/** Works offline, and keeps all local data. */
export async function signOut(services: Services): Promise<void> {
  const { database, syncEngine } = services;
  const { token } = syncEngine;
  await database.runTransaction(transaction => transaction.updateSyncState({ isSignedIn: false }));
  await syncEngine.endSession();
  if (token !== null) {
    revokeToken(services, token);
  }
}

/** Deletes the user and every record on the server. Keeps all local data. */
export async function deleteAccount({ api, database, syncEngine }: Services): Promise<void> {
  if (syncEngine.token === null) {
    throw new ApiError('unauthorized', 'deleteAccount needs a session');
  }
  await api.deleteAccount(syncEngine.token);
  await syncEngine.endSession();
  await database.runTransaction(transaction =>
    transaction.updateSyncState({ isSignedIn: false, userId: undefined, email: undefined }),
  );
}
