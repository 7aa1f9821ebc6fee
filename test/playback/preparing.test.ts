import { cachedFractions, CLIP_BYTES, MINUTE, numberedChapters, SECOND, setUp } from './listener';

describe('preparing ahead', () => {
  const costs = { ash: 0.2, birch: 0.2 };

  test('states the time and space that are still needed', async () => {
    const { player, listen } = await setUp({ costs });
    await player.prepareAhead.start('novel', 'chapter');
    await listen(MINUTE);

    const { audioMs, ...estimate } = await player.prepareAhead.estimate('novel', 'book');

    expect(audioMs).toBe(2 * 60 * 360);
    expect(estimate).toEqual({
      chapterCount: 3,
      workMs: expect.closeTo(audioMs * 0.2),
      bytes: audioMs * 48,
      shortOf: null,
    });
  });

  test('"the next hours" takes whole chapters until three hours are covered', async () => {
    const twoHours = [Array(20_000).fill('word').join(' ')];
    const { player } = await setUp({ chapters: Array(5).fill(twoHours) });

    expect(await player.prepareAhead.estimate('novel', 'nextHours')).toMatchObject({
      chapterCount: 3,
    });
  });

  test('starts with the chapter that the listener is in', async () => {
    const { player, listen } = await setUp({ costs });
    await player.open('novel');
    await player.nextChapter();

    await player.prepareAhead.start('novel', 'book');

    await listen(6.5 * SECOND);
    expect(await cachedFractions(player)).toEqual([0, 1, 0]);
  });

  test('a whole book takes in the chapters behind the listener', async () => {
    const { player, listen } = await setUp({ costs });
    await player.open('novel');
    await player.nextChapter();

    await player.prepareAhead.start('novel', 'book');

    await listen(MINUTE);
    expect(await cachedFractions(player)).toEqual([1, 1, 1]);
  });

  test('shows its progress, and then that it is done', async () => {
    const { player, listen, state } = await setUp({ costs });
    await player.prepareAhead.start('novel', 'book');

    await listen(9.5 * SECOND);
    expect(state().preparation).toMatchObject({ fraction: 0.5, status: { kind: 'working' } });

    await listen(MINUTE);
    expect(state().preparation).toMatchObject({ fraction: 1, status: { kind: 'done' } });
  });

  test('can be stopped for good, and keeps what it has made', async () => {
    const listener = await setUp({ costs });
    await listener.player.prepareAhead.start('novel', 'book');
    await listener.listen(5.5 * SECOND);

    await listener.player.prepareAhead.stop();
    await listener.listen(MINUTE);
    await listener.killAndRelaunch();
    await listener.listen(MINUTE);

    expect(await cachedFractions(listener.player)).toEqual([1, 0, 0]);
  });

  test('waits while the app is neither open nor playing', async () => {
    const { player, phone, listen, state } = await setUp({ costs });
    await player.prepareAhead.start('novel', 'book');

    phone.lock();
    await listen(MINUTE);
    expect(state().preparation.status).toEqual({ kind: 'waiting' });

    phone.unlock();
    await listen(MINUTE);
    expect(state().preparation.status).toEqual({ kind: 'done' });
  });

  test('carries on after a restart', async () => {
    const listener = await setUp({ costs });
    await listener.player.prepareAhead.start('novel', 'book');
    await listener.listen(5.5 * SECOND);

    await listener.killAndRelaunch();
    await listener.listen(MINUTE);

    expect(listener.state().preparation.status).toEqual({ kind: 'done' });
    expect(listener.speaker.renders).toHaveLength(18);
  });

  test('yields to the book that is playing', async () => {
    const listener = await setUp({ costs: { ash: 0.3 }, settings: { speed: 3 } });
    await listener.shelve('essay', numberedChapters(20));
    await listener.play(3 * SECOND);

    await listener.player.prepareAhead.start('essay', 'book');
    await listener.listen(MINUTE);

    expect(listener.gapsMs).toBeCloseTo(0);
    expect(await cachedFractions(listener.player, 'essay')).toEqual([1]);
  });

  test('does not swap models back and forth with a book playing in another voice', async () => {
    const { player, play, listen, shelve, speaker } = await setUp({
      chapters: numberedChapters(40),
    });
    await shelve('essay', numberedChapters(20));
    await play(SECOND);
    await player.changeVoice('essay', 'birch');

    await player.prepareAhead.start('essay', 'book');
    await listen(MINUTE);

    expect(speaker.renders.filter(({ voiceId }) => voiceId === 'birch')).toEqual([]);
  });

  test('warns of a book that will not fit in the cache', async () => {
    const { player } = await setUp({ cacheLimitBytes: 250_000 });

    expect((await player.prepareAhead.estimate('novel', 'book')).shortOf).toBe('cache');
  });

  test("stops at the cache's limit rather than evict its own work", async () => {
    const cacheLimitBytes = 250_000 + 8 * CLIP_BYTES;
    const { player, listen, state } = await setUp({ cacheLimitBytes });

    await player.prepareAhead.start('novel', 'book');
    await listen(MINUTE);

    expect(state().preparation.status).toEqual({ kind: 'stopped', problem: 'cacheFull' });
    expect(await cachedFractions(player)).toEqual([1, 0.5, 0]);
  });

  test('stops with a message on a full disk, and loses nothing', async () => {
    const { player, listen, state, files } = await setUp();
    files.capacityBytes = 6 * CLIP_BYTES;

    await player.prepareAhead.start('novel', 'book');
    await listen(MINUTE);

    expect(state().preparation.status).toEqual({ kind: 'stopped', problem: 'diskFull' });
    expect(await cachedFractions(player)).toEqual([1, 0, 0]);
  });

  test('stops when the book is given another voice', async () => {
    const { player, state } = await setUp({ costs });
    await player.prepareAhead.start('novel', 'book');

    await player.changeVoice('novel', 'birch');

    expect(state().preparation).toBeNull();
  });

  test('makes nothing for a read-only book', async () => {
    const { player, listen, state, plan, speaker } = await setUp();
    plan.readOnly = true;

    await player.prepareAhead.start('novel', 'book');
    await listen(MINUTE);

    expect(state().preparation.status).toEqual({ kind: 'stopped', problem: 'readOnly' });
    expect(speaker.renders).toEqual([]);
  });
});

