import { findProgress } from '../../src/db/progress';
import { allWords, MINUTE, numberedChapters, paused, SECOND, setUp, word } from './listener';
import { WORD_MS } from './scriptedSpeaker';

describe('locked with the timer at 90 minutes', () => {
  const chapters = numberedChapters(...Array(12).fill(95));
  let listener;
  let heard;

  beforeAll(async () => {
    listener = await setUp({ chapters });
    listener.player.setSleepTimer(90);
    await listener.play();
    listener.phone.lock();
    heard = await listener.listen(91 * MINUTE);
  });

  test('every word is heard in order, across chapters', () => {
    const wordCount = (90 * MINUTE) / WORD_MS;

    expect(heard.slice(0, wordCount)).toEqual(allWords(chapters).slice(0, wordCount));
  });

  test('the timer pauses the book', () => {
    expect(listener.state().status).toEqual(paused());
  });

  test('all the listening is counted', () => {
    expect(listener.plan.savedListenedMs).toBeCloseTo(90 * MINUTE, -3);
  });

  test('the place is saved', async () => {
    expect(await findProgress(listener.db, 'novel')).toMatchObject(listener.state().place);
  });

  test("heard clips do not pile up in the phone's playlist", () => {
    expect(listener.phone.heldFileCount()).toBeLessThan(500);
  });
});

test('a process killed while locked reopens within five seconds of the place', async () => {
  const listener = await setUp({ chapters: numberedChapters(6, 60) });
  await listener.play();
  listener.phone.lock();
  await listener.listen(3 * MINUTE + 4 * SECOND);
  const { chapterPositionMs } = listener.state();

  await listener.killAndRelaunch();

  expect(listener.state()).toMatchObject({ status: paused(), place: { chapterIndex: 1 } });
  expect(Math.abs(chapterPositionMs - listener.state().chapterPositionMs)).toBeLessThan(5 * SECOND);
});

describe('the lock screen', () => {
  test('shows the book, its cover and the chapter being heard', async () => {
    const { phone, play } = await setUp();

    await play(35 * SECOND);

    expect(phone.lockScreen()).toEqual({
      title: 'Chapter 2',
      artist: 'The novel',
      albumTitle: 'Ada Quill',
      artworkUrl: 'documents/cover.jpg',
    });
  });

  test('is not taken by a book that has only been opened', async () => {
    const { phone, player } = await setUp();

    await player.open('novel');

    expect(phone.lockScreen()).toBeNull();
  });

  test('is given up when the book is deleted', async () => {
    const { phone, player, play } = await setUp();
    await play(SECOND);

    await player.release('novel');

    expect(phone.lockScreen()).toBeNull();
  });

  test.each([
    ['forward', 35],
    ['backward', 5],
  ])('skips %s by 15 s', async (button, seconds) => {
    const { phone, play, listen, state } = await setUp({ chapters: numberedChapters(20) });
    await play(20 * SECOND);

    phone.press(button);
    await listen(0);

    expect(state().chapterPositionMs).toBeCloseTo(seconds * SECOND, -3);
  });
});

describe.each(['android', 'ios'])('on %s', (system) => {
  test('the headset pauses, and resumes ten minutes later', async () => {
    const { phone, play, listen } = await setUp({ system });
    await play(7 * SECOND);
    phone.lock();

    phone.press('toggle');
    expect(await listen(10 * MINUTE)).toEqual([]);

    phone.press('toggle');
    expect(await listen(SECOND)).toContain(word(0, 1, 0));
  });

  test('a call pauses for good', async () => {
    const { phone, play, listen, state } = await setUp({ system });
    await play(2 * SECOND);

    phone.startCall();
    await listen(10 * SECOND);
    phone.endCall();

    expect(await listen(10 * SECOND)).toEqual([]);
    expect(state().status).toEqual(paused());
  });

  test('audio that becomes ready during a call stays silent', async () => {
    const { phone, play, listen } = await setUp({ system, costs: { ash: 1 } });
    await play(SECOND);

    phone.startCall();

    expect(await listen(MINUTE)).toEqual([]);
  });

  test('Play during a call leaves the book paused', async () => {
    const { phone, play, state } = await setUp({ system });
    phone.startCall();

    expect(await play(2 * SECOND)).toEqual([]);
    expect(state().status).toEqual(paused());
  });

  test('losing the headphones pauses', async () => {
    const { phone, play, listen, state } = await setUp({ system });
    await play(2 * SECOND);

    phone.unplugHeadphones();

    expect(await listen(10 * SECOND)).toEqual([]);
    expect(state().status).toEqual(paused());
  });
});

