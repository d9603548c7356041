import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readStreamText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpSink {
  url: string;
  stop(): Promise<void>;
}

/** A local SMTP server that delivers nothing and reports each sign-in code. */
export async function startSmtpSink(
  onCode: (email: string, code: string) => void,
): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, finish) {
      const code = /code is (\d+)/.exec(await readStreamText(stream))?.[1] ?? '';
      onCode(session.envelope.rcptTo[0].address, code);
      finish();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
