import { nanoid } from 'nanoid/non-secure';
import type { Chunk } from '../../db/chunks';
import type { FileStore } from '../../types/files';
import type { Spot } from '../narration/timedChapter';
import type { Cue } from './lineup';
import type { Part } from './renderInParts';

/** A player that is sent to the very end of a file may never say that it finished. */
const SHORTEST_TAIL_MS = 100;

function startInClip(chunk: Chunk, { offsetMs, charOffset }: Spot): number {
  if (charOffset === undefined) {
    return Math.max(0, Math.min(offsetMs, chunk.durationMs - SHORTEST_TAIL_MS));
  }
  return chunk.wordTimings.findLast((word) => word.charOffset <= charOffset)?.startMs ?? 0;
}

export function cueForClip(files: FileStore, chunk: Chunk, spot: Spot): Cue {
  return {
    id: nanoid(),
    passage: { chapter: spot.chapter, segment: spot.segment },
    uri: files.uri(chunk.filePath),
    leadInMs: chunk.leadInMs,
    durationMs: chunk.durationMs,
    wordTimings: chunk.wordTimings,
    startMs: startInClip(chunk, spot),
    segmentOffsetMs: 0,
    endsSegment: true,
    scratchPath: null,
  };
}

export function cueForPart(
  files: FileStore,
  { speech, from, rest }: Part,
  scratchPath: string,
): Cue {
  return {
    id: nanoid(),
    passage: { chapter: from.chapter, segment: from.segment },
    uri: files.uri(scratchPath),
    leadInMs: 0,
    durationMs: speech.durationMs,
    wordTimings: speech.wordTimings,
    startMs: 0,
    segmentOffsetMs: from.offsetMs,
    endsSegment: rest === null,
    scratchPath,
  };
}
