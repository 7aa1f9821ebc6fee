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
  text: string;
  /** Left out when each character has its usual sound. */
  phonemes?: string;
}

const UNKNOWN_COST = 99;

/** A lexicon value is the word's cost, then its phonemes if it has any of its own. */
export function openChinese(description: ChineseDescription, sections: Sections): UnspacedLanguage {
  const { lexiconAlphabet, traditional, simplified } = description;
  const lexicon = openLexicon(lexiconAlphabet, sections.lexicon);

  function wordsAt(run: string, start: number): Word[] {
    const known = lexicon.findAt(run, start).map(({ length, value }) => {
      const [cost, phonemes] = value.split(' ');
      return { text: run.slice(start, start + length), length, cost: Number(cost), phonemes };
    });
    return [...known, { text: run[start], length: 1, cost: UNKNOWN_COST }];
  }

  function wordsOf(run: string): Word[] {
    const text = run.replace(/./g, (sign) => simplified[traditional.indexOf(sign)] ?? sign);
    return cheapestPath([text], wordsAt, () => 0)[0];
  }

  function sayWord({ text, phonemes }: Word): string {
    return phonemes ?? text.replace(/./g, (sign) => lexicon.find(sign)?.split(' ')[1] ?? '');
  }

  return {
    script: /([\u3400-\u9fff]+)/,
    split(run) {
      let end = 0;
      return wordsOf(run).map(({ length }) => {
        end += length;
        return run.slice(end - length, end);
      });
    },
    say: (runs) => runs.map((run) => wordsOf(run).map(sayWord).join(' ')),
  };
}
