import { blocksOf, column, prose, run, textOf } from './typeset';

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

describe('small letters among capitals', () => {
  const headed = (lines, text) => [...column(lines, { font: 'display' }), run(text, { y: 200 })];

  test('a heading whose case InDesign scrambled is put back in capitals', async () => {
    const page = headed(['WINtER WEAtHER', 'At SEA'], 'The winter was long.');

    expect(await textOf(page)).toBe('WINTER WEATHER AT SEA The winter was long.');
  });

  test('a name that the book always spells that way is left alone', async () => {
    const page = headed(['FerryLink'], 'We sailed with FerryLink.');

    expect(await textOf(page)).toBe('FerryLink We sailed with FerryLink.');
  });

  test('a font that has a letter in both cases is left alone', async () => {
    const page = headed(['FerryLink fares'], 'We sailed with Ferrylink.');

    expect(await textOf(page)).toBe('FerryLink fares We sailed with Ferrylink.');
  });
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
