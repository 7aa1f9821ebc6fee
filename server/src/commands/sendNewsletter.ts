import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { newsletterFrom } from '../mail/letters';
import { queueNewsletter } from '../mail/mailings';
import { runCommand } from './runCommand';

void runCommand(async (db) => {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Name a text file: npm run newsletter -w server -- letter.txt');

  // npm runs a workspace's script in that workspace, and says in INIT_CWD where it was typed.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const letter = newsletterFrom(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const count = await queueNewsletter(db, letter);
  return `Queued "${letter.subject}" for the running server to send. New recipients: ${count}.`;
});