describe('a daily limit', () => {
  test('pauses a locked phone as it is reached', async () => {
    const { phone, play, listen, state, plan } = await setUp();
    plan.refusal = () => (plan.listenedMs >= 10 * SECOND ? 'turboLimit' : null);
    await play();
    phone.lock();

    await listen(20 * SECOND);

    expect(state().status).toEqual(paused('turboLimit'));
    expect(plan.savedListenedMs).toBeCloseTo(10 * SECOND, -3);
  });

  test('holds against Play on the lock screen, even for cached audio', async () => {
    const { phone, player, play, listen, state, plan } = await setUp();
    await play(10 * SECOND);
    player.pause();
    plan.refusal = () => 'turboLimit';

    phone.press('play');

    expect(await listen(5 * SECOND)).toEqual([]);
    expect(state().status).toEqual(paused('turboLimit'));
  });
});

describe('a locked iPhone', () => {
  const chapters = numberedChapters(99, 99);

  function busiestMinuteMs({ renders, costs }, fromMs) {
    const spans = renders.map(({ words, endedAtMs }) => [
      endedAtMs - words.length * WORD_MS * costs.ash,
      endedAtMs,
    ]);
    const workBetween = (from, to) =>
      spans.reduce((sum, [a, b]) => sum + Math.max(0, Math.min(b, to) - Math.max(a, from)), 0);
    return Math.max(...spans.map(([, end]) => workBetween(Math.max(fromMs, end - MINUTE), end)));
  }

  test('keeps a voice that fits its CPU budget playing with no gap', async () => {
    const listener = await setUp({ chapters, system: 'ios', costs: { ash: 0.5 } });
    await listener.play(5 * SECOND);
    listener.phone.lock();

    await listener.listen(5 * MINUTE);

    expect(listener.state().status.kind).toBe('playing');
    expect(listener.gapsMs).toBeCloseTo(0);
  });

  describe('with a voice that is over that budget', () => {
    let listener;

    beforeAll(async () => {
      listener = await setUp({ chapters, system: 'ios', costs: { ash: 0.85 } });
      await listener.play(2 * MINUTE);
      listener.phone.lock();
      await listener.listen(8 * MINUTE);
    });

    test('never spends enough CPU to be killed', () => {
      expect(busiestMinuteMs(listener.speaker, 2 * MINUTE)).toBeLessThan(40 * SECOND);
    });

    test('says why it paused', () => {
      expect(listener.state().status).toEqual(paused('tooHeavyWhenLocked'));
    });
  });

  test('has had a heavy voice rendered further ahead while the app was open', async () => {
    const { play, clipPaths } = await setUp({ chapters, system: 'ios', costs: { ash: 0.65 } });

    await play(5 * MINUTE);

    expect(clipPaths().length * 5 * SECOND).toBeGreaterThan(7.5 * MINUTE);
  });
});

test('half a minute of silence on a locked phone pauses the book', async () => {
  const { phone, play, listen, state } = await setUp({ costs: { ash: 30 } });
  await play();
  phone.lock();

  await listen(31 * SECOND);

  expect(state().status).toEqual(paused('tooHeavyWhenLocked'));
});
