import type { VoiceStatus } from '../../components/VoiceRow';
import type { ShelfVoice } from '../../stores/voices';
import type { VoiceLock } from '../../types/plan';
import { formatCount, formatPercent } from '../../utils/format';

export function describeLock(lock: VoiceLock | null): string | null {
  if (!lock) return null;
  if (lock.kind === 'premium') return 'Locked · Premium';
  return `Unlock by listening ${formatCount(Math.ceil(lock.hoursToGo), 'more hour')}`;
}

export function voiceStatus(
  voice: ShelfVoice,
  lockText: string | null,
  inUse: boolean,
): VoiceStatus {
  if (voice.state === 'downloading') {
    return { text: `Downloading ${formatPercent(voice.fraction)}`, color: 'accent' };
  }
  if (lockText) return { text: lockText, color: 'inkSoft' };
  if (voice.state === 'ready') {
    return { icon: 'check', text: inUse ? 'Ready · In use' : 'Ready', color: 'positive' };
  }
  return { text: 'Not downloaded', color: 'inkSoft' };
}
