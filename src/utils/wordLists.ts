/** The words of a list written with spaces between them. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.match(/\S+/g));
}

/** The entries of a table written as `key=value, key=value`. */
export function wordTable(table: string): ReadonlyMap<string, string> {
  const entries = Array.from(table.matchAll(/(\S+)=([^,]+),?/g));
  return new Map(entries.map(([, key, value]) => [key, value.trim()]));
}
