import type { PDFDocumentProxy, PermissionFlag } from 'pdfjs-dist';

import type { OutlineEntry, PdfFacts } from '../../src/types/pdf';

type OutlineNode = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

export async function readFacts(
  pdf: PDFDocumentProxy,
  flags: typeof PermissionFlag,
): Promise<PdfFacts> {
  const { info, metadata } = await pdf.getMetadata();
  const { Title, Author, Language } = info as Record<string, unknown>;
  const permissions = await pdf.getPermissions();
  return {
    pageCount: pdf.numPages,
    title: textOf(Title) ?? textOf(metadata?.get('dc:title')),
    author: textOf(Author) ?? textOf(metadata?.get('dc:creator')),
    language: textOf(Language),
    allowsCopying: permissions?.includes(flags.COPY) ?? true,
    allowsAccessibility: permissions?.includes(flags.COPY_FOR_ACCESSIBILITY) ?? true,
    outline: await readOutline(pdf, (await pdf.getOutline()) ?? []),
  };
}

function textOf(value: unknown): string | null {
  const text = Array.isArray(value) ? value.join(', ') : value;
  return typeof text === 'string' && text.trim() !== '' ? text : null;
}

function readOutline(pdf: PDFDocumentProxy, nodes: OutlineNode[]): Promise<OutlineEntry[]> {
  return Promise.all(
    nodes.map(async (node) => ({
      title: node.title,
      // pdf.js rejects a link to a page that has been cut from the file.
      target: await findTarget(pdf, node).catch(() => null),
      children: await readOutline(pdf, node.items),
    })),
  );
}

async function findTarget(
  pdf: PDFDocumentProxy,
  { dest }: OutlineNode,
): Promise<OutlineEntry['target']> {
  const destination = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  if (!destination) return null;

  const [reference, fit, ...numbers] = destination;
  const pageIndex = typeof reference === 'number' ? reference : await pdf.getPageIndex(reference);
  const viewport = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
  const [left = null, top = null] = leftAndTop(fit.name, numbers);
  const [x, y] = viewport.convertToViewportPoint(left ?? 0, top ?? 0);
  const [givenX, givenY] = viewport.rotation % 180 === 0 ? [left, top] : [top, left];
  return { pageIndex, x: givenX === null ? null : x, y: givenY === null ? null : y };
}

// ISO 32000-1, table 151.
function leftAndTop(fit: string, numbers: (number | null)[]): (number | null)[] {
  switch (fit) {
    case 'XYZ':
      return [numbers[0], numbers[1]];
    case 'FitH':
    case 'FitBH':
      return [null, numbers[0]];
    case 'FitR':
      return [numbers[0], numbers[3]];
    default:
      return [null, null];
  }
}
