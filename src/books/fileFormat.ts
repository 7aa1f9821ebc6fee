import type { BookFormat } from '../types/book';
import { ImportError } from './importError';

const MAX_FILE_MB = 200;
export const BYTES_PER_MB = 1024 * 1024;

/** A PDF's header may come anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1024;

const OTHER_KINDS: [signature: RegExp, kind: string][] = [
  [/^[^]{60}BOOKMOBI|^CONT\x02|^\xEADRMION/, 'a Kindle book'],
  [/^(\xFF\xD8\xFF|\x89PNG|GIF8)/, 'a picture'],
  [/^(\xD0\xCF\x11\xE0|\{\\rtf)/, 'a word processor document'],
  [/<!doctype html|<html/i, 'a web page'],
  [/<fulfillmentToken/, 'an Adobe download ticket (ACSM)'],
];

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * BYTES_PER_MB) {
    throw new ImportError('too-large', `This file is over ${MAX_FILE_MB} MB, too large to import`);
  }
}

/** Judged by the first bytes, because names and media types are often wrong. */
export function formatOf(firstBytes: Uint8Array): BookFormat {
  const start = String.fromCharCode(...firstBytes);
  if (start.startsWith('PK\x03\x04')) return 'epub';
  if (start.includes('%PDF-')) return 'pdf';
  if (start === '') throw new ImportError('unreadable', 'This file is empty');

  const kind = OTHER_KINDS.find(([signature]) => signature.test(start))?.[1];
  throw new ImportError(
    'unreadable',
    kind
      ? `This file is ${kind}, not an EPUB or a PDF`
      : 'This file is not an EPUB or a PDF, whatever its name says',
  );
}
