import { LIBRARY } from './001-library';
import { AUDIO } from './002-audio';

/** A migration's number is its place in this list. Once released, it never changes. */
export const MIGRATIONS = [LIBRARY, AUDIO];
