export type ImportRefusal = 'no-text' | 'protected' | 'too-large' | 'unreadable';

export const PROTECTED_MESSAGE = "This file is protected and can't be read";

/** A file that cannot become a book. Its message is for the listener and names the cause. */
export class ImportError extends Error {
  readonly outcome: ImportRefusal;

  constructor(outcome: ImportRefusal, message: string) {
    super(message);
    this.outcome = outcome;
  }
}
