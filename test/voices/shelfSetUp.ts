import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createApi } from '../../src/api/api';
import { openDatabase } from '../../src/db/database';
import { createCondition } from '../../src/utils/condition';
import { openVoiceShelf } from '../../src/voices/shelf';
import { memoryStorage } from '../support/memoryStorage';
import { writeQuickVoices } from '../support/quickVoice';
import { scratchFolder } from '../support/scratch';

export const LINDA = 'piper-ljspeech';
export const JOHN = 'piper-john';

const voicesDir = scratchFolder();
let manifest;
let server;

beforeAll(async () => {
  manifest = await writeQuickVoices(voicesDir, [LINDA, JOHN]);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Serves two voices that share a pack. `backend.fault` spoils the next sending of that pack. */
async function startFaultyBackend() {
  const pack = manifest[0].files.find((file) => file.role === 'pack');
  const backend = { pack, packStarts: [], fault: null, url: '' };

  function sendPack(request, response, bytes) {
    const start = Number(/\d+/.exec(request.headers.range) ?? 0);
    const { fault } = backend;
    backend.fault = null;
    backend.packStarts.push(start);
    response.writeHead(start > 0 ? 206 : 200, { 'content-length': bytes.length - start });
    if (fault === 'stall') response.write(bytes.subarray(0, bytes.length * 0.4));
    else response.end(fault === 'garble' ? bytes.reverse() : bytes.subarray(start));
  }

  server = createServer((request, response) => {
    const name = request.url.slice(1);
    if (name === 'installs') return response.end('{"installId":"one"}');
    if (name === 'voices') {
      const withUrl = (file) => ({ ...file, url: `${backend.url}/${file.name}` });
      const voices = manifest.map((one) => ({ ...one, url: '', files: one.files.map(withUrl) }));
      return response.end(JSON.stringify(voices));
    }
    const bytes = readFileSync(join(voicesDir, 'files', name));
    return name === pack.name ? sendPack(request, response, bytes) : response.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  backend.url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(backend, { server });
}

export async function setUpShelf(changes = {}) {
  const backend = await startFaultyBackend();
  const files = createFolderFiles(scratchFolder());
  const storage = memoryStorage();
  const parts = {
    db: await openDatabase(await openMemorySqlite()),
    files,
    storage,
    api: createApi({ baseUrl: backend.url, storage, files }),
    online: createCondition(true),
    reportError: jest.fn(),
    refusalToAdd: () => null,
    ...changes,
  };
  const shelf = await openVoiceShelf(parts);
  const voice = (id) => shelf.store.getState().voices.find((one) => one.id === id);

  /** Starts a download, and waits until 40% of it has come and no more will. */
  async function stallDownload(id) {
    backend.fault = 'stall';
    const outcome = shelf.download(id);
    await new Promise((resolve) => {
      shelf.store.subscribe(() => voice(id).fraction >= 0.39 && resolve());
    });
    return { outcome };
  }

  return { ...parts, backend, shelf, voice, stallDownload, restart: () => openVoiceShelf(parts) };
}
