import { randomBytes, randomUUID } from 'node:crypto';
import axios, { type AxiosRequestConfig } from 'axios';
import { dropDatabase, ensureDatabase } from '../dev/node/localDatabase';
import { startServerProcess } from '../dev/node/serverProcess';
import { startSmtpSink } from '../dev/node/smtpSink';
import type { EntityRecord } from '../domain/records/entityRecord';
import type { PullResponse, PushResponse, VerifyResponse } from '../domain/sync/protocol';

/** Starts real server processes on a new database, with a real SMTP sink. */
export async function startTestServers(
  instanceCount = 1,
  environment: Record<string, string> = {},
) {
  const databaseName = `ratewright_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const sentCodes = new Map<string, string>();
  const smtpSink = await startSmtpSink((email, code) => sentCodes.set(email, code));
  const instances = await Promise.all(
    Array.from({ length: instanceCount }, () =>
      startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpSink.url, ...environment }),
    ),
  );
  return {
    instances,
    databaseUrl,
    requestConfig: { baseURL: instances[0].url } as AxiosRequestConfig,
    getSentCode: (email: string) => sentCodes.get(email),
    async stop() {
      await Promise.all(instances.map(instance => instance.stop()));
      await smtpSink.stop();
      await dropDatabase(databaseName);
    },
  };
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
