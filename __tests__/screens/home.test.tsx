import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import {
  buildAcceptedQuote,
  buildCustomer,
  buildQuote,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';
import { renderApp, renderShop } from '../../testHelpers/renderApp';
import { fillFields, press } from '../../testHelpers/screenActions';
import { findStorageKey, startShop } from '../../testHelpers/testDevice';

describe('Quotes tab', () => {
  async function renderQuoteList() {
    const customer = buildCustomer({ name: 'José Nguyễn', address: '9 Mill Road' });
    await renderShop({
      customer: [customer],
      quote: [buildAcceptedQuote(), buildQuote({ number: 'Q-0002', customerId: customer.id })],
    });
  }

  it.each(['jose', '0002', 'mill road'])('finds a quote by %j', async query => {
    await renderQuoteList();

    await fillFields({ 'Search quotes': query });

    expect(screen.getByTestId('quote-row')).toHaveTextContent(/Q-0002/);
  });

  it('filters by status', async () => {
    await renderQuoteList();

    await press('Accepted');

    expect(screen.getByTestId('quote-row')).toHaveTextContent(/Q-0001/);
  });
});

describe('backup reminder', () => {
  const REMINDER_PATTERN = /only on this device/;

  function renderWorkFrom(daysAgo: number) {
    return renderShop({
      quote: [buildQuote({ createdAt: subDays(new Date(TEST_TIMESTAMP), daysAgo).toISOString() })],
    });
  }

  it('is absent before 14 days', async () => {
    await renderWorkFrom(13);

    expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
  });

  it.each([
    ['a backup', [REMINDER_PATTERN, 'Make a backup', 'Back']],
    ['a dismissal', ['Dismiss']],
  ])('appears after 14 days, until %s', async (_description, controls) => {
    await renderWorkFrom(14);

    await press(...controls);

    expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
  });
});

it('reports an unreadable quote', async () => {
  const device = await startShop({ quote: [buildQuote()] });
  device.adapters.storage.values.set(findStorageKey(device, 'record/quote/'), '{');
  await renderApp(device.adapters);

  await press(/Q-0001/, 'Back');

  expect(screen.getByText(/^1 saved item is damaged/)).toBeOnTheScreen();
});
