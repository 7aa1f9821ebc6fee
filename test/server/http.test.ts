import { createHash } from 'node:crypto';
import { emptyDatabaseUrl, eventually, NOW, startTestServer } from './support/testServer';

let databaseUrl;
let server;
let phone;

beforeAll(async () => {
  databaseUrl = await emptyDatabaseUrl();
  server = await startTestServer({ databaseUrl });
  phone = await server.newInstall();
});

test('an install id is stored only as its hash', async () => {
  const stored = JSON.stringify(await server.rows('SELECT installs::text FROM installs'));

  expect(stored).toContain(createHash('sha256').update(phone.token).digest('hex'));
  expect(stored).not.toContain(phone.token);
});

test.each([
  ['GET', '/voices'],
  ['GET', '/voices/files/model.bin'],
  ['GET', '/catalog'],
  ['GET', '/catalog/1/epub'],
  ['POST', '/email'],
  ['DELETE', '/email'],
  ['POST', '/events'],
  ['POST', '/entitlement'],
])('%s %s needs an install id that we issued', async (method, path) => {
  const without = await server.send(path, { method });
  const invented = await server.send(path, { method, headers: { authorization: 'Bearer abc' } });

  expect([without.status, invented.status]).toEqual([401, 401]);
});

test('an install that the database has lost cannot write, though it was seen just now', async () => {
  const lost = await server.newInstall();
  await lost.get('/voices');
  await server.rows('DELETE FROM installs WHERE id = (SELECT max(id) FROM installs)');

  expect((await lost.delete('/email')).status).toBe(401);
});

test.each([
  ['/catalog?page=0', 'page'],
  ['/catalog?page=two', 'page'],
  ['/catalog?language=English', 'language'],
  ['/catalog?query=a&query=b', 'query'],
  [`/catalog?query=${'a'.repeat(201)}`, 'query'],
  ['/catalog/..%2F1/epub', 'id'],
  ['/catalog/99999999999/epub', 'id'],
  ['/covers/-1.jpg', 'id'],
])('%s is refused with the name of the faulty part', async (path, part) => {
  expect(await phone.get(path)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(part) },
  });
});

test.each([
  ['/events', { name: 'read_my_diary', ts: NOW }],
  ['/events', { name: 'app_opened', ts: NOW, title: 'My Diary' }],
  ['/events', { name: 'app_opened', ts: 9e15 }],
  ['/email', { email: 'ada@one.test, bo@two.test', trialReminder: true, newsletter: true }],
  ['/email', { email: 'ada@one.test\r\nBcc: bo@two.test', trialReminder: true, newsletter: true }],
  ['/email', { email: 'ada@one.test' }],
  ['/entitlement', { store: 'market', proof: 'x' }],
  ['/entitlement', null],
])('%s refuses %j', async (path, body) => {
  expect((await phone.post(path, body)).status).toBe(400);
});

test.each([
  ['broken JSON', 400, 'application/json', '{"name":'],
  ['a form', 415, 'application/x-www-form-urlencoded', 'name=app_opened'],
  ['an oversized body', 413, 'application/json', JSON.stringify('x'.repeat(40_000))],
])('%s is answered with %i', async (_, status, type, body) => {
  const answer = await phone.send('/events', {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });

  expect(answer.status).toBe(status);
});

test('an event is stored as its name and hour, and nothing else', async () => {
  await phone.post('/events', { name: 'book_imported', ts: NOW + 754_321 });

  const events = await server.rows('SELECT * FROM events');

  expect(events).toEqual([{ name: 'book_imported', hour: new Date(NOW) }]);
});

async function statusesOf(count, request) {
  const statuses = [];
  for (let turn = 0; turn < count; turn++) statuses.push((await request(turn)).status);
  return statuses;
}

test('requests with a wrong token count towards the rate limit', async () => {
  const strict = await startTestServer({ databaseUrl, requestsPerMinute: 2 });

  expect(await statusesOf(3, () => strict.get('/catalog'))).toEqual([401, 401, 429]);
});

const installFrom = (target) => (turn) =>
  target.send('/installs', { method: 'POST', headers: { 'x-forwarded-for': `192.0.2.${turn}` } });

test('an invented forwarding header does not dodge the limit on new installs', async () => {
  const strict = await startTestServer({ databaseUrl, requestsPerMinute: 10 });

  expect(await statusesOf(2, installFrom(strict))).toEqual([201, 429]);
});

test('behind a trusted proxy each caller has a limit of its own', async () => {
  const proxied = await startTestServer({
    databaseUrl,
    requestsPerMinute: 10,
    trustedProxies: ['127.0.0.1'],
  });

  expect(await statusesOf(2, installFrom(proxied))).toEqual([201, 201]);
});

test('a request is logged as one line, with its route and status', async () => {
  await server.get('/email/confirm/abc');
  await eventually(() => server.log().includes('/email/confirm'));

  const lines = server.log().trim().split('\n').map(JSON.parse);
  const { reqId } = lines.find((line) => line.req?.url?.startsWith('/email/confirm/:token'));
  expect(lines.filter((line) => line.reqId === reqId)).toMatchObject([
    { res: { statusCode: 200 } },
  ]);
});

test('the log holds no token, address, proof or search, even when things fail', async () => {
  const failing = await startTestServer({
    mailer: ({ to }) => Promise.reject(new Error(`450 <${to}>: try later`)),
    verifiers: { google: (proof) => Promise.reject(new Error(`no answer from /tokens/${proof}`)) },
  });
  const install = await failing.newInstall();

  await install.get('/catalog?query=marked');
  await install.get('/nowhere?query=marked');
  await install.get(`/email/confirm/${install.token}`);
  await install.post('/entitlement', { store: 'google', proof: 'marked' });
  await install.post('/email', { email: 'marked@one.test', trialReminder: true, newsletter: true });
  await failing.jobsSettled();

  expect(failing.log()).toContain('try later');
  expect(failing.log()).toContain('no answer from');
  expect(failing.log()).not.toMatch(new RegExp(`marked|remoteAddress|${install.token}`));
});
