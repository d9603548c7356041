import { createHash } from 'node:crypto';
import { runQuery } from '../../dev/node/localDatabase';
import {
  createHttpClient,
  generateEmail,
  signInClient,
  startTestServers,
  type TestServers,
} from '../../testHelpers/testServer';

let servers: TestServers;
beforeAll(async () => {
  servers = await startTestServers(1, { TRUST_PROXY: 'true' });
});
afterAll(() => servers.stop());

function requestCode(email: string, forwardedFor = '192.0.2.1') {
  return createHttpClient(servers).post(
    '/auth/code',
    { email },
    { headers: { 'X-Forwarded-For': forwardedFor } },
  );
}

async function requestCodes(requestCount: number, getEmail: () => string, forwardedFor?: string) {
  await Promise.all(
    Array.from({ length: requestCount }, () => requestCode(getEmail(), forwardedFor)),
  );
}

function backdateColumn(table: string, column: string, interval: string) {
  return runQuery(servers.databaseUrl, `UPDATE ${table} SET ${column} = ${column} - $1::interval`, [
    interval,
  ]);
}

it('answers the sixth code request in an hour with 429 and Retry-After', async () => {
  const email = generateEmail();
  await requestCodes(5, () => email);

  const response = await requestCode(email);

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3_000);
});

it('allows ten codes a day for one email', async () => {
  const email = generateEmail();
  for (let hourIndex = 0; hourIndex < 2; hourIndex += 1) {
    await requestCodes(5, () => email);
    await backdateColumn('code_requests', 'requested_at', '2 hours');
  }

  expect((await requestCode(email)).status).toBe(429);
});

it('allows 100 codes an hour for the address that the proxy appended', async () => {
  await requestCodes(100, generateEmail, '192.0.2.7');

  expect((await requestCode(generateEmail(), '192.0.2.99, 192.0.2.7')).status).toBe(429);
  expect((await requestCode(generateEmail(), '192.0.2.8')).status).toBe(204);
});

it('rejects a code after ten minutes', async () => {
  const email = generateEmail();
  await requestCode(email);

  await backdateColumn('sign_in_codes', 'expires_at', '10 minutes');

  expect(
    (
      await createHttpClient(servers).post('/auth/verify', {
        email,
        code: servers.getSentCode(email),
      })
    ).status,
  ).toBe(400);
});

it.each([
  ['179 days', 200],
  ['180 days', 401],
])('answers a token unused for %s with %i', async (interval, expectedStatus) => {
  const { http } = await signInClient(servers);

  await backdateColumn('sessions', 'last_used_at', interval);

  expect((await http.get('/sync/pull')).status).toBe(expectedStatus);
});

it('stores only the hash of a token', async () => {
  const { token, userId } = await signInClient(servers);

  expect(
    await runQuery(servers.databaseUrl, 'SELECT token_hash FROM sessions WHERE user_id = $1', [
      userId,
    ]),
  ).toEqual([{ token_hash: createHash('sha256').update(token).digest() }]);
});
