import type { PlayerStore } from '../stores/player';
import type { Deck } from './deck';
import type { PlayerParts } from './player';
import type { ProgressKeeper } from './progressKeeper';
import type { Reading } from './reading/reading';
import type { CpuBudget } from './rendering/cpuBudget';
import { countDown, hasRunOut } from './sleepTimer';
import type { Transport } from './transport';
import type { WayBack } from './wayBack';

/** A longer wait for a tick means that the app was suspended, and nothing was heard. */
const LONGEST_TICK_MS = 10_000;
/** The system keeps an app awake for its audio, not for silence. */
const LONGEST_LOCKED_SILENCE_MS = 30_000;

type Parts = Pick<PlayerParts, 'output' | 'clock' | 'settings' | 'foreground' | 'rules'> & {
  store: PlayerStore;
  deck: Deck;
  transport: Transport;
  progress: ProgressKeeper;
  budget: CpuBudget;
  wayBack: WayBack;
};

/** Everything that happens as time passes. JS timers freeze on a locked phone; ticks do not. */
export function followTicks(parts: Parts): void {
  const { output, clock, settings, foreground, rules } = parts;
  const { store, deck, transport, progress, budget, wayBack } = parts;
  let lastTickMs = 0;
  let lockedSilenceMs = 0;

  function countListening(voiceId: string, clockMs: number): void {
    rules.recordListening(voiceId, clockMs);
    progress.addListening(clockMs);
    wayBack.addListening(clockMs);
    const { sleep } = store.getState();
    if (sleep.kind === 'counting') store.setState({ sleep: countDown(sleep, clockMs) });
  }

  function cannotGoOnLocked(reading: Reading, voiceId: string): boolean {
    if (foreground.holds()) return false;
    const isHeldBack = reading.isOutOfAudio() && !reading.feeder.isBusy();
    return (
      lockedSilenceMs >= LONGEST_LOCKED_SILENCE_MS ||
      (isHeldBack && budget.isTooHeavy(voiceId, settings.getState().speed))
    );
  }

  function tick(reading: Reading, voiceId: string): void {
    const nowMs = clock.monotonicMs();
    const elapsedMs = Math.min(nowMs - lastTickMs, LONGEST_TICK_MS);
    lastTickMs = nowMs;
    if (reading.isSounding()) countListening(voiceId, elapsedMs);
    lockedSilenceMs = reading.isSounding() || foreground.holds() ? 0 : lockedSilenceMs + elapsedMs;
    // While there is sound, each report of its position does this.
    if (!reading.isSounding()) deck.refresh();

    const refusal = rules.refusalFor(voiceId);
    if (hasRunOut(store.getState().sleep)) {
      transport.pause();
      store.setState({ sleep: { kind: 'off' } });
    } else if (refusal) {
      transport.pause(refusal);
    } else if (transport.isPlaying() && cannotGoOnLocked(reading, voiceId)) {
      transport.pause('tooHeavyWhenLocked');
    }
  }

  store.subscribe(({ status }, before) => {
    if (status.kind !== 'playing' || before.status.kind === 'playing') return;
    lastTickMs = clock.monotonicMs();
    lockedSilenceMs = 0;
  });

  output.subscribe((event) => {
    const reading = deck.reading();
    const voiceId = reading?.narration.voiceId;
    if (event.kind === 'tick' && voiceId && transport.isPlaying()) tick(reading, voiceId);
  });
}
