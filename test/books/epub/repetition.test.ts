import { readHtml } from './reading';

// At this many, work that grows with the square of the count takes from seconds to minutes.
const MANY = 12_000;

test.each([
  ['contents titles', '<h2>Contents</h2><p><a href="#a">Frost</a></p>'],
  ['titles of notes', '<p class="footnote">Notes</p>'],
])('thousands of %s are passed over', async (_, markup) => {
  const story = `<p>${'The river froze. '.repeat(100).trim()}</p>`;

  expect((await readHtml(story, markup.repeat(MANY))).said).toHaveLength(1);
});

test('thousands of drop caps each join their word', async () => {
  const { said } = await readHtml('<p><img alt="W"/>inter came.</p>'.repeat(MANY));

  expect(new Set(said)).toEqual(new Set(['Winter came.']));
});

test('a paragraph that never ends is not joined up without limit', async () => {
  const { said } = await readHtml(`<p>${'on and '.repeat(10)}on</p>`.repeat(600));

  expect(said).toHaveLength(3);
});
