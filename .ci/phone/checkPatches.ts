import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from './tools';

const PATCHED_PACKAGES = ['expo-audio', 'onnxruntime-react-native'];

export function checkPatches(): void {
  for (const name of PATCHED_PACKAGES) {
    const manifest = readFileSync(join(PROJECT_ROOT, 'node_modules', name, 'package.json'), 'utf8');
    const patch = `patches/${name}+${JSON.parse(manifest).version}.patch`;
    // A patch can be taken back only if all of it is in place.
    execFileSync('git', ['apply', '--reverse', '--check', patch], { cwd: PROJECT_ROOT });
  }
}
