import { blocksOf, column, narrated, prose, run, textOf } from './typeset';

const SIX = [0, 1, 2, 3, 4, 5];

test.each([
  ['a header on every page', () => run('River Tales', { y: 50 })],
  ['headers that alternate', (page) => run(page % 2 ? 'River Tales' : 'Ada Reed', { y: 50 })],
  ['headers that change by chapter', (page) => run(page < 3 ? 'Spring' : 'Autumn', { y: 50 })],
  ['a numbered header', (page) => run(`${page + 7} Topic ${'abefgh'[page]}`, { y: 50 })],
  ['a bare page number', (page) => run(`– ${page + 1} –`, { y: 740 })],
  ['a Roman page number', (page) => run('i ii iii iv v vi'.split(' ')[page], { y: 740 })],
  [
    'a header that OCR misread',
    (page) => run(page === 3 ? 'Rlver Taies' : 'River Tales', { y: 50 }),
  ],
  ['a watermark', () => run('DRAFT', { y: 400, size: 60, angle: 315 })],
  ['a header beside the text', (page) => column(['Tides', `${page + 40}`], { x: 20 })],
  [
    'a large header at the paper’s edge',
    (page) => [run(`Tides, page ${page + 1}`, { y: 12, size: 13 })],
  ],
  [
    'a page number with a speck below it',
    (page) => [run(`${page + 1}`, { y: 740 }), ...(page === 2 ? [run('~J', { y: 780 })] : [])],
  ],
])('%s is not narrated', async (_, furniture) => {
  const pages = SIX.map((page) => column(prose(page)).concat(furniture(page)));

  expect(await textOf(...pages)).toBe(SIX.flatMap(prose).join(' '));
});

test('a header seen only once does not cut a sentence', async () => {
  const second = [run('31 Inland Boats', { y: 50 }), run('drifts to the bank.')];

  expect(await narrated([run('The barge then')], second)).toEqual([
    'The barge then drifts to the bank.',
  ]);
});

test('a reply that happens to open two pages is kept', async () => {
  const pages = SIX.map((page) => column([...(page < 2 ? ['“Yes.”'] : []), ...prose(page)]));

  expect((await narrated(...pages)).join(' ').match(/Yes/g)).toHaveLength(2);
});

test('chapter numbers that keep step with the pages are kept', async () => {
  const pages = SIX.map((page) => [run(`Chapter ${page + 1}`, { y: 60 }), ...column(prose(page))]);

  expect(await narrated(...pages)).toContain('Chapter 4');
});

test('a title that the next page repeats is read once', async () => {
  const pages = ['Locks', 'Locks', 'Weirs'].map((title, page) => [
    run(title, { y: 60, size: 18 }),
    ...column(prose(page)),
  ]);

  const headings = (await blocksOf(...pages)).filter((block) => block.kind === 'heading');

  expect(headings.map((block) => block.text)).toEqual(['Locks', 'Weirs']);
});

test.each([
  ['clean', []],
  ['specked', [run(';', { y: 1, size: 3 })]],
])('a header that a %s scan shifted and misspelled is not narrated', async (_, specks) => {
  const pages = SIX.map((page) => [run('Tales of the River', { y: 50 }), ...column(prose(page))]);
  const askew = [run('Tales of the Kiver', { y: 35 }), ...column(prose(6).slice(1))];

  const text = await textOf(...[...pages, askew].map((page) => [...specks, ...page]));

  expect(text).not.toContain('Tales');
});

test('a printer’s number close under the text is not narrated', async () => {
  const page = [...column(prose(0), { y: 700 }), run('4', { y: 734, size: 7 })];

  expect(await textOf(page)).toBe(prose(0).join(' '));
});

test('line numbers are not narrated', async () => {
  const lines = SIX.flatMap(prose);
  const page = column(lines).flatMap((line, index) => [
    run(`${index + 1}`, { x: 40, y: line.y }),
    line,
  ]);

  expect(await textOf(page)).toBe(lines.join(' '));
});

test('a footer that a browser prints close under a full page is not narrated', async () => {
  const pages = SIX.map((page) => [
    ...column(prose(page), { y: 736 }),
    run('https://river.example/tales', { x: 24, y: 774, size: 8 }),
    run(`${page + 1}/6`, { x: 570, y: 774, size: 8 }),
  ]);

  expect(await textOf(...pages)).toBe(SIX.flatMap(prose).join(' '));
});
