import type { VoiceProfile } from '../types/voice';
import { VOICE_PROFILES } from './catalog';

export function findProfile(voiceId: string | null): VoiceProfile | null {
  return VOICE_PROFILES.find((profile) => profile.id === voiceId) ?? null;
}
