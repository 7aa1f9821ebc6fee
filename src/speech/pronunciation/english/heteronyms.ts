import { wordSet } from '../../../utils/wordLists';
import { isVerb, withoutAdverbs } from './grammar';
import {
  isBentOrShipsBow,
  isLiveAdjective,
  isLivesVerb,
  isMetal,
  isPastRead,
  isQuarrel,
  isShutting,
  isTiny,
  isWoundRound,
  ROUND_ABOUT,
  type Rule,
} from './senses';

/** The noun is the first reading and the verb the second. */
function verbRules(words: string, usually: boolean): [string, Rule][] {
  return [...wordSet(words)].flatMap((word): [string, Rule][] => [
    [word, (neighbours) => isVerb(neighbours) ?? usually],
    [`${word}s`, (neighbours) => isVerb(neighbours, true) ?? usually],
  ]);
}

const USUALLY_NOUNS = `
  abuse addict advocate associate attribute compound conduct conflict consort contest contract
  contrast convict coordinate decrease defect delegate desert duplicate escort estimate excuse
  exploit export extract graduate house implant import insult misuse object pervert present progress
  project protest rebel record refund subject subordinate survey torment transfer transport
  update upgrade`;
const USUALLY_VERBS = `
  console construct converse convert digest increase insert permit produce refuse suspect use`;
// With an "s" these can only be verbs, which the lexicon already knows.
const ADJECTIVES = wordSet(`
  absent alternate appropriate approximate articulate deliberate elaborate moderate perfect separate`);

export const HETERONYMS: ReadonlyMap<string, Rule> = new Map([
  ...verbRules(USUALLY_NOUNS, false),
  ...verbRules(USUALLY_VERBS, true),
  ...[...ADJECTIVES].map((word): [string, Rule] => [word, (around) => isVerb(around) === true]),
  ['read', isPastRead],
  ['lead', isMetal],
  ['live', isLiveAdjective],
  ['lives', (around) => !isLivesVerb(around)],
  ['wind', (around) => isVerb(around) ?? ROUND_ABOUT.test(around.after)],
  ['winds', (around) => isVerb(around, true) ?? ROUND_ABOUT.test(around.after)],
  ['wound', isWoundRound],
  [
    'tear',
    (around) =>
      /\bwear and$/.test(around.before) ||
      /^(?:in (?!\w+ eye)|(?:up|off|apart|open|out)\b)/.test(around.after) ||
      (isVerb(around) ??
        !/^(?:gas|stained|drops?|ducts?|filled|streaked|\w+ed|fell)\b/.test(around.after)),
  ],
  ['tears', (around) => isVerb(around, true) === true],
  ['bow', isBentOrShipsBow],
  ['bows', isBentOrShipsBow],
  ['row', isQuarrel],
  ['sow', (around) => /\b(?:an?|the|his|her|old|fat)$/.test(around.before)],
  ['dove', (around) => isVerb(around) ?? /^(?:in|into|for|under|down|off)\b/.test(around.after)],
  ['bass', (around) => /\b(?:fish\w*|caught|catch|lake|river|sea|striped)\b/.test(around.sentence)],
  ['minute', isTiny],
  ['close', isShutting],
  // The plural sounds like the verb.
  ['houses', () => true],
  [
    'content',
    (around) =>
      isVerb(around) === true ||
      /^(?:with|to)\b/.test(around.after) ||
      /(?:\b(?:am|is|are|was|were|be|been|quite|so|well|very|felt|feel|seemed|heart's)|'m|'re)$/.test(
        withoutAdverbs(around.before),
      ),
  ],
]);
