import type { PlaybackProblem, PlayerStatus, PlayerStore } from '../stores/player';
import type { Deck } from './deck';
import type { PlayerParts } from './player';
import type { ProgressKeeper } from './progressKeeper';

/** Starts and stops the sound. Nothing else tells the output to play or pause. */
export interface Transport {
  isPlaying(): boolean;
  /** Why this voice may not be heard now, even from the cache. */
  problemWith(voiceId: string | null): Promise<PlaybackProblem | null>;
  /** A Play waits for its turn. What this returns says whether it has outlasted every `hush`. */
  wishToPlay(): () => boolean;
  start(): void;
  pause(problem?: PlaybackProblem | null): void;
  /** Pauses, and calls off a Play that is waiting. It leaves a problem for the listener to see. */
  hush(): void;
  finish(): void;
}

type Parts = Pick<PlayerParts, 'output' | 'sampleOutput' | 'rules' | 'locateVoice'> & {
  store: PlayerStore;
  deck: Deck;
  progress: ProgressKeeper;
};

export function createTransport(parts: Parts): Transport {
  const { output, sampleOutput, rules, store, deck, progress } = parts;
  const isPlaying = (): boolean => store.getState().status.kind === 'playing';
  let hushCount = 0;

  function stop(status: PlayerStatus): void {
    const wasPlaying = isPlaying();
    output.pause();
    deck.reading()?.pause();
    store.setState({ status });
    deck.refresh();
    if (wasPlaying || status.kind === 'finished') progress.save();
  }

  function pause(problem: PlaybackProblem | null = null): void {
    const staysFinished = problem === null && store.getState().status.kind === 'finished';
    if (!staysFinished) stop({ kind: 'paused', problem });
  }

  // A problem met while rendering ahead is only raised once the audio before it has been heard.
  deck.subscribe(() => {
    const reading = deck.reading();
    const problem = reading?.isOutOfAudio() ? reading.feeder.problem() : null;
    if (problem && isPlaying()) pause(problem);
  });

  return {
    isPlaying,
    async problemWith(voiceId) {
      if (voiceId === null) return 'noVoice';
      const isInstalled = (await parts.locateVoice(voiceId)) !== null;
      return rules.refusalFor(voiceId) ?? (isInstalled ? null : 'voiceUnavailable');
    },
    wishToPlay() {
      const hushesBefore = hushCount;
      return () => hushCount === hushesBefore;
    },
    start() {
      if (isPlaying()) return;
      sampleOutput.stop();
      deck.reading()?.resume();
      store.setState({ status: { kind: 'playing', preparing: false } });
      deck.refresh();
      output.play();
    },
    pause,
    hush() {
      hushCount++;
      if (isPlaying()) pause();
    },
    finish() {
      stop({ kind: 'finished' });
      store.setState({ sleep: { kind: 'off' } });
    },
  };
}
