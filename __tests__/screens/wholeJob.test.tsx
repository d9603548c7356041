import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { SAMPLE_PROFILE } from '../../dev/sampleData/sampleEntities';
import { sumBy } from '../../domain/collections';
import { formatMoney, parseMoneyCents } from '../../domain/money';
import { acceptedQuoteArbitrary } from '../../testHelpers/arbitraries';
import { buildCustomer } from '../../testHelpers/builders';
import { signInDevice } from '../../testHelpers/deviceActions';
import { extractBodyText, parseCsvRecords } from '../../testHelpers/fileContent';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';
import {
  drawSignature,
  getPreviewHtml,
  renderApp,
  renderQuote,
  renderShop,
} from '../../testHelpers/renderApp';
import { press } from '../../testHelpers/screenActions';
import { startShop } from '../../testHelpers/testDevice';

it('takes a capacitor job from Home to a paid invoice in the share sheet within 10 taps', async () => {
  const { sharedFiles } = await renderShop({ customer: [buildCustomer()] });
  const tapsBeforeSigning = [
    'New Quote',
    'Dana Whitfield',
    'Failed capacitor',
    'Present',
    'Better',
  ];
  const tapsAfterSigning = ['Accept', 'Make invoice', 'Cash', 'Send PDF', 'Share'];

  await press(...tapsBeforeSigning);
  drawSignature();
  await press(...tapsAfterSigning);

  expect(sharedFiles).toMatchObject([
    { name: 'Invoice-I-0001.pdf', text: expect.stringContaining('>PAID<') },
  ]);
  expect(tapsBeforeSigning.length + tapsAfterSigning.length).toBeLessThanOrEqual(10);
});

it('acceptance 9: a quote and its PDF succeed in airplane mode', async () => {
  const device = await startShop({
    customer: [buildCustomer()],
    businessProfile: [SAMPLE_PROFILE],
  });
  await signInDevice(device);
  device.adapters.setConnected(false);
  device.adapters.api.failure = 'lostRequest';
  const { sharedFiles } = await renderApp(device.adapters);

  await press('New Quote', 'Dana Whitfield', 'No ignition', 'More actions', 'Send PDF', 'Share');

  expect(sharedFiles).toMatchObject([{ name: 'Quote-Q-0001.pdf', mimeType: 'application/pdf' }]);
});

it('shows the same total on screen, on the PDF and in the accounting export', () =>
  fc.assert(
    fc
      .asyncProperty(acceptedQuoteArbitrary, async quote => {
        const { sharedFiles } = await renderQuote(quote);
        const expectedTotal: string = screen.getByTestId('document-total').props.children;

        await press('Make invoice');
        expect(screen.getByTestId('invoice-balance')).toHaveTextContent(expectedTotal);

        await press('Send PDF');
        expect(extractBodyText(getPreviewHtml())).toContain(`Total ${expectedTotal}`);

        await press('Back', 'Back', 'Settings', 'Export Accounting Files', 'This month', 'Export');
        const rows = parseCsvRecords(
          sharedFiles.find(file => file.name === 'Invoices-2027-01.csv')!.text,
        );
        expect(
          formatMoney(sumBy(rows, row => parseMoneyCents(row.Amount)! + parseMoneyCents(row.Tax)!)),
        ).toBe(expectedTotal);
      })
      .afterEach(() => screen.unmount()),
    getPropertyOptions(10),
  ));
