import { phoneFiles } from '../../src/device/files';
import { DiskFullError } from '../../src/utils/errors';
import { disk, putFile } from './support/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fileSystem'));

afterEach(() => jest.restoreAllMocks());

const textAt = async (path) => Buffer.from(await phoneFiles.readBytes(path)).toString();

function incoming(uri) {
  putFile(uri, 'a whole book');
  return { uri, name: 'Emma.epub', bytes: 12 };
}

function download(pieces, status = 200) {
  const body = ReadableStream.from(pieces.map((piece) => Buffer.from(piece)));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));
  return phoneFiles.download({
    url: 'https://backend.invalid/voice',
    path: 'cache/voice',
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
  });
}

test('a write that Android cuts short in silence is a full disk', async () => {
  disk.freeBytes = 3;

  await expect(phoneFiles.write('cache/clip', new Uint8Array(8))).rejects.toThrow(DiskFullError);
});

test('a full disk is recognised when the system says so in German', async () => {
  disk.freeBytes = 0;
  disk.noRoomMessage = 'Die Datei kann nicht gesichert werden, da das Volume voll ist.';

  await expect(phoneFiles.write('cache/clip', new Uint8Array(8))).rejects.toThrow(DiskFullError);
});

test('a copy that fails for no stated reason, with no room for it, is a full disk', async () => {
  const book = incoming('file:///var/app/Library/Caches/catalog/book.epub');
  disk.freeBytes = 5;

  await expect(phoneFiles.copyIn(book, 'documents/book')).rejects.toThrow(DiskFullError);
});

test('a failure on a disk with room keeps its own cause', async () => {
  await expect(phoneFiles.move('cache/gone', 'documents/kept')).rejects.toThrow('No such file');
});

test('a file too large for the Java heap is read whole', async () => {
  const content = Buffer.alloc(9_000_001, 'seven b');
  await phoneFiles.write('documents/book', content);

  expect(content.equals(await phoneFiles.readBytes('documents/book'))).toBe(true);
});

test('the start of a short file is all of it', async () => {
  await phoneFiles.write('documents/book', 'PK');

  expect(await phoneFiles.readStart('documents/book', 1024)).toHaveLength(2);
});

test('reading a missing file fails, rather than making an empty one', async () => {
  await expect(phoneFiles.readStart('documents/gone', 4)).rejects.toThrow('No such file');
});

test('a book that a provider sends through a pipe arrives whole', async () => {
  await phoneFiles.copyIn(incoming('content://piped/7'), 'documents/book');

  expect(await textAt('documents/book')).toBe('a whole book');
});

test.each([
  'file:///private/var/app/Documents/Inbox/Emma.epub',
  'file:///var/app/Library/Caches/DocumentPicker/1F3A.epub',
])('the copy that iOS made at %s is taken, not doubled', async (uri) => {
  await phoneFiles.copyIn(incoming(uri), 'documents/book');

  expect([...disk.files.keys()]).toEqual([phoneFiles.uri('documents/book')]);
});

test("a listener's own file stays where it is, even in a folder called Inbox", async () => {
  const book = incoming('file:///var/elsewhere/Documents/Inbox/Emma.epub');

  await phoneFiles.copyIn(book, 'documents/book');

  expect(disk.files.has(book.uri)).toBe(true);
});

test('a download carries on after what an earlier attempt kept', async () => {
  await phoneFiles.write('cache/voice', 'one ');

  await download(['two ', 'three'], 206);

  expect(await textAt('cache/voice')).toBe('one two three');
});

test('a download that the server starts over replaces what was kept', async () => {
  await phoneFiles.write('cache/voice', 'stale');

  await download(['one ', 'two']);

  expect(await textAt('cache/voice')).toBe('one two');
});

test('a disk that fills during a download does not crash iOS', async () => {
  disk.freeBytes = 5;

  await expect(download(['one ', 'two'])).rejects.toThrow(DiskFullError);

  expect(disk).toMatchObject({ crashed: false, openHandles: 0 });
});
