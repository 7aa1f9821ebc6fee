import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import JSZip from 'jszip';
import { scratchFolder } from './scratch';

// A fixed date, so that the same book is always the same bytes.
const WRITTEN_AT = new Date('2024-01-01T12:00:00Z');

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

const escaped = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
const element = (name, text) => (text ? `<${name}>${escaped(text)}</${name}>` : '');

export function xhtml(body, head = '') {
  return `<?xml version="1.0" encoding="utf-8"?>
    <html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
    <head><title>Not for reading aloud</title>${head}</head><body>${body}</body></html>`;
}

/** The bytes of a zip that holds `{ path: content }`. A null content leaves the path out. */
export function buildZip(entries) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    if (content !== null) zip.file(path, content, { date: WRITTEN_AT, createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/**
 * The bytes of an EPUB 3. A chapter is `{ title, paragraphs }` or `{ title, html }`, in the file
 * `1.xhtml`, `2.xhtml`… unless it names a `file`. The contents list each chapter that has a title,
 * unless `contents` gives `[label, href]` pairs. `entries` adds or replaces files in the zip.
 */
export function buildEpub({
  title = 'A Test Book',
  author = 'Ada Writer',
  language = 'en',
  chapters,
  contents = undefined,
  cover = undefined,
  entries = {},
}) {
  const pages = chapters.map((chapter, index) => ({ file: `${index + 1}.xhtml`, ...chapter }));
  const links =
    contents ??
    pages.filter((page) => page.title).map((page) => [page.title, encodeURI(page.file)]);
  const bodyOf = (page) =>
    page.html ??
    element('h1', page.title) + page.paragraphs.map((text) => element('p', text)).join('\n');

  return buildZip({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
      <rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>`,
    'book/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
        ${element('dc:title', title)}${element('dc:creator', author)}
        ${element('dc:language', language)}
      </metadata>
      <manifest>
        <item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
        ${cover ? '<item id="art" href="art.png" media-type="image/png" properties="cover-image"/>' : ''}
        ${pages.map((page, index) => `<item id="p${index}" href="${encodeURI(page.file)}" media-type="application/xhtml+xml"/>`).join('')}
      </manifest>
      <spine>${pages.map((page, index) => `<itemref idref="p${index}" ${page.spineAttributes ?? ''}/>`).join('')}</spine>
      </package>`,
    'book/nav.xhtml': xhtml(
      `<nav epub:type="toc"><ol>${links.map(([label, href]) => `<li><a href="${href}">${escaped(label)}</a></li>`).join('')}</ol></nav>`,
    ),
    'book/art.png': cover ?? null,
    ...Object.fromEntries(
      pages.map((page) => [`book/${page.file}`, xhtml(bodyOf(page), page.head)]),
    ),
    ...entries,
  });
}

export const SHORT_NOVEL = {
  title: 'The Lantern Keeper',
  author: 'Mara Quill',
  cover: ONE_PIXEL_PNG,
  chapters: [
    {
      title: 'The Harbor',
      paragraphs: [
        'The ferry reached the island an hour before dark. Nora carried her own bag up the hill. Nobody had come to meet her.',
        'The tower stood at the end of the road. Its door was open, and a kettle was still warm on the stove. She called twice, but only the wind answered.',
        'On the table lay a key and a short letter. It asked her to keep the lamp burning until spring.',
      ],
    },
    {
      title: 'The Storm',
      paragraphs: [
        'Rain came from the west on the third night. The windows shook, and the stairs were cold under her feet.',
        'At midnight the lamp went out. Nora found the oil by touch and filled it again. Far below, a small boat turned away from the rocks.',
      ],
    },
    {
      title: 'The Morning',
      paragraphs: [
        'By sunrise the sea was flat and bright. An old fisherman brought her a basket of bread. He said that he had seen the light.',
        'Nora put the key in her pocket. She had decided to stay.',
      ],
    },
  ],
};

/** Three short chapters and a cover. Give another `title` for another book. */
export function shortNovel(changes = {}) {
  return buildEpub({ ...SHORT_NOVEL, ...changes });
}

/** Saves the bytes, or the promise of them, and describes them as the file picker would. */
export async function incomingFile(content, name = 'book.epub') {
  const bytes = await content;
  const path = join(scratchFolder(), name);
  writeFileSync(path, bytes);
  return { uri: pathToFileURL(path).href, name, bytes: bytes.length };
}
