import { screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE } from '../../dev/sampleData/sampleEntities';
import type { Quote } from '../../domain/entities/quote';
import { editQuote } from '../../store/thunks/quoteThunks';
import { buildTask, buildTiers } from '../../testHelpers/builders';
import { createDraft, startSyncedDevices, syncDevices } from '../../testHelpers/deviceActions';
import { extractBodyText } from '../../testHelpers/fileContent';
import {
  buildThreeTiers,
  drawSignature,
  getPreviewHtml,
  renderApp,
  renderQuote,
} from '../../testHelpers/renderApp';
import { advanceTime, press } from '../../testHelpers/screenActions';
import { failNthWrite } from '../../testHelpers/testAdapters';
import type { EntityLists } from '../../testHelpers/testDevice';

async function renderPresentation(overrides: Partial<Quote> = {}, entityLists: EntityLists = {}) {
  const adapters = await renderQuote({ tiers: buildThreeTiers(), ...overrides }, entityLists);
  await press('Present');
  return adapters;
}

it('acceptance 5: a blank signature is refused, and a drawn one accepts the quote', async () => {
  await renderPresentation();

  await press('Better', 'Accept');
  expect(screen.getByText('Please sign before tapping Accept.')).toBeOnTheScreen();

  drawSignature();
  await press('Accept');
  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

it('acceptance 6: "Customer said yes" accepts Best verbally', async () => {
  await renderPresentation();

  await press('Customer said yes', 'Best', 'Mark accepted');

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
  expect(screen.getByText('Replace the coil')).toBeOnTheScreen();
  expect(screen.getByText('Verbal yes on 01/15/2027')).toBeOnTheScreen();
});

it('asks which tier before recording a verbal yes', async () => {
  await renderPresentation();

  await press('Customer said yes', 'Mark accepted');

  expect(screen.getByText('Pick the option they agreed to.')).toBeOnTheScreen();
});

it('refuses a cleared signature', async () => {
  await renderPresentation();
  await press('Good');
  drawSignature();

  await press('Clear', 'Accept');

  expect(screen.getByText('Please sign before tapping Accept.')).toBeOnTheScreen();
});

it('keeps the signature for a retry after a failed write', async () => {
  failNthWrite(await renderPresentation(), 0);
  await press('Good');
  drawSignature();

  await press('Accept', 'Accept');

  expect(screen.getByText('Signed on 01/15/2027')).toBeOnTheScreen();
});

it('leaves out a tier without lines', async () => {
  await renderPresentation({ tiers: { ...buildThreeTiers(), better: { lines: [] } } });

  expect(screen.getAllByTestId('tier-banner')).toHaveLength(2);
});

it('shows the total with tax on the signature pad', async () => {
  await renderPresentation({ taxPct: 8.25 });

  await press('Better');

  expect(screen.getByText('$216.50')).toBeOnTheScreen();
});

it('shows the terms before signing', async () => {
  await renderPresentation({}, { businessProfile: [SAMPLE_PROFILE] });

  await press('Good', 'Signing accepts the terms');

  expect(screen.getByText(SAMPLE_PROFILE.terms)).toBeOnTheScreen();
});

it('shows no cost, hours or margin on Presentation, the Signature Pad or either PDF', async () => {
  const task = buildTask({
    category: 'AAA',
    laborHours: 1.37,
    partsCostCents: 4_321,
    notes: 'Private note',
  });
  const privateTextPattern =
    /1\.37|43\.21|128\.84|78\.13|Private note|cost|hour|margin|markup|profit/i;
  await renderQuote({ tiers: buildTiers() }, { task: [task] });

  await press('Add repair', 'Sample repair', 'Add 1 repair', 'Present');
  expect(screen.queryAllByText(privateTextPattern)).toHaveLength(0);

  await press('Approve and sign');
  expect(screen.queryAllByText(privateTextPattern)).toHaveLength(0);

  drawSignature();
  await press('Accept', 'Send PDF');
  expect(extractBodyText(getPreviewHtml())).not.toMatch(privateTextPattern);

  await press('Back', 'Make invoice', 'Send PDF');
  expect(extractBodyText(getPreviewHtml())).not.toMatch(privateTextPattern);
});

it('presents the quote again when a pull changes it during signing', async () => {
  const [phone, tablet] = await startSyncedDevices(2);
  const quoteId = await createDraft(phone);
  await syncDevices(phone, tablet);
  await renderApp(tablet.adapters);
  await press(/Q-0001/, 'Present', 'Approve and sign');
  phone.adapters.clock.advanceHours(1);
  await phone.dispatch(editQuote(quoteId, quote => ({ ...quote, taxPct: 10 })));
  await phone.syncEngine.sync();
  await advanceTime(60_000);

  drawSignature();
  await press('Accept');

  expect(screen.getByText('Your quote')).toBeOnTheScreen();
  expect(screen.getByTestId('document-total')).toHaveTextContent('$550.00');
});
