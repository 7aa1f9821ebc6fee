import { wordSet } from '../../../utils/wordLists';

/** A word's nearest neighbours within its clause, and its whole sentence, all in lower case. */
export interface Neighbours {
  before: string;
  after: string;
  sentence: string;
}

const ADVERBS =
  /(?:(?:^| )(?:not|never|ever|always|often|seldom|sometimes|also|just|still|even|already|soon|once|then|now|rather|(?!(?:fami|on|ear|love|dai|ho|like|live|ug))\w{2,}ly))+$/;
const BEFORE_A_VERB = wordSet(`
  i we you they he she who will would shall should can cannot could may might must do does did
  don't doesn't didn't won't wouldn't shan't shouldn't can't couldn't mustn't needn't please let's`);
const BEFORE_A_NOUN = wordSet(`
  a an the my your his its our their whose no any some every each another such these those many few
  several two three other own of in on at by for with without from into under upon about against
  through between am is are was were be been being isn't wasn't i'm it's very too so quite more most
  as seem seems seemed new great good much little`);
const OBJECT =
  /^(?:a|an|the|my|your|his|her|its|our|their|me|him|us|them|it|this|these|those|\w+sel(?:f|ves))\b/;
const TO_AS_PREPOSITION =
  /\b(?:put|due|leads?|led|according|subject|prior|owing|contrary|regard|respect|from \w+)(?: it| them)? to$/;
const LIKELY_ADJECTIVE = /\w{3}(?:al|ous|ful|less|ive|ic|able|ary|est)$/;
const INVITATION = /\b(?:let|makes?|made|helps?|helped) (?:me|him|her|us|them|it)$/;

export function withoutAdverbs(before: string): string {
  return before.replace(ADVERBS, '');
}

/** Whether the word is a verb here, or `undefined` when its neighbours do not tell. */
export function isVerb({ before, after }: Neighbours, endsInS = false): boolean | undefined {
  const lead = withoutAdverbs(before);
  const previous = lead.slice(lead.lastIndexOf(' ') + 1);
  if (BEFORE_A_VERB.has(previous) || /'(?:ll|d)$/.test(previous)) return true;
  if (INVITATION.test(lead)) return true;
  if (previous === 'to') return !endsInS && !TO_AS_PREPOSITION.test(lead);
  if (BEFORE_A_NOUN.has(previous) || /^her$|'s$|'re$/.test(previous)) return false;
  if (/^(?:of|is|are|was|were|has|had)\b/.test(after)) return false;
  if (OBJECT.test(after) || previous === 'which') return true;
  if (/^(?:it|this|that)$/.test(previous) && endsInS) return true;
  return previous === 'this' || LIKELY_ADJECTIVE.test(lead) ? false : undefined;
}

/** Adds the ending of a plural, a possessive or a verb after "he". */
export function withEndingS(phonemes: string): string {
  if (/[szʃʒ]$/.test(phonemes)) return `${phonemes}ɪz`;
  return phonemes + (/[ptkfθ]$/.test(phonemes) ? 's' : 'z');
}
