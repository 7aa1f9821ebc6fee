import { openAlphabeticPack, type AlphabeticDescription } from './alphabeticPronouncer';
import { readPackFile } from './packFile';
import type { Pronouncer } from './pronouncer';
import { openChinese, type ChineseDescription } from './unspaced/chinese';
import { openJapanese, type JapaneseDescription } from './unspaced/japanese';
import { createUnspacedPronouncer } from './unspaced/unspacedPronouncer';
import { openWordReader } from './wordReader';

type Description = AlphabeticDescription | ChineseDescription | JapaneseDescription;

/** Throws if the bytes are not a whole pack. The pronouncer goes on reading from them. */
export function openPack(bytes: Uint8Array): Pronouncer {
  const { description, sections } = readPackFile<Description>(bytes);
  if (description.kind === 'alphabetic') return openAlphabeticPack(description, sections);

  const language =
    description.kind === 'chinese'
      ? openChinese(description, sections)
      : openJapanese(description, sections);
  return createUnspacedPronouncer(language, openWordReader(sections.englishWords));
}
