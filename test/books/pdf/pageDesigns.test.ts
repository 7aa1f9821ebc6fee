import { blocksOf, column, narrated, prose, run } from './typeset';

const SIX = [0, 1, 2, 3, 4, 5];
const textOf = async (...pages) => (await narrated(...pages)).join(' ');

describe('margins', () => {
  test.each([
    ['a header beside the text', (page) => column(['Tides', `${page + 40}`], { x: 20 })],
    [
      'a large header at the paper’s edge',
      (page) => [run(`Tides, page ${page + 1}`, { y: 12, size: 13 })],
    ],
    [
      'a page number with a speck below it',
      (page) => [run(`${page + 1}`, { y: 740 }), ...(page === 2 ? [run('~J', { y: 780 })] : [])],
    ],
  ])('%s is not read', async (_, furniture) => {
    const pages = SIX.map((page) => [...column(prose(page)), ...furniture(page)]);

    expect(await textOf(...pages)).toBe(SIX.flatMap(prose).join(' '));
  });

  test('a title that the next page repeats is read once', async () => {
    const pages = ['Locks', 'Locks', 'Weirs'].map((title, page) => [
      run(title, { y: 60, size: 18 }),
      ...column(prose(page)),
    ]);

    const headings = (await blocksOf(...pages)).filter((block) => block.kind === 'heading');

    expect(headings.map((block) => block.text)).toEqual(['Locks', 'Weirs']);
  });

  test('a header that a scan shifted and misspelled is not read', async () => {
    const pages = SIX.map((page) => [run('Tales of the River', { y: 50 }), ...column(prose(page))]);
    const askew = [run('Tales of the Kiver', { y: 35 }), ...column(prose(6).slice(1))];

    expect(await textOf(...pages, askew)).not.toContain('Tales');
  });

  test('a printer’s number close under the text is not read', async () => {
    const page = [...column(prose(0), { y: 700 }), run('4', { y: 734, size: 7 })];

    expect(await textOf(page)).toBe(prose(0).join(' '));
  });

  test('line numbers are not read', async () => {
    const lines = SIX.flatMap(prose);
    const page = column(lines).flatMap((line, index) => [
      run(`${index + 1}`, { x: 40, y: line.y }),
      line,
    ]);

    expect(await textOf(page)).toBe(lines.join(' '));
  });
});

test('uneven columns that are drawn a row at a time are read one by one', async () => {
  const [left, right] = [[0, 1].flatMap(prose), [2, 3].flatMap(prose)];
  const page = left.flatMap((text, row) => [
    run(text, { y: 100 + 12 * row }),
    run(right[row], { x: 320, y: 106 + 12 * row }),
  ]);

  expect(await textOf(page)).toBe([...left, ...right].join(' '));
});

describe('a sentence that runs on to the next page', () => {
  const opening = column(['The keeper climbed the stairs at', 'dusk, as ever, and lit the great']);
  const ending = ['lamp above us, so that the boats', 'could find their way home again.'];
  const BOX = 'Each tower on this coast was built of granite and burned whale oil.';

  test.each([
    ['fine print', [run('Printed at the harbour press.', { y: 136, size: 8 })], []],
    ['a wide box', [], [run('Towers', { y: 70, size: 14 }), run(BOX)]],
    ['a caption with no stop', [], [run('Table 3 Towers of the north coast.')]],
  ])('is not cut by %s', async (_, atFoot, atTop) => {
    const pages = [
      [...opening, ...atFoot],
      [...atTop, ...column(ending, { y: 300 })],
    ];

    expect(await textOf(...pages)).toContain('lit the great lamp above us');
  });
});

describe('short lines', () => {
  const kindsOf = async (lines) =>
    (await blocksOf([...column(prose(0)), ...column(lines, { y: 148 })])).map(({ kind }) => kind);

  test('a stanza is one block of verse', async () => {
    const stanza = ['The tide is out,', 'The boats lie low', 'Along the sand;', 'And home we go.'];

    const blocks = await blocksOf([...column(prose(0)), ...column(stanza, { y: 148 })]);

    expect(blocks.slice(1)).toMatchObject([{ kind: 'verse', text: stanza.join('\n') }]);
  });

  test('dialogue is not verse', async () => {
    expect(await kindsOf(['“Ready?”', '“No.”', '“Why not?”', '“Fog.”'])).not.toContain('verse');
  });
});

test.each([
  ['\x10The \x1crst o\x1ecer\x11', '“The first officer”'],
  ['the ship‟s bell', 'the ship’s bell'],
  ['P R E F A C E', 'PREFACE'],
])('the run %j is read as %s', async (drawn, meant) => {
  expect(await textOf([run(drawn)])).toBe(meant);
});

describe('Japanese', () => {
  test('ruby is not read', async () => {
    const page = [run('とうだい', { y: 90, size: 5 }), run('灯台に火がともった。')];

    expect(await textOf(page)).toBe('灯台に火がともった。');
  });

  test('level characters set one below another are read as vertical lines', async () => {
    const page = ['灯台に火が', 'ともった。'].flatMap((line, index) =>
      [...line].map((character, row) => run(character, { x: 400 - 16 * index, y: 100 + 10 * row })),
    );

    expect(await textOf(page)).toBe('灯台に火がともった。');
  });
});
