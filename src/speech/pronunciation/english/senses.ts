import { isVerb, withoutAdverbs, type Neighbours } from './grammar';

/** True when a word has the second of its two readings. The pack holds the readings' sounds. */
export type Rule = (neighbours: Neighbours) => boolean;

const PAST_TENSE =
  /\b(?:was|were|had|did|said|took|sat|went|came|stood|saw|found|told|wrote|knew|thought|felt|gave|began|drew|fell|got|made|ago|yesterday|last (?:night|week|month|year|summer|winter)|\w{2,}[^e ]ed)\b/;
const HAVE_OR_BE =
  /(?:\b(?:ha(?:ve|s|d|ving)|is|are|was|were|be|been|being|get|gets|got|well)(?:n't)?|'ve|(?:he|it)'s|\bha(?:ve|s|d)(?:n't)? (?:i|you|he|she|we|they|anyone|anybody))$/;
const HELPING_VERB =
  /(?:\b(?:to|will|won't|would|shall|should|can|can't|cannot|could|may|might|must|do|does|did|please|let|let's)(?:n't)?|'ll)(?: (?:i|you|he|she|we|they|me|him|her|us|them|one|anyone))?$/;
export const ROUND_ABOUT =
  /^(?:(?:it|them|him|her|me|things|\w+self) )?(?:up|down|round|around|back|through|along|about|(?:its|their|his|her|our|my) way)\b/;

export const isPastRead: Rule = ({ before, after, sentence }) => {
  const lead = withoutAdverbs(before);
  if (HAVE_OR_BE.test(lead) || /^by\b/.test(after) || /\bwidely$/.test(before)) return true;
  if (lead.endsWith("'d")) return !before.endsWith('rather');
  if (
    lead === '' ||
    HELPING_VERB.test(lead) ||
    /\ban? (?:\w+ )?(?:good|great|quick|easy|long|light)$/.test(lead)
  ) {
    return false;
  }
  if (/\b(?:to|can|could|will|would) (?:\w+ ){1,3}(?:and|or)$/.test(lead)) return false;
  if (/\b(?:i|we|you|they|who|and|or|people|children)$/.test(lead))
    return PAST_TENSE.test(sentence);
  // Any other subject is likely singular, and would take "reads" in the present.
  return true;
};

export const isMetal: Rule = (neighbours) =>
  /^(?:pipes?|pencils?|paint|poisoning|weights?|bullets?|shot|balls?|soldiers?|roofs?|mines?|ore|acid|oxide|crystal|lined|colou?red|levels?|exposure)\b/.test(
    neighbours.after,
  ) ||
  /\b(?:of|as|like|with|from|into|molten|melted|red|white|pure|contains?|(?:tin|zinc|copper|iron|silver|gold|mercury) (?:and|or))$/.test(
    neighbours.before,
  ) ||
  (neighbours.before === '' && /^(?:is|was|and)\b/.test(neighbours.after));

export const isLiveAdjective: Rule = (neighbours) => {
  const { before, after } = neighbours;
  if (
    /\b(?:go|goes|going|went|gone|(?:broadcast|stream|perform|play|record|air)\w*)$/.test(before)
  ) {
    return true;
  }
  const verb = isVerb(neighbours);
  if (verb !== undefined) return !verb && !/\b(?:many|few|some|these|those|two|most)$/.test(before);
  return /^(?:music|shows?|broadcasts?|wires?|coals?|animals?|stock|bait|ammunition|rounds|audiences?|performances?|concerts?|television|oaks?|bands?)\b/.test(
    after,
  );
};

export const isLivesVerb: Rule = (neighbours) =>
  isVerb(neighbours, true) ??
  (/^(?:in|at|on|with|near|next|by|here|there|alone|across|down|among|for)\b/.test(
    neighbours.after,
  ) &&
    !/\b(?:(?:our|their|your) \w+|sav\w+|lost|cost|human)$/.test(neighbours.before));

export const isWoundRound: Rule = (neighbours) =>
  HAVE_OR_BE.test(withoutAdverbs(neighbours.before)) ||
  /ly$/.test(neighbours.before.replace(/(?:dead|ghast|ug)ly$/, '')) ||
  (isVerb(neighbours) ?? ROUND_ABOUT.test(neighbours.after));

export const isBentOrShipsBow: Rule = (neighbours) =>
  isVerb(neighbours) === true ||
  !/\b(?:arrows?|archers?|quiver|strings?|strung|violins?|fiddles?|cello|ribbons?|hair|ties?|tied|silk|satin|windows?|legged|shot|shoot|drew|hunters?)\b/.test(
    neighbours.sentence,
  );

export const isQuarrel: Rule = ({ before, after }) =>
  !/^of\b/.test(after) &&
  (/\b(?:(?:had|have|having|make|made|making|such|what|up) an?|terrible|awful|blazing|furious|dreadful|fearful)$/.test(
    before,
  ) ||
    (/\ba$/.test(before) && /^(?:about|over)\b/.test(after)));

export const isTiny: Rule = ({ before, after }) => {
  if (/\b(?:one more|last)$/.test(before)) return false;
  return (
    /\b(?:most|more|so|too|how|was|were|are|(?:a|of|is) very)$/.test(before) ||
    /^(?:details?|particles?|particulars?|quantit\w+|amounts?|traces?|examination|inspection|descriptions?|differences?|attention|creatures?|specks?)\b/.test(
      after,
    )
  );
};

export const isShutting: Rule = (neighbours) =>
  !/^(?:to|by|behind|beside|together|enough)\b/.test(neighbours.after) &&
  (isVerb(neighbours) === true ||
    /\b(?:to a|at the|towards? the|before the|its|(?:doors?|eyes|shops|gates?))$/.test(
      neighbours.before,
    ));
