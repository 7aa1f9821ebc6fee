import type { ImportJob, Manuscript } from './manuscript';

const SAMPLE_COUNT = 7;
/** The detector reads no further than this. */
const SAMPLE_CHARS = 350;
const SHORTEST_SAMPLE_CHARS = 40;
const DEFAULT_LANGUAGE = 'en';

// The detector has never seen these and would name a neighbour, so the file is believed.
const UNKNOWN_TO_DETECTOR = new Set('af as bs cy eo ga gl id kk la mk ne sw tt'.split(' '));

/** The language that most of the book is in, by a vote of passages spread evenly through it. */
export async function detectLanguage(manuscript: Manuscript, job: ImportJob): Promise<string> {
  // Its tables take a megabyte, so they stay off the start-up path.
  const { eld } = await import('eld/extrasmall');
  await job.breathe();

  const votes = new Map<string, number>();
  for (const sample of samplesOf(manuscript)) {
    const guess = eld.detect(sample);
    if (guess.isReliable()) votes.set(guess.language, (votes.get(guess.language) ?? 0) + 1);
    await job.breathe();
  }
  const [winner] = [...votes].sort((a, b) => b[1] - a[1]);
  const detected = winner?.[0];
  const claimed = /^[a-z]{2}(?![a-z])/.exec(manuscript.claimedLanguage?.toLowerCase() ?? '')?.[0];

  const isPlainlyEnglish = detected === 'en' && votes.size === 1;
  if (claimed && UNKNOWN_TO_DETECTOR.has(claimed) && !isPlainlyEnglish) return claimed;
  return detected ?? claimed ?? DEFAULT_LANGUAGE;
}

function samplesOf({ chapters }: Manuscript): string[] {
  const text = chapters
    .map(({ blocks }) => blocks.map((block) => (block.skipped ? '' : block.text)).join(' '))
    .join(' ');
  const stride = Math.max(SAMPLE_CHARS, Math.ceil(text.length / SAMPLE_COUNT));
  const samples: string[] = [];
  for (let start = (stride - SAMPLE_CHARS) / 2; start < text.length; start += stride) {
    samples.push(text.slice(start, start + SAMPLE_CHARS).trim());
  }
  return samples.filter((sample) => sample.length >= SHORTEST_SAMPLE_CHARS);
}
