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
