import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import { finished } from 'node:stream';
import { HttpError } from '../../domain/sync/httpError';
import type { ApiRequest } from '../routes';

function readBody(message: IncomingMessage, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let sizeBytes = 0;
    // Past the limit, chunks are discarded but still read, so that the client receives the 413.
    message.on('data', (chunk: Buffer) => {
      sizeBytes += chunk.length;
      if (Math.max(sizeBytes, Number(message.headers['content-length'] ?? 0)) > maxBytes) {
        reject(new HttpError(413, 'bodyTooLarge', `The body must be at most ${maxBytes} bytes`));
      } else {
        chunks.push(chunk);
      }
    });
    finished(message, error =>
      error
        ? reject(new HttpError(400, 'bodyIncomplete', 'The body ended early'))
        : resolve(Buffer.concat(chunks)),
    );
  });
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch {
    throw new HttpError(400, 'invalidJson', 'The body must be valid UTF-8 JSON');
  }
}

/** A trusted proxy appends the address that it saw. Earlier entries come from the client. */
function getClientAddress(message: IncomingMessage, trustsProxy: boolean): string {
  const forwardedAddress =
    String(message.headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  return trustsProxy && isIP(forwardedAddress)
    ? forwardedAddress
    : (message.socket.remoteAddress ?? 'unknown');
}

export function createApiRequest(
  message: IncomingMessage,
  queryString: string,
  trustsProxy: boolean,
): ApiRequest {
  return {
    query: Object.fromEntries(new URLSearchParams(queryString)),
    token: /^Bearer (\S+)$/i.exec(message.headers.authorization ?? '')?.[1] ?? '',
    clientAddress: getClientAddress(message, trustsProxy),
    readJsonBody: async maxBytes => parseJson(await readBody(message, maxBytes)),
  };
}
