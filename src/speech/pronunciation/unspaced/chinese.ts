import { openLexicon } from '../lexicon';
import type { Sections } from '../packFile';
import { cheapestPath, type Candidate } from './cheapestPath';
import type { UnspacedLanguage } from './unspacedPronouncer';

export interface ChineseDescription {
  kind: 'chinese';
  lexiconAlphabet: string;
  /** The lexicon is in simplified characters. These two strings pair up place by place. */
  traditional: string;
  simplified: string;
}

interface Word extends Candidate {
  /** Left out when each character has its usual sound. */
  phonemes?: string;
}

const UNKNOWN_COST = 99;

/** A lexicon value is the word's cost, then its phonemes if it has any of its own. */
function toWord(text: string, value: string): Word {
  const [cost, phonemes] = value.split(' ');
  return { text, cost: Number(cost), phonemes };
}

export function openChinese(description: ChineseDescription, sections: Sections): UnspacedLanguage {
  const { lexiconAlphabet, traditional, simplified } = description;
  const lexicon = openLexicon(lexiconAlphabet, sections.lexicon);

  function simplify(character: string): string {
    const place = traditional.indexOf(character);
    return place === -1 ? character : simplified[place];
  }

  function wordsAt(run: string, start: number): Word[] {
    const known = lexicon.findAt(run, start).map(({ key, value }) => toWord(key, value));
    return [...known, { text: run[start], cost: UNKNOWN_COST }];
  }

  function wordsOf(run: string): Word[] {
    const [words] = cheapestPath([run.replace(/./g, simplify)], wordsAt, () => 0);
    return words;
  }

  function usualSound(character: string): string {
    return toWord(character, lexicon.find(character) ?? '').phonemes ?? '';
  }

  function sayWord({ text, phonemes }: Word): string {
    return phonemes ?? text.replace(/./g, usualSound);
  }

  return {
    script: /([\u3400-\u9fff]+)/,
    split: (run) => wordsOf(run).map(({ text }) => text),
    say: (runs) => runs.map((run) => wordsOf(run).map(sayWord).join(' ')),
  };
}
