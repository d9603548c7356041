import { randomUUID } from 'node:crypto';
import axios, { type AxiosRequestConfig } from 'axios';
import { startTemporaryBackend } from '../dev/node/temporaryBackend';
import type { EntityRecord } from '../domain/records/entityRecord';
import type { PullResponse, PushResponse, VerifyResponse } from '../domain/sync/protocol';

export async function startTestServers(
  instanceCount = 1,
  environment: Record<string, string> = {},
) {
  const backend = await startTemporaryBackend({ instanceCount, environment });
  const requestConfig: AxiosRequestConfig = { baseURL: backend.instances[0].url };
  return { ...backend, requestConfig };
}

export type TestServers = Awaited<ReturnType<typeof startTestServers>>;
export type TestBackend = Pick<TestServers, 'requestConfig' | 'getSentCode' | 'stop'>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** An HTTP client that resolves for every status. */
export function createHttpClient(backend: TestBackend, config: AxiosRequestConfig = {}) {
  return axios.create({ ...backend.requestConfig, proxy: false, validateStatus: null, ...config });
}

export async function signInClient(backend: TestBackend, email = generateEmail()) {
  const anonymousClient = createHttpClient(backend);
  await anonymousClient.post('/auth/code', { email });
  const session: VerifyResponse = (
    await anonymousClient.post('/auth/verify', { email, code: backend.getSentCode(email) })
  ).data;
  const http = createHttpClient(backend, { headers: { Authorization: `Bearer ${session.token}` } });
  return {
    ...session,
    email,
    http,
    pushRecords: async (records: unknown[], baseURL?: string): Promise<PushResponse> =>
      (await http.post('/sync/push', { records }, { baseURL })).data,
    pullRecords: async (
      since?: string,
    ): Promise<Omit<PullResponse, 'records'> & { records: EntityRecord[] }> =>
      (await http.get('/sync/pull', { params: { since } })).data,
  };
}
