import type { Chunk } from '../../db/chunks';
import type { PlaybackProblem } from '../../stores/player';
import type { ClipCache } from '../cache/clipCache';
import { writeScratchAudio } from '../cache/scratchAudio';
import type { Narration } from '../narration/narration';
import { segmentAfter } from '../narration/readingOrder';
import type { Passage, Spot } from '../narration/timedChapter';
import type { PlayerParts } from '../player';
import { problemFrom } from '../problems';
import type { CpuBudget } from '../rendering/cpuBudget';
import type { Studio } from '../rendering/studio';
import { createWorker, type Worker } from '../worker';
import { cueForClip, cueForPart } from './cues';
import type { Cue } from './lineup';
import type { LookAhead } from './lookAhead';
import { type Part, renderInParts } from './renderInParts';

/** Finds or renders the first audio that is not lined up yet, and then looks again. */
export interface Feeder extends Worker {
  /** Where the lined-up audio ends. Null at the end of the book. */
  frontier(): Spot | null;
  /** The last segment it looked for was not cached. */
  isRendering(): boolean;
  /** Why it cannot pass the frontier. What is lined up still plays. */
  problem(): PlaybackProblem | null;
  forgetProblem(): void;
  stop(): void;
}

export type FeederParts = Pick<PlayerParts, 'files' | 'rules' | 'reportError'> & {
  cache: ClipCache;
  studio: Studio;
  budget: CpuBudget;
};

interface FeederOrder {
  narration: Narration;
  start: Spot;
  lookAhead: LookAhead;
  onCue(cue: Cue): void;
  onChange(): void;
}

export function createFeeder(parts: FeederParts, order: FeederOrder): Feeder {
  const { files, rules, reportError, cache, studio, budget } = parts;
  const { narration, lookAhead, onChange } = order;
  let frontier: Spot | null = order.start;
  let rendering = false;
  let problem: PlaybackProblem | null = null;
  let stopped = false;
  /** Not cached, and held back because a locked phone has no CPU to spare for now. */
  let heldBack: Passage | null = null;
  /** Heard from its middle, so the cache still lacks it. It waits until nothing else is wanted. */
  let owed: Passage | null = null;

  const isWanted = (): boolean => !stopped;
  const fitsBudget = ({ chapter, segment }: Passage): boolean =>
    narration.voiceId !== null &&
    budget.allows('listening', narration.voiceId, chapter.durationOf(segment));

  function lineUp(cue: Cue, next: Spot | null): void {
    frontier = next;
    order.onCue(cue);
    onChange();
  }

  async function lineUpClip(chunk: Chunk, spot: Spot): Promise<void> {
    spot.chapter.measure(chunk.segmentId, chunk.durationMs);
    const next = await segmentAfter(narration, spot);
    if (!stopped) lineUp(cueForClip(files, chunk, spot), next);
  }

  async function lineUpPart(part: Part): Promise<void> {
    if (stopped) return;
    const next = part.rest ?? (await segmentAfter(narration, part.from));
    const filePath = await writeScratchAudio(files, part.speech);
    if (stopped) await files.remove(filePath);
    else lineUp(cueForPart(files, part, filePath), next);
  }

  async function render(spot: Spot, voiceId: string): Promise<void> {
    const chunk = await studio.record({
      passage: spot,
      voiceId,
      isWanted,
      perform: (utterance) =>
        renderInParts(utterance, spot, {
          isWaiting: isWanted,
          neededAudioMs: lookAhead.neededAudioMs,
          affordableAudioMs: lookAhead.affordableAudioMs,
          hear: lineUpPart,
        }),
    });
    const wasLinedUpInParts = frontier !== spot;
    if (chunk && !wasLinedUpInParts && !stopped) await lineUpClip(chunk, spot);
    if (!chunk && wasLinedUpInParts) owed = spot;
  }

  async function feed(spot: Spot, voiceId: string): Promise<void> {
    const mayRender = rules.mayRender(narration.book.id);
    const chunk = await cache.find(spot.segment, voiceId);
    if (stopped) return;
    heldBack = null;

    // A clip that is due to be made again is better than none, where none can be made.
    if (chunk && (chunk.state === 'ready' || !mayRender)) {
      rendering = false;
      await lineUpClip(chunk, spot);
    } else if (!mayRender) {
      problem = 'readOnly';
    } else {
      rendering = true;
      onChange();
      if (fitsBudget(spot)) await render(spot, voiceId);
      else heldBack = spot;
    }
  }

  async function repay(passage: Passage, voiceId: string): Promise<void> {
    owed = null;
    // The listener is already past it, so its failure is no reason to pause.
    await studio
      .record({ passage, voiceId, isWanted })
      .catch((error) => problemFrom(error, reportError));
  }

  async function takeStep(): Promise<void> {
    if (narration.voiceId === null) problem = 'noVoice';
    else if (frontier && lookAhead.wantsMore()) await feed(frontier, narration.voiceId);
    else if (owed) await repay(owed, narration.voiceId);
  }

  const worker = createWorker({
    hasWork() {
      if (stopped || problem || (heldBack && !fitsBudget(heldBack))) return false;
      return (frontier !== null && lookAhead.wantsMore()) || (owed !== null && fitsBudget(owed));
    },
    step: () =>
      takeStep().catch((error) => {
        problem = problemFrom(error, reportError);
      }),
    onRest: onChange,
  });

  return {
    ...worker,
    frontier: () => frontier,
    isRendering: () => rendering,
    problem: () => (stopped ? null : problem),
    forgetProblem() {
      problem = null;
    },
    stop() {
      stopped = true;
    },
  };
}
