import { chaptersOf, column, prose, run } from './typeset';

const pagesOf = (length) => Array.from({ length }, (_, page) => column(prose(page)));
const titlesOf = (chapters) => chapters.map((chapter) => chapter.title);
const entry = (title, pageIndex, { y = null, children = [] } = {}) => ({
  title,
  target: { pageIndex, x: null, y },
  children,
});

test('without an outline, chapters are blocks of ten pages', async () => {
  expect(titlesOf(await chaptersOf(pagesOf(21)))).toEqual(['Pages 1–10', 'Pages 11–20', 'Page 21']);
});

test('a sentence stays whole at the edge of a block', async () => {
  const eleventh = column(['rope.', ...prose(10)]);

  const [first, second] = await chaptersOf([...pagesOf(9), [run('He untied the')], eleventh]);

  expect(first.blocks.at(-1).text).toMatch(/He untied the rope\.$/);
  expect(second.blocks[0].text).toBe(prose(10).join(' '));
});

test('parts are opened into chapters, but chapters not into sections', async () => {
  const ford = entry('The Ford', 0, { children: [entry('Stones', 1)] });
  const outline = [
    entry('Part One', 0, { children: [ford, entry('The Mill', 2)] }),
    entry('Home', 3),
  ];

  expect(titlesOf(await chaptersOf(pagesOf(6), outline))).toEqual(['The Ford', 'The Mill', 'Home']);
});

test('a chapter can start halfway down a page', async () => {
  const page = [...column(prose(0)), ...column(prose(1), { y: 400 })];

  const [, second] = await chaptersOf([page], [entry('One', 0), entry('Two', 0, { y: 380 })]);

  expect(second.blocks[0].text).toBe(prose(1).join(' '));
});
