import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from './support/testServer';

const voicesDir = join(scratchFolder(), 'voices');
let phone;

beforeAll(async () => {
  const server = await startTestServer({ voicesDir, publicUrl: 'https://api.inkhum.test' });
  phone = await server.newInstall();
});

beforeEach(() => rmSync(voicesDir, { recursive: true, force: true }));

function buildVoice(id) {
  const files = [
    { role: 'config', name: `${id}.json`, bytes: 2, md5: 'c' },
    { role: 'model', name: `${id}.bin`, bytes: 10, md5: 'm' },
  ];
  mkdirSync(join(voicesDir, 'files'), { recursive: true });
  writeFileSync(join(voicesDir, 'files', `${id}.bin`), '0123456789');
  writeFileSync(
    join(voicesDir, 'manifest.json'),
    JSON.stringify([{ id, engine: 'piper', language: 'en', sizeMb: 1, files }]),
  );
}

test('there are no voices before the first is built', async () => {
  expect((await phone.get('/voices')).body).toEqual([]);
});

test("a voice's url is its model's, under the public address", async () => {
  buildVoice('wren');

  expect((await phone.get('/voices')).body).toMatchObject([
    {
      id: 'wren',
      engine: 'piper',
      language: 'en',
      sizeMb: 1,
      url: 'https://api.inkhum.test/voices/files/wren.bin',
    },
  ]);
});

test('a replaced manifest is served without a restart', async () => {
  buildVoice('wren');
  await phone.get('/voices');

  buildVoice('lark');

  expect((await phone.get('/voices')).body).toMatchObject([{ id: 'lark' }]);
});

test('a voice file can be resumed from any byte', async () => {
  buildVoice('wren');

  const rest = await phone.get('/voices/files/wren.bin', { range: 'bytes=7-' });

  expect(rest).toMatchObject({
    status: 206,
    body: '789',
    headers: { 'content-range': 'bytes 7-9/10' },
  });
});

test('a range past the end is refused', async () => {
  buildVoice('wren');

  expect((await phone.get('/voices/files/wren.bin', { range: 'bytes=10-' })).status).toBe(416);
});

test.each(['..%2Fmanifest.json', '%2e%2e%5Cmanifest.json', 'wren.bin%00', ''])(
  'the name "%s" reaches no file',
  async (name) => {
    buildVoice('wren');

    expect([400, 403, 404]).toContain((await phone.get(`/voices/files/${name}`)).status);
  },
);
