/** A printed word, or a part of one that is said by itself, as in `8` and `km`. */
export interface Token {
  /** Opening punctuation, and an elided article such as `l'`. */
  lead: string;
  core: string;
  /** `core` in lower case. */
  key: string;
  /** A possessive, and closing punctuation. */
  trail: string;
  /** In a run of capitals, where capitals are no sign of an acronym. */
  isShouted: boolean;
  /** After a line break, as in verse, where any word may have a capital. */
  startsLine?: boolean;
  previous?: Token;
  next?: Token;
  /** Set early when the rule for a token before it has spoken for this one too. */
  said?: string;
}

/** The next token, unless punctuation stands between the two. */
export function wordAfter(token?: Token): Token | undefined {
  return token?.trail === '' && token.next?.lead === '' ? token.next : undefined;
}

/** The token before, unless punctuation other than an abbreviation's dot stands between the two. */
export function wordBefore(token?: Token): Token | undefined {
  const previous = token?.lead === '' ? token.previous : undefined;
  return previous?.trail === '' || previous?.trail === '.' ? previous : undefined;
}

export function isOneOf(words: ReadonlySet<string> | undefined, token?: Token): boolean {
  return token !== undefined && words !== undefined && words.has(token.key);
}

export function matches(pattern: RegExp, token?: Token): boolean {
  return token !== undefined && pattern.test(token.core);
}

export function isCapitalised(token?: Token): boolean {
  return token !== undefined && token.core[0] !== token.key[0];
}

export function isAllCapitals(token?: Token): boolean {
  return token !== undefined && token.core !== token.key && token.core === token.core.toUpperCase();
}

export function hasDot(token: Token): boolean {
  return token.trail.startsWith('.') && !token.trail.startsWith('..');
}

/** An abbreviation's dot would be heard as a full stop, so it stays only at the very end. */
export function dropDot(token: Token): void {
  const endsSegment = !token.next && !/^\.['!?,;:]/.test(token.trail);
  if (hasDot(token) && !endsSegment) token.trail = token.trail.slice(1);
}
