import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Calls `run` in the file of `folder` that the first argument names, with the other arguments. */
export async function runNamedCommand<Result>(folder: string, argv: string[]): Promise<Result> {
  const [name, ...args] = argv;
  const names = readdirSync(folder).map((file) => basename(file, '.ts'));
  if (!names.includes(name)) throw new Error(`The command must be one of: ${names.join(', ')}`);

  const command: { run(args: string[]): Promise<Result> } = await import(
    pathToFileURL(join(folder, `${name}.ts`)).href
  );
  return command.run(args);
}

export function exitWithMessage(error: Error): void {
  console.error(error.message);
  process.exit(1);
}
