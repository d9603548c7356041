import { randomInt } from 'node:crypto';
import { AppDriver } from './appDriver';

/** Called on each screen and sheet, with its name. */
type Inspect = (name: string) => Promise<void>;

/** Presses each control in turn, then inspects what is on screen. */
function createVisitor(app: AppDriver, inspect: Inspect) {
  return async (name: string, ...controls: (string | RegExp)[]) => {
    await app.press(...controls);
    await inspect(name);
  };
}

export async function visitFirstRunScreens(app: AppDriver, inspect: Inspect) {
  const visit = createVisitor(app, inspect);
  await visit('welcome');
  await visit('wizard-step', 'Get started');
  await visit('wizard-error', 'Next');
  await visit('help', 'Help: Pay plus burden');
  await visit('worksheet', 'Got it', 'Help me figure it');
  await app.press('Close');
  await app.answerWizard();
  await visit('rate-result');
  await visit('price-book-starter', 'Save rate');
  await visit('invoices-empty', 'Invoices');
  await visit('report-empty', 'How am I doing?');
  await visit('quotes-empty', 'Back', 'Quotes');
  await visit('customers-empty', 'New Quote');
  await visit('customer-form', 'Add customer');
}

export async function visitQuoteScreens(app: AppDriver, inspect: Inspect) {
  const visit = createVisitor(app, inspect);
  await visit('quotes');
  await visit('customer-picker', 'New Quote');
  await app.findByTestId('customer-row').click();
  await app.findText('Saved options').waitFor();
  await visit('builder-empty');
  await visit('task-picker', 'Add repair', 'Install bypass humidifier');
  await visit('builder-one-line', 'Add 1 repair');
  await visit('bill-now', 'Bill now');
  await visit('presentation-single', 'Cancel', 'Present');
  await app.findText('Your quote').waitFor();
  await app.press('Back', 'Back', /^Q-0030/);
  await visit('builder');
  await visit('line-form', /^Edit /);
  await visit('quote-menu', 'Close', 'More actions');
  await visit('discount', 'Discount');
  await visit('job-details', 'Close', 'More actions', 'Job details');
  await visit('break-even', 'Close', 'More actions', 'How low can I go?');
  await visit('presentation', 'Close', 'Present');
  await visit('verbal-yes', 'Customer said yes');
  await visit('signature-empty', 'Close', 'Better', 'Accept');
  await app.drawSignature();
  await visit('accepted', 'Accept');
  await visit('invoice', 'Make invoice');
  await visit('payment-form', 'Record payment');
  await visit('invoice-menu', 'Close', 'More actions');
  await visit('void-and-redo', 'Void and redo');
  await visit('invoice-edit', 'Cancel', 'More actions', 'Edit details');
  await visit('customer', 'Back', 'More actions', 'View customer');
  await visit('invoice-paid', 'Back', 'Cash');
  await visit('pdf-preview', 'Send PDF');
}

export async function visitShopScreens(app: AppDriver, inspect: Inspect) {
  const visit = createVisitor(app, inspect);
  await visit('invoices', 'Invoices');
  await visit('report', 'How am I doing?');
  await visit('price-book', 'Back', 'Price Book');
  await visit('task-edit', 'Clean electronic air cleaner cells');
  await app.fillField('Your own price (optional)', '49');
  await visit('discard-changes', 'Back');
  await visit('price-check', 'Keep editing', 'Save', /too low$/);
  await visit('import-start', 'Back', 'More actions', 'Import CSV');
  await app.chooseFile(
    'Choose file',
    'prices.csv',
    'Name,Price\nNew filter,$38\nNew system,call us',
  );
  await app.findText('Row 3').waitFor();
  await visit('import-preview');
  await visit('import-columns', 'Change columns');
  await visit('settings', 'Back', 'Settings');
  await visit('profile', 'Business profile');
  await visit('saved-options', 'Back', 'Saved options');
  await visit('member-discount', 'Back', 'Member discount');
  await visit('accounting', 'Close', 'Export Accounting Files');
  await visit('backup', 'Back', 'Backup/Restore');
  await app.chooseFile(
    'Choose backup file',
    'backup.json',
    (await app.downloadFile('Make a backup')).bytes,
  );
  await app.findText('Restore this backup?').waitFor();
  await visit('restore');
  await visit('subscription', 'Cancel', 'Back', 'Subscription');
  await visit('settings-end', 'Back', 'System');
  await visit('account-signed-out', 'Account');
  await visit('sign-in', 'Sign in');
  await app.requestCode(`owner${randomInt(1e9)}@example.com`);
  await visit('sign-in-code');
  await visit('account', 'Sign in', 'Sync now');
}
