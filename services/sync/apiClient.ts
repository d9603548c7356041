import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Adapters } from '../../adapters/types';
import { ApiError, SERVER_ERROR_CODES } from '../../domain/errors';
import {
  errorResponseSchema,
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
  type VerifyResponse,
  verifyResponseSchema,
} from '../../domain/sync/protocol';

const AUTH_TIMEOUT_MS = 30_000;
/** Long enough for a full batch on a weak connection. */
const SYNC_TIMEOUT_MS = 120_000;

export interface ApiClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<VerifyResponse>;
  /** Takes serialized records, because the caller has already measured their size. */
  pushRecords(token: string, recordJsons: string[]): Promise<PushResponse>;
  pullRecords(token: string, since: string | undefined): Promise<PullResponse>;
  deleteSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

function convertToApiError(error: unknown): ApiError {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const serverError = errorResponseSchema.safeParse(response?.data).data?.error;
  // A response in another format comes from a proxy or a Wi-Fi login page, whatever its status.
  if (!response || !serverError) {
    return new ApiError('serverUnreachable', String(error));
  }
  const code =
    SERVER_ERROR_CODES.find(candidate => candidate === serverError.code) ?? 'serverFailed';
  const retryAfterMinutes = Math.ceil(Number(response.headers['retry-after'] ?? 60) / 60);
  return new ApiError(code, serverError.message, { minutes: retryAfterMinutes });
}

function buildAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({
  apiBaseUrl,
  httpTransport,
}: Pick<Adapters, 'apiBaseUrl' | 'httpTransport'>): ApiClient {
  const http = axios.create({
    baseURL: apiBaseUrl ?? undefined,
    adapter: httpTransport,
    timeout: AUTH_TIMEOUT_MS,
  });

  async function requestJson<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      return schema.parse((await http.request(config)).data);
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  async function requestNoContent(config: AxiosRequestConfig): Promise<void> {
    try {
      await http.request({ ...config, validateStatus: status => status === 204 });
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  return {
    requestCode: email => requestNoContent({ method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email, code) =>
      requestJson(verifyResponseSchema, {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      }),
    pushRecords: (token, recordJsons) =>
      requestJson(pushResponseSchema, {
        method: 'POST',
        url: '/sync/push',
        headers: { ...buildAuthHeaders(token), 'Content-Type': 'application/json' },
        data: `{"records":[${recordJsons.join(',')}]}`,
        // The default transform would parse the whole body to check it.
        transformRequest: body => body,
        timeout: SYNC_TIMEOUT_MS,
      }),
    pullRecords: (token, since) =>
      requestJson(pullResponseSchema, {
        url: '/sync/pull',
        params: { since },
        headers: buildAuthHeaders(token),
        timeout: SYNC_TIMEOUT_MS,
      }),
    deleteSession: token =>
      requestNoContent({
        method: 'DELETE',
        url: '/auth/session',
        headers: buildAuthHeaders(token),
      }),
    deleteAccount: token =>
      requestNoContent({ method: 'DELETE', url: '/account', headers: buildAuthHeaders(token) }),
  };
}
