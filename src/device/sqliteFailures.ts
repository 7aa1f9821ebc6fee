import { DamagedDatabaseError } from '../utils/errors';
import { noticingFullDisk } from './diskFull';

// SQLITE_CORRUPT, in a page and in the schema, and SQLITE_NOTADB.
const DAMAGED = /disk image is malformed|malformed database schema|file is not a database/;

/** Gives a type to the failures that `Sql` promises to name. */
export async function namingSqliteFailure<Result>(
  work: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await noticingFullDisk(work);
  } catch (error) {
    throw DAMAGED.test(String(error)) ? new DamagedDatabaseError() : error;
  }
}
