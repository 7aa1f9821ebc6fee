import escapeHtml from 'escape-html';
import JSZip from 'jszip';
import type { SampleBook } from './sampleBooks';

const XHTML = 'application/xhtml+xml';
const CONTAINER = `<?xml version="1.0"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
  <rootfiles><rootfile full-path="book.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function bindEpub(book: SampleBook, cover: Uint8Array): Promise<Uint8Array> {
  const chapters = book.chapters.map((chapter, index) => ({
    ...chapter,
    id: `chapter-${index + 1}`,
  }));
  const zip = new JSZip();
  zip.file('mimetype', 'application/epub+zip');
  zip.file('META-INF/container.xml', CONTAINER);
  zip.file(
    'book.opf',
    packageDocument(
      book,
      chapters.map(({ id }) => id),
    ),
  );
  zip.file('cover.jpg', cover);

  const links = chapters.map(
    ({ id, heading }) => `<li><a href="${id}.xhtml">${escapeHtml(heading)}</a></li>`,
  );
  zip.file('contents.xhtml', page(book, `<nav epub:type="toc"><ol>${links.join('')}</ol></nav>`));
  for (const { id, heading, paragraphs } of chapters) {
    const prose = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n');
    zip.file(`${id}.xhtml`, page(book, `<h1>${escapeHtml(heading)}</h1>\n${prose}`));
  }
  return zip.generateAsync({ type: 'uint8array' });
}

function packageDocument(book: SampleBook, chapterIds: string[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
  <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
    <dc:identifier id="id">inkhum-sample-${book.id}</dc:identifier>
    <dc:title>${escapeHtml(book.title)}</dc:title>
    <dc:creator>${escapeHtml(book.byline)}</dc:creator>
    <dc:language>${book.language}</dc:language>
  </metadata>
  <manifest>
    <item id="cover" href="cover.jpg" media-type="image/jpeg" properties="cover-image"/>
    <item id="contents" href="contents.xhtml" media-type="${XHTML}" properties="nav"/>
    ${chapterIds.map((id) => `<item id="${id}" href="${id}.xhtml" media-type="${XHTML}"/>`).join('')}
  </manifest>
  <spine>${chapterIds.map((id) => `<itemref idref="${id}"/>`).join('')}</spine>
</package>`;
}

function page(book: SampleBook, body: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${book.language}">
<head><title>${escapeHtml(book.title)}</title></head>
<body>${body}</body>
</html>`;
}
