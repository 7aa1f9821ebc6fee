import { type Database, openDatabase } from '../db/database';
import { isAwaitingRefill, markForRefill, markIfEmpty } from '../db/refillMark';
import { CLIPS_FOLDER } from '../playback/cache/clipPaths';
import { closeRepair, offerRepair, type RepairStore } from '../stores/repair';
import type { Toasts } from '../stores/toast';
import type { Device } from '../types/device';
import type { Sql, SqlValue } from '../types/sqlite';
import { DamagedDatabaseError, DiskFullError, RESERVED_BYTES } from '../utils/errors';
import { hasForgottenBooks, refill } from './repair/refill';

/** A damaged page can go unread for months, so any query may be the one that finds it. */
function offeringRepair(sql: Sql, repair: RepairStore): Sql {
  function notice(error: unknown): never {
    if (error instanceof DamagedDatabaseError) offerRepair(repair);
    throw error;
  }
  return {
    exec: (script) => sql.exec(script).catch(notice),
    run: (statement, params) => sql.run(statement, params).catch(notice),
    all: <Row>(query: string, params?: SqlValue[]) => sql.all<Row>(query, params).catch(notice),
  };
}

async function openAndFill(device: Device, repair: RepairStore): Promise<Database> {
  try {
    const connection = offeringRepair(await device.openSqlite(), repair);
    await markIfEmpty(connection);
    const db = await openDatabase(connection);
    if (await hasForgottenBooks(db, device)) await markForRefill(db);
    if (await isAwaitingRefill(db)) {
      await refill(db, device, repair).finally(() => closeRepair(repair));
    }
    return db;
  } catch (error) {
    // With no room for the index of its log, SQLite says only "disk I/O error".
    throw (await device.files.freeBytes()) < RESERVED_BYTES ? new DiskFullError() : error;
  }
}

/** Opens, migrates and if need be refills the database. On a full disk, saved audio makes way. */
export async function startDatabase(
  device: Device,
  repair: RepairStore,
  toasts: Toasts,
): Promise<Database> {
  try {
    return await openAndFill(device, repair);
  } catch (error) {
    if (!(error instanceof DiskFullError)) throw error;
    await device.files.remove(CLIPS_FOLDER);
    toasts.show('Your phone was out of space, so saved audio was cleared.');
    return openAndFill(device, repair);
  }
}
