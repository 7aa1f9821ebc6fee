/** A run of letters, with any apostrophes inside it. Each half of "well-known" is one. */
export interface Term {
  text: string;
  start: number;
  hyphenFollows: boolean;
}

const TERM = /[\p{L}\p{M}]+(?:['’][\p{L}\p{M}]+)*/gu;
const TERM_OR_SPELLING_MARK = new RegExp(`(${TERM.source})|['’-]`, 'gu');

/** Groups the terms that are said in one breath. Sounds never interact across punctuation. */
export function splitClauses(text: string): Term[][] {
  const clauses: Term[][] = [];
  let previous: Term | undefined;
  for (const match of text.matchAll(TERM)) {
    const gap = previous ? text.slice(previous.start + previous.text.length, match.index) : '';
    if (previous && gap === '-') previous.hyphenFollows = true;
    else if (!/^['’ ]+$/.test(gap)) clauses.push([]);
    previous = { text: match[0], start: match.index, hyphenFollows: false };
    clauses[clauses.length - 1].push(previous);
  }
  return clauses;
}

/** The form under which a term is looked up. */
export function spellingOf(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Puts sounds in the place of each term. Apostrophes and hyphens are only spelling, so they go. */
export function replaceTerms(text: string, soundsOf: (term: string) => string): string {
  return text.replace(TERM_OR_SPELLING_MARK, (_, term?: string) => (term ? soundsOf(term) : ''));
}
