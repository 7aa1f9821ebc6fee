import type { ImportJob, Manuscript } from './manuscript';

const PASSAGE_COUNT = 10;
/** Ten of these are as much as the detector reads. */
const PASSAGE_CHARS = 200;
const SHORTEST_SAMPLE_CHARS = 40;
/** The file is believed when the detector scores its claim within this of the best, which has 1. */
const CLAIM_MARGIN = 0.03;
/** On a sentence or two the detector is little better than a guess, so the margin is wider. */
const SHORT_SAMPLE = { chars: 300, claimMargin: 0.2 };
const DEFAULT_LANGUAGE = 'en';

/** The detector's three-letter codes, for the languages that it may answer with. */
const LANGUAGES = new Map(
  (
    'afr:af als:sq amh:am arb:ar azj:az bel:be ben:bn bul:bg cat:ca ces:cs cmn:zh dan:da deu:de ' +
    'ekk:et ell:el eng:en epo:eo fin:fi fra:fr guj:gu heb:he hin:hi hrv:hr hun:hu hye:hy ind:id ' +
    'ita:it jpn:ja kan:kn kat:ka kaz:kk kor:ko lit:lt lvs:lv mal:ml mar:mr mkd:mk nld:nl nob:no ' +
    'npi:ne pan:pa pes:fa pol:pl por:pt ron:ro rus:ru slk:sk slv:sl spa:es srp:sr swe:sv swh:sw ' +
    'tam:ta tat:tt tel:te tgl:tl tha:th tur:tr ukr:uk urd:ur vie:vi'
  )
    .split(' ')
    .map((pair) => [pair.slice(0, 3), pair.slice(-2)]),
);

// The detector would name a neighbour of these, so only English text overrules such a claim.
const UNKNOWN_TO_DETECTOR = new Set('as bs cy eu ga gl is la ms or'.split(' '));

/** The language that most of the book is in, judged by passages spread evenly through it. */
export async function detectLanguage(manuscript: Manuscript, job: ImportJob): Promise<string> {
  const sample = sampleOf(manuscript);
  await job.breathe();
  // It builds its tables as it loads, so it stays off the start-up path.
  const { francAll } = await import('franc');
  await job.breathe();

  const ranking = francAll(sample, {
    only: [...LANGUAGES.keys()],
    minLength: SHORTEST_SAMPLE_CHARS,
  });
  await job.breathe();
  const detected = LANGUAGES.get(ranking[0][0]);
  const claimed = /^[a-z]{2}(?![a-z])/.exec(manuscript.claimedLanguage?.toLowerCase() ?? '')?.[0];
  if (!detected || !claimed) return detected ?? claimed ?? DEFAULT_LANGUAGE;
  if (UNKNOWN_TO_DETECTOR.has(claimed)) return isEnglish(sample) ? 'en' : claimed;

  const claimScore = ranking.find(([code]) => LANGUAGES.get(code) === claimed)?.[1] ?? 0;
  const margin = sample.length < SHORT_SAMPLE.chars ? SHORT_SAMPLE.claimMargin : CLAIM_MARGIN;
  return claimScore >= 1 - margin ? claimed : detected;
}

/** In English, more than one word in fifty is "the". */
function isEnglish(sample: string): boolean {
  return sample.split(' the ').length - 1 > sample.split(' ').length / 50;
}

function sampleOf({ chapters }: Manuscript): string {
  const text = chapters
    .flatMap(({ blocks }) => blocks.filter((block) => !block.skipped).map((block) => block.text))
    .join(' ');
  const stride = Math.floor(text.length / PASSAGE_COUNT);
  if (stride <= PASSAGE_CHARS) return text;

  const starts = Array.from({ length: PASSAGE_COUNT }, (_, index) => (index + 0.5) * stride);
  return starts.map((start) => text.slice(start, start + PASSAGE_CHARS)).join(' ');
}
