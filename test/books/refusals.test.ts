import { LIMITS } from '../../src/books/epub/refusals';
import { buildEpub, buildZip, incomingFile, ONE_PIXEL_PNG, shortNovel } from '../support/epubs';
import { openLibrary } from '../support/library';

const PROTECTED = { reason: 'protected', message: "This file is protected and can't be read" };
const SCRAMBLED = Buffer.from(Array.from({ length: 600 }, (_, index) => (index * 167) % 256));

/** Where the fields of an entry lie in a zip's directory. */
const FIELD = { flags: 8, method: 10, unpackedBytes: 24, name: 46 };
const LZMA = 14;

const encryptionOf = (path) => ({
  'META-INF/encryption.xml': `<encryption><CipherReference URI="${path}"/></encryption>`,
});

async function resultFor(bytes) {
  return (await openLibrary()).add(bytes);
}

async function withDirectoryField(zip, name, offset, value) {
  const bytes = Buffer.from(await zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(name) - FIELD.name + offset);
  return bytes;
}

const claimingSize = (zip, name, size) => withDirectoryField(zip, name, FIELD.unpackedBytes, size);

async function withLatin1Name() {
  const zip = await buildEpub({
    chapters: [{ title: 'Frost', file: 'côte.xhtml', html: '' }],
    entries: { 'book/côte.xhtml': null, 'book/c_te.xhtml': '<p>It froze.</p>' },
  });
  return Buffer.from(Buffer.from(zip).toString('latin1').replaceAll('c_te', 'côte'), 'latin1');
}

function comicWithCredits() {
  const pictures = Array(9).fill({ html: '<img src="a.png"/>' });
  return buildEpub({
    chapters: [...pictures, { paragraphs: ['Inked and lettered by hand. '.repeat(20)] }],
  });
}

test('an EPUB with an encrypted chapter is protected', async () => {
  expect(await resultFor(shortNovel({ entries: encryptionOf('book/2.xhtml') }))).toMatchObject(
    PROTECTED,
  );
});

test('scrambled chapters beside a licence file are protected', async () => {
  const entries = { 'rights.xml': '<kdrm/>', 'book/1.xhtml': SCRAMBLED };

  expect(await resultFor(shortNovel({ entries }))).toMatchObject(PROTECTED);
});

test('a zip with a password is protected', async () => {
  expect(
    await resultFor(withDirectoryField(shortNovel(), 'book/1.xhtml', FIELD.flags, 1)),
  ).toMatchObject(PROTECTED);
});

test('an obfuscated font is no protection', async () => {
  expect((await resultFor(shortNovel({ entries: encryptionOf('book/serif.otf') }))).kind).toBe(
    'added',
  );
});

