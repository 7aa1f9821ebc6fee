import { allWords, MINUTE, numberedChapters, SECOND, setUp } from './listener';

describe('a voice that renders at 1.3x', () => {
  const slow = { chapters: numberedChapters(30), costs: { ash: 1 / 1.3 } };

  test('is known to keep up to 1.3x, also after a restart', async () => {
    const listener = await setUp(slow);
    await listener.player.open('novel');
    await listener.listen(MINUTE);

    await listener.killAndRelaunch();

    expect(listener.state().keepsUpTo).toEqual({ ash: 1.3 });
  });

  test('is outpaced the moment the speed goes to 2x', async () => {
    const { player, play, state } = await setUp(slow);
    await play(10 * SECOND);
    expect(state().outpaced).toBe(false);

    player.setSpeed(2);

    expect(state().outpaced).toBe(true);
  });

  test('when outpaced, waits between sentences and never inside one', async () => {
    const { player, play, listen, speaker } = await setUp(slow);
    await play(10 * SECOND);
    player.setSpeed(2);

    await listen(MINUTE);

    expect(speaker.renders.slice(-10).map(({ words }) => words.length)).toEqual(Array(10).fill(10));
  });

  test('plays a prepared chapter at 3x, with no rendering and no warning', async () => {
    const { player, play, listen, state, speaker } = await setUp(slow);
    await player.prepareAhead.start('novel', 'chapter');
    await listen(3 * MINUTE);
    speaker.renders.length = 0;
    player.setSpeed(3);

    expect(await play(30 * SECOND)).toEqual(allWords(slow.chapters).slice(0, 180));
    expect(speaker.renders).toEqual([]);
    expect(state().outpaced).toBe(false);
  });
});

test('a voice that needs more head start than an opening gives gets it from one render', async () => {
  const chapters = numberedChapters(30, 30);
  const { player, play, listen, speaker } = await setUp({ chapters, costs: { ash: 0.66 } });
  await play(10 * SECOND);

  await player.playChapter('novel', 1);
  await listen(10 * SECOND);

  const [firstWord] = allWords(chapters.slice(1));
  expect(speaker.renders.find(({ words }) => words[0] === firstWord).words).toHaveLength(8);
});
