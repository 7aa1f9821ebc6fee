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

export function resultOfFailure(error: unknown, reportError: ReportError): AddResult {
  if (error instanceof CancelledError) return { kind: 'cancelled' };
  if (error instanceof ImportError) {
    return { kind: 'refused', reason: error.outcome, message: error.message };
  }
  if (error instanceof DiskFullError) {
    const message = 'There is no room left on this phone. Free some space and try again.';
    return { kind: 'refused', reason: 'disk-full', message };
  }
  reportError(error);
  const message = 'Something went wrong while reading this file. Try importing it again.';
  return { kind: 'refused', reason: 'unreadable', message };
}
