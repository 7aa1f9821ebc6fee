import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import anyAscii from 'any-ascii';

import {
  ZERO_CODE,
  type JapaneseDescription,
} from '../../src/speech/pronunciation/unspaced/japanese';
import { toKatakana } from '../../src/speech/pronunciation/unspaced/kana';
import { readUnihan } from './unihan';
import { writeLexicon, type PackContents } from './writePackFile';

/** IPADIC's costs are divided by this, so that a pair of classes takes one byte. */
const COST_UNIT = 100;
const LARGEST_JOIN_COST = 127;
const LONE_KANJI_COST = 15_000;
const LONGEST_RARE_NAME = 2;
const RARE_NAME_COST = 7_500;
const ENDING = /^(?:助動詞|[^,]+,接尾|助詞,接続助詞,.*,[てでば]$)/;
/** Such as "kyo" and "sha", which are written as "ki" or "shi" and a small kana. */
const GLIDED_MORA = /(?:(sh|ch|j)y?|([kgnhbpmr])y)([auo])/g;
const PLAIN_MORA = /(?:sh|ch|ts|[^aeiouャュョ])?[aeiou]|n/g;
/** Once the moras are kana, only the first half of a doubled consonant is left in letters. */
const DOUBLED_CONSONANT = /[a-z]/g;
const PLAIN_KATAKANA = [
  ...'ンアイウエオカキクケコガギグゲゴサシスセソザジズゼゾタチツテトダデドナニヌネノハヒフヘホバビブベボパピプペポマミムメモヤユヨラリルレロワ',
];

interface Entry {
  text: string;
  wordClass: number;
  cost: number;
  /** The part of speech, its inflection and the dictionary form. */
  grammar: string;
  katakana: string;
}

function readRows(file: string, separator: string): string[][] {
  const text = new TextDecoder('euc-jp').decode(readFileSync(file));
  return text
    .trimEnd()
    .split('\n')
    .map((line) => line.split(separator));
}

/** Chinese loans spell a long vowel with イ or ウ, which IPADIC often leaves as written. */
function withLongVowels(katakana: string): string {
  return katakana.replace(
    /(?<=[エケセテネヘメレゲゼデベペ])イ|(?<=[オコソトノホモヨロゴゾドボポョュ])ウ/g,
    'ー',
  );
}

/** A row has a word, its class as seen from each side, its cost, its grammar and two readings. */
function toEntry([text, wordClass, , cost, ...rest]: string[]): Entry {
  const [pronunciation] = rest.slice(-1);
  return {
    text,
    wordClass: Number(wordClass),
    cost: Number(cost),
    grammar: rest.slice(0, -2).join(','),
    katakana: /^\p{Script=Han}+$/u.test(text) ? withLongVowels(pronunciation) : pronunciation,
  };
}

function readEntries(folder: string): Entry[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.csv'))
    .sort()
    .flatMap((name) => readRows(join(folder, name), ','))
    .map(toEntry);
}

/** Long names of villages and firms are a quarter of the dictionary, and read well in parts. */
function isRareName({ text, grammar, cost }: Entry): boolean {
  return (
    /^名詞,固有名詞,(?:地域,一般|組織|一般)/.test(grammar) &&
    text.length > LONGEST_RARE_NAME &&
    cost > RARE_NAME_COST
  );
}

function fromRomaji(romaji: string): string {
  const small: Record<string, string> = { a: 'ャ', u: 'ュ', o: 'ョ' };
  return romaji
    .toLowerCase()
    .replace(GLIDED_MORA, (_, soft, hard, vowel) => `${soft ?? hard}i${small[vowel]}`)
    .replace(PLAIN_MORA, (mora) => PLAIN_KATAKANA.find((kana) => anyAscii(kana) === mora) ?? '')
    .replace(DOUBLED_CONSONANT, 'ッ');
}

/** A reading of last resort for each kanji that is no word by itself. */
function readLoneKanji(file: string, wordClass: number): Entry[] {
  const readings = new Map([
    ...readUnihan(file, 'kJapaneseKun'),
    ...readUnihan(file, 'kJapaneseOn'),
  ]);
  return Array.from(readings, ([text, [romaji]]) => ({
    text,
    wordClass,
    cost: LONE_KANJI_COST,
    grammar: '',
    katakana: withLongVowels(fromRomaji(romaji)),
  }));
}

function listSenses(entries: Entry[]): Map<string, string> {
  const senses = new Map<string, string[]>();
  for (const { text, wordClass, cost, katakana } of entries.sort(
    (first, second) => first.cost - second.cost,
  )) {
    const numbers = String.fromCharCode(
      ZERO_CODE + wordClass,
      ZERO_CODE + Math.round(cost / COST_UNIT),
    );
    const known = senses.get(text) ?? [];
    // A dearer sense of the same class could never be chosen.
    if (known.some((sense) => sense[0] === numbers[0])) continue;
    senses.set(text, [...known, numbers + (katakana === toKatakana(text) ? '' : katakana)]);
  }
  return new Map(Array.from(senses, ([text, list]) => [text, list.join(' ')]));
}

/** Reads the source files of MeCab's IPADIC in `ipadic/`, and `Unihan_Readings.txt`. */
export function buildJapanese(folder: string): PackContents<JapaneseDescription> {
  const entries = readEntries(join(folder, 'ipadic')).filter((entry) => !isRareName(entry));
  const classesOf = (grammar: RegExp): number[] => [
    ...new Set(
      entries.filter((entry) => grammar.test(entry.grammar)).map((entry) => entry.wordClass),
    ),
  ];
  const [nounClass] = classesOf(/^名詞,一般/);
  const loneKanji = readLoneKanji(join(folder, 'Unihan_Readings.txt'), nounClass);
  const lexicon = writeLexicon(listSenses([...entries, ...loneKanji]));

  const [size, ...cells] = readRows(join(folder, 'ipadic', 'matrix.def'), ' ');
  const classCount = Number(size[0]);
  const joinCosts = new Int8Array(classCount * classCount);
  for (const cell of cells) {
    const [left, right, cost] = cell.map(Number);
    const units = Math.round(cost / COST_UNIT);
    joinCosts[left * classCount + right] = Math.max(
      -LARGEST_JOIN_COST,
      Math.min(LARGEST_JOIN_COST, units),
    );
  }

  return {
    description: {
      kind: 'japanese',
      lexiconAlphabet: lexicon.alphabet,
      classCount,
      nounClass,
      endingClasses: classesOf(ENDING),
    },
    sections: { lexicon: lexicon.bytes, joinCosts },
  };
}
