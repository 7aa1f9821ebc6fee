import { createSimulatedPhone } from '../../dev/standIns/audio';
import { wavLengthMs } from '../../dev/standIns/audio/wavLength';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { insertBook, updateBook } from '../../src/db/books';
import { insertChapter } from '../../src/db/chapters';
import { openDatabase } from '../../src/db/database';
import { insertPackedSegments, packSegments } from '../../src/db/segments';
import { createPlayer } from '../../src/playback/createPlayer';
import { createSettingsStore } from '../../src/stores/settings';
import { createScriptedSpeaker } from './scriptedSpeaker';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
/** The WAV of one numbered sentence. */
export const CLIP_BYTES = 1_044;

export const paused = (problem = null) => ({ kind: 'paused', problem });

export const cachedFractions = async (player, bookId = 'novel') =>
  (await player.overview(bookId)).chapters.map(({ cachedFraction }) => cachedFraction);

const range = (length) => Array.from({ length }, (_, index) => index);

/** Each word names its chapter, sentence and place in it: `c0s03w7`. */
export const word = (chapter, sentence, index) =>
  `c${chapter}s${String(sentence).padStart(2, '0')}w${index}`;

export const wordsOf = (chapter, sentence, count = 10) =>
  range(count).map((index) => word(chapter, sentence, index));

/** Sentences of ten words, which take five seconds each. */
export const numberedChapters = (...sentenceCounts) =>
  sentenceCounts.map((count, chapter) =>
    range(count).map((sentence) => `${wordsOf(chapter, sentence).join(' ')}.`),
  );

export const allWords = (chapters) => chapters.flat().join(' ').replaceAll('.', '').split(' ');

/** A segment is its text, or an object with `text` and whatever else is unusual about it. */
async function shelve(db, bookId, chapters) {
  const book = { id: bookId, title: `The ${bookId}`, author: 'Ada Quill', language: 'en' };
  const file = { format: 'epub', source: 'import', catalogId: null, filePath: 'documents/a.epub' };
  const rest = { coverPath: 'documents/cover.jpg', addedAt: 0, lastOpenedAt: null, voiceId: null };
  await insertBook(db, { ...book, ...file, ...rest, chapterCount: chapters.length }, bookId);

  for (const [index, entries] of chapters.entries()) {
    const usual = { charStart: 0, charEnd: 0, kind: 'body', ending: 'sentence', skipped: false };
    const segments = entries.map((entry, place) => ({
      ...usual,
      index: place,
      ...(typeof entry === 'string' ? { text: entry } : entry),
    }));
    const narrated = segments.filter(({ skipped }) => !skipped);
    const id = `${bookId}-${index}`;
    await insertChapter(db, {
      id,
      bookId,
      index,
      title: `Chapter ${index + 1}`,
      textPath: '',
      wordCount: narrated.flatMap(({ text }) => text.split(' ')).length,
      segmentCount: segments.length,
      narratedCount: narrated.length,
    });
    await insertPackedSegments(db, id, packSegments(segments));
  }
}

const reported = [];
afterEach(() => expect(reported.splice(0)).toEqual([]));

/** The real player, cache, database and audio adapters, on a simulated phone with one book, `novel`. */
export async function setUp(options = {}) {
  const { chapters = numberedChapters(6, 6, 6), system = 'android', costs = {} } = options;
  const db = await openDatabase(await openMemorySqlite());
  const files = createMemoryFiles();
  // As on a phone, a file that is open stays readable after it has been removed.
  const openFiles = new Map();
  const phone = createSimulatedPhone({
    system,
    lengthMsOf(uri) {
      openFiles.set(uri, files.contents.get(uri));
      return files.contents.has(uri) ? wavLengthMs(files.contents.get(uri)) : null;
    },
  });
  const speaker = Object.assign(createScriptedSpeaker(phone), { costs });
  const settings = createSettingsStore({ activeVoiceId: 'ash', ...options.settings });
  const plan = { refusal: () => null, readOnly: false, listenedMs: 0, savedListenedMs: 0 };
  const installed = new Set(['ash', 'birch']);
  let heard = [];

  phone.onSound(({ uri, fromMs, toMs, atMs, speed, volume }) => {
    if (listener.soundEndedAtMs !== null) listener.gapsMs += atMs - listener.soundEndedAtMs;
    listener.soundEndedAtMs = atMs + (toMs - fromMs) / speed;
    listener.volume = volume;
    if (!openFiles.has(uri)) return;
    for (const saying of speaker.transcribe(openFiles.get(uri), fromMs, toMs)) {
      if (saying !== heard.at(-1)) heard.push(saying);
    }
  });

  function launch() {
    const reportError = (error) => reported.push(error);
    return createPlayer({
      ...phone.launchAudio(reportError),
      db,
      files,
      speaker,
      settings,
      reportError,
      clock: phone.clock,
      foreground: phone.foreground,
      limitsBackgroundCpu: system === 'ios',
      encoder: options.encoder?.(files, phone) ?? null,
      cacheLimitBytes: options.cacheLimitBytes,
      rules: {
        refusalFor: (voiceId) => plan.refusal(voiceId),
        mayRender: () => !plan.readOnly,
        recordListening: (_, clockMs) => (plan.listenedMs += clockMs),
        saveUsage: async () => void (plan.savedListenedMs = plan.listenedMs),
      },
      locateVoice: async (id) => (installed.has(id) ? { id, language: 'en' } : null),
      markOpened: (bookId) => updateBook(db, bookId, 'lastOpenedAt', phone.clock.now()),
      rememberVoice: (bookId, voiceId) => updateBook(db, bookId, 'voiceId', voiceId),
    });
  }

  const listener = {
    db,
    files,
    phone,
    speaker,
    settings,
    plan,
    installed,
    player: launch(),
    /** Silence between the first sound and the latest. */
    gapsMs: 0,
    soundEndedAtMs: null,
    volume: 1,
    state: () => listener.player.store.getState(),
    shelve: (bookId, bookChapters) => shelve(db, bookId, bookChapters),
    takeReports: () => reported.splice(0),
    clipPaths: () => [...files.contents.keys()].filter((path) => path.startsWith('cache/clips/')),

    /** Lets time pass, and gives each word heard meanwhile with its voice. */
    async listenClosely(ms) {
      heard = [];
      await phone.advance(ms);
      return heard;
    },
    listen: async (ms) => (await listener.listenClosely(ms)).map((saying) => saying.word),
    async play(ms = 0) {
      await listener.player.open('novel');
      await listener.player.play();
      return listener.listen(ms);
    },
    async killAndRelaunch() {
      speaker.kill();
      listener.player = launch();
      await listener.player.restore();
    },
  };
  await shelve(db, 'novel', chapters);
  return listener;
}
