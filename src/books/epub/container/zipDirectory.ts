import { cutOff, LIMITS, locked, tooManyEntries, unusualCompression } from '../refusals';

// Signatures and field offsets are those of PKWARE's APPNOTE, sections 4.3 and 4.5.
const END = {
  signature: 0x06054b50,
  bytes: 22,
  entryCount: 10,
  directoryBytes: 12,
  directoryStart: 16,
};
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20, endOffset: 8 };
const ZIP64_END = { directoryBytes: 40 };
const ZIP64_EXTRA = { id: 1, valueBytes: 8, marker: 0xffffffff };
const EXTRA = { dataBytes: 2, data: 4 };
const RECORD = {
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  packedBytes: 20,
  unpackedBytes: 24,
  nameBytes: 28,
  extraBytes: 30,
  commentBytes: 32,
  bodyStart: 42,
  name: 46,
};
const BODY = { nameBytes: 26, extraBytes: 28, name: 30 };
const NEEDS_PASSWORD_FLAG = 1;
const METHOD = { stored: 0, deflated: 8 };

export interface ZipEntry {
  name: string;
  /** What it says that it unpacks to. */
  claimedBytes: number;
  /** The pieces of a zip that holds this entry alone. */
  asOwnZip(): Uint8Array[];
}

/**
 * JSZip walks every byte of a zip as it loads, pictures included, which on Hermes holds the thread
 * for seconds. So we list the entries, and hand it one at a time. Throws on a broken directory.
 */
export function listEntries(zip: Uint8Array): ZipEntry[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];

  let next = directoryStart(view);
  while (view.getUint32(next, true) === RECORD.signature) {
    const at = next;
    if (entries.length === LIMITS.entries) throw tooManyEntries();
    if (view.getUint16(at + RECORD.flags, true) & NEEDS_PASSWORD_FLAG) throw locked();

    const nameEnd = at + RECORD.name + view.getUint16(at + RECORD.nameBytes, true);
    const end =
      nameEnd +
      view.getUint16(at + RECORD.extraBytes, true) +
      view.getUint16(at + RECORD.commentBytes, true);
    const [claimedBytes, packedBytes, bodyStart] = readSizes(view, at, nameEnd);
    entries.push({
      name: decoder.decode(zip.subarray(at + RECORD.name, nameEnd)),
      claimedBytes,
      asOwnZip() {
        const method = view.getUint16(at + RECORD.method, true);
        if (method !== METHOD.stored && method !== METHOD.deflated) throw unusualCompression();
        const headerBytes =
          BODY.name +
          view.getUint16(bodyStart + BODY.nameBytes, true) +
          view.getUint16(bodyStart + BODY.extraBytes, true);
        return zipOfOne(
          zip.subarray(bodyStart, bodyStart + headerBytes + packedBytes),
          zip.subarray(at, end),
        );
      },
    });
    next = end;
  }
  return entries;
}

/** In a Zip64 record, any of these three may hold a marker, with its value in an extra field. */
function readSizes(view: DataView, record: number, extrasStart: number): number[] {
  const sizes = [RECORD.unpackedBytes, RECORD.packedBytes, RECORD.bodyStart].map((field) =>
    view.getUint32(record + field, true),
  );
  if (!sizes.includes(ZIP64_EXTRA.marker)) return sizes;

  let extra = extrasStart;
  while (view.getUint16(extra, true) !== ZIP64_EXTRA.id) {
    extra += EXTRA.data + view.getUint16(extra + EXTRA.dataBytes, true);
  }
  let valuesRead = 0;
  return sizes.map((size) =>
    size === ZIP64_EXTRA.marker
      ? view.getUint32(extra + EXTRA.data + ZIP64_EXTRA.valueBytes * valuesRead++, true)
      : size,
  );
}

function zipOfOne(body: Uint8Array, record: Uint8Array): Uint8Array[] {
  const directory = new Uint8Array(record);
  new DataView(directory.buffer).setUint32(RECORD.bodyStart, 0, true);

  const end = new DataView(new ArrayBuffer(END.bytes));
  end.setUint32(0, END.signature, true);
  end.setUint16(END.entryCount, 1, true);
  end.setUint32(END.directoryBytes, directory.length, true);
  end.setUint32(END.directoryStart, body.length, true);
  return [body, directory, new Uint8Array(end.buffer)];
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
  for (let at = latest; at >= Math.max(0, latest - MAX_COMMENT_BYTES); at--) {
    if (view.getUint32(at, true) === END.signature) return at;
  }
  throw cutOff();
}
