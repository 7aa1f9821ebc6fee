import type { Usage } from '../types/plan';
import type { VoiceProfile } from '../types/voice';
import { HOUR_MS } from '../utils/time';

interface Reward {
  voice: VoiceProfile;
  hours: number;
}

function inOrderOfEarning(voices: VoiceProfile[]): Reward[] {
  return voices
    .flatMap((voice) => (voice.rewardHours === null ? [] : [{ voice, hours: voice.rewardHours }]))
    .sort((a, b) => a.hours - b.hours);
}

export function wholeHoursListened(usage: Usage): number {
  return Math.floor(usage.totalListenedMs / HOUR_MS);
}

export function latestReward(voices: VoiceProfile[], hoursListened: number): Reward | null {
  const earned = inOrderOfEarning(voices).filter(({ hours }) => hours <= hoursListened);
  return earned.at(-1) ?? null;
}

export function nextReward(voices: VoiceProfile[], hoursListened: number): Reward | null {
  return inOrderOfEarning(voices).find(({ hours }) => hours > hoursListened) ?? null;
}
