import { DiskFullError } from '../utils/errors';

// Android's ENOSPC, Foundation's "not enough space" and SQLite's SQLITE_FULL. None has a code.
const NO_ROOM = /ENOSPC|No space left|enough space|out of space|disk is full/i;

/** `isNearlyFull` settles the failures whose message gives no cause, or is not in English. */
export async function noticingFullDisk<Result>(
  work: () => Result | Promise<Result>,
  isNearlyFull?: () => boolean,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw NO_ROOM.test(String(error)) || isNearlyFull?.() ? new DiskFullError() : error;
  }
}
