import { FREE_BOOKS, FREE_TURBO_MS } from '../plan/gates';
import type { PlaybackProblem } from '../stores/player';
import { MINUTE_MS } from '../utils/time';

export type Remedy =
  | 'chooseVoice'
  | 'unlockVoices'
  | 'unlockTurbo'
  | 'unlockBooks'
  | 'openLibrary'
  | 'freeSpace'
  | 'prepareAhead'
  | 'skipSentence'
  | 'retry';

interface ProblemWording {
  title: string;
  text: string;
  remedies: Remedy[];
}

export function describeProblem(
  problem: Exclude<PlaybackProblem, 'voiceUnavailable'>,
  voiceName: string,
): ProblemWording {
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
        text: 'This voice comes with Premium. Your place is saved, and any other voice can carry on from it.',
        remedies: ['unlockVoices', 'chooseVoice'],
      };
    case 'turboLimit':
      return {
        title: "You've used today's Turbo",
        text: `${voiceName} is free for ${FREE_TURBO_MS / MINUTE_MS} minutes a day, and is back at midnight. Carry on with another voice, or without a limit on Premium.`,
        remedies: ['unlockTurbo', 'chooseVoice'],
      };
    case 'readOnly':
      return {
        title: 'This book is read-only',
        text: `The free plan makes new audio for your first ${FREE_BOOKS} books. To hear more of this one, get Premium or delete an earlier book.`,
        remedies: ['unlockBooks', 'openLibrary'],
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
        text: 'You can skip it, or let another voice try.',
        remedies: ['skipSentence', 'chooseVoice'],
      };
    case 'tooHeavyWhenLocked':
      return {
        title: `${voiceName} couldn't keep up with the screen off`,
        text: 'Your phone limits how hard an app may work while it is locked. Prepare the audio ahead, or choose a lighter voice.',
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
