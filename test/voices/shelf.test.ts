import { UnreachableError } from '../../src/api/errors';
import previewedIds from '../../src/voices/catalog/previewed.json';
import { setUpShelf } from './shelfSetUp';
import { JOHN, LINDA } from './voiceBackend';

const storedNames = async (files) => [
  ...(await files.list('documents/voices')),
  ...(await files.list('cache/voice-downloads')),
];

test('a downloaded voice is still there after a restart', async () => {
  const { shelf, restart } = await setUpShelf();
  await shelf.download(LINDA);

  expect(await (await restart()).locate(LINDA)).toMatchObject({ id: LINDA, engine: 'piper' });
});

test("the list follows the backend's once it has been seen", async () => {
  const { shelf, restart } = await setUpShelf();
  await shelf.catchUp();

  const { voices } = (await restart()).store.getState();

  expect(voices.map((voice) => voice.id)).toEqual([LINDA, JOHN]);
});

test('a fresh install lists the voices that have a preview', async () => {
  const { shelf } = await setUpShelf();

  const ids = shelf.store.getState().voices.map((voice) => voice.id);

  expect(ids.sort()).toEqual(previewedIds);
});

test('a download says how much of it has come', async () => {
  const { voice, stallDownload } = await setUpShelf();

  await stallDownload(LINDA);

  expect(voice(LINDA)).toMatchObject({ state: 'downloading', fraction: expect.closeTo(0.4, 1) });
});

test('a download that is cut off says so', async () => {
  const { cutDownload } = await setUpShelf();

  expect(await cutDownload(LINDA)).toBe('interrupted');
});

test('the size of a download cut at 40% is that of the rest', async () => {
  const { backend, voice, cutDownload } = await setUpShelf();

  await cutDownload(LINDA);

  expect(voice(LINDA).downloadBytes / backend.pack.bytes).toBeCloseTo(0.6, 1);
});

test('giving up a download that was cut off makes its size whole again', async () => {
  const { shelf, backend, voice, cutDownload } = await setUpShelf();
  await cutDownload(LINDA);

  await shelf.remove(LINDA);

  expect(voice(LINDA).downloadBytes).toBeGreaterThan(backend.pack.bytes);
});

test('a download cut at 40% resumes from there', async () => {
  const { shelf, backend, cutDownload } = await setUpShelf();
  await cutDownload(LINDA);

  expect(await shelf.download(LINDA)).toBe('ready');
  expect(backend.packStarts[1] / backend.pack.bytes).toBeCloseTo(0.4, 1);
});

test('a download that was cut off carries on after a restart', async () => {
  const { cutDownload, restart } = await setUpShelf();
  await cutDownload(LINDA);

  const restarted = await restart();
  await restarted.catchUp();

  expect(await restarted.locate(LINDA)).not.toBeNull();
});

test('a file with the wrong checksum never makes a voice ready', async () => {
  const { shelf, backend, voice } = await setUpShelf();
  backend.fault = 'garble';

  await shelf.download(LINDA);

  expect(voice(LINDA)).toMatchObject({ state: 'error', failure: 'damaged' });
});

test('a cancelled download leaves nothing behind', async () => {
  const { shelf, files, stallDownload } = await setUpShelf();
  const { outcome } = await stallDownload(LINDA);

  await shelf.remove(LINDA);

  expect(await outcome).toBe('cancelled');
  expect(await storedNames(files)).toEqual([]);
});

test('a file that two voices share is fetched once', async () => {
  const { shelf, backend } = await setUpShelf();

  await Promise.all([shelf.download(LINDA), shelf.download(JOHN)]);

  expect(backend.packStarts).toEqual([0]);
});

test('the size of a download leaves out what is already on the phone', async () => {
  const { shelf, backend, voice } = await setUpShelf();
  await shelf.catchUp();
  const wholeBytes = voice(JOHN).downloadBytes;

  await shelf.download(LINDA);

  expect(voice(JOHN).downloadBytes).toBe(wholeBytes - backend.pack.bytes);
});

test('removing a voice keeps the files that another uses', async () => {
  const { shelf } = await setUpShelf();
  await Promise.all([shelf.download(LINDA), shelf.download(JOHN)]);

  await shelf.remove(LINDA);

  expect(await shelf.locate(JOHN)).not.toBeNull();
});

test('shared files go with the last voice that uses them', async () => {
  const { shelf, files } = await setUpShelf();
  await Promise.all([shelf.download(LINDA), shelf.download(JOHN)]);

  await shelf.remove(LINDA);
  await shelf.remove(JOHN);

  expect(await storedNames(files)).toEqual([]);
});

test('a download that would not fit is refused before it starts', async () => {
  const { shelf, files, backend } = await setUpShelf();
  files.freeBytes = async () => 1000;

  expect(await shelf.download(LINDA)).toBe('diskFull');
  expect(backend.packStarts).toEqual([]);
});

test('downloading again mends a corrupt file of the right size', async () => {
  const { shelf, files, backend } = await setUpShelf();
  await shelf.download(LINDA);
  const { paths } = await shelf.locate(LINDA);
  await files.write(paths.pack, new Uint8Array(backend.pack.bytes));

  await shelf.download(LINDA);

  expect(await files.md5(paths.pack)).toBe(backend.pack.md5);
});

test('a voice stays ready when downloading it again fails', async () => {
  const { shelf, files } = await setUpShelf();
  await shelf.download(LINDA);
  files.freeBytes = async () => 1000;

  await shelf.download(LINDA);

  expect(await shelf.locate(LINDA)).not.toBeNull();
});

test('a voice on its way already counts toward the limit', async () => {
  const refusalToAdd = (_voice, others) => (others.length >= 1 ? 'voiceLimit' : null);
  const { shelf } = await setUpShelf({ refusalToAdd });

  const outcomes = await Promise.all([shelf.download(LINDA), shelf.download(JOHN)]);

  expect(outcomes).toEqual(['ready', 'voiceLimit']);
});

test('with no connection a download says that it is offline', async () => {
  const { shelf, backend, online } = await setUpShelf();
  backend.server.close();
  online.set(false);

  expect(await shelf.download(LINDA)).toBe('offline');
});

test('a voice no longer says that it is offline once the backend answers', async () => {
  const { shelf, api, online, voice } = await setUpShelf();
  jest.spyOn(api, 'voices').mockRejectedValueOnce(new UnreachableError());
  online.set(false);
  await shelf.download(LINDA);

  online.set(true);
  await shelf.catchUp();

  expect(voice(LINDA)).toMatchObject({ state: 'remote', failure: null });
});

test('half a voice that the plan no longer allows gives its space back', async () => {
  const refusalToAdd = jest.fn(() => null);
  const { files, cutDownload, restart } = await setUpShelf({ refusalToAdd });
  await cutDownload(LINDA);
  refusalToAdd.mockReturnValue('voiceLimit');

  await (await restart()).catchUp();

  expect(await storedNames(files)).toEqual([]);
});

test('a slow removal spares a download that began meanwhile', async () => {
  const { shelf, files, backend, stallDownload } = await setUpShelf();
  let finishListing;
  jest.spyOn(files, 'list').mockReturnValueOnce(new Promise((done) => (finishListing = done)));
  const removal = shelf.remove(JOHN);
  await stallDownload(LINDA);

  finishListing([]);
  await removal;

  expect(await storedNames(files)).toContain(backend.pack.name);
});
