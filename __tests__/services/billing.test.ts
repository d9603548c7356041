import type { StoreBilling } from '../../adapters/types';
import { refreshEntitlement } from '../../services/billing/entitlement';
import {
  createStoreBillingService,
  getProductId,
} from '../../services/billing/storeBillingService';
import { selectEntitlement } from '../../store/selectors/appSelectors';
import { createTestAdapters } from '../../testHelpers/testAdapters';
import { startDevice, startShop } from '../../testHelpers/testDevice';

const DAY_HOURS = 24;

function createStoreModule() {
  return {
    getProducts: jest.fn(async (productIds: string[]) =>
      productIds.map(productId => ({ productId, displayPrice: '$9' })).reverse(),
    ),
    getActiveSubscriptions: jest.fn(
      async (): ReturnType<StoreBilling['getActiveSubscriptions']> => [],
    ),
    purchaseProduct: jest.fn(async () => 'purchased'),
    restorePurchases: jest.fn(async () => {}),
    onSubscriptionsChanged: jest.fn(() => ({ remove() {} })),
  };
}

async function startBilling(store: StoreBilling | null = null) {
  const { storage, clock } = createTestAdapters();
  const billing = createStoreBillingService({ store, storage, clock });
  await billing.getEntitlement();

  async function getPlanAfterDays(dayCount: number) {
    clock.advanceHours(dayCount * DAY_HOURS);
    return (await billing.getEntitlement()).plan;
  }

  return { billing, clock, getPlanAfterDays };
}

describe('trial', () => {
  it('lasts until the end of the local day 30 days after the first launch', async () => {
    const { billing } = await startBilling();

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      plan: 'trial',
      expiresAt: '2027-02-15T07:59:59.999Z',
    });
  });

  it('ends after that day', async () => {
    expect(await (await startBilling()).getPlanAfterDays(31)).toBe('none');
  });

  it('stays ended when the clock is set back', async () => {
    const { getPlanAfterDays } = await startBilling();
    await getPlanAfterDays(31);

    expect(await getPlanAfterDays(-20)).toBe('none');
  });

  it('keeps counting while the clock is set back', async () => {
    const { getPlanAfterDays } = await startBilling();
    await getPlanAfterDays(20);
    await getPlanAfterDays(-365);

    expect(await getPlanAfterDays(11)).toBe('none');
  });

  it('survives a clock that was reset and then corrected', async () => {
    const { getPlanAfterDays } = await startBilling();
    await getPlanAfterDays(-3_650);

    expect(await getPlanAfterDays(3_651)).toBe('trial');
  });
});

describe('with a store', () => {
  async function startSubscription() {
    const store = createStoreModule();
    const expiresAtMs = Date.parse('2027-04-15T18:00:00Z');
    store.getActiveSubscriptions.mockResolvedValueOnce([
      { productId: getProductId('quarterly'), expiresAtMs },
    ]);
    return startBilling(store);
  }

  it('lists the plans from yearly to monthly', async () => {
    const { billing } = await startBilling(createStoreModule());

    expect((await billing.getPlans()).map(offer => offer.plan)).toEqual([
      'yearly',
      'quarterly',
      'monthly',
    ]);
  });

  it.each(['purchased', 'cancelled', 'pending'])('reports a %s purchase', async outcome => {
    const store = createStoreModule();
    store.purchaseProduct.mockResolvedValue(outcome);

    expect(await (await startBilling(store)).billing.purchase('yearly')).toBe(outcome);
  });

  it.each([
    ['keeps a plan for three days after an unconfirmed renewal', 92, 'quarterly'],
    ['ends a plan that was not renewed', 94, 'none'],
    ['ends a refunded plan at once', 40, 'none'],
  ])('%s', async (_description, dayCount, expectedPlan) => {
    expect(await (await startSubscription()).getPlanAfterDays(dayCount)).toBe(expectedPlan);
  });
});

it('never grants a plan without a store', async () => {
  await expect((await startBilling()).billing.purchase('yearly')).rejects.toThrow('not available');
});

describe('refreshEntitlement', () => {
  afterEach(() => jest.useRealTimers());

  it.each(['fails', 'timesOut'] as const)(
    'keeps the last known entitlement across a restart when the store %s',
    async storeBehavior => {
      const device = await startShop();
      device.adapters.billing.setState({ plan: 'yearly' });
      await refreshEntitlement(device);
      device.adapters.billing.setState({ plan: 'none', storeBehavior });
      const restartedDevice = await startDevice(device.adapters);
      jest.useFakeTimers();

      await Promise.all([refreshEntitlement(restartedDevice), jest.runAllTimersAsync()]);

      expect(selectEntitlement(restartedDevice.getState())?.plan).toBe('yearly');
    },
  );
});
