/** A file system refuses to write a little before it reports no room at all. */
export const RESERVED_BYTES = 50_000_000;

export class DiskFullError extends Error {
  constructor() {
    super('There is no room left on this phone');
  }
}

export class DamagedDatabaseError extends Error {
  constructor() {
    super("The database's file is damaged");
  }
}

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
  }
}

/** The backend answered, with an error status. */
export class RefusedError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server answered ${status}`);
    this.status = status;
  }
}

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancelledError();
}
