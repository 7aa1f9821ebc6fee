import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';

/** Writes a file so that a reader, or a second writer, never meets half of it. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  await fs.mkdir(dirname(path), { recursive: true });
  try {
    await fs.writeFile(draft, content);
    await fs.rename(draft, path);
  } finally {
    await fs.rm(draft, { force: true });
  }
}
