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
  const { VOICES_DIR, MODELS_DIR, HF_ENDPOINT } = process.env;
  return {
    voicesDir: resolve(VOICES_DIR || join(PROJECT_ROOT, '.data/voices')),
    modelsDir: MODELS_DIR,
    cacheDir: join(PROJECT_ROOT, '.data/models'),
    hubUrl: HF_ENDPOINT || 'https://huggingface.co',
  };
}
