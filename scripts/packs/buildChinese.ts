import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import anyAscii from 'any-ascii';
import { convert, pinyin } from 'pinyin-pro';

import type { ChineseDescription } from '../../src/speech/pronunciation/unspaced/chinese';
import { wordTable } from '../../src/utils/wordLists';
import { sayPinyin } from './sayPinyin';
import { fromUnihanCode, readUnihan } from './unihan';
import { writeLexicon, type PackContents } from './writePackFile';

const HAN_WORD = /^[\u3400-\u9fff]{1,4}$/;
const FIRST_HAN_CODE = 0x3400;
const LAST_HAN_CODE = 0x9fff;
// jieba gives this count to the many words that its corpus never showed.
const UNSEEN_COUNT = 3;
const COST_STEPS_PER_NAT = 4;
/** Where pinyin-pro, given one word and no sentence, picks the rarer reading. */
const CORRECTIONS = wordTable(`
  了=le0, 著=zhe0, 得=de0, 地=de0, 只=zhi3, 为=wei4, 应=ying1, 意思=yi4 si0,
  大城市=da4 cheng2 shi4, 京都=jing1 du1, 东京都=dong1 jing1 du1, 所长=suo3 zhang3`);

function readCounts(file: string): Map<string, number> {
  const rows = readFileSync(file, 'utf8')
    .split('\n')
    .map((line) => line.split(' '));
  return new Map(
    rows.filter(([word]) => HAN_WORD.test(word)).map(([word, count]) => [word, Number(count)]),
  );
}

function readSimplifications(file: string, counts: Map<string, number>): Map<string, string> {
  const simplifications = new Map<string, string>();
  for (const [character, codes] of readUnihan(file, 'kSimplifiedVariant')) {
    const [commonest] = codes
      .map(fromUnihanCode)
      .sort((first, second) => (counts.get(second) ?? 0) - (counts.get(first) ?? 0));
    if (commonest.length === 1 && commonest !== character)
      simplifications.set(character, commonest);
  }
  return simplifications;
}

/** Reads jieba's `dict.txt`, `Unihan_Variants.txt` and `Unihan_Readings.txt`. */
export function buildChinese(folder: string): PackContents<ChineseDescription> {
  const counts = readCounts(join(folder, 'dict.txt'));
  const total = [...counts.values()].reduce((sum, count) => sum + count);
  const simplifications = readSimplifications(join(folder, 'Unihan_Variants.txt'), counts);
  const rareReadings = readUnihan(join(folder, 'Unihan_Readings.txt'), 'kMandarin');
  for (let code = FIRST_HAN_CODE; code <= LAST_HAN_CODE; code++) {
    const character = String.fromCharCode(code);
    counts.set(character, counts.get(character) ?? 1);
  }

  function sayRare(character: string): string {
    const reading = rareReadings.get(character)?.[0] ?? anyAscii(character).toLowerCase();
    return sayPinyin(convert(reading, { format: 'symbolToNum' })) ?? '';
  }

  function say(word: string): string {
    const syllables =
      CORRECTIONS.get(word)?.split(' ') ?? pinyin(word, { toneType: 'num', type: 'array' });
    return syllables.map((syllable, index) => sayPinyin(syllable) ?? sayRare(word[index])).join('');
  }

  const entries = new Map<string, string>();
  for (const [word, count] of [...counts].sort((first, second) => second[1] - first[1])) {
    const characters = Array.from(word, (character) => simplifications.get(character) ?? character);
    const key = characters.join('');
    if (entries.has(key) || (word.length === 1 && key !== word)) continue;
    const phonemes = say(word);
    const cost = Math.round(Math.log(total / count) * COST_STEPS_PER_NAT);
    if (word.length === 1 || phonemes !== characters.map(say).join('')) {
      entries.set(key, `${cost} ${phonemes}`);
    } else if (count > UNSEEN_COUNT || word.length === 2) {
      entries.set(key, `${cost}`);
    }
  }

  const lexicon = writeLexicon(entries);
  return {
    description: {
      kind: 'chinese',
      lexiconAlphabet: lexicon.alphabet,
      traditional: [...simplifications.keys()].join(''),
      simplified: [...simplifications.values()].join(''),
    },
    sections: { lexicon: lexicon.bytes },
  };
}
