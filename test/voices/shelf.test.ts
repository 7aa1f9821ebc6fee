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

test('a download cut at 40% resumes from there', async () => {
  const { shelf, backend, stallDownload } = await setUpShelf();
  const { outcome } = await stallDownload(LINDA);
  backend.server.closeAllConnections();
  expect(await outcome).toBe('interrupted');

  expect(await shelf.download(LINDA)).toBe('ready');
  expect(backend.packStarts[1] / backend.pack.bytes).toBeCloseTo(0.4, 1);
});

test('a download that was cut off carries on after a restart', async () => {
  const { backend, stallDownload, restart } = await setUpShelf();
  const { outcome } = await stallDownload(LINDA);
  backend.server.closeAllConnections();
  await outcome;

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

test('half a voice that the plan no longer allows gives its space back', async () => {
  const refusalToAdd = jest.fn(() => null);
  const { backend, files, stallDownload, restart } = await setUpShelf({ refusalToAdd });
  const { outcome } = await stallDownload(LINDA);
  backend.server.closeAllConnections();
  await outcome;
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
