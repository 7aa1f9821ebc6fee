import type { PageViewport, PDFDocumentProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

import type { PdfPage, TextRun } from '../../src/types/pdf';

export async function readPage(pdf: PDFDocumentProxy, pageIndex: number): Promise<PdfPage> {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: 1 });
  const styles: TextContent['styles'] = {};
  const runs: TextRun[] = [];

  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    Object.assign(styles, chunk.value.styles);
    for (const item of chunk.value.items) {
      if (!('str' in item)) continue;
      if (item.str.trim() !== '') {
        runs.push(toRun(item, styles[item.fontName].vertical, viewport));
      } else if (item.str !== '' && runs.length > 0) {
        runs[runs.length - 1].text += ' ';
      }
    }
  }
  page.cleanup();
  return { width: viewport.width, height: viewport.height, runs };
}

function toRun(item: TextItem, vertical: boolean, viewport: PageViewport): TextRun {
  const [alongX, alongY, , , originX, originY] = item.transform;
  const [x, y] = viewport.convertToViewportPoint(originX, originY);
  const anticlockwise = Math.round((Math.atan2(alongY, alongX) * 180) / Math.PI);
  return {
    text: item.str,
    x: toTenths(x),
    y: toTenths(y),
    width: toTenths(Math.abs(vertical ? item.height : item.width) * viewport.userUnit),
    size: toTenths(Math.abs(vertical ? item.width : item.height) * viewport.userUnit),
    font: item.fontName,
    angle: (360 + viewport.rotation - anticlockwise + (vertical ? 90 : 0)) % 360,
  };
}

function toTenths(points: number): number {
  return Math.round(points * 10) / 10;
}
