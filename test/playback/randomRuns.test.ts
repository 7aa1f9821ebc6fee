import fc from 'fast-check';
import { deleteBook } from '../../src/db/books';
import { findProgress } from '../../src/db/progress';
import { allWords, numberedChapters, SECOND, setUp, word } from './listener';

const chapters = numberedChapters(4, 1, 5);
const words = allWords(chapters);

/** These may take the listener somewhere else. */
const MOVES = {
  skipForward: ({ player }) => player.skipForward(),
  skipBack: ({ player }) => player.skipBack(),
  nextChapter: ({ player }) => player.nextChapter(),
  previousSentence: ({ player }) => player.previousSentence(),
  scrub: ({ player }, n) => player.scrubTo(n * 250),
  tapWord: ({ player }, n) => player.seekToWord({ chapterIndex: 2, segmentIndex: n % 5 }, n % 79),
  async deleteAndAddAgain({ player, db, shelve }) {
    await player.release('novel');
    await deleteBook(db, 'novel');
    await shelve('novel', chapters);
    await player.open('novel');
  },
};

/** These take the sentence from its start. */
const RESTARTS = {
  changeVoice: ({ player }, n) => player.changeVoice('novel', n % 2 ? 'ash' : 'birch'),
  clearCache: ({ player }) => player.cache.clear(),
};

/** These must not cost the listener a word. */
const OTHERS = {
  play: ({ player }) => player.play(),
  pause: ({ player }) => player.pause(),
  headset: ({ phone }) => phone.press('toggle'),
  speed: ({ player }, n) => player.setSpeed(0.5 + n / 40),
  interruption: ({ phone }) => phone.unplugHeadphones(),
  sleep: ({ player }, n) => player.setSleepTimer(n % 2 ? 'endOfChapter' : 'off'),
  learner: ({ settings }, n) => settings.setState({ pauseAfterSentence: n % 3 === 0 }),
  purge: ({ files }) => files.remove('cache/clips'),
};

const ACTIONS = { ...MOVES, ...RESTARTS, ...OTHERS };
const action = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS), 'play', 'play', 'play'),
  fc.nat(99),
);
const burst = fc.record({
  actions: fc.array(action, { minLength: 1, maxLength: 3 }),
  waitMs: fc.constantFrom(0, 30, 400, 2 * SECOND, 11 * SECOND),
});

const firstWordAt = ({ chapterIndex, segmentIndex }) =>
  words.indexOf(word(chapterIndex, segmentIndex, 0));

async function run(bursts, cost) {
  const listener = await setUp({ chapters, costs: { ash: cost, birch: 0.1 } });
  const { phone, state, db } = listener;
  phone.onSound(() => {
    if (phone.soundCount() > 1) throw new Error('Two sounds at once');
  });
  await listener.play();
  let lastHeard = -1;

  for (const { actions, waitMs } of bursts) {
    const before = state();
    for (const [name, n] of actions) {
      const done = ACTIONS[name](listener, n);
      if (name === 'deleteAndAddAgain') await done;
    }
    await phone.advance(0);

    const { place, voiceId, status } = state();
    const moved = before.status.kind === 'finished' || actions.some(([name]) => name in MOVES);
    if (moved) lastHeard = null;
    else expect([firstWordAt(before.place), lastHeard + 1]).toContain(firstWordAt(place));
    if (!moved && actions.some(([name]) => name in RESTARTS)) lastHeard = firstWordAt(place) - 1;

    const heard = await listener.listenClosely(waitMs);
    if (status.kind !== 'playing') expect(heard).toEqual([]);
    for (const saying of heard) {
      const index = words.indexOf(saying.word);
      expect(saying.voiceId).toBe(voiceId);
      if (lastHeard === null) expect(Math.floor(index / 10)).toBe(firstWordAt(place) / 10);
      else expect([lastHeard, lastHeard + 1]).toContain(index);
      lastHeard = index;
    }
    if (state().status.kind === 'playing' && waitMs > 5 * SECOND) expect(heard).not.toEqual([]);
    expect(state().status.problem ?? null).toBeNull();
  }

  listener.player.pause();
  await phone.advance(0);
  const saved = (await findProgress(db, 'novel')) ?? { chapterIndex: 0, segmentIndex: 0 };
  expect(saved).toMatchObject(state().place);
}

test('no run of commands gives two sounds, a stale clip, a skipped word or a lost place', async () => {
  const bursts = fc.array(burst, { minLength: 8, maxLength: 25 });

  await fc.assert(fc.asyncProperty(bursts, fc.constantFrom(0.02, 0.3, 0.9), run), {
    seed: 1848,
    numRuns: 30,
  });
});
