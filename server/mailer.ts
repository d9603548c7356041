import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../domain/sync/protocol';
import type { ServerConfig } from './config';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: ServerConfig): Mailer {
  // nodemailer reads connection options from the URL's query.
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, url.searchParams.get(option) ?? String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: email,
        subject: 'Your Ratewright sign-in code',
        text: `Your Ratewright code is ${code}.\n\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      });
    },
  };
}
