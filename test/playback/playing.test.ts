import { findBook } from '../../src/db/books';
import { findProgress } from '../../src/db/progress';
import { allWords, MINUTE, numberedChapters, SECOND, setUp, word, wordsOf } from './listener';

test('a book is heard from its first word to its last, each once', async () => {
  const chapters = numberedChapters(3, 2, 3);
  const { play } = await setUp({ chapters });

  expect(await play(MINUTE)).toEqual(allWords(chapters));
});

test('no gap falls between sentences or chapters', async () => {
  const listener = await setUp({ chapters: numberedChapters(2, 1) });

  expect(await listener.play(20 * SECOND)).toHaveLength(30);
  expect(listener.gapsMs).toBeCloseTo(0);
});

test('progress reaches 100% only when the last segment ends', async () => {
  const { player, play, listen } = await setUp({ chapters: numberedChapters(2) });

  await play(9.5 * SECOND);
  expect((await player.progressByBook()).novel).toBeLessThan(1);

  await listen(SECOND);
  expect(await player.progressByBook()).toEqual({ novel: 1 });
});

test('after its last segment a book is finished, with no time left', async () => {
  const { play, state } = await setUp({ chapters: numberedChapters(1) });

  await play(6 * SECOND);

  expect(state()).toMatchObject({ status: { kind: 'finished' }, bookLeftMs: 0 });
});

test('playing a finished book starts it over', async () => {
  const { play } = await setUp({ chapters: numberedChapters(1, 1) });
  await play(15 * SECOND);

  expect((await play(SECOND))[0]).toBe(word(0, 0, 0));
});

test('the first sound waits only for the opening of the sentence', async () => {
  const { play, speaker } = await setUp({ costs: { ash: 0.2 } });

  expect(await play(500)).toEqual([word(0, 0, 0)]);
  expect(speaker.renders.map(({ words }) => words)).toEqual([wordsOf(0, 0, 4)]);
});

