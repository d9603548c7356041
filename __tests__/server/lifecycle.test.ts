import { Client } from 'pg';
import { dropDatabase, runQuery } from '../../dev/node/localDatabase';
import { startServerProcess } from '../../dev/node/serverProcess';
import { startSmtpSink } from '../../dev/node/smtpSink';
import { hashSecret } from '../../server/auth/hashSecret';
import { yieldToEventLoop } from '../../services/scheduling';
import { buildCustomer, buildRecord, buildTask } from '../../testHelpers/builders';
import { TEST_EMAIL } from '../../testHelpers/deviceActions';
import {
  createHttpClient,
  signInClient,
  startTestServers,
  type TestServers,
} from '../../testHelpers/testServer';

let servers: TestServers | undefined;
afterEach(async () => {
  await servers?.stop();
  servers = undefined;
});

/** Starts a push that waits on a locked user row, and resolves once it is waiting. */
async function startBlockedPush(testServers: TestServers) {
  const client = await signInClient(testServers);
  const lockHolder = new Client({
    connectionString: testServers.databaseUrl,
    application_name: 'lockHolder',
  });
  await lockHolder.connect();
  await lockHolder.query('BEGIN; SELECT 1 FROM users FOR UPDATE');
  const response = client.http.post('/sync/push', { records: [buildRecord('task', buildTask())] });
  const waitingQuery =
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  while ((await runQuery(testServers.databaseUrl, waitingQuery)).length === 0) {
    await yieldToEventLoop();
  }
  return { client, response, releaseLock: () => lockHolder.end() };
}

it('names an invalid setting and exits', async () => {
  await expect(
    startServerProcess({ DATABASE_URL: 'mysql://db', SMTP_URL: 'smtp://127.0.0.1' }),
  ).rejects.toThrow(/code 1.*DATABASE_URL must start with/);
});

it('finishes a running request before it exits on SIGTERM', async () => {
  servers = await startTestServers();
  const { response, releaseLock } = await startBlockedPush(servers);

  const exitCode = servers.instances[0].stop();
  await releaseLock();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

it('keeps serving after the database drops every connection', async () => {
  servers = await startTestServers();
  const { client, response, releaseLock } = await startBlockedPush(servers);
  await client.http.get('/health');

  await runQuery(
    servers.databaseUrl,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user
       AND pid <> pg_backend_pid() AND application_name <> 'lockHolder'`,
  );
  await response;
  await releaseLock();

  expect(
    (await client.pushRecords([buildRecord('task', buildTask())])).acknowledgedWriteIds,
  ).toHaveLength(1);
});

it('reports 503 on /health while the database is gone', async () => {
  servers = await startTestServers();

  await dropDatabase(new URL(servers.databaseUrl).pathname.slice(1));

  expect((await createHttpClient(servers).get('/health')).status).toBe(503);
});

it('answers 503 when SMTP fails, without using up the email limit', async () => {
  const stoppedSink = await startSmtpSink(() => {});
  await stoppedSink.stop();
  servers = await startTestServers(1, { SMTP_URL: stoppedSink.url });
  const http = createHttpClient(servers);

  for (let requestCount = 0; requestCount < 6; requestCount += 1) {
    expect((await http.post('/auth/code', { email: TEST_EMAIL })).status).toBe(503);
  }
});

it('ignores X-Forwarded-For unless TRUST_PROXY is set', async () => {
  servers = await startTestServers();

  await createHttpClient(servers).post(
    '/auth/code',
    { email: TEST_EMAIL },
    { headers: { 'X-Forwarded-For': '192.0.2.1' } },
  );

  expect(
    await runQuery(servers.databaseUrl, 'SELECT 1 FROM code_requests WHERE subject_hash = $1', [
      hashSecret('127.0.0.1'),
    ]),
  ).toHaveLength(1);
});

it('logs no email, code, token or customer data', async () => {
  servers = await startTestServers();
  const client = await signInClient(servers);
  await client.pushRecords([buildRecord('customer', buildCustomer())]);

  await servers.instances[0].stop();

  const log = servers.instances[0].logLines.join('\n');
  expect(log).toContain('POST /sync/push');
  expect(log).not.toMatch(
    new RegExp(
      `${client.email}|\\b${servers.getSentCode(client.email)}\\b|${client.token}|Whitfield`,
    ),
  );
});
