import type { PlayerStore } from '../stores/player';
import type { Deck } from './deck';
import type { Narration } from './narration/narration';
import { chapterStart, sentenceAfter, sentenceBefore, spotAway } from './narration/readingOrder';
import { type Spot, spotAtCharacter } from './narration/timedChapter';
import type { Moves } from './player';
import type { Session } from './session';
import type { Turns } from './turns';
import type { WayBack } from './wayBack';

const SKIP_MS = 15_000;
const CHAPTER_OPENING_MS = 5_000;

/** Null means that there is nowhere to go. */
type FindSpot = (narration: Narration, here: Spot) => Promise<Spot | null>;

interface Parts {
  store: PlayerStore;
  deck: Deck;
  session: Session;
  turns: Turns;
  wayBack: WayBack;
}

export function createMoves({ store, deck, session, turns, wayBack }: Parts): Moves {
  function move(kind: 'step' | 'jump', findSpot: FindSpot): Promise<void> {
    return turns.takeOrPause(async () => {
      const reading = deck.reading();
      const spot = reading && (await findSpot(reading.narration, reading.spot()));
      if (!spot) return;
      if (kind === 'jump') wayBack.noteJump(reading.spot(), spot);
      session.moveTo(spot);
    });
  }

  return {
    skipForward: () =>
      move('step', async (narration, here) =>
        store.getState().status.kind === 'finished' ? null : spotAway(narration, here, SKIP_MS),
      ),
    skipBack: () => move('step', (narration, here) => spotAway(narration, here, -SKIP_MS)),
    nextSentence: () => move('step', sentenceAfter),
    previousSentence: () => move('step', sentenceBefore),
    nextChapter: () =>
      move('jump', async (narration, { chapter }) => {
        const index = chapter.index + 1;
        return index < narration.chapters.length ? chapterStart(narration, index) : null;
      }),
    previousChapter: () =>
      move('jump', (narration, { chapter, segment, offsetMs }) => {
        const hasJustBegun = chapter.positionOf(segment, offsetMs) < CHAPTER_OPENING_MS;
        return chapterStart(narration, Math.max(0, chapter.index - (hasJustBegun ? 1 : 0)));
      }),
    scrubTo: (positionMs) => move('jump', async (_, { chapter }) => chapter.spotAt(positionMs)),
    seekToWord: (place, charOffset) =>
      move('jump', async (narration) =>
        spotAtCharacter(await narration.passageAt(place), charOffset),
      ),
    goBack: () =>
      move('step', async (narration) => {
        const origin = wayBack.origin();
        wayBack.forget();
        return origin && { ...(await narration.passageAt(origin)), offsetMs: origin.offsetMs };
      }),
  };
}