test('a sentence begun in parts leaves just its one clip on the disk', async () => {
  const { play, files } = await setUp({ chapters: numberedChapters(2) });

  await play(15 * SECOND);

  const clip = expect.stringMatching(/^cache\/clips\//);
  expect([...files.contents.keys()]).toEqual([clip, clip]);
});

test('a short sentence before a very long one leaves no gap at 2x', async () => {
  const chapters = [['He ran.', `${wordsOf(0, 1, 70).join(' ')}.`]];
  const listener = await setUp({ chapters, costs: { ash: 0.25 }, settings: { speed: 2 } });

  expect(await listener.play(30 * SECOND)).toHaveLength(72);
  expect(listener.gapsMs).toBeCloseTo(0);
});

test('a minute at the current speed is kept ready, across chapter ends', async () => {
  const chapters = numberedChapters(10, 10, 30);
  const { play, clipPaths } = await setUp({ chapters, settings: { speed: 2 } });

  await play(10 * SECOND);

  const heardCount = 4;
  expect(clipPaths()).toHaveLength(heardCount + (2 * MINUTE) / (5 * SECOND));
});

test('three segments are kept ready even when they last more than a minute', async () => {
  const chapters = [[0, 1, 2, 3, 4, 5].map((index) => wordsOf(0, index, 90).join(' '))];
  const { play, clipPaths } = await setUp({ chapters });

  await play(15 * SECOND);

  expect(clipPaths()).toHaveLength(1 + 3);
});

test('"preparing" shows until ten seconds are ready', async () => {
  const { play, listen, state } = await setUp({ costs: { ash: 0.2 } });

  await play(SECOND);
  expect(state().status).toEqual({ kind: 'playing', preparing: true });

  await listen(3 * SECOND);
  expect(state().status).toEqual({ kind: 'playing', preparing: false });
});

describe('a cached chapter, replayed at 2x,', () => {
  async function replay() {
    const { player, play, listen, speaker } = await setUp({ chapters: numberedChapters(3) });
    await play(20 * SECOND);
    speaker.renders.length = 0;
    const statuses = [];
    player.store.subscribe(({ status }) => statuses.push(status));

    player.setSpeed(2);
    await player.playChapter('novel', 0);
    return { heard: await listen(7.5 * SECOND), renders: speaker.renders, statuses };
  }

  test('is heard whole in half the time', async () => {
    expect((await replay()).heard).toHaveLength(30);
  });

  test('needs no rendering', async () => {
    expect((await replay()).renders).toEqual([]);
  });

  test('never shows "preparing"', async () => {
    expect((await replay()).statuses).not.toContainEqual({ kind: 'playing', preparing: true });
  });
});

test('the speed stays on its steps and inside its range', async () => {
  const { player, settings } = await setUp();

  const speeds = [0.1, 1.26, 7].map((speed) => {
    player.setSpeed(speed);
    return settings.getState().speed;
  });

  expect(speeds).toEqual([0.5, 1.3, 3]);
});

test('opening a book has its resume point ready, so Play is heard at once', async () => {
  const { player, listen } = await setUp({ costs: { ash: 0.5 } });
  await player.open('novel');
  expect(await listen(15 * SECOND)).toEqual([]);

  await player.play();

  expect(await listen(20)).toEqual([word(0, 0, 0)]);
});

test('warming up a book readies it without opening it', async () => {
  const { player, listen, state, clipPaths } = await setUp();

  void player.warmUp('novel');
  await listen(SECOND);

  expect(clipPaths()).toHaveLength(1);
  expect(state().book).toBeNull();
});

test('warming up another book leaves the one that is playing alone', async () => {
  const { player, play, shelve, speaker } = await setUp();
  await shelve('essay', [['Other words.']]);
  await play(SECOND);
  await player.changeVoice('essay', 'birch');

  await player.warmUp('essay');

  expect(speaker.loadedVoiceId).toBe('ash');
});

test('opening another book pauses the first and keeps its place', async () => {
  const { player, play, listen, shelve, db } = await setUp();
  await shelve('essay', [['Other words.']]);
  await play(12 * SECOND);

  await player.open('essay');

  expect(await listen(SECOND)).toEqual([]);
  expect(await findProgress(db, 'novel')).toMatchObject({ chapterIndex: 0, segmentIndex: 2 });
});

test('a book keeps the voice that it was first played in', async () => {
  const { play, db } = await setUp();

  await play();

  expect((await findBook(db, 'novel')).voiceId).toBe('ash');
});

test('a pause calls off a Play that has not started yet', async () => {
  const { player, listen } = await setUp();
  void player.open('novel');
  void player.play();

  player.pause();

  expect(await listen(2 * SECOND)).toEqual([]);
});

test('a pause saves the place', async () => {
  const { player, play, listen, db } = await setUp();
  await play(7.2 * SECOND);

  player.pause();
  await listen(0);

  expect(await findProgress(db, 'novel')).toMatchObject({
    segmentIndex: 1,
    offsetMs: expect.closeTo(2 * SECOND, -3),
  });
});

test('a pause saves the time listened, for the book and for the plan', async () => {
  const { player, play, listen, db, plan } = await setUp();
  await play(7.2 * SECOND);

  player.pause();
  await listen(0);

  expect((await findProgress(db, 'novel')).listenedMs).toBeCloseTo(7 * SECOND, -3);
  expect(plan.savedListenedMs).toBeCloseTo(7 * SECOND, -3);
});

test('after a short pause the sentence goes on where it stopped', async () => {
  const { player, play, listen } = await setUp();
  await play(7.3 * SECOND);
  player.pause();
  await listen(MINUTE);

  expect((await play(SECOND))[0]).toBe(word(0, 1, 4));
});

test('after a long pause the sentence starts again', async () => {
  const { player, play, listen } = await setUp();
  await play(7.3 * SECOND);
  player.pause();
  await listen(10 * MINUTE);

  expect((await play(SECOND))[0]).toBe(word(0, 1, 0));
});

test('listening is counted on the clock, whatever the speed', async () => {
  const { play, plan } = await setUp({ settings: { speed: 3 } });

  await play(20 * SECOND);

  expect(plan.listenedMs).toBeCloseTo(20 * SECOND, -3);
});

test('waiting for audio is not counted as listening', async () => {
  const { play, plan } = await setUp({ costs: { ash: 5 } });

  await play(9 * SECOND);

  expect(plan.listenedMs).toBe(0);
});
