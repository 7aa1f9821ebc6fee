/** The whole database as a script that makes it again. */
export async function dumpDatabase(sql) {
  const [{ user_version: version }] = await sql.all('PRAGMA user_version');
  const statements = ['BEGIN', `PRAGMA user_version = ${version}`];
  for (const part of await sql.all('SELECT * FROM sqlite_master WHERE sql NOT NULL')) {
    statements.push(`\n${part.sql}`);
    if (part.type !== 'table') continue;
    const columns = await sql.all('SELECT name FROM pragma_table_info(?)', [part.name]);
    const values = columns.map(({ name }) => `quote("${name}")`).join(` || ', ' || `);
    for (const { row } of await sql.all(`SELECT ${values} AS row FROM ${part.name}`)) {
      statements.push(`INSERT INTO ${part.name} VALUES (${row})`);
    }
  }
  return `${statements.join(';\n')};\n\nCOMMIT;\n`;
}
