import { createServer, type Server, type ServerResponse } from 'node:http';
import type { Logger } from 'pino';
import { HttpError } from '../../domain/sync/httpError';
import type { RouteHandler } from '../routes';
import { createApiRequest } from './apiRequest';

const HEADERS_TIMEOUT_MS = 15_000;
/** Long enough to upload a full push on a weak connection. */
const REQUEST_TIMEOUT_MS = 120_000;

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: object,
  headers: object = {},
): void {
  response.writeHead(statusCode, {
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'no-store',
    ...headers,
  });
  response.end(JSON.stringify(body));
}

function sendError(
  response: ServerResponse,
  { statusCode, code, message, headers }: HttpError,
): void {
  sendJson(response, statusCode, { error: { code, message } }, headers);
}

export function createHttpServer(
  routes: Record<string, RouteHandler>,
  logger: Logger,
  trustsProxy: boolean,
): Server {
  const options = { headersTimeout: HEADERS_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS };
  return createServer(options, async (message, response) => {
    const startTimeMs = performance.now();
    const [path, queryString = ''] = (message.url ?? '').split('?');
    const route = `${message.method} ${path}`;
    const isKnownRoute = Object.hasOwn(routes, route);
    try {
      if (!isKnownRoute) {
        throw new HttpError(404, 'notFound', 'No route has this method and path');
      }
      const body = await routes[route](createApiRequest(message, queryString, trustsProxy));
      if (body) {
        sendJson(response, 200, body);
      } else {
        response.writeHead(204).end();
      }
    } catch (error) {
      if (error instanceof HttpError) {
        sendError(response, error);
      } else {
        logger.error({ route, error }, 'Request failed');
        sendError(response, new HttpError(500, 'internalError', 'The request failed'));
      }
    }
    // An unknown path is client input, so it is not logged.
    const durationMs = Math.round(performance.now() - startTimeMs);
    logger.info(
      { route: isKnownRoute ? route : 'unknown', statusCode: response.statusCode, durationMs },
      'Request',
    );
  });
}
