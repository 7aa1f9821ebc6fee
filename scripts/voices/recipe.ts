import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { digest, digestOfCode } from './digest';
import { PROJECT_ROOT } from './folders';
import type { Recipe } from './manifest';
import type { VoiceSource } from './sources/source';
import { packPath } from './voiceFiles';

// Read once, with the code itself, so that an edit during a long build is noticed by the next.
const GRAPH_CODE = digestOfCode(join(__dirname, 'graph'));
const BUILDER_CODE = digestOfCode(__dirname);
const CONFIG_FORMAT = readFileSync(join(PROJECT_ROOT, 'src/speech/voiceConfig.ts'));

/** A built voice whose recipe differs from this one is out of date. */
export function recipeOf({ model, pack }: VoiceSource): Recipe {
  return {
    model: digest('md5', GRAPH_CODE, JSON.stringify(model)),
    voice: digest('md5', BUILDER_CODE, CONFIG_FORMAT, readFileSync(packPath(pack))),
  };
}
