export function garbleHeader(sqlite) {
  sqlite.rewriteFile((bytes) => bytes.fill(0x5a, 0, 100));
}

/** Blanks the first page of a table, and leaves the rest of the file sound. */
export async function blankTable(sqlite, table) {
  const [{ page_size: pageBytes }] = await sqlite.all('PRAGMA page_size');
  const [{ rootpage }] = await sqlite.all('SELECT * FROM sqlite_master WHERE name = ?', [table]);
  sqlite.rewriteFile((bytes) => bytes.fill(0, (rootpage - 1) * pageBytes, rootpage * pageBytes));
}
