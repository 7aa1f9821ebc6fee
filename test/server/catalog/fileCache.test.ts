import { readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createFileCache } from '../../../server/src/catalog/fileCache';
import { createMirrorSource } from '../../../server/src/catalog/mirror';
import { scratchFolder } from '../../support/scratch';
import { epubBytes } from '../support/books';
import { serveOnLoopback } from '../support/testServer';

const EPUB = epubBytes(2_000);
const HALF = EPUB.subarray(0, 1_000);
const sendWhole = (response) => response.end(EPUB);

async function cacheOverMirror({ limitBytes = 1e6, timeoutMs } = {}) {
  const mirror = { answer: sendWhole, paths: [] };
  const CATALOG_MIRROR_URL = await serveOnLoopback((request, response) => {
    mirror.paths.push(request.url);
    mirror.answer(response);
  });
  const folder = scratchFolder();
  const open = createFileCache(createMirrorSource({ CATALOG_MIRROR_URL }, timeoutMs), {
    folder,
    limitBytes,
  });
  const read = async (id) => buffer((await open(id, 'epub')).createReadStream());
  return { mirror, folder, read };
}

test('the mirror is asked once for a book, however many want it', async () => {
  const { mirror, read } = await cacheOverMirror();

  const copies = [...(await Promise.all([read(7), read(7)])), await read(7)];

  expect(copies).toEqual([EPUB, EPUB, EPUB]);
  expect(mirror.paths).toEqual(['/7/pg7.epub']);
});

describe.each([
  ['lacks the file', 404, (response) => response.writeHead(404).end()],
  ['is overloaded', 502, (response) => response.writeHead(503).end()],
  ['sends an error page as a success', 502, (response) => response.end('<html>Sorry</html>')],
  ['holds only half the file', 502, (response) => response.end(HALF)],
  ['breaks off', 502, (response) => response.write(HALF, () => response.destroy())],
])('a mirror that %s', (_, statusCode, answer) => {
  async function readFromIt() {
    const cache = await cacheOverMirror();
    cache.mirror.answer = answer;
    return { ...cache, failure: await cache.read(7).catch((error) => error) };
  }

  test(`gives ${statusCode}`, async () => {
    expect((await readFromIt()).failure).toMatchObject({ statusCode });
  });

  test('leaves nothing in the cache', async () => {
    expect(readdirSync((await readFromIt()).folder)).toEqual([]);
  });

  test('is asked again the next time', async () => {
    const { mirror, read } = await readFromIt();

    mirror.answer = sendWhole;

    expect(await read(7)).toEqual(EPUB);
  });
});

test('a mirror that stalls mid-file is given up on', async () => {
  const { mirror, folder, read } = await cacheOverMirror({ timeoutMs: 150 });
  mirror.answer = (response) => response.write(HALF);

  await expect(read(7)).rejects.toMatchObject({ statusCode: 502 });

  expect(readdirSync(folder)).toEqual([]);
});

test('the cache stays within its limit', async () => {
  const { folder, read } = await cacheOverMirror({ limitBytes: 25_000 });

  for (let id = 1; id <= 20; id++) {
    await read(id);

    const sizes = readdirSync(folder).map((name) => statSync(join(folder, name)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(25_000);
  }
});

test('the book served longest ago is dropped first', async () => {
  const { folder, read } = await cacheOverMirror({ limitBytes: 5_000 });
  await read(1);
  await read(2);
  for (const name of readdirSync(folder)) utimesSync(join(folder, name), 1, 1);

  await read(1);
  await read(3);

  expect(readdirSync(folder)).toEqual(['1.epub.cached', '3.epub.cached']);
});

test("somebody else's file in the folder is never dropped", async () => {
  const { folder, read } = await cacheOverMirror({ limitBytes: 100 });
  writeFileSync(join(folder, '1984.epub'), EPUB);

  await read(1);

  expect(readdirSync(folder)).toContain('1984.epub');
});
