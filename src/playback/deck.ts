import { shallow } from 'zustand/vanilla/shallow';
import { NO_OPEN_BOOK, type PlayerState } from '../stores/player';
import type { Narration } from './narration/narration';
import { endsSentence } from './narration/readingOrder';
import { type Passage, placeOf, type Spot } from './narration/timedChapter';
import type { PlayerParts } from './player';
import type { Cue } from './reading/lineup';
import { createReading, type Reading, type ReadingParts } from './reading/reading';

export type RenderTime = 'now' | 'whenPlayed';

/** Holds the one current reading, and keeps the output's queue and the store in step with it. */
export interface Deck {
  reading(): Reading | null;
  load(narration: Narration, start: Spot, render?: RenderTime): void;
  unload(): void;
  /** The listener is in that chapter, or some of it is lined up. */
  usesChapter(chapterId: string): boolean;
  /** Why playback is to stop between a cue and what follows it, if it is. */
  plannedStop(cue: Cue, next: Passage): 'chapterEnd' | 'sentenceEnd' | null;
  /** Call it after anything that may have changed what is heard, shown or wanted. */
  refresh(): void;
  /** Runs after each refresh. */
  subscribe(listener: () => void): void;
}

export function createDeck(parts: ReadingParts & Pick<PlayerParts, 'output'>): Deck {
  const { store, settings, output, paces } = parts;
  const listeners: (() => void)[] = [];
  let reading: Reading | null = null;

  const plannedStop: Deck['plannedStop'] = ({ passage, endsSegment }, next) => {
    const endsChapter = passage.chapter.id !== next.chapter.id;
    if (endsChapter && store.getState().sleep.kind === 'endOfChapter') return 'chapterEnd';
    const isSentenceEnd = endsSegment && endsSentence(passage.segment);
    return isSentenceEnd && settings.getState().pauseAfterSentence ? 'sentenceEnd' : null;
  };

  function describe(current: Reading, state: PlayerState): Partial<PlayerState> {
    const { narration, feeder } = current;
    const { book, chapters, voiceId } = narration;
    const spot = current.spot();
    const { chapter, segment } = spot;
    const chapterLengthMs = chapter.lengthMs();
    const chapterPositionMs =
      state.status.kind === 'finished'
        ? chapterLengthMs
        : chapter.positionOf(segment, spot.offsetMs);
    const status =
      state.status.kind === 'playing'
        ? { ...state.status, preparing: current.isPreparing() }
        : state.status;
    const isTooFast = voiceId !== null && paces.isOutpaced(voiceId, settings.getState().speed);
    const needsRendering =
      feeder.frontier() !== null && (feeder.isRendering() || !chapter.isCachedFrom(segment));

    return {
      book,
      chapters,
      voiceId,
      place: unlessEqual(state.place, placeOf(spot)),
      segments: state.segments[0]?.chapterId === chapter.id ? state.segments : chapter.segments,
      status: unlessEqual(state.status, status),
      chapterPositionMs,
      chapterLengthMs,
      bookLeftMs: chapterLengthMs - chapterPositionMs + narration.estimatedMsAfter(chapter),
      outpaced: isTooFast && needsRendering,
    };
  }

  function refresh(): void {
    reading?.topUp();
    output.setQueue(reading?.queue((cue, next) => plannedStop(cue, next) !== null) ?? []);
    store.setState((state) => (reading ? describe(reading, state) : NO_OPEN_BOOK));
    for (const listener of listeners) listener();
  }

  return {
    reading: () => reading,
    load(narration, start, render = 'now') {
      reading?.end();
      reading = createReading(parts, narration, start, refresh);
      const isPlaying = store.getState().status.kind === 'playing';
      if (render === 'whenPlayed' && !isPlaying) reading.holdAt(start);
      refresh();
    },
    unload() {
      reading?.end();
      reading = null;
      refresh();
    },
    usesChapter(chapterId) {
      const passages = reading ? [reading.spot(), ...reading.passagesInUse()] : [];
      return passages.some(({ chapter }) => chapter.id === chapterId);
    },
    plannedStop,
    refresh,
    subscribe: (listener) => void listeners.push(listener),
  };
}

/** Screens redraw when a value's identity changes, so an equal one is not swapped in. */
function unlessEqual<Value>(old: Value, fresh: Value): Value {
  return shallow(old, fresh) ? old : fresh;
}
