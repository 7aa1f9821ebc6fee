import fs from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { digest } from '../../../scripts/voices/digest';
import { ModelUnavailableError, readHubFile } from '../../../scripts/voices/hub';
import { writeWhole } from '../../../scripts/voices/writeWhole';
import { scratchFolder } from '../../support/scratch';

const WEIGHTS = 'the weights';
const FILE = { repo: 'maker/voice', path: 'onnx/model.onnx', md5: digest('md5', WEIGHTS) };

let server;
afterEach(() => server.close().closeAllConnections());

/** Like the hub, it redirects to a file's storage and gives the file's digest on the way. */
async function workshopWithHub({ status = 200, stored = WEIGHTS } = {}) {
  const asked = [];
  server = createServer(({ url }, response) => {
    if (url === '/storage')
      return response.writeHead(status, { 'content-length': stored.length }).end(stored);
    asked.push(url);
    const headers = { location: '/storage', 'x-linked-etag': `"${digest('sha256', WEIGHTS)}"` };
    response.writeHead(302, headers).end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const hubUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    asked,
    hubUrl,
    cacheDir: scratchFolder(),
    modelsDir: scratchFolder(),
    report: jest.fn(),
  };
}

test('a file is asked for by its repository and path', async () => {
  const workshop = await workshopWithHub();

  await readHubFile(FILE, workshop);

  expect(workshop.asked).toEqual(['/maker/voice/resolve/main/onnx/model.onnx']);
});

test('a file is downloaded only once', async () => {
  const workshop = await workshopWithHub();
  await readHubFile(FILE, workshop);

  expect(String(await readHubFile(FILE, workshop))).toBe(WEIGHTS);
  expect(workshop.asked).toHaveLength(1);
});

test('a download reports its progress', async () => {
  const workshop = await workshopWithHub();

  await readHubFile(FILE, workshop);

  expect(workshop.report).toHaveBeenLastCalledWith({
    message: 'downloading model.onnx',
    fraction: 1,
  });
});

test("a file in the user's folder is not downloaded", async () => {
  const workshop = await workshopWithHub();
  await writeWhole(join(workshop.modelsDir, 'maker/voice/onnx/model.onnx'), WEIGHTS);

  expect(String(await readHubFile(FILE, workshop))).toBe(WEIGHTS);
  expect(workshop.asked).toEqual([]);
});

test("another model under the same name in the user's folder is refused", async () => {
  const workshop = await workshopWithHub();
  await writeWhole(join(workshop.modelsDir, 'maker/voice/onnx/model.onnx'), 'older weights');

  await expect(readHubFile(FILE, workshop)).rejects.toThrow('is not the file we expect');
});

test("a damaged download is not kept, even with only the hub's digest to go by", async () => {
  const workshop = await workshopWithHub({ stored: 'the weigh' });

  await expect(readHubFile({ ...FILE, md5: undefined }, workshop)).rejects.toThrow('damaged');
  expect(await fs.readdir(workshop.cacheDir)).toEqual([]);
});

test('a refusal says how to supply the model', async () => {
  const workshop = await workshopWithHub({ status: 403 });

  await expect(readHubFile(FILE, workshop)).rejects.toThrow(/403.*MODELS_DIR/);
});

test('a hub that cannot be reached makes the model unavailable', async () => {
  const workshop = await workshopWithHub();
  server.close();

  await expect(readHubFile(FILE, workshop)).rejects.toThrow(ModelUnavailableError);
});
