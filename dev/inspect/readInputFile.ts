import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Reads a UTF-8 file that a command was given. A failure names the file and the fault. */
export async function readInputFile<Content>(
  path: string,
  parse: (text: string) => Content,
): Promise<Content> {
  try {
    return parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (cause) {
    const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`Could not read ${path}:\n${fault}`, { cause });
  }
}
