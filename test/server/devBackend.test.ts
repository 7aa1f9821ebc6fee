import JSZip from 'jszip';
import { startDevBackend } from '../../dev/backend/startDevBackend';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createApi } from '../../src/api/api';
import { DAY_MS } from '../../src/utils/time';
import { memoryStorage } from '../support/memoryStorage';
import { scratchFolder } from '../support/scratch';
import { emptyDatabaseUrl, eventually, fixedClock, NOW, whenFileEnds } from './support/testServer';

const PREVIEW = 'http://preview.test';
const files = createFolderFiles(scratchFolder());
let backend;
let api;

beforeAll(async () => {
  backend = await startDevBackend({
    databaseUrl: await emptyDatabaseUrl(),
    voicesDir: scratchFolder(),
    port: 0,
    allowedOrigins: [PREVIEW],
    clock: fixedClock,
  });
  whenFileEnds(backend.stop);
  const storage = memoryStorage();
  api = createApi({ baseUrl: backend.url.replace('127.0.0.1', 'localhost'), storage, files });
});

const search = (query) => api.catalog({ query, language: null, page: 1 });

test("the app's client finds a sample book and downloads it", async () => {
  const [book] = await search('cafe etoil');

  await api.download({
    url: api.epubUrl(book.id),
    path: 'cache/book.epub',
    signal: new AbortController().signal,
    onProgress() {},
  });

  const epub = await JSZip.loadAsync(Buffer.from(await files.readBytes('cache/book.epub')));
  expect(await epub.file('book.opf').async('text')).toContain('Le Café des étoiles');
});

test('a cover is offered under the host name that the caller used', async () => {
  const [{ coverUrl }] = await search('');

  expect(new URL(coverUrl).hostname).toBe('localhost');
});

test('a sample book has a cover', async () => {
  const [{ coverUrl }] = await search('');

  expect((await fetch(coverUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test.each([
  [PREVIEW, PREVIEW],
  ['http://elsewhere.test', null],
])('a page at %s may read a refusal: %p', async (origin, allowed) => {
  const refusal = await fetch(`${backend.url}/voices`, { headers: { origin } });

  expect(refusal.headers.get('access-control-allow-origin')).toBe(allowed);
});

test('mail can be read on the inbox page', async () => {
  await api.saveEmail({ email: 'ada@one.test', trialReminder: true, newsletter: false });

  await eventually(() => backend.receivedMail.length > 0);

  expect(await (await fetch(backend.inboxUrl)).text()).toMatch(/href="\S+\/email\/confirm\//);
});

test.each([
  [NOW + DAY_MS, 'entitled'],
  [NOW, 'not-entitled'],
])("the fake store's proof that ends at %i is %s", async (expiresAt, outcome) => {
  const proof = JSON.stringify({ fake: true, isTrial: true, expiresAt });

  expect(await api.verifyPurchase({ store: 'apple', proof })).toMatchObject({ outcome });
});
