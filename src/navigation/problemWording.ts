import { FREE_BOOKS, FREE_TURBO_MS } from '../plan/gates';
import type { PlaybackProblem } from '../stores/player';
import type { VoiceProfile } from '../types/voice';
import { MINUTE_MS } from '../utils/time';

export type Remedy =
  | 'chooseVoice'
  | 'unlockVoices'
  | 'unlockTurbo'
  | 'unlockBooks'
  | 'readText'
  | 'openLibrary'
  | 'freeSpace'
  | 'prepareAhead'
  | 'skipSentence'
  | 'retry';

interface Circumstances {
  voice: VoiceProfile | null;
  /** The one at which the book has paused. */
  sentence: string | undefined;
}

interface ProblemWording {
  title: string;
  subject?: string;
  text: string;
  remedies: Remedy[];
}

export function describeProblem(
  problem: Exclude<PlaybackProblem, 'voiceUnavailable'>,
  { voice, sentence }: Circumstances,
): ProblemWording {
  const voiceName = voice?.name ?? 'This voice';
  switch (problem) {
    case 'noVoice':
      return {
        title: 'This book needs a voice',
        text: 'Download a voice once, and it reads to you anywhere, even offline.',
        remedies: ['chooseVoice'],
      };
    case 'voiceLocked':
      return {
        title: `${voiceName} is locked`,
        text: voice?.rewardHours
          ? `This voice is yours after ${voice.rewardHours} hours of listening, or now with Premium. Another can carry on from your place.`
          : 'This voice comes with Premium. Another can carry on from your place.',
        remedies: ['unlockVoices', 'chooseVoice'],
      };
    case 'turboLimit':
      return {
        title: "You've used today's Turbo",
        text: `${voiceName} is free for ${FREE_TURBO_MS / MINUTE_MS} minutes a day, and is back at midnight. Premium has no limit.`,
        remedies: ['unlockTurbo', 'chooseVoice'],
      };
    case 'readOnly':
      return {
        title: 'This book is read-only',
        text: `The free plan makes audio for your first ${FREE_BOOKS} books. To hear this one, get Premium or delete an earlier book.`,
        remedies: ['unlockBooks', 'readText', 'openLibrary'],
      };
    case 'diskFull':
      return {
        title: 'Your phone is out of space',
        text: 'There is no room for more audio. Your place is saved. Free some space, then try again.',
        remedies: ['freeSpace', 'retry'],
      };
    case 'unspeakable':
      return {
        title: `${voiceName} can't read this sentence`,
        subject: sentence,
        text: 'You can skip it, or let another voice try.',
        remedies: ['skipSentence', 'chooseVoice'],
      };
    case 'tooHeavyWhenLocked':
      return {
        title: `${voiceName} couldn't keep up`,
        text: 'Your phone slows apps while it is locked. Prepare the audio ahead, or choose a lighter voice.',
        remedies: ['prepareAhead', 'chooseVoice', 'retry'],
      };
    case 'unexpected':
      return {
        title: 'Something stopped the book',
        text: 'Your place is saved.',
        remedies: ['retry'],
      };
  }
}
