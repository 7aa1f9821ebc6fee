import { wordTable } from '../../utils/wordLists';
import type { Language } from './language';
import { isAllCapitals, type Token } from './token';

/** From the first thing that can be said to the last. A number keeps its sign or leading point. */
const CORE =
  /(?:(?<![-.])[-−–.](?=\p{Sc}?\d))?[\p{L}\p{M}\p{N}\p{Sc}%‰°&@#§¶№+=×÷±≈≠≤≥<>~©′″](?:.*[\p{L}\p{M}\p{N}\p{Sc}%‰°&@#§¶№+=×÷±≈≠≤≥<>~©′″])?|^−$/u;
const ELISION = /^(?:[cdjlmnst]|qu|un|[dn]ell|d?all|sull)'(?=[\wà-œ]{2})/i;
const POSSESSIVE = /\.?'s$/i;
const UNSPACED_RUN = /([\u3001-\u30ff\u3400-\u9fff，；：！？（）]+)/;
const NUMBER_THEN_SUFFIX = /^([-−–+~]?[\d.,:/–-]*[\d¼-¾⅐-⅞])(?:-(?=[a-z]))?(\D.*)$/;
const MERIDIEM = /^[ap]\.?m$/i;
const OPERAND = /^(?:[-−]?[\d.,]+|\d*[a-z])$/i;
const YEAR = /^[12]\d{3}$/;
const OPERATORS = wordTable('/=÷, *=×, –=−');

/** The tokens of each printed word. Those with something to say are linked to their neighbours. */
export function tokenize(words: string[], language: Language): Token[][] {
  const tokensByWord = words.map((word) => tokensOf(word, language));
  const tokens = joinDigitGroups(
    tokensByWord.flat().filter(({ core }) => core),
    language,
  );
  const isEquation = tokens.some(({ core }) => core === '=');
  tokens.forEach((token, index) => {
    token.previous = tokens[index - 1];
    token.next = tokens[index + 1];
    token.isShouted = shoutTogether(token, token.previous) || shoutTogether(token, token.next);
    const sign = signAfter(token, isEquation);
    if (sign) token.trail = ` ${language.signs.get(sign)}`;
  });
  return tokensByWord;
}

export function createToken(core: string, lead = '', trail = ''): Token {
  return { lead, core, key: core.toLowerCase(), trail, isShouted: false };
}

function tokensOf(word: string, language: Language): Token[] {
  const tokens: Token[] = [];
  let lead = '';
  for (const piece of word.split(/\s+/).flatMap((spaced) => spaced.split(UNSPACED_RUN))) {
    const match = CORE.exec(piece);
    if (match) {
      const elision = ELISION.exec(match[0])?.[0] ?? '';
      const core = match[0].slice(elision.length).replace(POSSESSIVE, '');
      const start = match.index + elision.length;
      lead += piece.slice(0, start).toLowerCase();
      const trail = piece.slice(start + core.length).toLowerCase();
      tokens.push(...splitOffUnit(createToken(core, lead, trail), language));
      lead = '';
    } else if (tokens.length > 0) {
      tokens[tokens.length - 1].trail += piece === '-' ? '–' : piece;
    } else {
      lead += piece;
    }
  }
  return tokens.length > 0 ? tokens : [createToken('', lead)];
}

/** Makes `8km` the same two tokens as `8 km`. */
function splitOffUnit(token: Token, { units }: Language): Token[] {
  const [, number, suffix] = NUMBER_THEN_SUFFIX.exec(token.core) ?? [];
  // With an "s" it is more often a decade than seconds.
  const isUnit = suffix && suffix !== 's' && (units.has(suffix) || MERIDIEM.test(suffix));
  return isUnit ? [createToken(number, token.lead), createToken(suffix, '', token.trail)] : [token];
}

/** Moves all of `10 000 000` into its first token, and leaves the emptied ones out. */
function joinDigitGroups(tokens: Token[], { decimalMark }: Language): Token[] {
  // Where commas group digits, a space does so only if the group cannot be a number by itself.
  const group = decimalMark === ',' ? /^\d{3}(?:,\d+)?$/ : /^0\d\d$/;
  const groupMark = decimalMark === ',' ? '.' : ',';
  const joined: Token[] = [];
  for (const token of tokens) {
    const head = joined[joined.length - 1];
    const isOpen = head?.trail === '' && /^\D?[1-9]\d{0,2}(?:[.,]\d{3})*$/.test(head.core);
    if (isOpen && !token.lead && group.test(token.core)) {
      Object.assign(head, createToken(head.core + groupMark + token.core, head.lead, token.trail));
      Object.assign(token, createToken(''));
    } else {
      joined.push(token);
    }
  }
  return joined;
}

/** The sign that spaced punctuation stands for in `1914 – 1918`, `12 / 4` and `x * y = 6`. */
function signAfter({ core, trail, next }: Token, isEquation: boolean): string | undefined {
  if (!next || !OPERAND.test(core) || !OPERAND.test(next.core)) return undefined;
  if (isEquation) return OPERATORS.get(trail);
  if (trail === '–') return Number(core) < Number(next.core) ? '–' : undefined;
  return YEAR.test(core) || YEAR.test(next.core) ? undefined : OPERATORS.get(trail);
}

function shoutTogether(token: Token, neighbour?: Token): boolean {
  if (!neighbour || !isAllCapitals(token) || !isAllCapitals(neighbour)) return false;
  return neighbour.core.length > 1 && !/[\d.]/.test(neighbour.core);
}
