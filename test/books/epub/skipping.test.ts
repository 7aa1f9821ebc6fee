import { readBook, readHtml } from './reading';

const PROSE = 'The mill stood idle through the whole of that long and bitter winter.';
const STORY = `<p>${PROSE}</p>`;

test.each([
  ['a span', '<p>He sold <span class="footnote">For little.</span> the mill.</p>'],
  ['an aside', '<p>He sold <aside epub:type="footnote">For little.</aside> the mill.</p>'],
])('a note in %s in mid-sentence is kept, and does not interrupt', async (_, html) => {
  expect(await readHtml(html)).toMatchObject({
    said: ['He sold the mill.'],
    skipped: ['For little.'],
  });
});

test('a plain paragraph is a note when a note mark leads to it', async () => {
  const book = await readHtml(
    '<p>He sold it.<sup><a id="r" href="2.xhtml#n">1</a></sup></p>',
    '<h2>Notes</h2><p><a id="n" href="1.xhtml#r">[1]</a> For little.</p>',
  );

  expect(book).toMatchObject({ said: ['He sold it.'], skipped: ['Notes', '[1] For little.'] });
});

test('a typed footnote takes its mark out of the sentence', async () => {
  const book = await readHtml('<p>He sold it.[1] She left.</p><p>[Footnote 1: For little.]</p>');

  expect(book).toMatchObject({
    said: ['He sold it. She left.'],
    skipped: ['[Footnote 1: For little.]'],
  });
});

test("Project Gutenberg's header, credit and licence are not narrated", async () => {
  const { said } = await readHtml(`<p>The Project Gutenberg eBook of Mills</p><p>Title: Mills</p>
    <p>*** START OF THE PROJECT GUTENBERG EBOOK MILLS ***</p><p>Produced by A. Typist</p>${STORY}
    <p>*** END OF THE PROJECT GUTENBERG EBOOK MILLS ***</p><p>Terms.</p><p>Give to Project Gutenberg.</p>`);

  expect(said).toEqual([PROSE]);
});

test('a copyright page is not narrated', async () => {
  const { said } = await readHtml('<p>© 2020 Ada Writer</p><p>All rights reserved.</p>', STORY);

  expect(said).toEqual([PROSE]);
});

test('a story with Copyright in its title is narrated', async () => {
  const { said } = await readBook({
    chapters: [{ title: 'A Copyright Affair', paragraphs: [PROSE] }],
  });

  expect(said).toEqual(['A Copyright Affair', PROSE]);
});

test('a list of links into the book is not narrated', async () => {
  const links = ['a', 'b', 'c'].map((id) => `<p><a href="#${id}">Tale ${id}</a></p>`).join('');

  expect((await readHtml(links + STORY)).said).toEqual([PROSE]);
});

test('a contents list without links ends where its first entry comes again', async () => {
  const { said } = await readHtml(
    `<p>Contents</p><p>Frost</p><p>Thaw</p><p>Frost</p><p>No.</p>${STORY}`,
  );

  expect(said).toEqual(['Frost', 'No.', PROSE]);
});

test('a link back to the contents is not narrated', async () => {
  expect((await readHtml(`${STORY}<p><a href="#top">Contents</a></p>`)).said).toEqual([PROSE]);
});

test('an index with a heading for each letter is not narrated', async () => {
  const index = '<h1>Index</h1><h3>A</h3><p>Axles, 4</p><h3>B</h3><h3>C</h3><p>Cogs, 7–9</p>';

  expect((await readHtml(STORY, index)).said).toEqual([PROSE]);
});

test('a chapter numbered I after the contents is not taken for the letter of an index', async () => {
  const { said } = await readHtml(`<h1>Contents</h1><p>Frost</p><h2>I</h2>${STORY}`);

  expect(said).toEqual(['I', PROSE]);
});

test('a file outside the reading order is kept but not narrated', async () => {
  const answers = { html: '<p>Answer: six.</p>', spineAttributes: 'linear="no"' };

  expect((await readBook({ chapters: [{ html: STORY }, answers] })).skipped).toEqual([
    'Answer: six.',
  ]);
});

test('a story told wholly in captions is narrated', async () => {
  const { said } = await readHtml(`<figure><figcaption>${PROSE}</figcaption></figure>`.repeat(12));

  expect(said).toHaveLength(12);
});
