import { MINUTE, numberedChapters, SECOND, setUp } from './listener';

async function heardFractions(player) {
  player.pause();
  return (await player.overview('novel')).chapters.map(({ heardFraction }) => heardFraction);
}

test('a short chapter that was jumped past is not heard', async () => {
  const { player } = await setUp({ chapters: numberedChapters(2, 6) });
  await player.open('novel');

  await player.nextChapter();

  expect(await heardFractions(player)).toEqual([0, 0]);
});

test('scrubbing to the end of a chapter counts only what then plays', async () => {
  const { player, play } = await setUp({ chapters: numberedChapters(10, 10) });
  await player.open('novel');
  await player.scrubTo(MINUTE);

  await play(3 * SECOND);

  expect(await heardFractions(player)).toEqual([0.1, 0.1]);
});

test('a chapter stays heard when its start is played again', async () => {
  const { player, play, listen } = await setUp({ chapters: numberedChapters(4, 4) });
  await play(22 * SECOND);

  await player.playChapter('novel', 0);
  await listen(2 * SECOND);

  expect(await heardFractions(player)).toEqual([1, 0.25]);
});

test('one skip does not keep a chapter from being heard', async () => {
  const chapters = numberedChapters(25);
  const { player, play, listen } = await setUp({ chapters, settings: { speed: 3 } });
  await play(3 * SECOND);

  await player.skipForward();
  await listen(MINUTE);

  expect(await heardFractions(player)).toEqual([1]);
});

test('sentences shorter than a tick are all heard', async () => {
  const chapters = [['No.', 'Yes.', 'Why?', 'Go.']];
  const { player, play } = await setUp({ chapters, settings: { speed: 3 } });

  await play(3 * SECOND);

  expect(await heardFractions(player)).toEqual([1]);
});

test("near a long book's end, the time left is that of the sentences left", async () => {
  const { player, listen } = await setUp({ chapters: numberedChapters(1000, 2) });
  await player.open('novel');
  await player.nextChapter();
  await listen(5 * SECOND);

  expect((await player.overview('novel')).leftMs).toBe(10 * SECOND);
});

test('the overview gives the progress and cache state of each chapter', async () => {
  const { player, play } = await setUp({ chapters: numberedChapters(2, 30, 2) });
  await play(24 * SECOND);
  player.pause();

  const { chapters, place } = await player.overview('novel');

  expect(place).toEqual({ chapterIndex: 1, segmentIndex: 2 });
  expect(chapters).toMatchObject([
    { heardFraction: 1, cachedFraction: 1, lengthMs: 10 * SECOND },
    { heardFraction: expect.closeTo(0.1, 1), cachedFraction: 0.5 },
    { heardFraction: 0, cachedFraction: 0 },
  ]);
});
