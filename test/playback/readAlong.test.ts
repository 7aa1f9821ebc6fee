import { createLineup } from '../../src/playback/reading/lineup';
import { createWordTracker } from '../../src/playback/reading/wordTracker';
import { allWords, numberedChapters, SECOND, setUp, word } from './listener';

const FRAME_MS = 1000 / 60;
const chapters = numberedChapters(2, 2);

/** From the cache, so that the sound starts at once. */
async function replayFor(ms, settings = {}) {
  const listener = await setUp({ chapters, settings });
  await listener.play(25 * SECOND);
  await listener.play(ms);
  return listener;
}

test('with the dial at +200 ms, a word is shown 200 ms before it is heard', async () => {
  const { player, listen } = await replayFor(1_290);
  expect(player.shownWord(200).text).toBe(word(0, 0, 2));

  await listen(20);

  expect(player.shownWord(200).text).toBe(word(0, 0, 3));
});

test('a positive offset reaches into the next chapter', async () => {
  const { player } = await replayFor(9_700);

  expect(player.shownWord(500)).toEqual({
    chapterIndex: 1,
    segmentIndex: 0,
    charOffset: 0,
    text: word(1, 0, 0),
  });
});

test('a negative offset stays in the segment before', async () => {
  const { player } = await replayFor(5_300);

  expect(player.shownWord(-500).text).toBe(`${word(0, 0, 9)}.`);
});

test('at 3x, frame by frame, every word is shown once and in order', async () => {
  const { player, listen } = await replayFor(0, { speed: 3 });
  const shown = new Set();

  for (let ms = 0; ms < 7 * SECOND; ms += FRAME_MS) {
    shown.add(player.shownWord(0));
    await listen(FRAME_MS);
  }

  expect([...shown].map(({ text }) => text.replace('.', ''))).toEqual(allWords(chapters));
});

test('the word stands still while paused', async () => {
  const { player, listen } = await replayFor(1_400);

  player.pause();
  await listen(5 * SECOND);

  expect(player.shownWord(0).text).toBe(word(0, 0, 2));
});

test('a tapped word is shown before its audio is ready', async () => {
  const { player } = await setUp({ chapters });
  await player.open('novel');

  await player.seekToWord({ chapterIndex: 1, segmentIndex: 1 }, 16);

  expect(player.shownWord(0).text).toBe(word(1, 1, 2));
});

test("the page's segments keep their identity until the chapter changes", async () => {
  const { player, state } = await setUp({ chapters });
  await player.open('novel');
  const { segments } = state();

  await player.changeVoice('novel', 'birch');
  expect(state().segments).toBe(segments);

  await player.nextChapter();
  expect(state().segments.map(({ text }) => text)).toEqual(chapters[1]);
});

describe('between reports', () => {
  function track(wordStartsMs) {
    const time = { ms: 0 };
    const lineup = createLineup(() => {});
    const tracker = createWordTracker(lineup, { monotonicMs: () => time.ms });
    lineup.add({
      id: 'cue',
      passage: { chapter: { index: 0 }, segment: { index: 0 } },
      startMs: 0,
      leadInMs: 0,
      durationMs: 9_000,
      wordTimings: wordStartsMs.map((startMs, index) => ({
        w: String(startMs),
        startMs,
        endMs: wordStartsMs[index + 1] ?? 9_000,
      })),
    });
    return {
      report(atMs, positionMs, rate = 1) {
        time.ms = atMs;
        lineup.moveTo('cue', positionMs);
        tracker.sync(rate);
      },
      wordAt(atMs) {
        time.ms = atMs;
        return Number(tracker.wordAt(0, 9_000).text);
      },
    };
  }

  test('one report that arrives late does not delay the next word', () => {
    const { report, wordAt } = track([0, 400]);
    report(50, 50);

    report(350, 250);

    expect(wordAt(410)).toBe(400);
  });

  test('a sound that really falls behind holds the word, and never steps back', () => {
    const { report, wordAt } = track([0, 200, 800]);
    report(0, 0);
    expect(wordAt(240)).toBe(200);

    for (const atMs of [250, 500, 750]) report(atMs, 100);

    expect(wordAt(820)).toBe(200);
  });

  test('a clip that is slow to start is followed from its next report', () => {
    const { report, wordAt } = track([0, 400]);
    report(0, 0);

    report(250, 100);

    expect([wordAt(450), wordAt(560)]).toEqual([0, 400]);
  });

  test('a word shorter than a frame is still shown', () => {
    const { report, wordAt } = track([0, 305, 340]);
    report(0, 0, 3);

    expect([100, 100 + FRAME_MS, 100 + 2 * FRAME_MS].map(wordAt)).toEqual([0, 305, 340]);
  });
});
