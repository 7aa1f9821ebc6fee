import { wordSet } from '../../../utils/wordLists';

/** Spelled out, although they could be pronounced. */
export const SPELLED_ACRONYMS = wordSet(`
  aaa aarp abc aclu adac adhd aka amd aol api ard asap aspca atm ceo cfo cia cpu cto diy dna eec epa
  espn eu faa faq fbi fda fyi gpu hiv ibm icbm icu ieee ietf imf iou iq irs isbn issn mba mri naacp
  nba ncaa ngo nra nsa nyu nyse oecd ok oms ong rna rspca suv uae ucla ucsd ue ufo uk url usa usaf
  usb usd usda usps uss ussr uv vip ymca ywca iaea сша фсб егэ`);

/** Said as words, although their spelling does not look it. */
export const WORDS_IN_DISGUISE = wordSet(`
  hm hmm hmmm mm mmm sh shh shhh psst tsk brr grr nasdaq ascii jpeg mpeg iraq czar tsar`);
