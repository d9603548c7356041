import { screen } from '@testing-library/react-native';
import type { FakeBillingState } from '../../dev/fakes/fakeBilling';
import { buildQuote } from '../../testHelpers/builders';
import { signInDevice } from '../../testHelpers/deviceActions';
import { renderApp, renderShop } from '../../testHelpers/renderApp';
import {
  advanceTime,
  fillFields,
  getControl,
  press,
  pressAndroidBack,
} from '../../testHelpers/screenActions';
import { createTestAdapters } from '../../testHelpers/testAdapters';
import { startShop } from '../../testHelpers/testDevice';

function renderExpiredShop(storeBehavior: FakeBillingState['storeBehavior'] = 'succeeds') {
  const adapters = createTestAdapters();
  adapters.billing.setState({ plan: 'none', storeBehavior });
  return renderShop({ quote: [buildQuote()], businessProfile: [] }, adapters);
}

it('acceptance 12: New Quote shows the paywall after the trial, and export still works', async () => {
  const { sharedFiles } = await renderExpiredShop();

  await press('New Quote');
  expect(screen.getAllByText(/^(Yearly|Quarterly|Monthly)$/)).toHaveLength(3);

  await press('Export my data', 'Export CSV');
  expect(sharedFiles).toMatchObject([{ name: 'Price-Book.csv' }]);
});

describe('after a purchase', () => {
  it('New Quote continues', async () => {
    await renderExpiredShop();

    await press('New Quote', 'Monthly', 'Subscribe');

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  it('a waiting edit is saved', async () => {
    await renderExpiredShop();

    await press(/Q-0001/, 'Diagnostic fee', 'Subscribe');

    expect(screen.getByTestId('tier-total-good')).toHaveTextContent('$267.00');
  });
});

describe('the paywall', () => {
  it('returns to a sheet with its typed text when closed', async () => {
    await renderExpiredShop();
    await press('Settings', 'Diagnostic fee');
    await fillFields({ Amount: '99' });

    await press('Save');
    await pressAndroidBack();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('99');
    expect(screen.getByText('Not saved. Pick a plan to make changes.')).toBeOnTheScreen();
  });

  it('stays open without an error after a cancelled purchase', async () => {
    await renderExpiredShop('cancels');

    await press('New Quote', 'Subscribe');

    expect(getControl('Subscribe')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('continues when a pending purchase is approved', async () => {
    const { billing } = await renderExpiredShop('staysPending');
    await press('New Quote', 'Subscribe');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    billing.setState({ plan: 'yearly' });
    await advanceTime();

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  it('shows a retry message after a failed purchase', async () => {
    const { billing } = await renderExpiredShop();
    await press('New Quote');
    billing.setState({ storeBehavior: 'fails' });

    await press('Subscribe');

    expect(screen.getByText(/^The store could not finish/)).toBeOnTheScreen();
  });

  it.each(['fails', 'timesOut'] as const)(
    'says that the store is unavailable when it %s',
    async storeBehavior => {
      (await renderExpiredShop()).billing.setState({ storeBehavior });

      await press('New Quote');
      await advanceTime(10_000);

      expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    },
  );

  it.each([
    [{ active: true, plan: 'yearly' }, 'Who is it for?'],
    [{ active: false, plan: 'none' }, 'No plan was found for this store account.'],
  ] as const)('after restoring %j shows %j', async (entitlement, expectedText) => {
    jest.spyOn((await renderExpiredShop()).billing, 'restore').mockResolvedValue(entitlement);

    await press('New Quote', 'Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('read-only mode', () => {
  it('still sends a PDF', async () => {
    const { sharedFiles } = await renderExpiredShop();

    await press(/Q-0001/, 'More actions', 'Send PDF', 'Share');

    expect(sharedFiles).toHaveLength(1);
  });

  it('still backs up and restores', async () => {
    const { inputs, sharedFiles } = await renderExpiredShop();
    await press('Settings', 'Backup/Restore', 'Make a backup');
    inputs.pickedFile = sharedFiles[0].text;

    await press('Choose backup file', 'Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('still syncs', async () => {
    const device = await startShop();
    await signInDevice(device);
    device.adapters.billing.setState({ plan: 'none' });

    await renderApp(device.adapters);

    expect(screen.getByText(/^Synced at/)).toBeOnTheScreen();
  });
});

describe('while the app stays open', () => {
  async function renderAfterDays(dayCount: number) {
    (await renderShop()).clock.advanceHours(dayCount * 24);
    await advanceTime(60_000);
  }

  it('Home does not mention the trial before its last week', async () => {
    await renderAfterDays(22);

    expect(screen.queryByText(/trial/)).toBeNull();
  });

  it.each([
    [23, '7 days left in your free trial'],
    [30, 'Your free trial ends today'],
    [31, 'You can view and export. Pick a plan to make changes.'],
  ])('Home after %i days says %j', async (dayCount, expectedText) => {
    await renderAfterDays(dayCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
