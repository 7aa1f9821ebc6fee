import { countSymbols, type Beat } from './beats';

/** About half a second: anything shorter is over before the next part can be queued. */
const MIN_PART_SYMBOLS = 9;
/** How much longer than it must be an opening may grow, to end somewhere quiet. */
const OPENING_SLACK_SHARE = 0.1;

/**
 * The beat to cut before, with at least `leastSymbols` ahead of it and, if it can, no more than
 * `mostSymbols`. A pause hides a cut best, then a closed mouth. `beats.length` if there is none.
 */
function quietestCut(beats: Beat[], leastSymbols: number, mostSymbols: number): number {
  const cuts: number[] = [];
  let symbols = 0;
  for (let cut = 1; cut < beats.length; cut++) {
    symbols += beats[cut - 1].symbols.length;
    if (symbols > mostSymbols && cuts.length > 0) break;
    if (symbols >= leastSymbols) cuts.push(cut);
  }
  return (
    cuts.find((cut) => beats[cut - 1].endsClause) ??
    cuts.find((cut) => beats[cut].startsClosed) ??
    cuts[0] ??
    beats.length
  );
}

/** How many beats to render first: at least `share` of them, or all when they are few. */
export function openingLength(beats: Beat[], share: number): number {
  const symbols = countSymbols(beats);
  const leastSymbols = Math.max(MIN_PART_SYMBOLS, symbols * share);
  const cut = quietestCut(beats, leastSymbols, symbols * (share + OPENING_SLACK_SHARE));
  return countSymbols(beats.slice(cut)) < MIN_PART_SYMBOLS ? beats.length : cut;
}

/** Where to cut two or more beats so that each side has some. */
export function middleCut(beats: Beat[]): number {
  const symbols = countSymbols(beats);
  return Math.min(quietestCut(beats, symbols * 0.3, symbols * 0.75), beats.length - 1);
}
