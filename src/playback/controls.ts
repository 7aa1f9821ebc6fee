import { rewindToSegmentStart } from '../db/progress';
import type { PlayerStore } from '../stores/player';
import { SPEED } from '../types/settings';
import { snapToStep } from '../utils/steppedRange';
import type { Deck } from './deck';
import type { Narration } from './narration/narration';
import { chapterStart, sentenceStart } from './narration/readingOrder';
import { type Spot, startOf } from './narration/timedChapter';
import type { Player, PlayerParts } from './player';
import type { Preparer } from './preparing/preparer';
import type { Session } from './session';
import { startSleepTimer } from './sleepTimer';
import type { Transport } from './transport';
import type { Turns } from './turns';
import type { WayBack } from './wayBack';

type Controls = Pick<
  Player,
  | 'play'
  | 'pause'
  | 'playChapter'
  | 'playFrom'
  | 'repeatSentence'
  | 'setSpeed'
  | 'setSleepTimer'
  | 'changeVoice'
>;

type Parts = Pick<PlayerParts, 'db' | 'settings' | 'rememberVoice'> & {
  store: PlayerStore;
  deck: Deck;
  session: Session;
  preparer: Preparer;
  transport: Transport;
  turns: Turns;
  wayBack: WayBack;
};

export function createControls(parts: Parts): Controls {
  const { db, settings, store, deck, session, preparer, transport, turns, wayBack } = parts;

  function playAfter(getReady?: () => Promise<void>): Promise<void> {
    const isStillWished = transport.wishToPlay();
    return turns.takeOrPause(async () => {
      await getReady?.();
      await session.play(isStillWished);
    });
  }

  function playAt(
    bookId: string,
    findSpot: (narration: Narration) => Promise<Spot>,
  ): Promise<void> {
    return playAfter(async () => {
      await session.open(bookId);
      const reading = deck.reading();
      if (!reading) return;
      const spot = await findSpot(reading.narration);
      wayBack.noteJump(reading.spot(), spot);
      session.moveTo(spot);
    });
  }

  async function changeVoice(bookId: string, voiceId: string): Promise<void> {
    async function remember(): Promise<void> {
      await parts.rememberVoice(bookId, voiceId);
      await rewindToSegmentStart(db, bookId);
      settings.setState({ activeVoiceId: voiceId });
    }

    const { preparation } = store.getState();
    if (preparation?.bookId === bookId && preparation.voiceId !== voiceId) await preparer.stop();
    if (!session.isOpen(bookId)) return remember();
    const problem = await transport.problemWith(voiceId);
    if (!transport.isPlaying()) transport.pause();
    else if (problem) transport.pause(problem);
    await session.restartAfter(remember);
  }

  return {
    play: () => playAfter(),
    pause() {
      transport.pause();
      transport.hush();
    },
    playChapter: (bookId, index) => playAt(bookId, (narration) => chapterStart(narration, index)),
    playFrom: (bookId, place) =>
      playAt(bookId, async (narration) => startOf(await narration.passageAt(place))),
    repeatSentence: () =>
      playAfter(async () => {
        const here = deck.reading()?.spot();
        if (here) session.moveTo(sentenceStart(here));
      }),
    setSpeed: (speed) => settings.setState({ speed: snapToStep(speed, SPEED) }),
    setSleepTimer(choice) {
      store.setState({ sleep: startSleepTimer(choice) });
      deck.refresh();
    },
    changeVoice: (bookId, voiceId) => turns.takeOrPause(() => changeVoice(bookId, voiceId)),
  };
}
