import { PdfHostStoppedError, type OpenPdf, type PdfHost } from '../../types/pdf';
import { ImportError, PROTECTED_MESSAGE } from '../importError';
import type { Block, ImportJob, Manuscript } from '../manuscript';

const NO_TEXT_MESSAGE = 'This PDF has no readable text';
const DAMAGED_MESSAGE = 'This PDF is damaged or incomplete. Try downloading it again.';
const STOPPED_MESSAGE =
  'Reading this PDF stopped partway, probably for lack of memory. Close other apps and try again.';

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
  const blocks: Block[] = [];
  for (let pageIndex = 0; pageIndex < facts.pageCount; pageIndex += 1) {
    const page = await pdf.page(pageIndex);
    if (!page) throw new ImportError('unreadable', DAMAGED_MESSAGE);
    const text = page.runs.map((run) => run.text.trim()).join(' ');
    if (text !== '') blocks.push({ kind: 'paragraph', text, skipped: false });
    job.report((pageIndex + 1) / facts.pageCount);
    await job.breathe();
  }
  if (blocks.length === 0) throw new ImportError('no-text', NO_TEXT_MESSAGE);
  const cover = await pdf.cover();
  return {
    title: facts.title,
    author: facts.author,
    claimedLanguage: facts.language,
    cover: cover && { bytes: cover, extension: 'jpg' },
    chapters: [{ title: `Pages 1–${facts.pageCount}`, blocks }],
  };
}
