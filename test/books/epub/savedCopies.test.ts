import JSZip from 'jszip';
import { buildEpub, buildZip } from '../../support/epubs';
import { readZip } from './reading';

const BOOK = {
  title: 'Côte',
  chapters: [
    { title: 'Frost', file: 'côte 1.xhtml', html: '<p>The café\nfroze.</p>' },
    { title: 'Thaw', file: 'côte 2.xhtml', html: '<p>It dripped.</p>' },
  ],
};

/** The book as pairs of a path and a text. */
async function cleanFiles() {
  const zip = await JSZip.loadAsync(await buildEpub(BOOK));
  return Promise.all(
    Object.values(zip.files).map(async (file) => [file.name, await file.async('text')]),
  );
}

const renamed = (rename) => (files) => files.map(([path, text]) => [rename(path), text]);
const rewritten = (rewrite) => (files) => files.map(([path, text]) => [path, rewrite(text)]);
const inFolder = renamed((path) => `My Book/${path}`);
const inFolderAfter = (path, text) => (files) => [[path, text], ...inFolder(files)];

function withLatin1Stylesheet(files) {
  const item = '<item id="css" href="a.css" media-type="text/css"/>';
  const listed = rewritten((text) => text.replace('<manifest>', `<manifest>${item}`))(files);
  return [...listed, ['book/a.css', Buffer.from('/* © */', 'latin1')]];
}

test.each([
  ['its folder around it', inFolder],
  ['shadow files in __MACOSX', inFolderAfter('__MACOSX/My Book/book/._package.opf', 'Mac OS X')],
  ['shadow files beside the real ones', inFolderAfter('My Book/book/._package.opf', 'Mac OS X')],
  ["Calibre's own record beside it", inFolderAfter('My Book/metadata.opf', '<package/>')],
  ['backslashes in its names', renamed((path) => path.replaceAll('/', '\\'))],
  ['names in another case than its links', renamed((path) => path.toUpperCase())],
  ['names whose accents macOS took apart', renamed((path) => path.normalize('NFD'))],
  ['percent-encoded names', renamed(encodeURI)],
  ['byte order marks', rewritten((text) => `\uFEFF${text}`)],
  ['Windows line ends', rewritten((text) => text.replaceAll('\n', '\r\n'))],
  ['UTF-8 that calls itself Latin-1', rewritten((text) => text.replace('utf-8', 'iso-8859-1'))],
  ['a style sheet in Latin-1', withLatin1Stylesheet],
  [
    'contents linked from the wrong folder',
    rewritten((text) => text.replaceAll('<a href="', '<a href="book/')),
  ],
])('an EPUB saved with %s reads like a clean one', async (_, save) => {
  const zip = buildZip(Object.fromEntries(save(await cleanFiles())));

  expect(await readZip(zip)).toMatchObject({
    title: 'Côte',
    titles: ['Frost', 'Thaw'],
    said: ['The café froze.', 'It dripped.'],
  });
});
