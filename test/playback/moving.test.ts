import { MINUTE, numberedChapters, SECOND, setUp, word, wordsOf } from './listener';

const place = (chapterIndex, segmentIndex) => ({ chapterIndex, segmentIndex });
const CHARACTERS_PER_WORD = 8;

/** Paused at the start of a book of three 30 s chapters, all of it cached. */
async function setUpCached(options) {
  const listener = await setUp(options);
  await listener.play(2 * MINUTE);
  await listener.player.playChapter('novel', 0);
  listener.player.pause();
  return listener;
}

test('a skip forward goes 15 s on, across the end of a chapter', async () => {
  const { player, play } = await setUpCached();
  await player.scrubTo(22 * SECOND);

  await player.skipForward();

  expect((await play(SECOND))[0]).toBe(word(1, 1, 4));
});

test('a skip back goes 15 s back, into the chapter before', async () => {
  const { player, play } = await setUpCached();
  await player.nextChapter();

  await player.skipBack();

  expect((await play(SECOND))[0]).toBe(word(0, 3, 0));
});

test('quick skips add up', async () => {
  const { player, state } = await setUpCached();

  await Promise.all([player.skipForward(), player.skipForward(), player.skipForward()]);

  expect(state()).toMatchObject({ place: place(1, 3), chapterPositionMs: 15 * SECOND });
});

test('a skip into audio that is not cached goes by the length of the text', async () => {
  const { player, state } = await setUp();
  await player.open('novel');

  await player.skipForward();

  expect(state()).toMatchObject({ place: place(0, 2), chapterPositionMs: 15 * SECOND });
});

test('a skip back stops at the start of the book', async () => {
  const { player, play, listen } = await setUp();
  await play(6 * SECOND);

  await player.skipBack();

  expect((await listen(SECOND))[0]).toBe(word(0, 0, 0));
});

test('a skip past the end finishes the book', async () => {
  const { player, play, listen, state } = await setUp({ chapters: numberedChapters(2) });
  await play(SECOND);

  await player.skipForward();
  await listen(SECOND);

  expect(state().status.kind).toBe('finished');
});

test('"previous chapter" restarts a chapter that is under way', async () => {
  const { player, listen, state } = await setUp();
  await player.playChapter('novel', 2);
  await listen(12 * SECOND);

  await player.previousChapter();

  expect(state().place).toEqual(place(2, 0));
});

test('"previous chapter" leaves a chapter that has only just begun', async () => {
  const { player, listen, state } = await setUp();
  await player.playChapter('novel', 2);
  await listen(3 * SECOND);

  await player.previousChapter();

  expect(state().place).toEqual(place(1, 0));
});

test('"next chapter" does nothing in the last one', async () => {
  const { player, listen, state } = await setUp();
  await player.playChapter('novel', 2);
  await listen(7 * SECOND);

  await player.nextChapter();

  expect(state().place).toEqual(place(2, 1));
});

test('a move leaves a paused book paused', async () => {
  const { player, listen } = await setUpCached();

  await player.skipForward();

  expect(await listen(SECOND)).toEqual([]);
});

test("a cached chapter's length is measured", async () => {
  const { state } = await setUpCached();

  expect(state().chapterLengthMs).toBe(30 * SECOND);
});

test.each([
  ['cached', setUpCached],
  ['not cached', setUp],
])('a tap on a word that is %s plays from that word', async (_, prepare) => {
  const { player, play } = await prepare();
  await player.open('novel');

  await player.seekToWord(place(2, 3), 6 * CHARACTERS_PER_WORD);

  expect((await play(4 * SECOND)).slice(0, 5)).toEqual([...wordsOf(2, 3).slice(6), word(2, 4, 0)]);
});

test('a sentence first heard from its middle still ends up cached whole', async () => {
  const { player, play, listen, speaker } = await setUp();
  await player.open('novel');
  await player.seekToWord(place(2, 3), 6 * CHARACTERS_PER_WORD);
  await play(5 * SECOND);
  speaker.renders.length = 0;

  await player.playFrom('novel', place(2, 3));

  expect(await listen(5 * SECOND)).toEqual(wordsOf(2, 3));
  expect(speaker.renders).toEqual([]);
});

test('a seek to cached audio does not wait for the render under way', async () => {
  const { player, play, listen, speaker } = await setUp({ chapters: numberedChapters(40) });
  await play(5 * SECOND);
  speaker.costs.ash = 10;
  await listen(10 * SECOND);

  await player.scrubTo(0);

  expect(await listen(100)).toEqual([word(0, 0, 0)]);
});

describe('skipped text', () => {
  const chapters = [
    [
      { text: 'Licence.', skipped: true, ending: 'paragraph' },
      { text: 'Before.', ending: 'paragraph' },
      { text: 'Note.', skipped: true },
      { text: 'More.', skipped: true, ending: 'paragraph' },
      { text: 'Another.', skipped: true, ending: 'paragraph' },
      'After.',
    ],
  ];

  test('is passed over', async () => {
    const { play } = await setUp({ chapters });

    expect(await play(5 * SECOND)).toEqual(['before', 'after']);
  });

  test('is read to the end of its paragraph when tapped', async () => {
    const { player, play } = await setUp({ chapters });
    await player.open('novel');

    await player.seekToWord(place(0, 2), 0);

    expect(await play(5 * SECOND)).toEqual(['note', 'more', 'after']);
  });
});

describe('for a learner', () => {
  const chapters = [['First one.', { text: 'Long,', ending: 'clause' }, 'and split.'], ['Last.']];
  const settings = { pauseAfterSentence: true };

  test('each Play reads one whole sentence when set to pause after each', async () => {
    const { play } = await setUp({ chapters, settings });

    expect(await play(10 * SECOND)).toEqual(['first', 'one']);
    expect(await play(10 * SECOND)).toEqual(['long', 'and', 'split']);
  });

  test('"repeat" reads the sentence that it has just paused after', async () => {
    const { player, play, listen } = await setUp({ chapters, settings });
    await play(10 * SECOND);
    await play(10 * SECOND);

    await player.repeatSentence();

    expect(await listen(10 * SECOND)).toEqual(['long', 'and', 'split']);
  });

  test('steps go by whole sentences, across chapters', async () => {
    const { player, state } = await setUp({ chapters });
    await player.open('novel');
    const places = [];

    for (const step of ['next', 'next', 'next', 'previous', 'previous', 'previous']) {
      await player[`${step}Sentence`]();
      places.push(Object.values(state().place).join(':'));
    }

    expect(places).toEqual(['0:1', '1:0', '1:0', '0:1', '0:0', '0:0']);
  });
});

describe('the way back', () => {
  test('leads to where the listener was before a run of jumps', async () => {
    const { player, play, listen } = await setUp();
    await play(7.3 * SECOND);
    await player.nextChapter();
    await listen(2 * SECOND);
    await player.nextChapter();

    await player.goBack();

    expect((await listen(SECOND))[0]).toBe(word(0, 1, 4));
  });

  test('is not offered for a skip', async () => {
    const { player, play, state } = await setUp();
    await play(7 * SECOND);

    await player.skipForward();

    expect(state().wayBack).toBeNull();
  });

  test('goes once the listener has settled', async () => {
    const { player, play, listen, state } = await setUp({ chapters: numberedChapters(2, 30) });
    await play(7 * SECOND);
    await player.nextChapter();
    expect(state().wayBack).toMatchObject(place(0, 1));

    await listen(2.1 * MINUTE);

    expect(state().wayBack).toBeNull();
  });
});
