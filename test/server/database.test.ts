import { devDatabaseUrl, ensureDatabase } from '../../dev/backend/ensureDatabase';
import { messageWithCauses } from '../../server/src/messageWithCauses';
import { relayTo } from './support/databaseRelay';
import { emptyDatabaseUrl, startTestServer } from './support/testServer';

test('three servers can start together on an empty database', async () => {
  const databaseUrl = await emptyDatabaseUrl();

  const servers = await Promise.all([1, 2, 3].map(() => startTestServer({ databaseUrl })));

  const { token } = await servers[0].newInstall();
  expect((await servers[2].get('/voices', { authorization: `Bearer ${token}` })).status).toBe(200);
});

test('a database that refuses on each of its addresses is named, not met with silence', () => {
  const refusals = [new Error('ECONNREFUSED ::1'), new Error('ECONNREFUSED 127.0.0.1')];

  expect(messageWithCauses(new AggregateError(refusals))).toBe(
    'ECONNREFUSED ::1; ECONNREFUSED 127.0.0.1',
  );
});

test('a developer whose PostgreSQL is down is told how to start it', async () => {
  const relay = await relayTo(devDatabaseUrl());
  relay.goDown();

  await expect(ensureDatabase(relay.databaseUrl)).rejects.toThrow('service postgresql start');
});

test('a developer whose role is refused is told how to create it', async () => {
  const url = new URL(devDatabaseUrl());
  url.username = 'no_such_role';

  await expect(ensureDatabase(url.href)).rejects.toThrow('CREATE ROLE no_such_role LOGIN CREATEDB');
});
