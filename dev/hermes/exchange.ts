/** Starts the line that carries the result. Hermes exits with 0 on a rejection, so it is demanded. */
export const RESULT_PREFIX = 'RESULT ';

/** How a `Uint8Array` travels in JSON: a character for each byte. */
export interface PackedBytes {
  latin1Bytes: string;
}

declare function print(text: string): void;

function unpackBytes(_key: string, value: Partial<PackedBytes> | null): unknown {
  const text = value?.latin1Bytes;
  if (text === undefined) return value;
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** The side of `runOnHermes` that runs inside the VM. */
export async function answer(main: (input: unknown) => unknown, inputJson: string): Promise<void> {
  try {
    print(RESULT_PREFIX + JSON.stringify(await main(JSON.parse(inputJson, unpackBytes))));
  } catch (error) {
    print(error instanceof Error ? String(error.stack) : String(error));
  }
}
