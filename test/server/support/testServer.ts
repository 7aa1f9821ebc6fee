import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { startApp } from '../../../server/src/app';
import { createPool, databaseOn } from '../../../server/src/db/database';
import { createHttpServer } from '../../../server/src/http/httpServer';
import { scratchFolder } from '../../support/scratch';
import { createTestDatabase } from '../../support/testDatabase';

export const NOW = Date.UTC(2030, 5, 1, 12);
export const fixedClock = { now: () => NOW };

const cleanups = [];

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

export function whenFileEnds(cleanup) {
  cleanups.push(cleanup);
}

export async function emptyDatabaseUrl() {
  const database = await createTestDatabase();
  whenFileEnds(database.drop);
  return database.url;
}

export async function eventually(holds) {
  for (let waitedMs = 0; !(await holds()); waitedMs += 20) {
    if (waitedMs > 30_000) throw new Error(`Never came true: ${holds}`);
    await pause(20);
  }
}

/** A plain HTTP server on loopback, to play a mirror or a store. Gives its address. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  whenFileEnds(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** The whole backend, jobs included, until the test file ends. */
export async function startTestServer({ databaseUrl, trustedProxies, ...parts } = {}) {
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const pool = createPool(databaseUrl ?? (await emptyDatabaseUrl()), () => {});
  const app = await startApp(createHttpServer({ logLevel: 'info', logStream, trustedProxies }), {
    pool,
    mailer: async () => 'sent',
    catalogSource: { file: async () => null },
    verifiers: { apple: null, google: null },
    clock: fixedClock,
    reloadCatalog: async () => {},
    host: '127.0.0.1',
    port: 0,
    publicUrl: null,
    voicesDir: scratchFolder(),
    cache: { folder: scratchFolder(), limitBytes: 1e6 },
    yearsAfterDeath: 70,
    requestsPerMinute: 100_000,
    ...parts,
  });
  whenFileEnds(async () => {
    await app.stop();
    await pool.end();
  });

  const jobsSettled = () =>
    eventually(async () => {
      const due = await pool.query(`SELECT FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
      return due.rowCount === 0;
    });

  return {
    ...caller(app.loopbackUrl),
    url: app.loopbackUrl,
    db: databaseOn(pool),
    rows: async (query) => (await pool.query(query)).rows,
    log: () => logLines.join(''),
    jobsSettled,
    async runJob(name) {
      await pool.query('SELECT graphile_worker.add_job($1)', [name]);
      await jobsSettled();
    },
    async retryFailedJobs() {
      await pool.query(`SELECT graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
      await jobsSettled();
    },
    async newInstall() {
      const { installId } = (await caller(app.loopbackUrl).post('/installs')).body;
      return {
        token: installId,
        ...caller(app.loopbackUrl, { authorization: `Bearer ${installId}` }),
      };
    },
  };
}

function caller(baseUrl, ownHeaders = {}) {
  async function send(path, { headers, ...init } = {}) {
    const response = await fetch(new URL(path, baseUrl), {
      ...init,
      headers: { ...ownHeaders, ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: Object.fromEntries(response.headers), body, bytes };
  }
  return {
    send,
    get: (path, headers) => send(path, { headers }),
    post: (path, json = {}) =>
      send(path, {
        method: 'POST',
        body: JSON.stringify(json),
        headers: { 'content-type': 'application/json' },
      }),
    delete: (path) => send(path, { method: 'DELETE' }),
  };
}
