import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildAcceptedQuote, buildQuote, buildRateInputs } from '../../testHelpers/builders';
import {
  createDraft,
  signInDevice,
  startSyncedDevices,
  TEST_EMAIL,
} from '../../testHelpers/deviceActions';
import { renderApp, renderShop } from '../../testHelpers/renderApp';
import { advanceTime, fillFields, getControl, press } from '../../testHelpers/screenActions';
import { createTestAdapters, type TestAdapters } from '../../testHelpers/testAdapters';
import { startDevice, startShop } from '../../testHelpers/testDevice';

async function enterEmail(email = TEST_EMAIL) {
  await fillFields({ Email: email });
  await press('Send code');
}

async function enterCode(code: string | undefined) {
  await fillFields({ 'Six-digit code': code! });
  await press('Sign in');
}

async function signInAs({ api }: TestAdapters, email = TEST_EMAIL) {
  await enterEmail(email);
  await enterCode(api.getSentCode(email));
}

async function renderSignedInShop() {
  const [device] = await startSyncedDevices(1);
  await createDraft(device);
  return renderApp(device.adapters);
}

it('acceptance 10: the quotes of device A appear on device B after it signs in', async () => {
  const deviceA = await renderShop({ quote: [buildAcceptedQuote()] });
  await press('Settings', 'Account', 'Sign in');
  await signInAs(deviceA);
  screen.unmount();
  const deviceB = await renderApp(createTestAdapters(deviceA.api));

  await press('Sign in');
  await signInAs(deviceB);
  await advanceTime();

  expect(getControl(/Q-0001/)).toHaveTextContent(/Dana Whitfield/);
  expect(screen.getByText('Synced at 10:00 AM')).toBeOnTheScreen();
});

describe('signing in', () => {
  it('explains a wrong code', async () => {
    await renderApp();
    await press('Sign in');
    await enterEmail();

    await enterCode('999999');

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  it('explains a missing connection', async () => {
    (await renderApp()).api.failure = 'lostRequest';
    await press('Sign in');

    await enterEmail();

    expect(screen.getByText(/^Could not connect/)).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    const { api } = await renderApp();
    await press('Sign in');
    await enterEmail();
    const firstCode = api.getSentCode(TEST_EMAIL);

    await press('Send a new code');

    expect(api.getSentCode(TEST_EMAIL)).not.toBe(firstCode);
  });

  it('asks before copying the data of another account', async () => {
    const adapters = await renderSignedInShop();
    await press('Settings', 'Account', 'Sign out', 'Sign out', 'Sign in');

    await signInAs(adapters, 'other@example.com');
    await press('Copy and sign in');

    expect(screen.getByText('other@example.com')).toBeOnTheScreen();
  });

  it('asks which rates to use on a device with quotes', async () => {
    const [phone] = await startSyncedDevices(1);
    const adapters = await renderShop(
      { quote: [buildQuote()], rateInputs: [buildRateInputs({ profitPct: 50 })] },
      createTestAdapters(phone.adapters.api),
    );
    await press('Settings', 'Account', 'Sign in');

    await signInAs(adapters);
    await press('The account’s', 'Next', 'Back');

    expect(screen.getByText('$78.13 an hour')).toBeOnTheScreen();
  });
});

it('shows the progress of the first sync on a usable Home', async () => {
  const device = await startShop();
  await signInDevice(device);
  device.adapters.api.delayMs = 5_000;
  await renderApp(device.adapters);

  await advanceTime(5_000);

  expect(screen.getByText('Syncing: 200 items so far')).toBeOnTheScreen();
  expect(getControl('New Quote')).toBeEnabled();
});

it('disables the wizard on Welcome until the first sync has ended', async () => {
  const device = await startDevice();
  await signInDevice(device);
  device.adapters.api.delayMs = 5_000;

  await renderApp(device.adapters);

  expect(getControl('Get started')).toBeDisabled();
});

it('counts changes as waiting until the connection returns', async () => {
  const adapters = await renderSignedInShop();
  adapters.setConnected(false);

  await press(/Q-0001/, 'Diagnostic fee', 'Back', 'Settings', 'Account');
  expect(screen.getByText('Saved on this device')).toBeOnTheScreen();
  expect(screen.getByTestId('pending-count')).toHaveTextContent('1');

  adapters.setConnected(true);
  await advanceTime();
  expect(screen.getByTestId('pending-count')).toHaveTextContent('0');
});

it('syncs when the app returns to the foreground', async () => {
  const { httpTransport } = await renderSignedInShop();
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  httpTransport.mockClear();

  notifyAppState('active');
  await advanceTime();

  expect(httpTransport).toHaveBeenCalledTimes(1);
});

it('says that sync has stopped after a 401, and keeps the quotes', async () => {
  (await renderSignedInShop()).api.failure = 'unauthorized';

  await advanceTime(60_000);

  expect(getControl(/^Sync has stopped/)).toBeOnTheScreen();
  expect(getControl(/Q-0001/)).toBeOnTheScreen();
});

it('signs out after deleting the account', async () => {
  await renderSignedInShop();

  await press('Settings', 'Account', 'Delete account', 'Delete');

  expect(screen.getByText('An account is optional')).toBeOnTheScreen();
});
