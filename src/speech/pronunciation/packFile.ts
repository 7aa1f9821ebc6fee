// A pack is a prefix of three 32-bit numbers, a JSON header in UTF-16, then binary sections.
// Each part starts at a multiple of four bytes, so views need no copy.
export const PACK_SIGNATURE = 0x314b4e49;
export const PREFIX = { signature: 0, checksum: 1, headerLength: 2 };
export const PREFIX_BYTES = 12;

const CHARACTERS_PER_CALL = 4_096;

export interface PackHeader<Description> {
  description: Description;
  sections: { name: string; bytes: number }[];
}

export type Sections = Record<string, Uint8Array>;

interface PackFile<Description> {
  description: Description;
  sections: Sections;
}

export function paddedLength(bytes: number): number {
  return Math.ceil(bytes / 4) * 4;
}

/** Covers all that follows the checksum's own place. */
export function checksumOf(numbers: Int32Array): number {
  const { length } = numbers;
  let sum = length;
  for (let index = PREFIX.checksum + 1; index < length; index++) sum = (sum + numbers[index]) | 0;
  return sum;
}

function readUtf16(codes: Uint16Array): string {
  let text = '';
  for (let start = 0; start < codes.length; start += CHARACTERS_PER_CALL) {
    const part = codes.subarray(start, start + CHARACTERS_PER_CALL);
    text += Reflect.apply(String.fromCharCode, null, part);
  }
  return text;
}

export function readPackFile<Description>(given: Uint8Array): PackFile<Description> {
  const bytes = given.byteOffset % 4 === 0 ? given : new Uint8Array(given);
  const numbers = new Int32Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / 4));
  if (
    numbers[PREFIX.signature] !== PACK_SIGNATURE ||
    numbers[PREFIX.checksum] !== checksumOf(numbers)
  ) {
    throw new Error('The pronunciation pack is damaged');
  }

  const codes = new Uint16Array(
    bytes.buffer,
    bytes.byteOffset + PREFIX_BYTES,
    numbers[PREFIX.headerLength],
  );
  const header: PackHeader<Description> = JSON.parse(readUtf16(codes));
  const sections: Sections = {};
  let start = PREFIX_BYTES + paddedLength(codes.byteLength);
  for (const section of header.sections) {
    sections[section.name] = bytes.subarray(start, start + section.bytes);
    start += paddedLength(section.bytes);
  }
  return { description: header.description, sections };
}

export function asSigned(bytes: Uint8Array): Int8Array {
  return new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}
