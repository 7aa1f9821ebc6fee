import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { writeQuickVoices } from '../support/quickVoice';
import { scratchFolder } from '../support/scratch';

export const LINDA = 'piper-ljspeech';
export const JOHN = 'piper-john';

const ENTITLED = { outcome: 'entitled', isTrial: false, expiresAt: Date.UTC(2031, 0) };

const voicesDir = scratchFolder();
const running = [];
let manifest;

beforeAll(async () => {
  manifest = await writeQuickVoices(voicesDir, [LINDA, JOHN]);
});

afterEach(() => running.splice(0).forEach((backend) => backend.stop()));

/**
 * Serves two voices that share a pack, until the test ends. `backend.fault` spoils the next sending
 * of that pack.
 */
export async function startVoiceBackend() {
  const pack = manifest[0].files.find((file) => file.role === 'pack');

  function sendFile(name, request, response) {
    const bytes = readFileSync(join(voicesDir, 'files', name));
    const start = Number(/\d+/.exec(request.headers.range) ?? 0);
    const fault = name === pack.name ? backend.fault : null;
    if (name === pack.name) {
      backend.fault = null;
      backend.packStarts.push(start);
    }
    response.writeHead(start > 0 ? 206 : 200, { 'content-length': bytes.length - start });
    if (fault === 'stall') response.write(bytes.subarray(0, bytes.length * 0.4));
    else response.end(fault === 'garble' ? bytes.reverse() : bytes.subarray(start));
  }

  const server = createServer((request, response) => {
    const [, route, name] = request.url.split('/');
    if (route === 'files') return sendFile(name, request, response);
    if (route === 'installs') return response.end('{"installId":"one"}');
    if (route === 'entitlement') return response.end(JSON.stringify(ENTITLED));
    if (route !== 'voices') return response.writeHead(204).end();
    const withUrl = (file) => ({ ...file, url: `${backend.url}/files/${file.name}` });
    const voices = manifest.map((one) => ({ ...one, url: '', files: one.files.map(withUrl) }));
    return response.end(JSON.stringify(voices));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const backend = {
    url: `http://127.0.0.1:${server.address().port}`,
    server,
    pack,
    packStarts: [],
    fault: null,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  running.push(backend);
  return backend;
}
