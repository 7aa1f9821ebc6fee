import type { VoiceProfile } from '../../types/voice';

/** What a voice's makers say of it. The rest of its profile is ours. */
export type VoiceFacts = Omit<VoiceProfile, 'tier' | 'rewardHours' | 'sampleAsset'>;
