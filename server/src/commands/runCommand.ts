import { createPool, databaseOn, migrate, type Database } from '../db/database';
import { exitWithReason } from '../exitWithReason';
import { databaseSettings, readSettings } from '../settings';

/** Runs an operator's command on the migrated database, and prints its result or its failure. */
export async function runCommand(command: (db: Database) => Promise<string>): Promise<void> {
  try {
    const { DATABASE_URL } = readSettings(databaseSettings, process.env);
    const pool = createPool(DATABASE_URL, (error) => console.warn(error.message));
    await migrate(pool);
    console.log(await command(databaseOn(pool)));
    await pool.end();
  } catch (error) {
    exitWithReason(error);
  }
}
