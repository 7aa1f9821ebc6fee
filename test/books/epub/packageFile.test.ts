import { ONE_PIXEL_PNG, xhtml } from '../../support/epubs';
import { readBook } from './reading';

/** A book whose package file is written out, with the files `1.xhtml`, `2.xhtml`… as its spine. */
function readPackage({ metadata = '', items = '', pages = ['<p>It froze.</p>'], entries = {} }) {
  const each = (markup) => pages.map((_, index) => markup(index + 1)).join('');
  const packageFile = `<opf:package><opf:metadata>${metadata}</opf:metadata>
    <opf:manifest>${items}${each((id) => `<opf:item id="p${id}" href="${id}.xhtml"/>`)}</opf:manifest>
    <opf:spine>${each((id) => `<opf:itemref idref="p${id}"/>`)}</opf:spine></opf:package>`;
  return readBook({
    chapters: pages.map((html) => ({ html })),
    entries: { 'book/package.opf': packageFile, ...entries },
  });
}

test('an EPUB 2 is titled by its NCX', async () => {
  const { titles } = await readPackage({
    items: '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>',
    entries: {
      'book/toc.ncx': `<ncx><navMap><navPoint><navLabel><text>Caf&eacute;</text></navLabel>
        <content src="1.xhtml"/></navPoint></navMap></ncx>`,
    },
  });

  expect(titles).toEqual(['Café']);
});

test('a translator is not named as the author', async () => {
  const metadata =
    '<dc:creator opf:role="trl">Tom</dc:creator><dc:creator opf:role="aut">Ada</dc:creator>';

  expect((await readPackage({ metadata })).author).toBe('Ada');
});

test('an author’s dates are no part of the name', async () => {
  const { author } = await readPackage({
    metadata: '<dc:creator>Ada Reed (1801–1870)</dc:creator>',
  });

  expect(author).toBe('Ada Reed');
});

test('a picture alone on the first page is the cover', async () => {
  const { cover } = await readPackage({
    items: '<item id="art" href="art.png" media-type="image/png"/>',
    pages: ['<img src="art.png"/>', '<p>It froze.</p>'],
    entries: { 'book/art.png': ONE_PIXEL_PNG },
  });

  expect([...cover.bytes]).toEqual([...ONE_PIXEL_PNG]);
});

test('the picture inside an SVG cover is the cover', async () => {
  const { cover } = await readPackage({
    items: `<item id="frame" href="art/frame.svg" media-type="image/svg+xml" properties="cover-image"/>
      <item id="art" href="art/sea.png" media-type="image/png"/>`,
    entries: {
      'book/art/frame.svg': '<svg><image xlink:href="sea.png"/></svg>',
      'book/art/sea.png': ONE_PIXEL_PNG,
    },
  });

  expect([...cover.bytes]).toEqual([...ONE_PIXEL_PNG]);
});

test('a fixed layout loses its running heads and page numbers', async () => {
  const days = ['It froze.', 'It snowed.', 'It thawed.', 'It rained.'];
  const { said } = await readPackage({
    metadata: '<meta property="rendition:layout">pre-paginated</meta>',
    pages: days.map((day, index) => `<p>A Year of Weather</p><p>${day}</p><p>${index + 8}</p>`),
  });

  expect(said).toEqual(days);
});

test("a fixed layout says a chapter's title first, even when its frame comes last", async () => {
  const { said } = await readPackage({
    metadata: '<meta property="rendition:layout">pre-paginated</meta>',
    items: '<item id="nav" href="nav.xhtml" properties="nav"/>',
    pages: ['<p>It froze.</p><h2>FROST.</h2>'],
    entries: { 'book/nav.xhtml': xhtml('<nav><a href="1.xhtml">1 Frost</a></nav>') },
  });

  expect(said).toEqual(['FROST.', 'It froze.']);
});
