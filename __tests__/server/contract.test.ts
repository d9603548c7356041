import { FakeApi } from '../../dev/fakes/fakeApi';
import { splitIntoBatches } from '../../domain/collections';
import { EPOCH_TIMESTAMP } from '../../domain/records/envelope';
import { MAX_BODY_BYTES } from '../../domain/sync/protocol';
import {
  buildAcceptedQuote,
  buildPayment,
  buildQuote,
  buildRecord,
  buildTask,
} from '../../testHelpers/builders';
import {
  createHttpClient,
  generateEmail,
  signInClient,
  startTestServers,
  type TestBackend,
} from '../../testHelpers/testServer';

async function startFakeBackend(): Promise<TestBackend> {
  const api = new FakeApi();
  return {
    requestConfig: { adapter: api.transport },
    getSentCode: email => api.getSentCode(email),
    stop: async () => {},
  };
}

const LATER = { updatedAt: '2030-01-01T00:00:00.000Z' };

function buildTaskRecords(recordCount: number, notes = '') {
  return Array.from({ length: recordCount }, () => buildRecord('task', buildTask({ notes })));
}

describe.each([
  ['PostgreSQL server', () => startTestServers()],
  ['in-memory fake', startFakeBackend],
])('%s', (_name, startBackend) => {
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  describe('sign-in', () => {
    async function requestCode(email = generateEmail()) {
      const http = createHttpClient(backend);
      await http.post('/auth/code', { email });
      const sentCode = backend.getSentCode(email);
      return async (code = sentCode) => (await http.post('/auth/verify', { email, code })).status;
    }

    it('finds the same user whatever the case and padding of the email', async () => {
      const { email, userId } = await signInClient(backend);
      const http = createHttpClient(backend);
      await http.post('/auth/code', { email: ` ${email.toUpperCase()} ` });

      const { data } = await http.post('/auth/verify', { email, code: backend.getSentCode(email) });

      expect(data).toMatchObject({ userId, isNewUser: false });
    });

    it('accepts a code once', async () => {
      const verifyCode = await requestCode();

      expect([await verifyCode(), await verifyCode()]).toEqual([200, 400]);
    });

    it('replaces the previous code', async () => {
      const email = generateEmail();
      const verifyFirstCode = await requestCode(email);

      await requestCode(email);

      expect(await verifyFirstCode()).toBe(400);
    });

    it.each([
      [4, 200],
      [5, 400],
    ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
      const verifyCode = await requestCode();

      await Promise.all(Array.from({ length: wrongCount }, () => verifyCode('wrong')));

      expect(await verifyCode()).toBe(expectedStatus);
    });

    it('revokes a token on sign-out', async () => {
      const { http } = await signInClient(backend);

      await http.delete('/auth/session');

      expect((await http.get('/sync/pull')).status).toBe(401);
    });

    it('deletes an account with its records', async () => {
      const client = await signInClient(backend);
      await client.pushRecords(buildTaskRecords(1));

      await client.http.delete('/account');

      const newClient = await signInClient(backend, client.email);
      expect(newClient.isNewUser).toBe(true);
      expect((await newClient.pullRecords()).records).toEqual([]);
    });
  });

  describe('push', () => {
    it('stores any text unchanged', async () => {
      const client = await signInClient(backend);
      const records = buildTaskRecords(
        2,
        'José Nguyễn, 72°F \0 \uD800 \n \\n "\'); DROP TABLE records; --',
      );

      await client.pushRecords(records);

      expect((await client.pullRecords()).records).toEqual(records);
    });

    it.each([
      ['one request', 2],
      ['two requests', 1],
    ])('keeps a signature over a later draft in %s', async (_description, batchSize) => {
      const client = await signInClient(backend);
      const signedRecord = buildRecord('quote', buildAcceptedQuote({ acceptMethod: 'signature' }));

      for (const batch of splitIntoBatches(
        [signedRecord, buildRecord('quote', buildQuote({ id: signedRecord.id }), LATER)],
        batchSize,
      )) {
        await client.pushRecords(batch);
      }

      expect((await client.pullRecords()).records).toEqual([signedRecord]);
    });

    it('acknowledges a repeated push and changes nothing', async () => {
      const client = await signInClient(backend);
      const record = buildRecord('quote', buildQuote());
      await client.pushRecords([record]);
      const { nextSince } = await client.pullRecords();

      const response = await client.pushRecords([record]);

      expect(response.acknowledgedWriteIds).toEqual([record.writeId]);
      expect(await client.pullRecords(nextSince)).toEqual({
        records: [],
        nextSince,
        hasMore: false,
      });
    });

    it('keeps an assigned suffix in later versions', async () => {
      const client = await signInClient(backend);
      const quotes = [buildQuote(), buildQuote()];
      await client.pushRecords(quotes.map(quote => buildRecord('quote', quote)));

      await client.pushRecords([buildRecord('quote', quotes[1], LATER)]);

      expect((await client.pullRecords()).records[1]).toMatchObject({
        ...LATER,
        data: { number: 'Q-0001-B' },
      });
    });

    it.each([
      { updatedAt: 'yesterday' },
      { entityType: 'other' },
      { data: [] },
      { data: { number: 7 } },
      { data: { number: 'Q-0001', acceptMethod: 'wink' } },
    ])('rejects only the record with %j', async invalidFields => {
      const client = await signInClient(backend);
      const invalidRecord = { ...buildRecord('quote', buildQuote()), ...invalidFields };
      const [validRecord] = buildTaskRecords(1);

      expect(await client.pushRecords([invalidRecord, validRecord])).toEqual({
        acknowledgedWriteIds: [validRecord.writeId],
        rejectedWrites: [{ writeId: invalidRecord.writeId, code: 'invalidRecord' }],
      });
    });

    it('keeps the records of two users apart, even with one id', async () => {
      const clients = [await signInClient(backend), await signInClient(backend)];
      const quote = buildQuote();
      const records = [
        buildRecord('quote', quote),
        buildRecord('quote', { ...quote, taxPct: 9 }, LATER),
      ];

      await clients[0].pushRecords([records[0]]);
      await clients[1].pushRecords([records[1]]);

      expect((await clients[0].pullRecords()).records).toEqual([records[0]]);
      expect((await clients[1].pullRecords()).records).toEqual([records[1]]);
    });
  });

  describe('pull', () => {
    it('delivers old work that was uploaded late', async () => {
      const client = await signInClient(backend);
      await client.pushRecords(buildTaskRecords(1));
      const { nextSince } = await client.pullRecords();
      const lateRecord = buildRecord('payment', buildPayment(), {
        updatedAt: '2020-01-06T00:00:00.000Z',
      });

      await client.pushRecords([lateRecord]);

      expect((await client.pullRecords(nextSince)).records).toEqual([lateRecord]);
    });

    it.each([
      ['200 records', 101, 0, [200, 2]],
      ['4 MB', 3, 900_000, [4, 2]],
    ])('pages at %s', async (_description, recordsPerPush, notesLength, expectedPageSizes) => {
      const client = await signInClient(backend);
      await client.pushRecords(buildTaskRecords(recordsPerPush, 'x'.repeat(notesLength)));
      await client.pushRecords(buildTaskRecords(recordsPerPush, 'x'.repeat(notesLength)));

      const firstPage = await client.pullRecords();
      const secondPage = await client.pullRecords(firstPage.nextSince);

      expect([firstPage.records.length, secondPage.records.length]).toEqual(expectedPageSizes);
      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    });

    it('starts an empty account at 1970', async () => {
      expect((await (await signInClient(backend)).pullRecords()).nextSince).toBe(EPOCH_TIMESTAMP);
    });
  });

  it.each([
    ['malformed JSON', 400, { method: 'POST', url: '/sync/push', data: '{"records":' }],
    ['a wrong type', 400, { method: 'POST', url: '/sync/push', data: { records: 'none' } }],
    [
      'an invalid email',
      400,
      { method: 'POST', url: '/auth/code', data: { email: 'a@example.com\r\nBcc: b@example.com' } },
    ],
    ['an invalid cursor', 400, { url: '/sync/pull', params: { since: 'Monday' } }],
    ['an unknown token', 401, { url: '/sync/pull', headers: { Authorization: 'Bearer unknown' } }],
    ['an unknown route', 404, { url: '/constructor' }],
    [
      '201 records',
      413,
      { method: 'POST', url: '/sync/push', data: { records: buildTaskRecords(201) } },
    ],
    [
      'a body above 4 MB',
      413,
      { method: 'POST', url: '/sync/push', data: { records: ['x'.repeat(MAX_BODY_BYTES)] } },
    ],
  ])('answers %s with %i and an error code', async (_description, status, request) => {
    const { http } = await signInClient(backend);

    expect(await http.request(request)).toMatchObject({
      status,
      data: { error: { code: expect.any(String) } },
    });
  });
});
