import { MOST_ONE_BYTE_SYMBOLS } from '../../src/speech/pronunciation/lexicon';
import {
  checksumOf,
  PACK_SIGNATURE,
  paddedLength,
  PREFIX,
  PREFIX_BYTES,
  type PackHeader,
} from '../../src/speech/pronunciation/packFile';

export interface PackContents<Description> {
  description: Description;
  sections: Record<string, ArrayBufferView>;
}

export function writePackFile<Description>({
  description,
  sections,
}: PackContents<Description>): Uint8Array {
  const header: PackHeader<Description> = {
    description,
    sections: Object.entries(sections).map(([name, view]) => ({ name, bytes: view.byteLength })),
  };
  const json = JSON.stringify(header);
  const parts = [Buffer.from(json, 'utf16le'), ...Object.values(sections)];
  const size = parts.reduce((sum, part) => sum + paddedLength(part.byteLength), PREFIX_BYTES);

  const bytes = new Uint8Array(size);
  let start = PREFIX_BYTES;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), start);
    start += paddedLength(part.byteLength);
  }
  const numbers = new Int32Array(bytes.buffer);
  numbers[PREFIX.signature] = PACK_SIGNATURE;
  numbers[PREFIX.headerLength] = json.length;
  // Last, since it covers the header's length too.
  numbers[PREFIX.checksum] = checksumOf(numbers);
  return bytes;
}

export function writeLexicon(entries: Map<string, string>): {
  alphabet: string;
  bytes: Uint8Array;
} {
  const lines = Array.from(entries, ([key, value]) => `${key}\t${value}\n`);
  const characters = lines.sort().join('').split('');
  const alphabet = [...new Set(characters).add('\t').add('\n')].sort();
  const places = new Map(alphabet.map((character, place) => [character, place]));
  const Symbols = alphabet.length > MOST_ONE_BYTE_SYMBOLS ? Uint16Array : Uint8Array;
  const symbols = new Symbols(characters.map((character) => places.get(character) ?? 0));
  return { alphabet: alphabet.join(''), bytes: new Uint8Array(symbols.buffer) };
}
