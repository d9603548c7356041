import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EPOCH_TIMESTAMP } from '../../domain/records/envelope';
import { buildCustomer, buildQuote } from '../../testHelpers/builders';
import { renderInvoice, renderShop } from '../../testHelpers/renderApp';
import {
  advanceTime,
  fillFields,
  getControl,
  press,
  pressTwiceQuickly,
} from '../../testHelpers/screenActions';
import { delayWrites } from '../../testHelpers/testAdapters';

describe('Customer Picker', () => {
  it('starts a quote with member pricing for a new member', async () => {
    await renderShop();
    await press('New Quote', 'Add customer');

    await fillFields({ Name: 'José Nguyễn' });
    await press('Member', 'Save');

    expect(getControl('Member pricing')).toBeChecked();
  });

  it('lists the most recently quoted customer first', async () => {
    const customers = ['Abe', 'Mia', 'Zed'].map(name =>
      buildCustomer({ name, createdAt: EPOCH_TIMESTAMP }),
    );
    await renderShop({ customer: customers, quote: [buildQuote({ customerId: customers[1].id })] });

    await press('New Quote');

    expect(screen.getAllByTestId('customer-row')[0]).toHaveTextContent(/^Mia/);
  });

  it('finds a name without its accents', async () => {
    await renderShop({ customer: [buildCustomer(), buildCustomer({ name: 'José Nguyễn' })] });
    await press('New Quote');

    await fillFields({ 'Search customers': 'nguyen jose' });

    expect(screen.getByTestId('customer-row')).toHaveTextContent(/José Nguyễn/);
  });

  it('edits a customer', async () => {
    await renderShop({ customer: [buildCustomer()] });
    await press('New Quote', 'Edit Dana Whitfield');

    await fillFields({ Address: '9 Mill Road' });
    await press('Save');

    expect(screen.getByText('9 Mill Road')).toBeOnTheScreen();
  });

  it('stays on Home when the user leaves during a slow save', async () => {
    const { storage } = await renderShop({ customer: [buildCustomer()] });
    delayWrites(storage, 5_000);

    await press('New Quote', 'Dana Whitfield', 'Back');
    await advanceTime(5_000);

    expect(getControl('New Quote')).toBeOnTheScreen();
  });

  it('makes one quote on a double tap', async () => {
    await renderShop({ customer: [buildCustomer()] });
    await press('New Quote');

    await pressTwiceQuickly('Dana Whitfield');
    await press('Back');

    expect(screen.getAllByTestId('quote-row')).toHaveLength(1);
  });
});

describe('customer page', () => {
  it('shows the quotes, invoices and balance', async () => {
    await renderInvoice();

    await press('More actions', 'View customer');

    expect(screen.getByTestId('customer-balance')).toHaveTextContent('$500.00');
    expect(screen.getAllByTestId(/quote-row|invoice-row/)).toHaveLength(2);
  });

  it.each([
    ['Call', 'tel:2175550142'],
    ['Text', 'sms:2175550142'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderShop({ customer: [buildCustomer({ phone: '(217) 555-0142 x12' })] });

    await press('Customers', 'Dana Whitfield', buttonName);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});
