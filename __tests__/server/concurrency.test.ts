import fc from 'fast-check';
import { runQuery } from '../../dev/node/localDatabase';
import { splitIntoBatches } from '../../domain/collections';
import { buildPayment, buildQuote, buildRecord, buildTask } from '../../testHelpers/builders';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';
import {
  createHttpClient,
  generateEmail,
  signInClient,
  startTestServers,
  type TestServers,
} from '../../testHelpers/testServer';

let servers: TestServers;
beforeAll(async () => {
  servers = await startTestServers(2);
});
afterAll(() => servers.stop());

function getInstanceUrl(requestIndex: number) {
  return servers.instances[requestIndex % 2].url;
}

function sendInParallel(requestCount: number, url: string, body: object) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      createHttpClient(servers, { baseURL: getInstanceUrl(index) }).post(url, body),
    ),
  );
}

it('delivers every record to a client that pulls during pushes through two instances', async () => {
  const client = await signInClient(servers);
  const records = Array.from({ length: 600 }, () => buildRecord('payment', buildPayment()));
  const pulledIds: string[] = [];
  let isPushing = true;

  const pushes = Promise.all(
    splitIntoBatches(records, 10).map((batch, index) =>
      client.pushRecords(batch, getInstanceUrl(index)),
    ),
  ).finally(() => {
    isPushing = false;
  });
  for (let since: string | undefined, isDone = false; !isDone;) {
    const wasPushing = isPushing;
    const page = await client.pullRecords(since);
    pulledIds.push(...page.records.map(record => record.id));
    since = page.nextSince;
    isDone = !wasPushing && !page.hasMore;
  }
  await pushes;

  expect(pulledIds.sort()).toEqual(records.map(record => record.id).sort());
});

it('gives three simultaneous Q-0004 quotes three numbers', async () => {
  const client = await signInClient(servers);

  await Promise.all(
    [0, 1, 2].map(index =>
      client.pushRecords(
        [buildRecord('quote', buildQuote({ number: 'Q-0004' }))],
        getInstanceUrl(index),
      ),
    ),
  );

  expect((await client.pullRecords()).records).toMatchObject(
    ['Q-0004', 'Q-0004-B', 'Q-0004-C'].map(number => ({ data: { number } })),
  );
});

it('stops parallel wrong-code attempts at five', async () => {
  const email = generateEmail();
  await sendInParallel(1, '/auth/code', { email });

  await sendInParallel(30, '/auth/verify', { email, code: 'wrong' });

  expect(
    await runQuery(
      servers.databaseUrl,
      'SELECT attempt_count FROM sign_in_codes WHERE email = $1',
      [email],
    ),
  ).toEqual([{ attempt_count: 5 }]);
});

it('stops parallel code requests at five', async () => {
  const responses = await sendInParallel(12, '/auth/code', { email: generateEmail() });

  expect(responses.filter(response => response.status === 204)).toHaveLength(5);
});

it('never answers a generated request body with a 500', async () => {
  const { http } = await signInClient(servers);
  const values = fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 });
  const fieldNames = fc.constantFrom('entityType', 'id', 'updatedAt', 'writeId', 'deleted', 'data');
  const mutatedRecords = fc.array(
    fc
      .dictionary(fieldNames, values, { maxKeys: 1 })
      .map(fields => ({ ...buildRecord('task', buildTask()), ...fields })),
  );
  const bodies = fc.oneof(
    values,
    fc.record({ records: mutatedRecords, email: values, code: values }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('/sync/push', '/auth/code', '/auth/verify'),
      bodies,
      async (url, body) => {
        expect((await http.post(url, JSON.stringify(body))).status).toBeLessThan(500);
      },
    ),
    getPropertyOptions(400),
  );
});

it('rejects a deeply nested record without failing', async () => {
  const { http } = await signInClient(servers);
  const body = JSON.stringify({
    records: [buildRecord('task', buildTask({ notes: 'NESTED' }))],
  }).replace('"NESTED"', '['.repeat(100_000) + ']'.repeat(100_000));

  expect((await http.post('/sync/push', body)).data.rejectedWrites).toHaveLength(1);
});
