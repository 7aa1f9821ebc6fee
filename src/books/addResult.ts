import type { Book } from '../types/book';
import type { ReportError } from '../types/system';
import { CancelledError, DiskFullError } from '../utils/errors';
import { ImportError, type ImportRefusal } from './importError';

export type AddResult =
  | { kind: 'added'; book: Book }
  | { kind: 'alreadyThere'; book: Book }
  | { kind: 'libraryFull' }
  | { kind: 'cancelled' }
  | { kind: 'refused'; reason: ImportRefusal | 'disk-full'; message: string };

const SQLITE_FULL_MESSAGE = 'database or disk is full';

function isDiskFull(error: unknown): boolean {
  return error instanceof DiskFullError || String(error).includes(SQLITE_FULL_MESSAGE);
}

export function resultOfFailure(error: unknown, reportError: ReportError): AddResult {
  if (error instanceof CancelledError) return { kind: 'cancelled' };
  if (error instanceof ImportError) {
    return { kind: 'refused', reason: error.outcome, message: error.message };
  }
  if (isDiskFull(error)) {
    const message = 'There is no room left on this phone. Free some space and try again.';
    return { kind: 'refused', reason: 'disk-full', message };
  }
  reportError(error);
  const message = 'Something went wrong while reading this file. Try importing it again.';
  return { kind: 'refused', reason: 'unreadable', message };
}
