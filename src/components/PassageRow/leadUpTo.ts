const MOST_CHARACTERS = 24;
const CUT_WORD = /^\S*\s(?=\S)/;

/** The last few words before a match, so that the match falls in the row's first lines. */
export function leadUpTo(sentence: string, matchStart: number): string {
  const characters = Array.from(sentence.slice(0, matchStart));
  if (characters.length <= MOST_CHARACTERS) return characters.join('');
  return `…${characters.slice(-MOST_CHARACTERS).join('').replace(CUT_WORD, '')}`;
}
