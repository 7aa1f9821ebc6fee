import { deleteBook } from '../../src/db/books';
import { DiskFullError } from '../../src/utils/errors';
import {
  allWords,
  MINUTE,
  numberedChapters,
  paused,
  SECOND,
  setUp,
  word,
  wordsOf,
} from './listener';

describe('a sentence that will not render', () => {
  async function reachIt() {
    const listener = await setUp();
    listener.speaker.unspeakable = word(0, 2, 0);
    return { ...listener, heard: await listener.play(MINUTE) };
  }

  test('pauses the book only once everything before it has been heard', async () => {
    const { heard, state } = await reachIt();

    expect(heard).toEqual([...wordsOf(0, 0), ...wordsOf(0, 1)]);
    expect(state()).toMatchObject({ status: paused('unspeakable'), place: { segmentIndex: 2 } });
  });

  test('is not skipped by pressing Play again', async () => {
    const { play, state } = await reachIt();

    expect(await play(10 * SECOND)).toEqual([]);
    expect(state().status).toEqual(paused('unspeakable'));
  });

  test('can be stepped over by the listener', async () => {
    const { player, play } = await reachIt();

    await player.nextSentence();

    expect((await play(SECOND))[0]).toBe(word(0, 3, 0));
  });
});

test('a full disk pauses with a message', async () => {
  const { play, state, files } = await setUp();
  files.capacityBytes = 5_000;

  await play(MINUTE);

  expect(state().status).toEqual(paused('diskFull'));
});

test('no word is lost to a full disk once there is room again', async () => {
  const chapters = numberedChapters(8);
  const { play, files } = await setUp({ chapters });
  files.capacityBytes = 5_000;
  const before = await play(MINUTE);

  files.capacityBytes = Infinity;

  expect([...before, ...(await play(MINUTE))]).toEqual(allWords(chapters));
});

test('a disk too full to save the place pauses even cached audio', async () => {
  const { play, listen, state, db } = await setUp({ chapters: numberedChapters(8) });
  await play(4 * SECOND);

  db.run = () => Promise.reject(new DiskFullError());
  await listen(6 * SECOND);

  expect(state().status).toEqual(paused('diskFull'));
});

test('a read-only book plays what is cached and renders nothing', async () => {
  const { player, play, listen, state, plan, speaker } = await setUp();
  await player.open('novel');
  await listen(5 * SECOND);
  plan.readOnly = true;
  speaker.renders.length = 0;

  expect((await play(MINUTE)).at(-1)).toBe(word(0, 3, 9));
  expect(state().status).toEqual(paused('readOnly'));
  expect(speaker.renders).toEqual([]);
});

describe.each(['android', 'ios'])('on %s', (system) => {
  const chapters = numberedChapters(4);

  test('clips that are purged from under the queue are made again', async () => {
    const { play, listen, files } = await setUp({ system, chapters });
    await play(6 * SECOND);

    await files.remove('cache');

    expect((await listen(MINUTE)).slice(-21)).toEqual(allWords(chapters).slice(-21));
  });

  test('a clip that will not decode is made again', async () => {
    const { play, listen, files, clipPaths } = await setUp({ system, chapters });
    await play(2 * SECOND);

    files.contents.get(clipPaths()[2]).fill(0);

    expect((await listen(MINUTE)).slice(-30)).toEqual(allWords(chapters).slice(-30));
  });

  test('when no clip will play, it pauses instead of trying for ever', async () => {
    const { play, state, files, takeReports } = await setUp({ system, chapters });
    files.uri = () => 'nowhere';

    await play(MINUTE);

    expect(state()).toMatchObject({ status: paused('unexpected'), place: { segmentIndex: 0 } });
    expect(takeReports()).toHaveLength(1);
  });
});

test('a book deleted in the middle of a render leaves no sound and no file', async () => {
  const { player, play, listen, state, files, db } = await setUp({ costs: { ash: 0.5 } });
  await play(9 * SECOND);

  await player.release('novel');
  await deleteBook(db, 'novel');

  expect(await listen(MINUTE)).toEqual([]);
  expect([...files.contents.keys()]).toEqual([]);
  expect(state().book).toBeNull();
});
