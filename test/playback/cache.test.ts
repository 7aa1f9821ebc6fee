import { wavLengthMs } from '../../dev/standIns/audio/wavLength';
import {
  allWords,
  cachedFractions,
  CLIP_BYTES,
  MINUTE,
  numberedChapters,
  SECOND,
  setUp,
  word,
} from './listener';
import { SAMPLE_MS, WAV_HEADER_BYTES } from './scriptedSpeaker';

test('over its limit, the cache drops the chapter played least recently', async () => {
  const chapters = numberedChapters(20, 20, 20);
  const { player, play, listen } = await setUp({ chapters, cacheLimitBytes: 55 * CLIP_BYTES });
  await play(150 * SECOND);
  await player.playChapter('novel', 0);
  await listen(10 * SECOND);

  await player.playChapter('novel', 2);
  await listen(MINUTE);

  expect(await cachedFractions(player)).toEqual([1, 0, 1]);
});

test('the chapter being played is never evicted', async () => {
  const chapters = numberedChapters(20);
  const { player, play } = await setUp({ chapters, cacheLimitBytes: 2 * CLIP_BYTES });

  expect(await play(2 * MINUTE)).toEqual(allWords(chapters));
  expect(await cachedFractions(player)).toEqual([1]);
});

async function setUpWithTwoVoices() {
  const listener = await setUp({ chapters: numberedChapters(3) });
  await listener.shelve('essay', numberedChapters(1));
  await listener.play(2 * SECOND);
  await listener.player.changeVoice('essay', 'birch');
  await listener.player.playChapter('essay', 0);
  await listener.listen(2 * SECOND);
  return listener;
}

test('its size is listed by book and by voice', async () => {
  const { player } = await setUpWithTwoVoices();

  expect(await player.cache.usage()).toEqual({
    bytes: 4 * CLIP_BYTES,
    limitBytes: 2e9,
    byBook: [
      { bookId: 'novel', title: 'The novel', bytes: 3 * CLIP_BYTES },
      { bookId: 'essay', title: 'The essay', bytes: CLIP_BYTES },
    ],
    byVoice: [
      { voiceId: 'ash', bytes: 3 * CLIP_BYTES },
      { voiceId: 'birch', bytes: CLIP_BYTES },
    ],
  });
});

test.each([{ bookId: 'novel' }, { voiceId: 'ash' }])('clearing %o keeps the rest', async (only) => {
  const { player, clipPaths } = await setUpWithTwoVoices();

  await player.cache.clear(only);

  expect(clipPaths()).toEqual([expect.stringContaining('essay')]);
});

test('a cache cleared while the book is paused stays empty', async () => {
  const { player, play, listen, files } = await setUp();
  await play(10 * SECOND);
  player.pause();

  await player.cache.clear();
  await listen(10 * SECOND);

  expect((await player.cache.usage()).bytes).toBe(0);
  expect(files.contents.size).toBe(0);
});

test('a book goes on playing when the cache is cleared', async () => {
  const chapters = numberedChapters(4);
  const { player, play, listen } = await setUp({ chapters });
  await play(7 * SECOND);

  await player.cache.clear();

  expect(await listen(MINUTE)).toEqual(allWords(chapters).slice(10));
});

test('what the system purged between launches no longer counts as cached', async () => {
  const listener = await setUp();
  await listener.play(70 * SECOND);
  listener.plan.readOnly = true;
  await listener.files.remove('cache');

  await listener.killAndRelaunch();
  await listener.listen(0);

  expect(await cachedFractions(listener.player)).toEqual([0, 0, 0]);
});

describe('compression', () => {
  const chapters = numberedChapters(3);
  const LEAD_IN_MS = 400;

  /** Puts silence before the sound, as AAC does. `spoil` may change the file it writes. */
  const encoderThat =
    (spoil = (file) => file) =>
    (files, phone) => ({
      bitsPerSecond: 64_000,
      async encode(wavUri, encodedUri) {
        const wav = await files.readBytes(wavUri);
        await phone.wait(200);
        const silence = new Uint8Array((2 * LEAD_IN_MS) / SAMPLE_MS);
        const header = wav.subarray(0, WAV_HEADER_BYTES);
        const file = spoil(
          new Uint8Array([...header, ...silence, ...wav.subarray(WAV_HEADER_BYTES)]),
        );
        await files.write(encodedUri, file);
        return { durationMs: wavLengthMs(file), leadInMs: LEAD_IN_MS };
      },
    });
  const formats = (paths) => paths.map((path) => path.slice(-3)).sort();

  test('replaces a WAV that has been heard, and leaves those still queued', async () => {
    const { play, clipPaths } = await setUp({ chapters, encoder: encoderThat() });

    await play(7 * SECOND);

    expect(formats(clipPaths())).toEqual(['m4a', 'wav', 'wav']);
  });

  async function tapWordInEncodedClip() {
    const listener = await setUp({ chapters, encoder: encoderThat() });
    await listener.play(20 * SECOND);
    expect(formats(listener.clipPaths())).toEqual(['m4a', 'm4a', 'm4a']);
    await listener.player.seekToWord({ chapterIndex: 0, segmentIndex: 1 }, 24);
    return listener;
  }

  test('allows for the lead-in in what is heard', async () => {
    const { play } = await tapWordInEncodedClip();

    expect(await play(450)).toEqual([word(0, 1, 3)]);
  });

  test('allows for the lead-in in what is shown', async () => {
    const { player, play, listen } = await tapWordInEncodedClip();

    await play(450);
    expect(player.shownWord(0).text).toBe(word(0, 1, 3));

    await listen(100);
    expect(player.shownWord(0).text).toBe(word(0, 1, 4));
  });

  test('keeps a WAV that was queued again while it was being encoded', async () => {
    const { player, play, listen, clipPaths } = await setUp({ chapters, encoder: encoderThat() });
    await play(10.15 * SECOND);
    const beingEncoded = clipPaths().find((path) => path.endsWith('.wav'));

    await player.scrubTo(0);
    await listen(2 * SECOND);
    expect(clipPaths()).toContain(beingEncoded);

    await listen(20 * SECOND);
    expect(formats(clipPaths())).toEqual(['m4a', 'm4a', 'm4a']);
  });

  function giveUp() {
    throw new Error('The encoder gave up');
  }

  test.each([
    ['is cut short', (file) => file.slice(0, -20)],
    ['fails', giveUp],
  ])('that %s keeps the WAV', async (_, spoil) => {
    const { play, clipPaths, takeReports } = await setUp({ chapters, encoder: encoderThat(spoil) });

    await play(20 * SECOND);

    expect(formats(clipPaths())).toEqual(['wav', 'wav', 'wav']);
    expect(takeReports()).not.toEqual([]);
  });
});
