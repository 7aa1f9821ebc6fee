import {
  type ChunkFile,
  findOldestWithWav,
  markWavRemoved,
  switchChunkToAac,
} from '../../db/chunks';
import { noteCacheChanged, type PlayerStore } from '../../stores/player';
import type { ClipEncoder } from '../../types/audio';
import type { Deck } from '../deck';
import type { PlayerParts } from '../player';
import { problemFrom } from '../problems';
import type { CpuBudget } from '../rendering/cpuBudget';
import { createWorker } from '../worker';
import { withExtension } from './clipPaths';

/** Files round their length. Anything more is lost speech. */
const LENGTH_TOLERANCE_MS = 5;
/** After this many the encoder is taken to be broken, and is left alone until the next launch. */
const FAILURES_IN_A_ROW = 3;

type Parts = Pick<PlayerParts, 'db' | 'files' | 'clock' | 'reportError'> & {
  store: PlayerStore;
  deck: Deck;
  budget: CpuBudget;
};

/** Swaps cached WAVs for AAC, one at a time. It leaves alone whatever is lined up to be heard. */
export function compressClips(parts: Parts, encoder: ClipEncoder): void {
  const { db, files, clock, reportError, store, deck, budget } = parts;
  const failedSegmentIds: string[] = [];
  let failuresInARow = 0;
  let mayHaveWavs = false;

  const segmentIdsInUse = (): string[] =>
    (deck.reading()?.passagesInUse() ?? []).map(({ segment }) => segment.id);

  async function compress(wav: ChunkFile, filePath: string): Promise<void> {
    const startMs = clock.monotonicMs();
    const { durationMs, leadInMs } = await encoder.encode(
      files.uri(wav.filePath),
      files.uri(filePath),
    );
    budget.spend(clock.monotonicMs() - startMs);

    const bytes = await files.size(filePath);
    if (!bytes || durationMs - leadInMs < wav.durationMs - LENGTH_TOLERANCE_MS) {
      throw new Error('An encoded clip is shorter than its WAV');
    }
    const isStillCached = await switchChunkToAac(db, { id: wav.id, filePath, bytes, leadInMs });
    if (!isStillCached) await files.remove(filePath);
  }

  async function tryToCompress(wav: ChunkFile): Promise<void> {
    const filePath = withExtension(wav.filePath, 'm4a');
    try {
      await compress(wav, filePath);
      failuresInARow = 0;
    } catch (error) {
      failedSegmentIds.push(wav.segmentId);
      await files.remove(filePath);
      const wasRemovedMeanwhile = (await files.size(wav.filePath)) === null;
      if (!wasRemovedMeanwhile) throw error;
    }
  }

  /** A step of its own, because the WAV may have been lined up while it was being encoded. */
  async function removeWav({ id, filePath }: ChunkFile): Promise<void> {
    await files.remove(withExtension(filePath, 'wav'));
    await markWavRemoved(db, id);
    noteCacheChanged(store);
  }

  async function compressOldest(): Promise<void> {
    mayHaveWavs = false;
    const chunk = await findOldestWithWav(db, [...segmentIdsInUse(), ...failedSegmentIds]);
    if (!chunk) return;
    mayHaveWavs = true;
    await (chunk.format === 'wav' ? tryToCompress(chunk) : removeWav(chunk));
  }

  const worker = createWorker({
    hasWork: () =>
      mayHaveWavs &&
      failuresInARow < FAILURES_IN_A_ROW &&
      !deck.reading()?.isPreparing() &&
      budget.hasSpare(),
    step: () =>
      compressOldest().catch((error) => {
        failuresInARow++;
        problemFrom(error, reportError);
      }),
  });

  store.subscribe((state, before) => {
    const hasMovedOn = state.place !== before.place || state.status !== before.status;
    mayHaveWavs ||= hasMovedOn || state.cacheRevision !== before.cacheRevision;
    worker.wake();
  });
}
