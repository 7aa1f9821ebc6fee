import { RefusedError } from '../utils/errors';

/** No usable answer came: the phone is offline, the server is down or the line broke. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached', { cause });
  }
}

export class TimedOutError extends Error {
  constructor() {
    super('The server took too long to answer');
  }
}

/** Whether this is one of the ways in which any call to the backend may fail. */
export function isBackendFailure(error: unknown): boolean {
  return [UnreachableError, TimedOutError, RefusedError].some((kind) => error instanceof kind);
}
