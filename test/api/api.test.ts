import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createApi } from '../../src/api/api';
import { TimedOutError, UnreachableError } from '../../src/api/errors';
import { CancelledError, RefusedError } from '../../src/utils/errors';
import { memoryStorage } from '../support/memoryStorage';
import { scratchFolder } from '../support/scratch';

const POPULAR = { query: '', language: null, page: 1 };

let backend;
let server;

beforeEach(async () => {
  backend = { issued: 0, token: null, requests: [], answer: (response) => response.end('[]') };
  server = createServer(async (request, response) => {
    if (request.url === '/installs') {
      backend.token = `token-${++backend.issued}`;
      return response.end(JSON.stringify({ installId: backend.token }));
    }
    if (request.headers.authorization !== `Bearer ${backend.token}`)
      return response.writeHead(401).end();
    backend.requests.push({ url: request.url, body: await text(request) });
    backend.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => server.close().closeAllConnections());

function launch(parts = {}) {
  return createApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    storage: memoryStorage(),
    ...parts,
  });
}

test('calls made side by side share one new install id', async () => {
  const api = launch();

  await Promise.all([api.voices(), api.voices(), api.catalog(POPULAR)]);

  expect(backend.issued).toBe(1);
});

test('the install id is kept across launches', async () => {
  const storage = memoryStorage();

  await launch({ storage }).voices();
  await launch({ storage }).voices();

  expect(backend.issued).toBe(1);
});

test('an install id that the server has forgotten is replaced once, unnoticed', async () => {
  const api = launch();
  await api.voices();
  backend.token = null;

  expect(await Promise.all([api.voices(), api.voices()])).toEqual([[], []]);
  expect(backend.issued).toBe(2);
});

test('a download also replaces a forgotten install id', async () => {
  const files = createFolderFiles(scratchFolder());
  const api = launch({ files });
  await api.voices();
  backend.token = null;
  backend.answer = (response) => response.end('a book');

  await api.download({
    url: api.epubUrl(7),
    path: 'cache/book',
    signal: new AbortController().signal,
    onProgress() {},
  });

  expect(await files.readText('cache/book')).toBe('a book');
});

test('a first call that fails does not spoil the next', async () => {
  const api = launch();
  server.once('connection', (socket) => socket.destroy());
  await expect(api.voices()).rejects.toBeInstanceOf(UnreachableError);

  expect(await api.voices()).toEqual([]);
});

test('an error status is a refusal', async () => {
  backend.answer = (response) => response.writeHead(429).end();

  await expect(launch().voices()).rejects.toEqual(new RefusedError(429));
});

test('silence is a timeout', async () => {
  backend.answer = () => {};

  await expect(launch({ timeoutMs: 100 }).voices()).rejects.toBeInstanceOf(TimedOutError);
});

test.each(['voices', 'deleteEmail'])('a Wi-Fi sign-in page is no answer to %s', async (call) => {
  backend.answer = (response) => response.end('<html>Welcome, guest</html>');

  await expect(launch()[call]()).rejects.toBeInstanceOf(UnreachableError);
});

function offerVoiceFile(name) {
  const file = { role: 'model', name, bytes: 1, md5: 'm', url: 'https://api.inkhum.test/wren' };
  const voice = { id: 'wren', engine: 'piper', language: 'en', sizeMb: 1, url: file.url };
  backend.answer = (response) => response.end(JSON.stringify([{ ...voice, files: [file] }]));
}

test('a voice file with a plain name is accepted', async () => {
  offerVoiceFile('piper-en_US-5b5c.onnx');

  expect(await launch().voices()).toHaveLength(1);
});

test.each(['../inkhum.db', '..', 'a/b', 'a\\b', 'a%2Fb', '.hidden', 'a\n', ''])(
  'a voice file named %j never reaches the phone',
  async (name) => {
    offerVoiceFile(name);

    await expect(launch().voices()).rejects.toBeInstanceOf(UnreachableError);
  },
);

test('a search can be cancelled', async () => {
  const search = new AbortController();
  backend.answer = () => search.abort();

  await expect(launch().catalog(POPULAR, search.signal)).rejects.toBeInstanceOf(CancelledError);
});

test('search text stays text in the address', async () => {
  await launch().catalog({ ...POPULAR, query: 'salt&page=9#é' });

  expect(backend.requests[0].url).toBe('/catalog?query=salt%26page%3D9%23%C3%A9&page=1');
});

test('an event carries its name and time, whatever else it was given', async () => {
  backend.answer = (response) => response.writeHead(204).end();

  await launch().sendEvent({ name: 'book_imported', ts: 5, title: 'My Diary' });

  expect(backend.requests[0].body).toBe('{"name":"book_imported","ts":5}');
});
