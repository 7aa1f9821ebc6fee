import { xhtml } from '../../support/epubs';
import { readBook, readHtml } from './reading';

const LONG = `<p>${'The river rose a little every day. '.repeat(80)}</p>`;

test.each([
  ['paragraphs', '<p id="x">It froze.</p><p id="y">It thawed.</p>'],
  ['pairs of line breaks', '<a id="x"></a>It froze.<br/><br/><a id="y"></a>It thawed.'],
])('the contents cut a file of %s at their anchors', async (_, html) => {
  const { saidByChapter } = await readBook({
    chapters: [{ html }],
    contents: [
      ['Frost', '1.xhtml#x'],
      ['Thaw', '1.xhtml#y'],
    ],
  });

  expect(saidByChapter).toEqual([['It froze.'], ['It thawed.']]);
});

test('an entry whose anchor is missing leads to the line that says its label', async () => {
  const { saidByChapter } = await readBook({
    chapters: [{ html: '<p>It froze.</p><p>THAW</p><p>It dripped.</p>' }],
    contents: [
      ['Frost', '1.xhtml'],
      ['Thaw', '1.xhtml#gone'],
    ],
  });

  expect(saidByChapter).toEqual([['It froze.'], ['THAW', 'It dripped.']]);
});

test('a file that the contents omit joins the chapter before', async () => {
  const { saidByChapter } = await readBook({
    chapters: [
      { title: 'Frost', html: '<p>It froze.</p>' },
      { title: 'Thaw', html: '<p>It thawed.</p>' },
      { html: '<p>It rained.</p>' },
    ],
  });

  expect(saidByChapter).toEqual([['It froze.'], ['It thawed.', 'It rained.']]);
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

test.each(['h2', 'p'])(
  'a number in <%s> and a name that the contents list apart are one chapter',
  async (tag) => {
    const { titles } = await readBook({
      chapters: [{ html: `<${tag} id="x">Chapter II</${tag}><h3 id="y">Thaw</h3>${LONG}` }],
      contents: [
        ['Chapter II', '1.xhtml#x'],
        ['Thaw', '1.xhtml#y'],
      ],
    });

    expect(titles).toEqual(['Chapter II Thaw']);
  },
);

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

test('contents that cannot be parsed do not refuse the book', async () => {
  const entries = { 'book/nav.xhtml': xhtml('<nav><a href="1.xhtml') };

  expect((await readBook({ chapters: [{ html: '<p>It froze.</p>' }], entries })).said).toEqual([
    'It froze.',
  ]);
});
