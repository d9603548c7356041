import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { completeSignIn, deleteAccount, planSignIn, signOut } from '../../../services/sync/account';
import { selectShopRates } from '../../../store/selectors/shopSelectors';
import { buildCustomer, buildRateInputs } from '../../../testHelpers/builders';
import {
  createDraft,
  createSignedInvoice,
  signInDevice,
  startSyncedDevices,
  syncDevices,
  verifyAccount,
} from '../../../testHelpers/deviceActions';
import { createTestAdapters } from '../../../testHelpers/testAdapters';
import {
  readAllRecords,
  saveEntities,
  startDevice,
  startShop,
} from '../../../testHelpers/testDevice';

async function startSecondDevice() {
  const [phone] = await startSyncedDevices(1);
  const adapters = createTestAdapters(phone.adapters.api);
  adapters.clock.advanceHours(1);
  return {
    phone,
    tablet: await startShop({ rateInputs: [buildRateInputs({ profitPct: 50 })] }, adapters),
  };
}

describe('joining an existing account', () => {
  it('takes the rates of the account on a device without quotes', async () => {
    const { phone, tablet } = await startSecondDevice();

    await signInDevice(tablet);
    await syncDevices(tablet, phone);

    expect([phone, tablet].map(device => selectShopRates(device.getState()).profitPct)).toEqual([
      20, 20,
    ]);
  });

  it('leaves the choice of rates to the user on a device with quotes', async () => {
    const { tablet } = await startSecondDevice();
    await createDraft(tablet);

    expect(planSignIn(tablet, await verifyAccount(tablet)).singletonSource).toBeUndefined();
  });

  it('sends the rates of the device when the user keeps them', async () => {
    const { phone, tablet } = await startSecondDevice();

    await completeSignIn(tablet, await verifyAccount(tablet), 'device');
    await syncDevices(tablet, phone);

    expect(selectShopRates(phone.getState()).profitPct).toBe(50);
  });
});

it('syncs everything again for a different user', async () => {
  const [device] = await startSyncedDevices(1);
  await signOut(device);

  await signInDevice(device, 'other@example.com');

  expect(device.syncEngine.status.pendingCount).toBe((await readAllRecords(device)).length);
});

it('syncs only the edits made while signed out for the same user', async () => {
  const [device] = await startSyncedDevices(1);
  await signOut(device);
  await saveEntities(device, { customer: [buildCustomer()] });

  await signInDevice(device);

  expect(device.syncEngine.status.pendingCount).toBe(1);
});

it.each([signOut, deleteAccount])('keeps all local data after %p', async endAccountUse => {
  const [device] = await startSyncedDevices(1);
  await createSignedInvoice(device);
  const expectedRecords = await readAllRecords(device);

  await endAccountUse(device);

  expect(await readAllRecords(device)).toEqual(expectedRecords);
});

it('drops a keychain token that has outlived an uninstall', async () => {
  const [{ adapters }] = await startSyncedDevices(1);

  await startDevice({ ...adapters, storage: createFakeStorage() });

  expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
});
