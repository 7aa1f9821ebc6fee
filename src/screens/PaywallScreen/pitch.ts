import { FREE_BOOKS, FREE_READ_ALONG_MS, FREE_TURBO_MS, FREE_VOICES } from '../../plan/gates';
import type { PaywallReason } from '../../types/routes';
import { MINUTE_MS } from '../../utils/time';

export interface Pitch {
  headline: string;
  text: string | undefined;
}

const GENERAL_PITCH: Pitch = {
  headline: 'Any book, any voice',
  text: 'Listening is always free. Premium lifts the limits.',
};

const PITCHES: Record<PaywallReason, Pitch> = {
  books: {
    headline: 'Room for every book',
    text: `The free plan holds ${FREE_BOOKS} books. With Premium there is no limit.`,
  },
  voices: {
    headline: 'A voice for every story',
    text: `The free plan keeps ${FREE_VOICES} voices. With Premium you have them all.`,
  },
  readAlong: {
    headline: 'Follow every word',
    text: `Read-along is free for ${FREE_READ_ALONG_MS / MINUTE_MS} minutes a day. With Premium it never stops.`,
  },
  turbo: {
    headline: 'Turbo, all day long',
    text: `Turbo voices are free for ${FREE_TURBO_MS / MINUTE_MS} minutes a day. With Premium they never stop.`,
  },
  appearance: {
    headline: 'Make the page your own',
    text: 'Premium adds more themes, and more typefaces to read in.',
  },
};

export function pitchFor(reason: PaywallReason | undefined): Pitch {
  return reason ? PITCHES[reason] : GENERAL_PITCH;
}
