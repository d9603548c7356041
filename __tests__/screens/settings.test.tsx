import { screen } from '@testing-library/react-native';
import { mapEntityTypes } from '../../domain/records/envelope';
import { PALETTES } from '../../styles/palette';
import { buildAcceptedQuote } from '../../testHelpers/builders';
import {
  getPreviewHtml,
  renderApp,
  renderInvoice,
  renderQuote,
  renderShop,
} from '../../testHelpers/renderApp';
import { fillFields, getControl, press } from '../../testHelpers/screenActions';
import { createTestAdapters } from '../../testHelpers/testAdapters';
import { startDevice, type TestDevice } from '../../testHelpers/testDevice';

it.each([
  ['Diagnostic fee', { Amount: '99' }, '$99'],
  ['Member discount', { 'Percent off': '15' }, '15% off leaves 5.9% profit on labor'],
  ['Default tax', { 'Tax %': '8.875' }, '8.875%'],
])('saves %s', async (rowTitle, fields, expectedText) => {
  await renderShop();
  await press('Settings', rowTitle);

  await fillFields(fields);
  await press('Save');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Largest', { fontSize: 27 }],
  ['Dark', { color: PALETTES.dark.text }],
])('applies the %s display setting', async (choice, expectedStyle) => {
  await renderShop();

  await press('Settings', choice);

  expect(screen.getByText('Text size')).toHaveStyle(expectedStyle);
});

it('shows no Account row in a build without a server', async () => {
  await renderShop({}, { ...createTestAdapters(), apiBaseUrl: null });

  await press('Settings');

  expect(screen.queryByText('Account')).toBeNull();
});

describe('business profile', () => {
  async function renderProfile() {
    const adapters = await renderShop({ quote: [buildAcceptedQuote()] });
    await press('Settings', 'Business profile');
    return adapters;
  }

  async function saveAndPreviewPdf() {
    await press('Save', 'Quotes', /Q-0001/, 'Send PDF');
    return getPreviewHtml();
  }

  it('appears on the letterhead of an earlier quote', async () => {
    await renderProfile();

    await fillFields({ 'License number': 'TX-7' });

    expect(await saveAndPreviewPdf()).toContain('License TX-7');
  });

  it('adds a picked logo to the PDF', async () => {
    (await renderProfile()).inputs.pickedImage = {
      status: 'picked',
      mimeType: 'image/png',
      base64: 'AAAA',
    };

    await press('Choose logo');

    expect(await saveAndPreviewPdf()).toContain('png;base64,AAAA');
  });

  it.each(['denied', 'cancelled', 'unreadable'] as const)(
    'gives a logo-free PDF after a pick that is %s',
    async status => {
      (await renderProfile()).inputs.pickedImage = { status };

      await press('Choose logo');

      expect(await saveAndPreviewPdf()).not.toContain('<img');
    },
  );

  it('is asked for at the first Send PDF while it has no name', async () => {
    await renderQuote(buildAcceptedQuote(), { businessProfile: [] });
    await press('Send PDF');

    await fillFields({ 'Business name': 'Polar Air' });
    await press('Save');

    expect(getPreviewHtml()).toContain('Polar Air');
  });
});

describe('restore', () => {
  function countEntities({ getState }: TestDevice) {
    return mapEntityTypes(entityType => getState().summaries[entityType].length);
  }

  it('acceptance 11: all counts match the source on a fresh install', async () => {
    const source = await renderInvoice();
    await press('Cash', 'Back', 'Settings', 'Backup/Restore', 'Make a backup');
    screen.unmount();
    const target = await renderApp();
    target.inputs.pickedFile = source.sharedFiles[0].text;

    await press('Restore a backup', 'Choose backup file', 'Restore');

    expect(getControl(/Q-0001/)).toBeOnTheScreen();
    expect(countEntities(await startDevice(target))).toEqual(
      countEntities(await startDevice(source)),
    );
  });

  it('explains an invalid file', async () => {
    (await renderApp()).inputs.pickedFile = 'Name,Price';

    await press('Restore a backup', 'Choose backup file');

    expect(screen.getByText(/^This is not a Ratewright backup/)).toBeOnTheScreen();
  });
});
