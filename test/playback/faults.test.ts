import { deleteBook } from '../../src/db/books';
import { DiskFullError } from '../../src/utils/errors';
import { allWords, MINUTE, numberedChapters, SECOND, setUp, word, wordsOf } from './listener';

const paused = (problem = null) => ({ kind: 'paused', problem });

describe('voices', () => {
  test("a change drops the queue and resumes at the segment's start", async () => {
    const { player, play, listenClosely } = await setUp();
    await play(8 * SECOND);

    await player.changeVoice('novel', 'birch');

    const heard = await listenClosely(20 * SECOND);
    expect(heard[0].word).toBe(word(0, 1, 0));
    expect(new Set(heard.map(({ voiceId }) => voiceId))).toEqual(new Set(['birch']));
  });

  test('with none chosen yet, Play asks for one and then uses it', async () => {
    const { play, state, settings } = await setUp({ settings: { activeVoiceId: null } });
    await play(SECOND);
    expect(state().status).toEqual(paused('noVoice'));

    settings.setState({ activeVoiceId: 'birch' });

    expect(await play(SECOND)).toContain(word(0, 0, 0));
  });

  test('a missing one pauses even cached audio, and no other takes its place', async () => {
    const { player, play, state, installed } = await setUp();
    await play(10 * SECOND);
    player.pause();
    installed.delete('ash');

    expect(await play(5 * SECOND)).toEqual([]);
    expect(state()).toMatchObject({ status: paused('voiceUnavailable'), voiceId: 'ash' });
  });

  test('one that will not load pauses, and plays once it has been downloaded again', async () => {
    const { play, state, speaker } = await setUp();
    speaker.corruptVoiceId = 'ash';
    await play(SECOND);
    expect(state().status).toEqual(paused('voiceUnavailable'));

    speaker.corruptVoiceId = null;

    expect(await play(SECOND)).toContain(word(0, 0, 0));
  });

  test('a missing one raises no alarm in a book that has only been opened', async () => {
    const { player, listen, state, installed } = await setUp();
    installed.delete('ash');

    await player.open('novel');
    await listen(SECOND);

    expect(state().status).toEqual(paused());
  });

  test('one that becomes locked while playing pauses', async () => {
    const { play, listen, state, plan } = await setUp();
    await play(2 * SECOND);

    plan.refusal = () => 'voiceLocked';
    await listen(300);

    expect(state().status).toEqual(paused('voiceLocked'));
  });

  test('a preview pauses the book, and gives the headset back when it ends', async () => {
    const { player, phone, play, listen, state } = await setUp();
    await play(2 * SECOND);

    void player.previewVoice('birch');
    expect(await listen(SECOND)).toEqual([]);
    expect(state().sample).toEqual({ kind: 'voicePreview', voiceId: 'birch' });

    await listen(5 * SECOND);
    phone.press('play');
    expect(await listen(SECOND)).not.toEqual([]);
  });

  test.each(['android', 'ios'])('a preview during a call on %s just ends', async (system) => {
    const { player, phone, state } = await setUp({ system });
    phone.startCall();

    await player.previewVoice('birch');

    expect(state().sample).toBeNull();
  });

  test('Play cuts a preview short', async () => {
    const { player, phone, play, state } = await setUp();
    void player.previewVoice('birch');

    await play(SECOND);

    expect(phone.soundCount()).toBe(1);
    expect(state().sample).toBeNull();
  });
});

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

test('a full disk pauses with a message, and nothing is lost once there is room', async () => {
  const chapters = numberedChapters(8);
  const { play, state, files } = await setUp({ chapters });
  files.capacityBytes = 5_000;
  const before = await play(MINUTE);
  expect(state().status).toEqual(paused('diskFull'));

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
