import { DiskFullError } from '../utils/errors';

interface Deletion {
  rows(): Promise<void>;
  files(): Promise<void>;
}

/**
 * Rows go first, so that a crash leaves only files, which the next launch sweeps. But SQLite needs
 * room even to delete, so on a full disk the files make way.
 */
export async function deleteWithFiles(deletion: Deletion): Promise<void> {
  try {
    await deletion.rows();
  } catch (error) {
    if (!(error instanceof DiskFullError)) throw error;
    await deletion.files();
    return deletion.rows();
  }
  await deletion.files();
}
