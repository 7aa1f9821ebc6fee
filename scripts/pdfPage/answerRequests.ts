import type * as PdfJs from 'pdfjs-dist';
import type { DocumentInitParameters } from 'pdfjs-dist/types/src/display/api';

import type { PdfAnswers, PdfReply, PdfRequest } from '../../src/device/pdf/messages';
import { drawCover } from './drawCover';
import { readFacts } from './readFacts';
import { readPage } from './readPage';

/**
 * The pdf.js end of the conversation, in the WebView and under Node alike. Says that it is ready,
 * and returns what takes each request. `resources` tells pdf.js where its CMaps and fonts are.
 */
export function answerRequests(
  pdfjs: typeof PdfJs,
  resources: DocumentInitParameters,
  send: (message: string) => void,
): (message: string) => void {
  let pdf: PdfJs.PDFDocumentProxy;

  async function open(url: string): Promise<PdfAnswers['open']> {
    try {
      pdf = await pdfjs.getDocument({
        ...resources,
        url,
        isEvalSupported: false,
        disableRange: true,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      }).promise;
    } catch (error) {
      if (nameOf(error) === 'PasswordException') return 'needs-password';
      if (isDamage(error)) return 'damaged';
      throw error;
    }
    return readFacts(pdf, pdfjs.PermissionFlag);
  }

  function answer(request: PdfRequest): Promise<PdfAnswers[keyof PdfAnswers]> {
    switch (request.ask) {
      case 'open':
        return open(request.uri);
      case 'page':
        return readPage(pdf, request.pageIndex).catch(nullIfDamaged);
      case 'cover':
        return drawCover(pdf).catch(nullIfDamaged);
    }
  }

  const reply = (body: PdfReply): void => send(JSON.stringify(body));
  reply({ answer: 'ready' });
  return (message) => {
    answer(JSON.parse(message)).then(
      (result) => reply({ answer: result }),
      (error: unknown) => reply({ error: String(error) }),
    );
  };
}

function nameOf(error: unknown): string {
  return error instanceof Error ? error.name : '';
}

// pdf.js wraps whatever its parser trips over in an UnknownErrorException.
function isDamage(error: unknown): boolean {
  return ['InvalidPDFException', 'UnknownErrorException'].includes(nameOf(error));
}

function nullIfDamaged(error: unknown): null {
  if (isDamage(error)) return null;
  throw error;
}
