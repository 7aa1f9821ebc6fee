import { LIBRARY } from './001-library';
import { AUDIO } from './002-audio';
import { VOICES_AND_USAGE } from './003-voices-and-usage';
import { HEARD } from './004-heard';

/** A migration's number is its place in this list. Once released, it never changes. */
export const MIGRATIONS = [LIBRARY, AUDIO, VOICES_AND_USAGE, HEARD];
