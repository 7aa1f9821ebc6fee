import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function digest(algorithm: string, ...contents: (Uint8Array | string)[]): string {
  const hash = createHash(algorithm);
  for (const content of contents) hash.update(content);
  return hash.digest('hex');
}

/** Changes whenever a TypeScript file under the folder does. */
export function digestOfCode(folder: string): string {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const sources = names.filter((name) => name.endsWith('.ts')).sort();
  return digest('md5', ...sources.map((name) => readFileSync(join(folder, name))));
}
