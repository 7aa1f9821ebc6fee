import { MINUTE, numberedChapters, SECOND, setUp } from './listener';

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
