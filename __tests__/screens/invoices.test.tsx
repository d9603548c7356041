import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { createInvoiceFromQuote } from '../../domain/invoices/invoiceCreation';
import {
  buildAcceptedQuote,
  buildInvoice,
  buildPayment,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';
import {
  buildThreeTiers,
  renderInvoice,
  renderQuote,
  renderShop,
} from '../../testHelpers/renderApp';
import { fillFields, getControl, press, pressTwiceQuickly } from '../../testHelpers/screenActions';

async function enterPayment(amount: string) {
  await press('Record payment');
  await fillFields({ Amount: amount });
  await press('Save');
}

it('acceptance 7: Make invoice gives an unpaid invoice with the lines of the chosen tier', async () => {
  await renderQuote(buildAcceptedQuote({ tiers: buildThreeTiers(), chosenTier: 'better' }));

  await press('Make invoice');

  expect(screen.getByText('Unpaid')).toBeOnTheScreen();
  expect(screen.getByText(/the coil/)).toHaveTextContent('Repair the coil');
});

describe('payments', () => {
  it('acceptance 8: $200 of $500 is partial, and $400 more is refused', async () => {
    await renderInvoice();

    await enterPayment('200');
    expect(screen.getByText('Partial')).toBeOnTheScreen();

    await enterPayment('400');
    expect(screen.getByText('Amount is more than what is owed.')).toBeOnTheScreen();
  });

  it('default to the balance and today', async () => {
    await renderInvoice();

    await press('Record payment', 'Save');

    expect(screen.getByText('Paid')).toBeOnTheScreen();
    expect(screen.getByText('01/15/2027')).toBeOnTheScreen();
  });

  it('take the local date from the date picker', async () => {
    await renderInvoice();
    await press('Record payment', /^Date/);

    fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2026, 11, 31, 18, 30));
    await press('Save');

    expect(screen.getByText('12/31/2026')).toBeOnTheScreen();
  });

  it('are recorded once on a double tap', async () => {
    await renderInvoice();
    await press('Record payment');
    await fillFields({ Amount: '100' });

    await pressTwiceQuickly('Save');

    expect(screen.getByTestId('invoice-balance')).toHaveTextContent('$400.00');
  });

  it('can be deleted', async () => {
    await renderInvoice();
    await enterPayment('200');

    await press('Delete $200.00 payment', 'Delete');

    expect(screen.getByText('Unpaid')).toBeOnTheScreen();
  });

  it('made in one tap can be undone', async () => {
    await renderInvoice();

    await press('Check', 'Undo');

    expect(screen.getByTestId('invoice-balance')).toHaveTextContent('$500.00');
  });

  it('by another method carry a note', async () => {
    await renderInvoice();

    await press('Other', 'Zelle');

    expect(screen.getByText('01/15/2027 · Zelle')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  it('change the tax', async () => {
    await renderInvoice();
    await press('Sales tax');

    await fillFields({ 'Tax %': '8.25' });
    await press('Save');

    expect(screen.getByTestId('invoice-balance')).toHaveTextContent('$541.25');
  });

  it('change wording and customer details in place', async () => {
    await renderInvoice();
    await press('More actions', 'Edit details');

    await fillFields({ 'Line 1': 'Duct repair', Name: 'Dana Whitfield-Ortiz' });
    await press('Save');

    expect(screen.getByText('Duct repair')).toBeOnTheScreen();
    expect(screen.getByText('Dana Whitfield-Ortiz')).toBeOnTheScreen();
  });

  it('void an invoice and keep its payments visible', async () => {
    await renderInvoice();
    await enterPayment('200');

    await press('More actions', 'Void', 'Void');

    expect(screen.queryByText('Record payment')).toBeNull();
    expect(getControl('Delete $200.00 payment')).toBeOnTheScreen();
  });

  it('redo a paid invoice for less and show the excess', async () => {
    await renderInvoice();
    await press('Cash', 'More actions', 'Void and redo', 'Void and redo', 'Edit Sample repair');

    await fillFields({ 'Price each': '450' });
    await press('Save', 'Bill now', 'Make invoice');

    expect(screen.getByText(/^Overpaid by \$50\.00/)).toBeOnTheScreen();
  });
});

describe('Invoices tab', () => {
  async function renderInvoiceList() {
    const invoices = [30, 20, 10].map((daysAgo, index) =>
      createInvoiceFromQuote(
        buildAcceptedQuote(),
        `I-000${index + 1}`,
        subDays(new Date(TEST_TIMESTAMP), daysAgo),
      ),
    );
    const payments = [
      buildPayment({ invoiceId: invoices[0].id }),
      buildPayment({ invoiceId: invoices[1].id, amountCents: 17_800 }),
    ];
    await renderShop({
      invoice: [...invoices, buildInvoice({ number: 'I-0004', voidedAt: TEST_TIMESTAMP })],
      payment: payments,
    });
    await press('Invoices');
  }

  it('opens with the total owed', async () => {
    await renderInvoiceList();

    expect(screen.getByTestId('total-owed')).toHaveTextContent('$256.00');
  });

  it('filters to owed invoices with their age', async () => {
    await renderInvoiceList();

    await press('Owed to you');

    expect(screen.getAllByTestId('invoice-row')).toHaveLength(2);
    expect(getControl(/I-0001/)).toHaveTextContent(/\$78\.00 due · 30 days/);
  });

  it('searches by number', async () => {
    await renderInvoiceList();

    await fillFields({ 'Search invoices': 'i-0002' });

    expect(screen.getByTestId('invoice-row')).toHaveTextContent(/I-0002/);
  });
});
