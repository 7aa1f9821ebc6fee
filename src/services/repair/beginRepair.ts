import type { Device } from '../../types/device';
import { saveSpareCopy } from './spareCopy';

/** Copies what can still be read, and starts the app again on an empty database, which it refills. */
export async function beginRepair(device: Device): Promise<void> {
  try {
    await saveSpareCopy(await device.openSqlite(), device);
  } catch (error) {
    device.reportError(error);
  }
  await device.eraseSqlite();
  await device.restartApp();
}
