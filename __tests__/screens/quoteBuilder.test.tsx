import { screen } from '@testing-library/react-native';
import { TIER_NAMES } from '../../domain/entities/documentParts';
import { DEFAULT_SETTINGS } from '../../domain/entities/shop';
import {
  buildAcceptedQuote,
  buildCustomer,
  buildLine,
  buildTask,
  buildTiers,
} from '../../testHelpers/builders';
import { extractBodyText } from '../../testHelpers/fileContent';
import {
  buildThreeTiers,
  getPreviewHtml,
  renderQuote,
  renderShop,
} from '../../testHelpers/renderApp';
import { fillFields, getControl, press, setWindowSize } from '../../testHelpers/screenActions';
import { failNthWrite } from '../../testHelpers/testAdapters';

const EMPTY_QUOTE = { tiers: buildTiers() };

function getTierTotals() {
  return TIER_NAMES.map(tierName => screen.getByTestId(`tier-total-${tierName}`).props.children);
}

it('acceptance 4: each tier total follows the formula with the fee and member pricing', async () => {
  await renderQuote(EMPTY_QUOTE, {
    settings: [{ ...DEFAULT_SETTINGS, memberDiscountPct: 15 }],
    task: [buildTask({ category: 'AAA' })],
  });

  await press('Add repair', 'Sample repair', 'Add 1 repair');
  await press('Better', 'Copy from Good', 'One more Sample repair');
  await press('Best', 'Copy from Better', 'Custom line');
  await fillFields({ Description: 'Haul away', 'Price each': '100' });
  await press('Save', 'Diagnostic fee', 'Member pricing');

  expect(getTierTotals()).toEqual(['$240.30', '$391.60', '$476.60']);
});

describe('lines', () => {
  it('can be picked several at once', async () => {
    await renderQuote(EMPTY_QUOTE);

    await press(
      'Add repair',
      'Install bypass humidifier',
      'Install carbon monoxide alarm',
      'Add 2 repairs',
    );

    expect(screen.getAllByTestId('line-card')).toHaveLength(2);
  });

  it('put their tasks first in the picker', async () => {
    await renderQuote(EMPTY_QUOTE);

    await press('Add repair', 'Install carbon monoxide alarm', 'Add 1 repair', 'Add repair');

    expect(screen.getAllByTestId('task-option')[0]).toHaveTextContent(/carbon monoxide/);
  });

  it('take a decimal quantity and their own price', async () => {
    await renderQuote();
    await press('Edit Sample repair');

    await fillFields({ Quantity: '2.5', 'Price each': '64.99' });
    await press('Save');

    expect(getTierTotals()[0]).toBe('$162.48');
  });

  it('come back with Undo after removal', async () => {
    await renderQuote();

    await press('Remove Sample repair', 'Undo');

    expect(getTierTotals()[0]).toBe('$178.00');
  });

  it('stay unchanged, with a message, when the write fails', async () => {
    failNthWrite(await renderQuote(), 0);

    await press('One more Sample repair');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(getTierTotals()[0]).toBe('$178.00');
  });

  it('are editable in all three tiers at once on a tablet', async () => {
    setWindowSize(1024, 768);

    await renderQuote({ tiers: buildThreeTiers() });

    expect(screen.getAllByTestId('line-card')).toHaveLength(3);
  });
});

