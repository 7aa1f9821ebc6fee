import type { BuildStep } from './hub';

let lastLine = '';

/** Prints each step once, and each tenth of a download, to standard error. */
export function printProgress(voiceId: string, { message, fraction }: BuildStep): void {
  const percent = fraction === undefined ? '' : ` ${Math.floor(fraction * 10) * 10}%`;
  const line = `${voiceId}: ${message}${percent}`;
  if (line !== lastLine) console.error(line);
  lastLine = line;
}
