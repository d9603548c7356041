import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';

export const CONTROL_SELECTOR = ['button', 'radio', 'tab', 'switch', 'checkbox']
  .map(role => `[role=${role}]`)
  .join(',');
export const NOT_HIDDEN_SELECTOR = ':not([aria-hidden=true], [aria-hidden=true] *)';

/** Operates the browser preview as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(query = '') {
    await this.page.goto(`/app.html?${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
  }

  findText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.locateExposed('*')).first();
  }

  findByTestId(testId: string) {
    return this.locateExposed(`[data-testid=${testId}]`).first();
  }

  /** Finds a control by its label or by one of its lines of text. */
  findControl(name: string | RegExp) {
    const controls = this.locateExposed(`:is(${CONTROL_SELECTOR})`);
    const labeledControls = controls.and(this.page.getByLabel(name, { exact: true }));
    return labeledControls
      .or(controls.filter({ has: this.page.getByText(name, { exact: true }) }))
      .first();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.findControl(name).click();
    }
  }

  async fillField(label: string, text: string) {
    await this.page
      .getByLabel(label, { exact: true })
      .and(this.locateExposed(':is(input, textarea)'))
      .fill(text);
  }

  async chooseFile(buttonName: string, name: string, content: string | Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async downloadFile(buttonName: string) {
    const pendingDownload = this.page.waitForEvent('download');
    await this.press(buttonName);
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  async drawSignature() {
    const box = (await this.findByTestId('signature-pad').boundingBox())!;
    await this.page.mouse.move(box.x + 56, box.y + box.height / 2);
    await this.page.mouse.down();
    for (let step = 0; step < 40; step += 1) {
      await this.page.mouse.move(
        box.x + 40 + step * 5 + 16 * Math.cos(step / 1.5),
        box.y + box.height / 2 + (45 - step) * Math.sin(step / 1.5),
      );
    }
    await this.page.mouse.up();
  }

  async answerWizard() {
    for (const answer of ['60,000', '40,000', '1600', '20', '50']) {
      await this.findByTestId('wizard-field').fill(answer);
      await this.press('Next');
    }
  }

  /** Starts on the Sign in screen. The code comes from the SMTP sink. */
  async requestCode(email: string) {
    await this.fillField('Email', email);
    await this.press('Send code');
    await expect(this.findText('Check your email')).toBeVisible();
    await this.fillField(
      'Six-digit code',
      readFileSync(join(process.env.E2E_MAIL_DIRECTORY!, email), 'utf8'),
    );
  }

  private locateExposed(selector: string) {
    return this.page.locator(`${selector}${NOT_HIDDEN_SELECTOR}:visible`);
  }
}
