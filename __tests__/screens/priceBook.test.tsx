import { fireEvent, screen } from '@testing-library/react-native';
import type { Task } from '../../domain/entities/task';
import { buildTask } from '../../testHelpers/builders';
import { renderShop } from '../../testHelpers/renderApp';
import {
  answerWizardSteps,
  fillFields,
  getControl,
  press,
  pressAndroidBack,
} from '../../testHelpers/screenActions';
import { delayWrites, failNthWrite } from '../../testHelpers/testAdapters';

async function renderPriceBook(taskFields: Partial<Task> = {}) {
  const adapters = await renderShop({ task: [buildTask({ category: 'AAA', ...taskFields })] });
  await press('Price Book');
  return adapters;
}

it('acceptance 2: a task with 1.5 hours and $40 parts costs $178', async () => {
  await renderShop();
  await press('Price Book', 'Add task');

  await fillFields({ Name: 'Rebuild damper', 'Labor hours': '1.5', 'Parts cost': '40' });
  await press('Save');
  await fillFields({ 'Search repairs': 'rebuild' });

  expect(getControl('Rebuild damper')).toHaveTextContent(/\$178/);
});

it('acceptance 3: an edited price stays when the rate changes', async () => {
  await renderPriceBook({ overridePriceCents: 24_995 });

  await press('Settings', 'Rate Wizard', 'Profit %');
  await answerWizardSteps('50');
  await press('Save rate');

  expect(screen.getByText('$125.00 an hour')).toBeOnTheScreen();
  expect(getControl('Sample repair')).toHaveTextContent(/\$249\.95.*edited/);
});

it('deletes a swiped task after confirmation', async () => {
  await renderPriceBook();

  fireEvent.press(screen.getAllByTestId('swipe-delete', { includeHiddenElements: true })[0]);
  await press('Delete');

  expect(screen.queryByText('Sample repair')).toBeNull();
});

describe('Task Edit', () => {
  it('shows the price and the member price while typing', async () => {
    await renderPriceBook();
    await press('Sample repair');

    await fillFields({ 'Labor hours': '2' });

    expect(screen.getByTestId('task-price')).toHaveTextContent('$217');
    expect(screen.getByTestId('task-member-price')).toHaveTextContent('$195.30');
  });

  it('shows the loss on a low price while typing', async () => {
    await renderPriceBook();
    await press('Sample repair');

    await fillFields({ 'Your own price (optional)': '120' });

    expect(screen.getByTestId('margin-profit')).toHaveTextContent('-$13.75');
  });

  it('removes an override', async () => {
    await renderPriceBook({ overridePriceCents: 24_995 });

    await press('Sample repair', 'Use the computed price', 'Save');

    expect(getControl('Sample repair')).toHaveTextContent('Sample repair$1781.5 hours');
  });

  it('keeps what was typed when saving fails', async () => {
    const adapters = await renderPriceBook();
    await press('Sample repair');
    await fillFields({ Name: 'Renamed repair' });
    failNthWrite(adapters, 0);

    await press('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    await press('Save');

    expect(screen.getByText('Renamed repair')).toBeOnTheScreen();
  });

  it('discards changes only after confirmation', async () => {
    await renderPriceBook();
    await press('Sample repair');
    await fillFields({ Name: 'Renamed repair' });

    await pressAndroidBack();
    await press('Discard');

    expect(screen.getByText('Sample repair')).toBeOnTheScreen();
  });
});

describe('Price check', () => {
  it.each([[['Reset to $178']], [['Reset all', 'Reset all']]])(
    'clears a flagged price with %j',
    async buttons => {
      await renderPriceBook({ overridePriceCents: 12_000 });

      await press('1 price is too low', ...buttons);

      expect(screen.getByText('No low prices found')).toBeOnTheScreen();
    },
  );
});

describe('CSV import', () => {
  async function pickCsv(content: string) {
    const adapters = await renderPriceBook();
    adapters.inputs.pickedFile = content;
    await press('More actions', 'Import CSV', 'Choose file');
    return adapters;
  }

  it('previews new, updated and skipped rows', async () => {
    await pickCsv('Name,Price\nNew filter,38\nSample repair,120\nNew system,call us');

    expect(screen.getByTestId('import-new-count')).toHaveTextContent('1');
    expect(screen.getByTestId('import-updated-count')).toHaveTextContent('1');
    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('“call us” is not a price.')).toBeOnTheScreen();
  });

  it('opens the price check after importing', async () => {
    await pickCsv('Name,Price\nSample repair,120');

    await press('Import 1 repair');

    expect(screen.getByText('Loses $13.75')).toBeOnTheScreen();
  });

  it('lets the user match unknown columns', async () => {
    await pickCsv('Job,Charge\nNew filter,38');

    await press('Name', 'Column 1: Job', 'Price', 'Column 2: Charge', 'Next');

    expect(screen.getByText('$38')).toBeOnTheScreen();
  });

  it('asks for CSV when given a workbook', async () => {
    await pickCsv('PK\x03\x04');

    expect(screen.getByText(/save it as CSV/)).toBeOnTheScreen();
  });

  it('shows progress for 3,000 rows', async () => {
    const { storage } = await pickCsv(
      `Name,Price\n${Array.from({ length: 3_000 }, (_, index) => `Repair ${index},10`).join('\n')}`,
    );
    delayWrites(storage, 100);

    await press('Import 3000 repairs');

    expect(screen.getByText('10%')).toBeOnTheScreen();
  });
});
