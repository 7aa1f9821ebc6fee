import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { ensureDatabase } from '../../dev/backend/ensureDatabase';
import { emptyDatabaseUrl, eventually, startTestServer, whenFileEnds } from './support/testServer';

/** A relay in front of PostgreSQL that can drop every connection, as a restart does. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isUp = true;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (!isUp) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  whenFileEnds(() => relay.close());

  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    databaseUrl: url.href,
    goDown() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    comeBack() {
      isUp = true;
    },
  };
}

test('three servers can start together on an empty database', async () => {
  const databaseUrl = await emptyDatabaseUrl();

  const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ databaseUrl })));

  const { token } = await servers[0].newInstall();
  expect((await servers[2].get('/voices', { authorization: `Bearer ${token}` })).status).toBe(200);
});

test('health follows the database down and up again', async () => {
  const relay = await relayTo(await emptyDatabaseUrl());
  const server = await startTestServer({ databaseUrl: relay.databaseUrl });

  relay.goDown();
  const whileDown = await server.get('/health');
  relay.comeBack();

  expect([whileDown.status, (await server.get('/health')).status]).toEqual([503, 200]);
});

test('a database restart in the middle of a job neither repeats nor stops the mail', async () => {
  const relay = await relayTo(await emptyDatabaseUrl());
  jest.spyOn(console, 'trace').mockImplementation(() => {});
  const sentTo = [];
  async function mailer({ to }) {
    if (sentTo.push(to) === 1) relay.goDown();
    return 'sent';
  }
  const server = await startTestServer({ databaseUrl: relay.databaseUrl, mailer });
  const phone = await server.newInstall();
  const signUp = (email) => phone.post('/email', { email, trialReminder: true, newsletter: true });
  await signUp('before@one.test');
  await eventually(() => server.log().includes('Failed to complete'));

  relay.comeBack();
  // The queue does this by itself, hours later, and so runs the first job again.
  await server.rows(
    'SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs))',
  );
  await signUp('after@one.test');
  await server.jobsSettled();

  expect(sentTo).toEqual(['before@one.test', 'after@one.test']);
});

test('a developer whose PostgreSQL is down is told how to start it', async () => {
  const relay = await relayTo(await emptyDatabaseUrl());
  relay.goDown();

  await expect(ensureDatabase(relay.databaseUrl)).rejects.toThrow('service postgresql start');
});

test('a developer whose role is refused is told how to create it', async () => {
  const url = new URL(await emptyDatabaseUrl());
  url.username = 'no_such_role';

  await expect(ensureDatabase(url.href)).rejects.toThrow('CREATE ROLE no_such_role LOGIN CREATEDB');
});
