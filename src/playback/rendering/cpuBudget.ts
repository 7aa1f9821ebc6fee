import { RENDER_THREADS } from '../../speech/speaker';
import type { PlayerParts } from '../player';
import type { Paces } from './paces';

// iOS kills a background app that uses 48 CPU-seconds in 60. The rest is left for JS and audio.
const WINDOW_MS = 60_000;
const CPU_SHARE = { listening: 0.6, preparing: 0.4 };

/** Keeps rendering inside what the system allows a locked phone. */
export interface CpuBudget {
  /** For a render that has just ended. */
  spend(elapsedMs: number): void;
  allows(purpose: keyof typeof CPU_SHARE, voiceId: string, audioMs: number): boolean;
  /** For small jobs that can wait. */
  hasSpare(): boolean;
  /** At this speed the voice needs more than a locked phone allows. */
  isTooHeavy(voiceId: string, speed: number): boolean;
}

type Parts = Pick<PlayerParts, 'clock' | 'foreground' | 'limitsBackgroundCpu'> & { paces: Paces };

export function createCpuBudget(parts: Parts): CpuBudget {
  const { clock, foreground, limitsBackgroundCpu, paces } = parts;
  let renders: { startMs: number; endMs: number }[] = [];

  // JS cannot read the process's CPU time, so every thread is taken to be busy throughout.
  const cpuCostOf = (voiceId: string): number => (paces.costOf(voiceId) ?? 0) * RENDER_THREADS;

  function spentMs(): number {
    const windowStartMs = clock.monotonicMs() - WINDOW_MS;
    let elapsedMs = 0;
    for (const { startMs, endMs } of renders) {
      elapsedMs += Math.max(0, endMs - Math.max(startMs, windowStartMs));
    }
    return elapsedMs * RENDER_THREADS;
  }

  function fits(cpuMs: number, share: number): boolean {
    return !limitsBackgroundCpu || foreground.holds() || spentMs() + cpuMs <= WINDOW_MS * share;
  }

  return {
    spend(elapsedMs) {
      const nowMs = clock.monotonicMs();
      renders = renders.filter(({ endMs }) => endMs > nowMs - WINDOW_MS);
      renders.push({ startMs: nowMs - elapsedMs, endMs: nowMs });
    },
    allows: (purpose, voiceId, audioMs) => fits(cpuCostOf(voiceId) * audioMs, CPU_SHARE[purpose]),
    hasSpare: () => fits(0, CPU_SHARE.preparing),
    isTooHeavy: (voiceId, speed) =>
      limitsBackgroundCpu && cpuCostOf(voiceId) * speed > CPU_SHARE.listening,
  };
}
