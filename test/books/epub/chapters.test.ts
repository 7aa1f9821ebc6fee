import { ONE_PIXEL_PNG, xhtml } from '../../support/epubs';
import { readBook, readHtml } from './reading';

const LONG = `<p>${'The river rose a little every day. '.repeat(80)}</p>`;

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

test('the contents cut at their anchors, and a file they omit joins the chapter before', async () => {
  const book = await readBook({
    chapters: [
      { html: '<p id="x">It froze.</p><p id="y">It thawed.</p>' },
      { html: '<p>It rained.</p>' },
    ],
    contents: [
      ['Frost', '1.xhtml#x'],
      ['Thaw', '1.xhtml#y'],
    ],
  });

  expect(book).toMatchObject({
    titles: ['Frost', 'Thaw'],
    saidByChapter: [['It froze.'], ['It thawed.', 'It rained.']],
  });
});

test('the spine gives the order, even when the contents disagree', async () => {
  const { titles } = await readBook({
    chapters: [{ html: LONG }, { html: LONG }],
    contents: [
      ['Thaw', '2.xhtml'],
      ['Frost', '1.xhtml'],
    ],
  });

  expect(titles).toEqual(['Frost', 'Thaw']);
});

test('a file name with a space and an accent is found', async () => {
  const { titles } = await readBook({
    chapters: [{ title: 'Frost', file: 'côte 1.xhtml', html: LONG }],
  });

  expect(titles).toEqual(['Frost']);
});

test('a number and a name that the contents list apart are one chapter', async () => {
  const { titles } = await readBook({
    chapters: [{ html: `<h2 id="x">Chapter II</h2><h3 id="y">Thaw</h3>${LONG}` }],
    contents: [
      ['Chapter II', '1.xhtml#x'],
      ['Thaw', '1.xhtml#y'],
    ],
  });

  expect(titles).toEqual(['Chapter II Thaw']);
});

test('a caption inside a heading is left out of the title', async () => {
  const html = `<h2><span class="caption">A red barn.</span><br/>CHAPTER II.</h2>${LONG}`;

  expect(
    (await readBook({ chapters: [{ title: 'A red barn. CHAPTER II.', html }] })).titles,
  ).toEqual(['CHAPTER II.']);
});

test('an entry with nothing to narrate is not a chapter', async () => {
  const notes = {
    title: 'Endnotes',
    html: '<section epub:type="endnotes"><p>A note.</p></section>',
  };

  expect(await readBook({ chapters: [{ title: 'Frost', html: LONG }, notes] })).toMatchObject({
    titles: ['Frost'],
    skipped: ['A note.'],
  });
});

test.each([
  ['headings', '<h2>Frost</h2>', '<h2>Thaw</h2>', ['Frost', 'Thaw']],
  [
    'numbered lines',
    '<p>Chapter 1</p><p>Frost</p>',
    '<p>Chapter 2</p>',
    ['Chapter 1 Frost', 'Chapter 2'],
  ],
  ['Chinese chapter lines', '<p>第一回：霜</p>', '<p>第二回：雪</p>', ['第一回：霜', '第二回：雪']],
  ['lines in bold', '<p><b>Frost</b></p>', '<p><b>Thaw</b></p>', ['Frost', 'Thaw']],
])('without contents, %s make the chapters', async (_, first, second, titles) => {
  expect((await readHtml(first + LONG + second + LONG)).titles).toEqual(titles);
});

test('without contents or headings, each file is a chapter', async () => {
  expect((await readHtml(LONG, LONG, LONG)).titles).toHaveLength(3);
});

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

test('a picture alone on the first page is the cover', async () => {
  const { cover } = await readPackage({
    items: '<item id="art" href="art.png" media-type="image/png"/>',
    pages: ['<img src="art.png"/>', LONG],
    entries: { 'book/art.png': ONE_PIXEL_PNG },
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

test('contents that cannot be parsed do not refuse the book', async () => {
  const entries = { 'book/nav.xhtml': xhtml('<nav><a href="1.xhtml') };

  expect((await readBook({ chapters: [{ html: '<p>It froze.</p>' }], entries })).said).toEqual([
    'It froze.',
  ]);
});

test('anchors cut a book that has pairs of line breaks for paragraphs', async () => {
  const { saidByChapter } = await readBook({
    chapters: [{ html: '<a id="x"></a>It froze.<br/><br/><a id="y"></a>It thawed.' }],
    contents: [
      ['Frost', '1.xhtml#x'],
      ['Thaw', '1.xhtml#y'],
    ],
  });

  expect(saidByChapter).toEqual([['It froze.'], ['It thawed.']]);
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

test('a comic with one page of credits has only pictures', async () => {
  const credits = `<p>${'Inked and lettered by hand. '.repeat(20)}</p>`;

  await expect(readHtml(...Array(9).fill('<img src="a.png"/>'), credits)).rejects.toThrow(
    'only pictures',
  );
});

test('an author’s dates are no part of the name', async () => {
  const { author } = await readPackage({
    metadata: '<dc:creator>Ada Reed (1801–1870)</dc:creator>',
  });

  expect(author).toBe('Ada Reed');
});
