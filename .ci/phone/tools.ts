import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');
export const SCRATCH_FOLDER = join(PROJECT_ROOT, '.data/phone-check');
export const PLATFORMS = ['ios', 'android'] as const;

interface ToolOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs one of the project's own tools, and returns what it printed. */
export function runTool(name: string, args: string[], options: ToolOptions = {}): string {
  return execFileSync(join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: options.cwd ?? PROJECT_ROOT,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
