// Packs store weights under these hashes, so a change here means rebuilding every pack.
export function mixHash(hash: number, value: number): number {
  const mixed = Math.imul(hash ^ value, 0x9e3779b1);
  return ((mixed ^ (mixed >>> 15)) + 1) | 0;
}

export function hashText(text: string, start = 0, end = text.length): number {
  let hash = 0x1f123bb5;
  for (let index = start; index < end; index++) hash = mixHash(hash, text.charCodeAt(index));
  return hash;
}
