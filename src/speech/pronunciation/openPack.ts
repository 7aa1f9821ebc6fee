import { openAlphabeticPack, type AlphabeticDescription } from './alphabeticPronouncer';
import { readPackFile } from './packFile';
import type { Pronouncer } from './pronouncer';

/** Throws if the bytes are not a whole pack. The pronouncer goes on reading from them. */
export function openPack(bytes: Uint8Array): Pronouncer {
  return openAlphabeticPack(readPackFile<AlphabeticDescription>(bytes));
}
