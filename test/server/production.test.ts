import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { loadCatalog } from '../../server/src/catalog/load';
import { createPool, databaseOn } from '../../server/src/db/database';
import { scratchFolder } from '../support/scratch';
import { coverBytes, record } from './support/books';
import { emptyDatabaseUrl, eventually, serveOnLoopback, whenFileEnds } from './support/testServer';

async function startProcess(settings) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('../../server/src/main')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        PORT: '0',
        PUBLIC_URL: 'https://api.inkhum.test',
        VOICES_DIR: scratchFolder(),
        CACHE_DIR: scratchFolder(),
        SMTP_URL: 'smtp://unused.invalid',
        MAIL_FROM: 'hello@inkhum.test',
        ...settings,
      },
    },
  );
  whenFileEnds(() => child.kill('SIGKILL'));
  const messages = [];
  createInterface(child.stdout).on('line', (line) => messages.push(JSON.parse(line).msg));
  async function logged(start) {
    const find = () => messages.find((message) => message.startsWith(start));
    await eventually(find);
    return find().slice(start.length);
  }
  return { child, logged, url: await logged('Server listening at ') };
}

test('told to stop, the real process finishes the request in hand and exits cleanly', async () => {
  let mirrorResponse;
  const DATABASE_URL = await emptyDatabaseUrl();
  const CATALOG_MIRROR_URL = await serveOnLoopback(
    (_request, response) => (mirrorResponse = response),
  );
  const { child, logged, url } = await startProcess({ DATABASE_URL, CATALOG_MIRROR_URL });
  const pool = createPool(DATABASE_URL, () => {});
  await loadCatalog(databaseOn(pool), [record(1, 'Tides')]);
  await pool.end();
  const cover = fetch(`${url}/covers/1.jpg`);
  await eventually(() => mirrorResponse);

  child.kill('SIGTERM');
  const exit = once(child, 'exit');
  await logged('stopping');
  mirrorResponse.end(coverBytes());

  expect((await cover).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
