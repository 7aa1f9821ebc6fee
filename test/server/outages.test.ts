import { relayTo } from './support/databaseRelay';
import { emptyDatabaseUrl, eventually, startTestServer, whenFileEnds } from './support/testServer';

async function serverBehindRelay(parts) {
  // The queue prints a trace each time it loses the database.
  jest.spyOn(console, 'trace').mockImplementation(() => {});
  const relay = await relayTo(await emptyDatabaseUrl());
  const server = await startTestServer({ databaseUrl: relay.databaseUrl, ...parts });
  async function whileDatabaseIsDown(act) {
    relay.goDown();
    const result = await act();
    relay.comeBack();
    await eventually(async () => (await server.get('/health')).status === 200);
    return result;
  }
  return { server, whileDatabaseIsDown };
}

/** A mock whose first call hangs until `finish`. */
function hangingOnce(result) {
  const mock = jest.fn(async () => result);
  mock.mockReturnValueOnce(new Promise((resolve) => (mock.finish = () => resolve(result))));
  mock.called = (times) => eventually(() => mock.mock.calls.length >= times);
  return mock;
}

async function signUp(server) {
  const phone = await server.newInstall();
  await phone.post('/email', { email: 'ada@one.test', trialReminder: true, newsletter: true });
}

async function freeJobsAfter(server, time) {
  await server.rows(`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '${time}';
    SELECT graphile_worker.add_job('free_abandoned_jobs', job_key => 'asked_for');
  `);
  await eventually(async () => {
    const waiting = await server.rows("SELECT FROM graphile_worker.jobs WHERE key = 'asked_for'");
    return waiting.length === 0;
  });
}

test('health says when the database is down', async () => {
  const { server, whileDatabaseIsDown } = await serverBehindRelay();

  const health = await whileDatabaseIsDown(() => server.get('/health'));

  expect(health.status).toBe(503);
});

test('a letter that goes out while the database is down is not sent again', async () => {
  const mailer = hangingOnce('sent');
  const { server, whileDatabaseIsDown } = await serverBehindRelay({ mailer });
  await signUp(server);
  await mailer.called(1);

  await whileDatabaseIsDown(async () => {
    mailer.finish();
    await server.get('/health');
  });
  await eventually(async () => (await server.rows('SELECT is_done FROM outbox'))[0].is_done);

  expect(mailer).toHaveBeenCalledTimes(1);
});

test('a job that ends while the database is down does not stay locked', async () => {
  const reloadCatalog = hangingOnce();
  const { server, whileDatabaseIsDown } = await serverBehindRelay({ reloadCatalog });
  await server.rows("SELECT graphile_worker.add_job('reload_catalog')");
  await reloadCatalog.called(1);
  await whileDatabaseIsDown(async () => {
    reloadCatalog.finish();
    await eventually(() => server.log().includes('Failed to complete'));
  });

  await freeJobsAfter(server, '71 minutes');
  await reloadCatalog.called(2);

  expect(reloadCatalog).toHaveBeenCalledTimes(2);
});

describe('a letter whose sender has gone silent, as a killed process does', () => {
  async function stuckLetter() {
    const mailer = hangingOnce('sent');
    const server = await startTestServer({ mailer });
    whenFileEnds(mailer.finish);
    await signUp(server);
    await mailer.called(1);
    return { server, mailer };
  }

  test('is left to it for five minutes', async () => {
    const { server } = await stuckLetter();

    await freeJobsAfter(server, '3 minutes');

    expect(
      await server.rows("SELECT * FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'"),
    ).toMatchObject([{ attempts: 1, locked_by: expect.any(String) }]);
  });

  test('is then sent again, as the same message', async () => {
    const { server, mailer } = await stuckLetter();

    await freeJobsAfter(server, '6 minutes');
    await mailer.called(2);

    const [[first], [second]] = mailer.mock.calls;
    expect(second).toEqual(first);
  });
});
