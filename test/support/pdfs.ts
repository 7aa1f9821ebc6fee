import { degrees, PDFDocument, PDFHexString, PDFName, StandardFonts } from 'pdf-lib';

const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
const MARGIN = 72;
const LEADING = 15;

/**
 * The bytes of a PDF. A page is a list of lines, set from the top down; a line is a string or
 * `{ text, x, y, size }`, with `y` from the top. `outline` is a list of `{ title, pageIndex, y }`.
 */
export async function buildPdf({ title, author, pages, outline = [], rotation = 0 }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  if (title) pdf.setTitle(title);
  if (author) pdf.setAuthor(author);

  for (const lines of pages) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    page.setRotation(degrees(rotation));
    lines.forEach((line, index) => {
      const usual = { x: MARGIN, y: MARGIN + index * LEADING, size: 12 };
      const { text, x, y, size } = {
        ...usual,
        ...(typeof line === 'string' ? { text: line } : line),
      };
      page.drawText(text, { x, y: PAGE_HEIGHT - y, size, font });
    });
  }
  if (outline.length > 0) addOutline(pdf, outline);
  return pdf.save();
}

function addOutline(pdf, entries) {
  const { context } = pdf;
  const root = context.nextRef();
  const references = entries.map(() => context.nextRef());
  entries.forEach(({ title, pageIndex, y = 0 }, index) => {
    const entry = {
      Title: PDFHexString.fromText(title),
      Parent: root,
      Next: references[index + 1],
      Dest: [pdf.getPage(pageIndex).ref, 'XYZ', null, PAGE_HEIGHT - y, null],
    };
    context.assign(references[index], context.obj(entry));
  });
  context.assign(root, context.obj({ First: references[0], Last: references.at(-1) }));
  pdf.catalog.set(PDFName.of('Outlines'), root);
}

/** One line of character codes in a font that pdf-lib cannot encode by itself. */
async function pdfOfCodes(title, font, codes) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const { node } = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  pdf.setTitle(title);
  node.setFontDictionary(
    PDFName.of('F1'),
    context.register(context.obj({ Type: 'Font', ...font })),
  );
  node.addContentStream(
    context.register(context.stream(`BT /F1 12 Tf 72 720 Td <${codes.toString('hex')}> Tj ET`)),
  );
  return pdf.save();
}

/** "The Last Ferry", which prints "The ﬁnal ferry left at dusk." with ﬁ as one glyph. */
export function ligaturePdf() {
  const font = {
    Subtype: 'Type1',
    BaseFont: 'Times-Roman',
    Encoding: { BaseEncoding: 'WinAnsiEncoding', Differences: [1, 'fi'] },
  };
  return pdfOfCodes('The Last Ferry', font, Buffer.from('The \x01nal ferry left at dusk.'));
}

/** Its font is neither embedded nor mapped to Unicode, so only pdf.js's CMaps can read it. */
export function japanesePdf(text, { vertical = false } = {}) {
  const name = 'HeiseiMin-W3';
  const ascii = (word) => PDFHexString.of(Buffer.from(word).toString('hex'));
  const font = {
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: vertical ? 'UniJIS-UCS2-V' : 'UniJIS-UCS2-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: name,
        CIDSystemInfo: { Registry: ascii('Adobe'), Ordering: ascii('Japan1'), Supplement: 2 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: name, Flags: 6 },
      },
    ],
  };
  return pdfOfCodes('渡し舟', font, Buffer.from(text, 'utf16le').swap16());
}
