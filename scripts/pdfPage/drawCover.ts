import type { PDFDocumentProxy } from 'pdfjs-dist';

const LONGER_SIDE_PIXELS = 600;
const JPEG_QUALITY = 0.8;

// pdf.js has a factory for the browser and one for Node, and types neither.
interface CanvasFactory {
  create(width: number, height: number): { canvas: HTMLCanvasElement };
}

/** The first page as a JPEG, in base64. */
export async function drawCover(pdf: PDFDocumentProxy): Promise<string> {
  const page = await pdf.getPage(1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: LONGER_SIDE_PIXELS / Math.max(width, height) });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  // Drawing for the screen waits on animation frames, which a hidden view may never get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
}
