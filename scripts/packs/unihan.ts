import { readFileSync } from 'node:fs';

/** "U+4E00" as its character. */
export function fromUnihanCode(code: string): string {
  return String.fromCodePoint(parseInt(code.slice(2), 16));
}

/** One field of a file of Unicode's Han database, for the characters of one UTF-16 unit. */
export function readUnihan(file: string, field: string): Map<string, string[]> {
  const entries = readFileSync(file, 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .filter(([code, name]) => name === field && /^U\+\w{4}$/.test(code));
  return new Map(entries.map(([code, , values]) => [fromUnihanCode(code), values.split(' ')]));
}
