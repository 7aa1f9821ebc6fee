import type { BookFormat } from '../types/book';
import { ImportError } from './importError';

export const MEBIBYTE = 1024 * 1024;

/** The larger reading of "200 MB", so that a refused file is over that however it is counted. */
const MAX_FILE_BYTES = 200 * MEBIBYTE;

/** A PDF's header may come anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1024;

// A careless web server sends a blank line or a byte order mark first. That is a damaged EPUB.
const ZIP = /^(\xEF\xBB\xBF)?\s*PK\x03\x04/;

const OTHER_KINDS: [signature: RegExp, kind: string][] = [
  [/^[^]{60}BOOKMOBI|^CONT\x02|^\xEADRMION/, 'a Kindle book'],
  [/^(\xFF\xD8\xFF|\x89PNG|GIF8)/, 'a picture'],
  [/^(\xD0\xCF\x11\xE0|\{\\rtf)/, 'a word processor document'],
  [/<!doctype html|<html/i, 'a web page'],
  [/<fulfillmentToken/, 'an Adobe download ticket (ACSM)'],
];

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new ImportError('too-large', 'This file is over 200 MB, too large to import');
  }
}

/** Judged by the first bytes, because names and media types are often wrong. */
export function formatOf(firstBytes: Uint8Array): BookFormat {
  const start = String.fromCharCode(...firstBytes);
  if (ZIP.test(start)) return 'epub';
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