describe('extras', () => {
  it.each([
    ['Dollars', { 'Dollars off': '30' }, '$237.00'],
    ['Percent', { 'Percent off': '10' }, '$240.30'],
    ['Waive diagnostic fee', {}, '$178.00'],
  ])('apply a %s discount', async (kind, fields, expectedTotal) => {
    await renderQuote({ diagnosticFeeCents: 8_900 });

    await press('More actions', 'Discount', kind);
    await fillFields(fields);
    await press('Save');

    expect(getTierTotals()[0]).toBe(expectedTotal);
  });

  it('tax only the typed parts price of a free line', async () => {
    await renderShop({
      customer: [buildCustomer()],
      settings: [{ ...DEFAULT_SETTINGS, defaultTaxPct: 7 }],
    });
    await press(
      'Settings',
      'Tax on parts only',
      'Quotes',
      'New Quote',
      'Dana Whitfield',
      'Custom line',
    );

    await fillFields({
      Description: 'Motor',
      'Price each': '300',
      'How much of that price is parts': '200',
    });
    await press('Save');

    expect(screen.getByText('Tax 7% on $200.00 parts')).toBeOnTheScreen();
  });

  it('print job details on the PDF', async () => {
    await renderQuote();
    await press('More actions', 'Job details');

    await fillFields({
      'Job address': '9 Mill Road',
      'Equipment make': 'Acme',
      'Serial number': 'S123',
    });
    await press('Save', 'More actions', 'Send PDF');

    expect(extractBodyText(getPreviewHtml())).toContain(
      'Job address 9 Mill Road Equipment Acme Serial S123',
    );
  });

  it('show a tier benefit to the customer', async () => {
    await renderQuote();
    await press('Why it’s worth it');

    await fillFields({ 'Why it’s worth it': 'Lasts twice as long' });
    await press('Save', 'Present');

    expect(screen.getByText('Lasts twice as long')).toBeOnTheScreen();
  });

  it('include the break-even price', async () => {
    await renderQuote({
      tiers: buildTiers([buildLine({ laborHours: 1.5, partsCostCents: 4_000 })]),
    });

    await press('More actions', 'How low can I go?');

    expect(screen.getByTestId('break-even-price')).toHaveTextContent('$133.75');
  });
});

describe('saved options', () => {
  it('fill all three tiers in one tap', async () => {
    await renderQuote(EMPTY_QUOTE);

    await press('Failed capacitor');

    expect(getTierTotals()).toEqual(['$181.00', '$377.00', '$671.00']);
  });

  it('can be made from a quote', async () => {
    await renderQuote({ tiers: buildThreeTiers() });
    await press('More actions', 'Save these options');

    await fillFields({ Name: 'Leaky coil' });
    await press('Save', 'Back', 'New Quote', 'Dana Whitfield', 'Leaky coil');

    expect(getTierTotals()).toEqual(['$100.00', '$200.00', '$300.00']);
  });

  it('can be renamed', async () => {
    await renderShop();
    await press('Settings', 'Saved options', 'No ignition');

    await fillFields({ Name: 'No heat' });
    await press('Save');

    expect(screen.getByText('No heat')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await renderShop();

    await press('Settings', 'Saved options', 'Delete No ignition', 'Delete');

    expect(screen.queryByText('No ignition')).toBeNull();
  });
});

describe('actions', () => {
  it('Bill now invoices a one-option quote as a verbal yes', async () => {
    await renderQuote();

    await press('Bill now', 'Make invoice');

    expect(screen.getByTestId('invoice-balance')).toHaveTextContent('$178.00');
    expect(screen.getByText('Verbal yes on 01/15/2027')).toBeOnTheScreen();
  });

  it('No repair today declines the quote and invoices a second one for the fee', async () => {
    await renderQuote();

    await press('More actions', 'No repair today', 'Make invoice', 'Back');

    expect(getControl(/Q-0001/)).toHaveTextContent(/Declined/);
    expect(getControl(/Q-0002/)).toHaveTextContent(/\$89\.00.*Invoiced/);
  });

  it('Decline changes the status in the list', async () => {
    await renderQuote();

    await press('More actions', 'Decline', 'Back');

    expect(getControl(/Q-0001/)).toHaveTextContent(/Declined/);
  });

  it('Duplicate opens an editable copy of an accepted quote', async () => {
    await renderQuote(buildAcceptedQuote());

    await press('More actions', 'Duplicate', 'One more Sample repair');

    expect(screen.getByText('Q-0002')).toBeOnTheScreen();
    expect(getTierTotals()[0]).toBe('$356.00');
  });

  it('Delete draft removes it from the list', async () => {
    await renderQuote();

    await press('More actions', 'Delete draft', 'Delete');

    expect(screen.getByText('No quotes yet – tap New Quote')).toBeOnTheScreen();
  });
});
