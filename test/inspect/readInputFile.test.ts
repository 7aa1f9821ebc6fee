import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readInputFile } from '../../dev/inspect/readInputFile';
import { scratchFolder } from '../support/scratch';

function read(content) {
  const path = join(scratchFolder(), 'input.json');
  writeFileSync(path, content);
  return readInputFile(path, (json) => z.object({ text: z.string() }).parse(JSON.parse(json)));
}

test('a file with a byte order mark reads like one without', async () => {
  expect(await read('\uFEFF{"text": "café"}')).toEqual({ text: 'café' });
});

test.each([
  ['is not JSON', 'café', /input\.json.*not valid JSON/s],
  ['is not UTF-8', Buffer.from('{"text": "café"}', 'latin1'), /input\.json.*utf-8/s],
  ['lacks a field', '{}', /input\.json.*at text/s],
])('a file that %s is refused, with its name and the fault', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});
