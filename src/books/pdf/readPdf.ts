import { PdfHostStoppedError, type OpenPdf, type PdfHost } from '../../types/pdf';
import { hasWords } from '../../utils/words';
import { skipGutenbergWrapper } from '../gutenbergWrapper';
import { ImportError, PROTECTED_MESSAGE } from '../importError';
import type { ImportJob, Manuscript } from '../manuscript';
import { layOut } from './layOut';
import { believableAuthor, believableTitle } from './metadata';
import { damagedSheet, toSheet, type Sheet } from './sheet';
import { lettersOf } from './wording';

const NO_TEXT_MESSAGE = 'This PDF has no readable text';
const DAMAGED_MESSAGE = 'This PDF is damaged or incomplete. Try downloading it again.';
const STOPPED_MESSAGE =
  'Reading this PDF stopped partway, probably for lack of memory. Close other apps and try again.';

const READING_SHARE = 0.9;
// A scan without a text layer may still open with a typed notice from its library.
const LEAST_LEGIBLE_SHARE = 0.03;
// Up to this, the book is worth hearing, and the narrator says which pages are missing.
const MOST_DAMAGED_SHARE = 0.1;
const SAMPLE_LINES = 10;

/** Rejects with `ImportError` when the file cannot become a book. */
export async function readPdf(pdfHost: PdfHost, uri: string, job: ImportJob): Promise<Manuscript> {
  try {
    const pdf = await pdfHost.open(uri);
    if (pdf === 'needs-password') throw new ImportError('protected', PROTECTED_MESSAGE);
    if (pdf === 'damaged') throw new ImportError('unreadable', DAMAGED_MESSAGE);
    return await readOpenPdf(pdf, job).finally(() => pdf.close());
  } catch (error) {
    if (error instanceof PdfHostStoppedError) throw new ImportError('unreadable', STOPPED_MESSAGE);
    throw error;
  }
}

async function readOpenPdf(pdf: OpenPdf, job: ImportJob): Promise<Manuscript> {
  const { facts } = pdf;
  if (!facts.allowsCopying && !facts.allowsAccessibility) {
    throw new ImportError('protected', PROTECTED_MESSAGE);
  }
  const sheets = await readSheets(pdf, job);
  const chapters = await layOut(sheets, facts.outline, job);
  skipGutenbergWrapper(chapters.flatMap((chapter) => chapter.blocks));
  const isNarrated = chapters.some(({ blocks }) =>
    blocks.some((block) => !block.skipped && hasWords(block.text)),
  );
  if (!isNarrated) throw new ImportError('no-text', NO_TEXT_MESSAGE);

  const cover = await drawCover(pdf);
  job.report(1);
  return {
    title: believableTitle(facts.title),
    author: believableAuthor(facts.author),
    claimedLanguage: facts.language,
    cover: cover && { bytes: cover, extension: 'jpg' },
    chapters,
  };
}

async function readSheets(pdf: OpenPdf, job: ImportJob): Promise<Sheet[]> {
  const { pageCount } = pdf.facts;
  const sheets: Sheet[] = [];
  let legiblePages = 0;
  let damagedPages = 0;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = await pdf.page(pageIndex);
    if (!page) damagedPages += 1;
    if (damagedPages > MOST_DAMAGED_SHARE * pageCount) {
      throw new ImportError('unreadable', DAMAGED_MESSAGE);
    }
    const sheet = page ? toSheet(page, pageIndex) : damagedSheet(pageIndex);
    sheets.push(sheet);
    if (isLegible(sheet)) legiblePages += 1;
    job.report((READING_SHARE * sheets.length) / pageCount);
    await job.breathe();
  }
  if (legiblePages < LEAST_LEGIBLE_SHARE * pageCount) {
    throw new ImportError('no-text', NO_TEXT_MESSAGE);
  }
  return sheets;
}

/** A font that does not say which letters it draws comes out as a litter of signs. */
function isLegible({ lines }: Sheet): boolean {
  const sample = lines
    .slice(0, SAMPLE_LINES)
    .map((line) => line.text)
    .join('');
  return lettersOf(sample).length > sample.length / 3;
}

// A huge scan can exhaust the host's memory. By now the text is safe, and worth more than a cover.
async function drawCover(pdf: OpenPdf): Promise<Uint8Array | null> {
  try {
    return await pdf.cover();
  } catch (error) {
    if (error instanceof PdfHostStoppedError) return null;
    throw error;
  }
}
