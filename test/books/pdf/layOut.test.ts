import { blocksOf, column, narrated, prose, run } from './typeset';

describe('footnotes', () => {
  const first = [
    run('The toll rose.'),
    run('4', { x: 142, y: 96, size: 6 }),
    run('Carters then took the', { x: 150 }),
    run('4', { y: 697, size: 5 }),
    run('By a penny a wheel.', { x: 78, y: 700, size: 8 }),
  ];

  test('neither a note nor its mark interrupts the text', async () => {
    expect(await narrated(first, [run('long road.')])).toEqual([
      'The toll rose. Carters then took the long road.',
    ]);
  });

  test('a note is kept after its paragraph, marked as skipped', async () => {
    const [, note] = await blocksOf(first, [run('long road.')]);

    expect(note).toMatchObject({ text: '⁴ By a penny a wheel.', skipped: true });
  });

  test('a power is not a note mark', async () => {
    const page = [run('It covers 40 m'), run('2', { x: 142, y: 96, size: 6 })];

    expect(await narrated(page)).toEqual(['It covers 40 m²']);
  });
});

describe('a hyphen at the end of a line', () => {
  test.each([
    ['The old light-', 'house fell.', 'The old lighthouse fell.'],
    ['It was her sister-', 'in-law.', 'It was her sister-in-law.'],
    ['It was an Anglo-', 'Saxon ford.', 'It was an Anglo-Saxon ford.'],
    ['A sea-dog met a sea-', 'dog.', 'A sea-dog met a sea-dog.'],
    ['They rowed up-', 'and downriver.', 'They rowed up- and downriver.'],
  ])('%s %s', async (first, second, joined) => {
    expect(await narrated(column([first, second]))).toEqual([joined]);
  });
});

test('words broken by unseen soft hyphens are mended', async () => {
  const whole = 'The captain rowed under willows until morning';
  const broken = [
    'when the cap',
    'tain slept un',
    'der the wil',
    'lows for a bit un',
    'til next morn',
    'ing.',
  ];

  expect((await narrated([run(whole)], column(broken))).join(' ')).toBe(
    `${whole} when the captain slept under the willows for a bit until next morning.`,
  );
});

describe('reading order', () => {
  const left = column(prose(0));
  const right = column(prose(1), { x: 320 });

  test.each([
    ['in order', [...left, ...right]],
    ['right first', [...right, ...left]],
    ['a row at a time', left.flatMap((line, row) => [line, right[row]])],
  ])('columns drawn %s are read left, then right', async (_, page) => {
    expect((await narrated(page)).join(' ')).toBe([...prose(0), ...prose(1)].join(' '));
  });

  test('vertical lines are read from the right, with no space between', async () => {
    const page = [
      run('渡し舟は川を', { x: 500, angle: 90 }),
      run('渡った︒', { x: 485, angle: 90 }),
    ];

    expect(await narrated(page)).toEqual(['渡し舟は川を渡った。']);
  });

  test('Hebrew is read from the right', async () => {
    expect(await narrated([run('גדול', { x: 400 }), run('נהר', { x: 424 })])).toEqual(['נהר גדול']);
  });

  test('a caption waits for the sentence that it interrupts', async () => {
    const first = column(['The keeper climbed the stairs at', 'dusk, as ever, and lit the great']);
    const second = [run('Figure 2: The tower.', { y: 300 }), run('lamp above us.', { y: 340 })];

    expect(await narrated(first, second)).toEqual([
      'The keeper climbed the stairs at dusk, as ever, and lit the great lamp above us.',
      'Figure 2: The tower.',
    ]);
  });
});

describe('blocks', () => {
  test('an indent starts a paragraph', async () => {
    const [opening, ...rest] = prose(1);

    expect(await narrated(column([...prose(0), `   ${opening}`, ...rest]))).toHaveLength(2);
  });

  test('large type is a heading', async () => {
    const [first] = await blocksOf([run('The Ford', { y: 60, size: 18 }), ...column(prose(0))]);

    expect(first).toMatchObject({ kind: 'heading', text: 'The Ford' });
  });

  test('a row of stars is a scene break', async () => {
    const blocks = await blocksOf(column([...prose(0), '* * *']));

    expect(blocks.map((block) => block.kind)).toEqual(['paragraph', 'sceneBreak']);
  });

  test('a drop cap joins its word', async () => {
    const beside = column(['rost lay on the', 'landing stage.'], { x: 90 });

    expect(await narrated([run('F', { y: 112, size: 30 }), ...beside])).toEqual([
      'Frost lay on the landing stage.',
    ]);
  });

  test('a printed contents list is not narrated', async () => {
    const contents = column([
      'Contents',
      'The Ford . . . . . 1',
      'The Mill . . . . . 9',
      'Home 17',
    ]);

    expect(await narrated(contents, column(prose(0)))).toEqual([prose(0).join(' ')]);
  });
});
