import { wordKey } from '../../utils/words';

const ELISION_OR_POSSESSIVE = /^(?:[cdjlmnst]|qu)'|'s$/g;

/** Puts the listener's spelling in place of a word, and keeps what clings to the word. */
export function respell(
  printed: string,
  respellings: ReadonlyMap<string, string>,
  isLast: boolean,
): string {
  const wholeKey = wordKey(printed);
  const key = respellings.has(wholeKey) ? wholeKey : wholeKey.replace(ELISION_OR_POSSESSIVE, '');
  const respelling = respellings.get(key);
  if (respelling === undefined) return printed;

  const start = printed.toLowerCase().replace(/’/g, "'").indexOf(key);
  const rest = printed.slice(start + key.length);
  const isAbbreviation = rest === '.' && !isLast;
  return printed.slice(0, start) + withoutStressCapitals(respelling) + (isAbbreviation ? '' : rest);
}

/** In "shiv-AWN" the capitals mark stress, and must not be spelled out. */
function withoutStressCapitals(respelling: string): string {
  return respelling.replace(/\S{2,}/g, (word) =>
    respelling === respelling.toUpperCase() ? word : word.toLowerCase(),
  );
}
