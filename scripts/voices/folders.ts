import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

export interface Folders {
  /** Where `manifest.json` and `files/` are written. */
  voicesDir: string;
  /** Models that the user already has, as `<owner>/<repository>/<path>`. */
  modelsDir: string | undefined;
  /** Downloaded models, laid out in the same way. */
  cacheDir: string;
  hubUrl: string;
}

export function defaultFolders(): Folders {
  return {
    voicesDir: resolve(process.env.VOICES_DIR || join(PROJECT_ROOT, '.data/voices')),
    modelsDir: process.env.MODELS_DIR,
    cacheDir: join(PROJECT_ROOT, '.data/models'),
    hubUrl: process.env.HF_ENDPOINT || 'https://huggingface.co',
  };
}
