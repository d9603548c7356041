import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Clock } from '../../adapters/types';
import { tryParseJson } from '../../domain/json';
import { HttpError, parseRequest } from '../../domain/sync/httpError';
import {
  codeRequestSchema,
  MAX_BODY_BYTES,
  MAX_CODE_ATTEMPTS,
  pullQuerySchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifyRequestSchema,
  type VerifyResponse,
} from '../../domain/sync/protocol';
import { exceedsUtf8Size } from '../../domain/textEncoding';
import { FakeAccount } from './fakeAccount';

/** `lostResponse` fails after the server has acted. `loginPage` answers 200 with HTML. */
export type FakeApiFailure =
  'lostRequest' | 'lostResponse' | 'serverError' | 'unauthorized' | 'loginPage';

/** The HTTP API in memory, without rate limits. Pass `transport` to the app as `httpTransport`. */
export class FakeApi {
  delayMs = 0;
  failure?: FakeApiFailure;
  private readonly clock: Clock;
  private readonly codes = new Map<
    string,
    { code: string; expiresAtMs: number; attemptCount: number }
  >();
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly emailsByToken = new Map<string, string>();
  private sequence = 0;

  constructor(clock: Clock = { getNow: () => new Date() }) {
    this.clock = clock;
  }

  getSentCode(email: string): string | undefined {
    return this.codes.get(email)?.code;
  }

  readonly transport: AxiosAdapter = async config => {
    const { failure } = this;
    const result = failure === 'lostRequest' ? undefined : this.buildResponse(config);
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    }
    if (!result || failure === 'lostResponse') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { ...result, statusText: '', headers: {}, config };
    if (config.validateStatus && !config.validateStatus(response.status)) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  private buildResponse(
    config: InternalAxiosRequestConfig,
  ): Pick<AxiosResponse, 'status' | 'data'> {
    if (this.failure === 'loginPage') {
      return { status: 200, data: '<html>Guest Wi-Fi</html>' };
    }
    try {
      const data = this.routeRequest(config);
      return { status: data ? 200 : 204, data };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return {
        status: error.statusCode,
        data: { error: { code: error.code, message: error.message } },
      };
    }
  }

  private routeRequest({
    method = 'get',
    url,
    headers,
    params,
    data,
  }: InternalAxiosRequestConfig): object | void {
    if (this.failure === 'serverError') {
      throw new HttpError(500, 'internalError', 'failure is "serverError"');
    }
    if (data && exceedsUtf8Size(data, MAX_BODY_BYTES)) {
      throw new HttpError(413, 'bodyTooLarge', `The body must be at most ${MAX_BODY_BYTES} bytes`);
    }
    const token = String(headers.Authorization).replace('Bearer ', '');
    const body = tryParseJson(data);
    switch (`${method.toUpperCase()} ${url}`) {
      case 'GET /health':
        return { status: 'ok' };
      case 'POST /auth/code':
        return this.sendCode(parseRequest(codeRequestSchema, body).email);
      case 'POST /auth/verify':
        return this.verifyCode(parseRequest(verifyRequestSchema, body));
      case 'POST /sync/push':
        return this.authenticateToken(token).account.pushRecords(body, this.clock.getNow());
      case 'GET /sync/pull':
        return this.authenticateToken(token).account.pullRecords(
          parseRequest(pullQuerySchema, params ?? {}).since,
        );
      case 'DELETE /auth/session':
        this.authenticateToken(token);
        this.emailsByToken.delete(token);
        return;
      case 'DELETE /account':
        return this.deleteAccount(this.authenticateToken(token).email);
      default:
        throw new HttpError(404, 'notFound', 'No route has this method and path');
    }
  }

  private sendCode(email: string): void {
    const code = String(++this.sequence).padStart(SIGN_IN_CODE_LENGTH, '0');
    const expiresAtMs = this.clock.getNow().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
    this.codes.set(email, { code, expiresAtMs, attemptCount: 0 });
  }

  private verifyCode({ email, code }: { email: string; code: string }): VerifyResponse {
    const sentCode = this.codes.get(email);
    if (sentCode) {
      sentCode.attemptCount += 1;
    }
    if (
      sentCode?.code !== code ||
      sentCode.attemptCount > MAX_CODE_ATTEMPTS ||
      sentCode.expiresAtMs < this.clock.getNow().getTime()
    ) {
      throw new HttpError(400, 'invalidCode', 'code is wrong or has expired');
    }
    const token = `token-${++this.sequence}`;
    const isNewUser = !this.accountsByEmail.has(email);
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(`user-${this.sequence}`);
    this.codes.delete(email);
    this.accountsByEmail.set(email, account);
    this.emailsByToken.set(token, email);
    return { token, userId: account.userId, isNewUser };
  }

  private authenticateToken(token: string): { email: string; account: FakeAccount } {
    const email = this.emailsByToken.get(token) ?? '';
    const account = this.accountsByEmail.get(email);
    if (!account || this.failure === 'unauthorized') {
      throw new HttpError(401, 'unauthorized', 'The bearer token is missing or revoked');
    }
    return { email, account };
  }

  private deleteAccount(email: string): void {
    this.accountsByEmail.delete(email);
    for (const [token, tokenEmail] of this.emailsByToken) {
      if (tokenEmail === email) {
        this.emailsByToken.delete(token);
      }
    }
  }
}
