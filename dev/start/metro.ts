import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { setTimeout as wait } from 'node:timers/promises';
import { PROJECT_ROOT } from '../../scripts/voices/folders';

const POLL_MS = 250;

export function startMetro(
  args: string[],
  { stdio, env }: { stdio: StdioOptions; env: Record<string, string> },
): ChildProcess {
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    cwd: PROJECT_ROOT,
    stdio,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...env,
    },
  });
  process.once('exit', () => metro.kill());
  return metro;
}

export async function untilMetroAnswers(metro: ChildProcess, url: string): Promise<void> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const status = await fetch(`${url}/status`).catch(() => null);
    if (status?.ok) return;
    await wait(POLL_MS);
  }
  throw new Error('Metro stopped before it could serve the app.');
}
