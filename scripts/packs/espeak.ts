import { execFileSync } from 'node:child_process';
import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LINES_PER_RUN = 2_000;
// eSpeak renders audio even when quiet, and fast speech is less of it.
const WORDS_PER_MINUTE = '449';
const LANGUAGE_SWITCH = /\([^)]*\)/g;

/** Gives eSpeak's phonemes for each line. A line is one word or one clause. */
export type Transcribe = (lines: string[]) => string[];

function runEspeak(args: string[], input = ''): string {
  return execFileSync('espeak-ng', args, { input, encoding: 'utf8', stdio: 'pipe' });
}

function transcribeBatch(voice: string, lines: string[]): string[] {
  const args = ['-q', '--ipa', '--tie', '-z', '-s', WORDS_PER_MINUTE, '-v', voice];
  const printed = runEspeak(args, `${lines.join('\n')}\n`).replace(LANGUAGE_SWITCH, '');
  const answers = lines.length === 1 ? [printed] : printed.split('\n').slice(0, -1);
  if (answers.length === lines.length) {
    return answers.map((answer) => answer.replace(/\s+/g, ' ').trim());
  }
  // eSpeak broke some line in two, and only halving the batch tells which.
  const half = Math.ceil(lines.length / 2);
  return [lines.slice(0, half), lines.slice(half)].flatMap((part) => transcribeBatch(voice, part));
}

/** eSpeak 1.51 has no IPA for German "ur" and prints "??", which a voice would take for a question. */
function repair(phonemes: string): string {
  return phonemes.replace(/\?\u0361?\?/g, 'ʊ͡ɐ').replace(/\u0361?[\d?]/g, '');
}

export function createTranscriber(voice: string, cacheFolder: string): Transcribe {
  const version = /\d[\d.]+/.exec(runEspeak(['--version']))?.[0];
  const cacheFile = join(cacheFolder, `espeak-${version}-${voice}.tsv`);
  mkdirSync(cacheFolder, { recursive: true });
  const rows = existsSync(cacheFile) ? readFileSync(cacheFile, 'utf8').split('\n') : [];
  const known = new Map(rows.map((row) => row.split('\t') as [string, string]));

  return (lines) => {
    const missing = [...new Set(lines)].filter((line) => !known.has(line));
    for (let start = 0; start < missing.length; start += LINES_PER_RUN) {
      const batch = missing.slice(start, start + LINES_PER_RUN);
      transcribeBatch(voice, batch).forEach((answer, index) => known.set(batch[index], answer));
      appendFileSync(cacheFile, batch.map((line) => `${line}\t${known.get(line)}\n`).join(''));
    }
    return lines.map((line) => repair(known.get(line) ?? ''));
  };
}
