import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const HEADER_BYTES = 44;
const BYTE_RATE_OFFSET = 28;

export function wavLengthMs(wav: Uint8Array): number | null {
  if (wav.length <= HEADER_BYTES) return null;
  const bytesPerSecond = new DataView(wav.buffer, wav.byteOffset).getUint32(BYTE_RATE_OFFSET, true);
  return bytesPerSecond > 0 ? ((wav.length - HEADER_BYTES) * 1000) / bytesPerSecond : null;
}

export function wavFileLengthMs(uri: string): number | null {
  const path = fileURLToPath(uri);
  return existsSync(path) ? wavLengthMs(readFileSync(path)) : null;
}
