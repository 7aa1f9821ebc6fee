import { touchChapters } from '../../db/chapterPlays';
import {
  deletePreparation,
  findPreparation,
  insertPreparation,
  type PreparationOrder,
} from '../../db/preparations';
import { readCachedNarration } from '../../db/recordings';
import type { PlayerStore, PreparationProblem, PreparationStatus } from '../../stores/player';
import type { Chapter } from '../../types/book';
import type { ClipCache } from '../cache/clipCache';
import type { Deck } from '../deck';
import { type Narration, type NarrationParts, openNarration } from '../narration/narration';
import type { Passage } from '../narration/timedChapter';
import type { PlayerParts, PreparationScope } from '../player';
import { inBackground, problemFrom } from '../problems';
import type { CpuBudget } from '../rendering/cpuBudget';
import type { Studio } from '../rendering/studio';
import { createWorker } from '../worker';
import { chaptersIn, chooseChapters, WAV_BYTES_PER_MS } from './plan';

/** Renders whole chapters into the cache, a segment at a time, whenever playback needs nothing. */
export interface Preparer {
  start(bookId: string, scope: PreparationScope): Promise<void>;
  /** Carries on with what the last launch left unfinished. */
  resume(): Promise<void>;
  stop(): Promise<void>;
  /** The part of stopping that writes nothing, and so works on a full disk. */
  halt(): void;
  isPreparing(chapterId: string): boolean;
}

interface Job {
  narration: Narration;
  voiceId: string;
  chapterIds: Set<string>;
  /** Those not looked at yet, each with how many of its segments `cachedCount` includes. */
  chaptersLeft: { chapter: Chapter; counted: number }[];
  /** What the chapter in hand lacks. */
  passagesLeft: Passage[];
  segmentCount: number;
  cachedCount: number;
}

type Parts = NarrationParts &
  Pick<PlayerParts, 'clock' | 'foreground' | 'rules' | 'rememberVoice' | 'reportError'> & {
    store: PlayerStore;
    deck: Deck;
    cache: ClipCache;
    studio: Studio;
    budget: CpuBudget;
  };

export function createPreparer(parts: Parts): Preparer {
  const { db, clock, foreground, rules, reportError, store, deck, cache, studio, budget } = parts;
  let job: Job | null = null;

  function publish(current: Job, status: PreparationStatus): void {
    const { narration, voiceId, segmentCount, cachedCount } = current;
    const fraction = cachedCount / segmentCount;
    const shown = store.getState().preparation;
    if (shown?.fraction === fraction && shown.status.kind === status.kind) return;
    store.setState({ preparation: { bookId: narration.book.id, voiceId, fraction, status } });
  }

  function mustWait({ voiceId, passagesLeft: [next] }: Job): boolean {
    const reading = store.getState().status.kind === 'playing' ? deck.reading() : null;
    if (!reading) return !foreground.holds();
    // Taking turns with another voice would reload a model for every sentence.
    const { narration, feeder } = reading;
    if (narration.voiceId !== voiceId && feeder.isRendering()) return true;
    return !budget.allows('preparing', voiceId, next ? next.chapter.durationOf(next.segment) : 0);
  }

  /** What was prepared counts as just played, so it is the last to be evicted. */
  async function retire(): Promise<void> {
    const chapterIds = [...(job?.chapterIds ?? [])];
    job = null;
    await Promise.all([deletePreparation(db), touchChapters(db, chapterIds, clock.now())]);
  }

  function end(current: Job, status: PreparationStatus): void {
    if (job !== current) return;
    inBackground(retire(), reportError);
    publish(current, status);
  }

  async function obstacleTo(
    { narration, voiceId }: Job,
    next: Passage,
  ): Promise<PreparationProblem | null> {
    if (!rules.mayRender(narration.book.id)) return 'readOnly';
    if (rules.refusalFor(voiceId) === 'voiceLocked') return 'voiceLocked';
    const bytes = next.chapter.durationOf(next.segment) * WAV_BYTES_PER_MS;
    return (await cache.makeRoom(bytes)) ? null : 'cacheFull';
  }

  async function takeUpNextChapter(current: Job): Promise<void> {
    const [{ chapter, counted }] = current.chaptersLeft.splice(0, 1);
    const cachedIds = await cache.findNarratedIds(chapter, current.voiceId);
    current.cachedCount += cachedIds.size - counted;
    if (cachedIds.size === chapter.narratedCount) return;

    const timed = await current.narration.chapterAt(chapter.index);
    current.passagesLeft = timed.segments
      .filter(({ id, skipped }) => !skipped && !cachedIds.has(id))
      .map((segment) => ({ chapter: timed, segment }));
  }

  async function renderNextPassage(current: Job): Promise<void> {
    const [passage] = current.passagesLeft;
    const problem = await obstacleTo(current, passage);
    if (problem) return end(current, { kind: 'stopped', problem });

    const isWanted = (): boolean => job === current && mayWork();
    if (!(await studio.record({ passage, voiceId: current.voiceId, isWanted }))) return;
    current.passagesLeft.shift();
    current.cachedCount++;
  }

  async function takeStep(current: Job): Promise<void> {
    if (current.passagesLeft.length > 0) await renderNextPassage(current);
    else await takeUpNextChapter(current);

    const isDone = current.passagesLeft.length === 0 && current.chaptersLeft.length === 0;
    if (isDone) end(current, { kind: 'done' });
    else carryOn();
  }

  function mayWork(): boolean {
    return job !== null && !mustWait(job) && !deck.reading()?.feeder.isBusy();
  }

  const worker = createWorker({
    hasWork: mayWork,
    async step() {
      const current = job;
      if (!current) return;
      await takeStep(current).catch((error) =>
        end(current, { kind: 'stopped', problem: problemFrom(error, reportError) }),
      );
    },
  });

  function carryOn(): void {
    if (!job) return;
    publish(job, { kind: mustWait(job) ? 'waiting' : 'working' });
    worker.wake();
  }

  async function begin(order: PreparationOrder): Promise<void> {
    const narration = await openNarration(parts, order.bookId);
    const chapters = chaptersIn(narration, order);
    const cachedIn = await readCachedNarration(db, order.bookId, order.voiceId);
    job = {
      narration,
      voiceId: order.voiceId,
      chapterIds: new Set(chapters.map(({ id }) => id)),
      chaptersLeft: chapters.map((chapter) => ({
        chapter,
        counted: cachedIn(chapter.id).segmentCount,
      })),
      passagesLeft: [],
      segmentCount: chapters.reduce((count, { narratedCount }) => count + narratedCount, 0),
      cachedCount: chapters.reduce((count, { id }) => count + cachedIn(id).segmentCount, 0),
    };
    carryOn();
  }

  async function stop(): Promise<void> {
    store.setState({ preparation: null });
    await retire();
  }

  deck.subscribe(carryOn);
  foreground.subscribe(carryOn);

  return {
    async start(bookId, scope) {
      await stop();
      const narration = await openNarration(parts, bookId);
      const { voiceId } = narration;
      if (voiceId === null) throw new Error('A book needs a voice before it can be prepared');
      const order = { bookId, voiceId, ...(await chooseChapters(db, narration, scope)) };
      await parts.rememberVoice(bookId, voiceId);
      await insertPreparation(db, order);
      await begin(order);
    },
    async resume() {
      const order = await findPreparation(db);
      if (order) await begin(order);
    },
    stop,
    halt() {
      job = null;
      store.setState({ preparation: null });
    },
    isPreparing: (chapterId) => job?.chapterIds.has(chapterId) ?? false,
  };
}