test.each([
  ['an empty file', () => Buffer.alloc(0), /is empty/],
  ['a renamed text file', () => Buffer.from('Buy milk'), /not an EPUB or a PDF/],
  ['a renamed web page', () => Buffer.from('<!DOCTYPE html><p>Not found'), /a web page/],
  ['a renamed picture', () => ONE_PIXEL_PNG, /a picture/],
  ['a renamed Word document', () => buildZip({ 'word/document.xml': '<w/>' }), /a Word document/],
  ['a renamed LibreOffice document', () => buildZip({ 'content.xml': '' }), /LibreOffice/],
  ['a renamed Pages document', () => buildZip({ 'Index/Document.iwa': '' }), /Pages/],
  ['a zipped EPUB', async () => buildZip({ 'a.epub': await shortNovel() }), /a book inside/],
  [
    'a download with a blank line first',
    async () => Buffer.concat([Buffer.from('\r\n'), await shortNovel()]),
    /damaged/,
  ],
  [
    'a chapter packed with LZMA',
    () => withDirectoryField(shortNovel(), 'book/1.xhtml', FIELD.method, LZMA),
    /compression/,
  ],
  ['a file name in an old code page', withLatin1Name, /lost their accents/],
  ['a comic with one page of credits', comicWithCredits, /only pictures/],
  [
    'text in Latin-1 that does not say so',
    () => shortNovel({ entries: { 'book/2.xhtml': Buffer.from('<p>A café.</p>', 'latin1') } }),
    /UTF-8/,
  ],
  [
    'a chapter of half a million tags',
    () => buildEpub({ chapters: [{ html: '<p>'.repeat(500_000) }] }),
    /too many tags/,
  ],
  ['a cut-off download', async () => (await shortNovel()).slice(0, 1500), /incomplete/],
  [
    'a missing chapter',
    () => shortNovel({ entries: { 'book/2.xhtml': null } }),
    /chapters are missing/,
  ],
  ['a scrambled chapter', () => shortNovel({ entries: { 'book/2.xhtml': SCRAMBLED } }), /damaged/],
  [
    'a book of pictures',
    () => buildEpub({ chapters: [{ html: '<img src="a.png"/>' }] }),
    /only pictures/,
  ],
  [
    'text in UTF-16',
    () =>
      shortNovel({ entries: { 'book/2.xhtml': Buffer.from('\uFEFF<p>It froze.</p>', 'utf16le') } }),
    /UTF-8/,
  ],
  [
    'endless nesting',
    () => buildEpub({ chapters: [{ html: `${'<div>'.repeat(600)}Deep.` }] }),
    /nested/,
  ],
  [
    'a chapter that claims 40 MB',
    () => claimingSize(shortNovel(), 'book/1.xhtml', 40 * 2 ** 20),
    /unpacked/,
  ],
  [
    'a chapter larger than it claims',
    () =>
      claimingSize(
        shortNovel({ entries: { 'book/1.xhtml': ' '.repeat(200_000) } }),
        'book/1.xhtml',
        10,
      ),
    /damaged/,
  ],
])('%s is refused with its cause', async (_, makeFile, cause) => {
  expect((await resultFor(makeFile())).message).toMatch(cause);
});

test('a file that is refused halfway through leaves nothing behind', async () => {
  const { add, folders, restart } = await openLibrary();

  await add(shortNovel({ entries: { 'book/2.xhtml': SCRAMBLED } }));

  expect(await folders()).toEqual([]);
  expect((await restart()).store.getState().books).toEqual([]);
});

test('the limit on paragraphs counts all the chapters together', async () => {
  const limit = jest.replaceProperty(LIMITS, 'paragraphs', 5);

  const result = await resultFor(shortNovel()).finally(limit.restore);

  expect(result.reason).toBe('too-large');
});

test('too many entries are refused, even when the zip says it has one', async () => {
  const zip = Buffer.from(await buildZip({ a: '' }));
  const start = zip.indexOf('PK\x01\x02');
  const directory = Buffer.concat(Array(20_001).fill(zip.subarray(start, -22)));
  zip.writeUInt32LE(directory.length, zip.length - 10);

  const result = await resultFor(
    Buffer.concat([zip.subarray(0, start), directory, zip.subarray(-22)]),
  );

  expect(result.message).toMatch(/too many/);
});

test('a file over 200 MB is refused before it is read', async () => {
  const { library } = await openLibrary();

  const result = await library.add({
    uri: 'file:///not/there',
    name: 'a.epub',
    bytes: 200 * 2 ** 20 + 1,
  });

  expect(result).toMatchObject({ reason: 'too-large', message: expect.stringContaining('200 MB') });
});

test('a large file that reported no size is refused once it is copied', async () => {
  const { library, files } = await openLibrary();
  files.size = async () => 201 * 2 ** 20;

  const result = await library.add({ ...(await incomingFile(shortNovel())), bytes: 0 });

  expect(result.reason).toBe('too-large');
});

test('a file of exactly 200 MiB is accepted', async () => {
  const { library } = await openLibrary();

  const result = await library.add({ ...(await incomingFile(shortNovel())), bytes: 200 * 2 ** 20 });

  expect(result.kind).toBe('added');
});
