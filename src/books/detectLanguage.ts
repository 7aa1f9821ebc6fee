import type { ImportJob, Manuscript } from './manuscript';

const PASSAGE_COUNT = 9;
/** In a longer passage the common trigrams of related languages all turn up, and their scores meet. */
const PASSAGE_CHARS = 250;
const SHORTEST_PASSAGE_CHARS = 40;
/** The file is believed when the detector scores its claim within this of the best, out of 1. */
const CLAIM_MARGIN = 0.03;
/** On a sentence or two the detector is little better than a guess, so the margin is wider. */
const SHORT_SAMPLE = { chars: 250, claimMargin: 0.2 };
const DEFAULT_LANGUAGE = 'en';
const ENGLISH_WORD = / (?:the|and|that|with) /;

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
  const passages = passagesOf(manuscript);
  await job.breathe();
  if (isEnglish(passages)) return 'en';

  // It builds its tables as it loads, which is the longest hold of the JS thread in an import.
  const { francAll } = await import('franc');
  await job.breathe();

  const scores = new Map<string | undefined, number>();
  for (const passage of passages) {
    for (const [code, score] of francAll(passage, { only: [...LANGUAGES.keys()] })) {
      const language = LANGUAGES.get(code);
      scores.set(language, (scores.get(language) ?? 0) + score / passages.length);
    }
    await job.breathe();
  }
  const [detected, bestScore] = [...scores].sort((a, b) => b[1] - a[1])[0] ?? [];
  const claimed = /^[a-z]{2}(?![a-z])/.exec(manuscript.claimedLanguage?.toLowerCase() ?? '')?.[0];
  if (!detected || !claimed) return detected ?? claimed ?? DEFAULT_LANGUAGE;
  if (UNKNOWN_TO_DETECTOR.has(claimed)) return claimed;

  const isShort = passages.join(' ').length < SHORT_SAMPLE.chars;
  const margin = isShort ? SHORT_SAMPLE.claimMargin : CLAIM_MARGIN;
  return (scores.get(claimed) ?? 0) >= bestScore - margin ? claimed : detected;
}

/** Few passages of English lack these words, and a book that only quotes English has them in few. */
function isEnglish(passages: string[]): boolean {
  return passages.filter((passage) => ENGLISH_WORD.test(passage)).length > passages.length * 0.6;
}

function passagesOf({ chapters }: Manuscript): string[] {
  const text = chapters
    .flatMap(({ blocks }) => blocks.filter((block) => !block.skipped).map((block) => block.text))
    .join(' ');
  const stride = Math.max(PASSAGE_CHARS, text.length / PASSAGE_COUNT);
  const passages: string[] = [];
  for (let start = (stride - PASSAGE_CHARS) / 2; start < text.length; start += stride) {
    passages.push(text.slice(start, start + PASSAGE_CHARS));
  }
  return passages.filter((passage) => passage.length >= SHORTEST_PASSAGE_CHARS);
}
