const PROPERTY_ESCAPE = /\\p\{([\w=]+)\}/g;
const ESCAPE_OR_BRACKET = /\\p\{([\w=]+)\}|\\.|[[\]]/g;
const LAST_CODE_POINT = 0x10ffff;

type RangesByProperty = Record<string, string>;

/** Under Node: the characters of each `\p{…}` in the code, as the inside of a character class. */
export function rangesUsedIn(code: string): RangesByProperty {
  const names = new Set(Array.from(code.matchAll(PROPERTY_ESCAPE), (match) => match[1]));
  return Object.fromEntries([...names].map((name) => [name, rangesOf(name)]));
}

function rangesOf(name: string): string {
  const property = new RegExp(`\\p{${name}}`, 'u');
  const escaped = (codePoint: number): string => `\\u{${codePoint.toString(16)}}`;
  let ranges = '';
  let wasInside = false;
  for (let codePoint = 0; codePoint <= LAST_CODE_POINT; codePoint++) {
    const isInside = property.test(String.fromCodePoint(codePoint));
    if (isInside !== wasInside)
      ranges += isInside ? escaped(codePoint) : `-${escaped(codePoint - 1)}`;
    wasInside = isInside;
  }
  return ranges;
}

/** In the VM, which unlike the phone lacks `\p{…}`: Babel rewrites literals, and this does the rest. */
export function teachRegExp(ranges: RangesByProperty): void {
  function expand(pattern: string): string {
    let isInClass = false;
    return pattern.replace(ESCAPE_OR_BRACKET, (token, name?: string) => {
      if (token === '[' || token === ']') isInClass = token === '[';
      if (!name) return token;
      return isInClass ? ranges[name] : `[${ranges[name]}]`;
    });
  }

  globalThis.RegExp = new Proxy(RegExp, {
    construct: (Native, [pattern, flags]) =>
      new Native(typeof pattern === 'string' ? expand(pattern) : pattern, flags),
  });
}
