import { cutOff, LIMITS, locked, tooManyEntries } from '../refusals';

// Signatures and field offsets are those of PKWARE's APPNOTE, sections 4.3.12 to 4.3.16.
const END = { signature: 0x06054b50, bytes: 22, directoryBytes: 12, maxCommentBytes: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20, endOffset: 8 };
const ZIP64_END = { directoryBytes: 40 };
const ENTRY = {
  signature: 0x02014b50,
  flags: 8,
  unpackedBytes: 24,
  nameBytes: 28,
  extraBytes: 30,
  commentBytes: 32,
  name: 46,
};
const NEEDS_PASSWORD_FLAG = 1;
const SIZE_IS_ELSEWHERE = 0xffffffff;

/**
 * The unpacked size that each entry claims, by name. JSZip keeps these to itself, and it would
 * load a million entries in one go before we could count them.
 */
export function readClaimedSizes(zip: Uint8Array): Map<string, number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const decoder = new TextDecoder();
  const sizes = new Map<string, number>();

  let at = directoryStart(view);
  for (let count = 1; view.getUint32(at, true) === ENTRY.signature; count++) {
    if (count > LIMITS.entries) throw tooManyEntries();
    if (view.getUint16(at + ENTRY.flags, true) & NEEDS_PASSWORD_FLAG) throw locked();

    const nameEnd = at + ENTRY.name + view.getUint16(at + ENTRY.nameBytes, true);
    const size = view.getUint32(at + ENTRY.unpackedBytes, true);
    if (size !== SIZE_IS_ELSEWHERE) {
      sizes.set(decoder.decode(zip.subarray(at + ENTRY.name, nameEnd)), size);
    }
    at =
      nameEnd +
      view.getUint16(at + ENTRY.extraBytes, true) +
      view.getUint16(at + ENTRY.commentBytes, true);
  }
  return sizes;
}

function directoryStart(view: DataView): number {
  const end = findEndRecord(view);
  const locator = end - ZIP64_LOCATOR.bytes;
  if (locator < 0 || view.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return end - view.getUint32(end + END.directoryBytes, true);
  }
  const zip64End = view.getUint32(locator + ZIP64_LOCATOR.endOffset, true);
  return zip64End - view.getUint32(zip64End + ZIP64_END.directoryBytes, true);
}

function findEndRecord(view: DataView): number {
  const latest = view.byteLength - END.bytes;
  for (let at = latest; at >= Math.max(0, latest - END.maxCommentBytes); at--) {
    if (view.getUint32(at, true) === END.signature) return at;
  }
  throw cutOff();
}
