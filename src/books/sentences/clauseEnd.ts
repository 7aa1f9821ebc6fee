const LONGEST_SPACED_CHARACTERS = 250;
const LONGEST_UNSPACED_CHARACTERS = 80;
/** No part is cut shorter than this share of the longest. */
const SHORTEST_SHARE = 0.16;

const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff][\u3001-\u9fff，]{4}/;

/** Places to draw breath, best first. A part ends where a match ends. */
const BREAKS = [
  /[,;:.!?—][”’"')]*(?=\n)/g,
  /[;:.!?…؛·][”’"'»)\]]*(?=\s[^»])|[；：][”’」』）]*|\S(?=\n)/g,
  /[,،][”’"'»)]*(?=\s(?:and|but|or|so|yet|for|which|who|while|when|because|though|et|mais|qui|und|aber|y|pero|e|ma|mas|en|maar|ale|и|но|а)\s)|—+(?![—”’"])/g,
  /[,،–)][”’"'»)\]]*(?=\s[^»])|[，、][”’」』）]*|,(?=[\u3040-\u9fff])/g,
  /\S(?=\s(?:\(|(?:and|but|or|that|which|who|when|while|because|with|et|que|qui|und|oder|y|e|che|en|i|и|और)\s))/g,
  /[^\s«](?=\s[^\s;:!?».…—–])/g,
  /[\u3041-\u309f](?=[\u30a1-\u30fa\u3400-\u9fff])/g,
  // Anywhere but inside a surrogate pair or before an accent.
  /[^\s\ud800-\udbff](?![\u0300-\u036f])/g,
];

/**
 * Where the first part of the sentence from `start` to `end` should end. That is `end` unless the
 * sentence is too long to render in one go; then its parts come out about equally long.
 */
export function findClauseEnd(text: string, start: number, end: number): number {
  const length = end - start;
  if (length <= LONGEST_UNSPACED_CHARACTERS) return end;
  const longest = longestPartAt(text, start);
  if (length <= longest) return end;

  const shortest = Math.round(longest * SHORTEST_SHARE);
  const stretch = text.slice(start + shortest, Math.min(start + longest, end - shortest));
  const ideal = length / Math.ceil(length / longest) - shortest;
  for (const pattern of BREAKS) {
    const cut = nearestMatchEnd(pattern, stretch, ideal);
    if (cut !== null) return start + shortest + cut;
  }
  return start + longest;
}

function longestPartAt(text: string, start: number): number {
  const opening = text.slice(start, start + LONGEST_UNSPACED_CHARACTERS / 2);
  return UNSPACED_SCRIPT.test(opening) ? LONGEST_UNSPACED_CHARACTERS : LONGEST_SPACED_CHARACTERS;
}

function nearestMatchEnd(pattern: RegExp, text: string, ideal: number): number | null {
  let nearest: number | null = null;
  pattern.lastIndex = 0;
  while (pattern.test(text)) {
    const end = pattern.lastIndex;
    if (nearest === null || Math.abs(end - ideal) < Math.abs(nearest - ideal)) nearest = end;
    if (end >= ideal) break;
  }
  return nearest;
}