/** The listener is back at the start, and only the last of three chapters is whole in the cache. */
async function setUpWithLastChapterCached() {
  const listener = await setUp({ chapters: numberedChapters(4, 10, 26), costs: { ash: 0.2 } });
  await listener.player.playChapter('novel', 2);
  await listener.listen(2 * MINUTE);
  listener.player.pause();
  await listener.player.seekToWord({ chapterIndex: 0, segmentIndex: 0 }, 0);
  await listener.listen(10 * SECOND);
  return listener;
}

test('progress moves at once when the cached audio lies further on', async () => {
  const { player, listen, state } = await setUpWithLastChapterCached();
  await player.prepareAhead.start('novel', 'book');
  expect(state().preparation.fraction).toBe(30 / 40);

  await listen(2.5 * SECOND);

  expect(state().preparation.fraction).toBe(32 / 40);
});

test('a cached chapter is passed over without a look at each of its clips', async () => {
  const { player, listen, files, state } = await setUpWithLastChapterCached();
  const size = jest.spyOn(files, 'size');

  await player.prepareAhead.start('novel', 'book');
  await listen(MINUTE);

  expect(state().preparation).toMatchObject({ fraction: 1, status: { kind: 'done' } });
  expect(size).not.toHaveBeenCalledWith(expect.stringContaining('novel.2.'));
});

test('one clip that the system purged from a cached chapter is made again', async () => {
  const { player, listen, files, clipPaths } = await setUpWithLastChapterCached();
  await files.remove(clipPaths()[5]);

  await player.prepareAhead.start('novel', 'book');
  await listen(MINUTE);

  expect(clipPaths()).toHaveLength(40);
});
