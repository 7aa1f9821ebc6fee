import { Mutex } from 'async-mutex';
import type { ReportError } from '../types/system';
import { problemFrom } from './problems';
import type { Transport } from './transport';

/** Commands take turns, so two quick skips add up. None may wait for a render. */
export interface Turns {
  /** Rejects if the command does. */
  take(command: () => Promise<void>): Promise<void>;
  /** A failure pauses the book and says why. */
  takeOrPause(command: () => Promise<void>): Promise<void>;
}

export function createTurns(transport: Transport, reportError: ReportError): Turns {
  const mutex = new Mutex();
  return {
    take: (command) => mutex.runExclusive(command),
    takeOrPause: (command) =>
      mutex
        .runExclusive(command)
        .catch((error) => transport.pause(problemFrom(error, reportError))),
  };
}
