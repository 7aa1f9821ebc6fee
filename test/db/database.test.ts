import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { openDatabase } from '../../src/db/database';

const NOTES = 'CREATE TABLE notes (text TEXT)';
const ADD_COLOUR = "ALTER TABLE notes ADD colour TEXT DEFAULT 'blue'";

test('a later migration keeps the rows stored before it', async () => {
  const connection = await openMemorySqlite();
  const older = await openDatabase(connection, [NOTES]);
  await older.run("INSERT INTO notes VALUES ('kept')");

  const newer = await openDatabase(connection, [NOTES, ADD_COLOUR]);

  expect(await newer.all('SELECT * FROM notes')).toEqual([{ text: 'kept', colour: 'blue' }]);
});

test('a migration cut off halfway runs whole the next time', async () => {
  const connection = await openMemorySqlite();
  await expect(openDatabase(connection, [NOTES, `${ADD_COLOUR}; CUT OFF`])).rejects.toThrow();

  const database = await openDatabase(connection, [NOTES, ADD_COLOUR]);

  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

test('a failed transaction does not take an unrelated write with it', async () => {
  const database = await openDatabase(await openMemorySqlite(), [NOTES]);

  await Promise.allSettled([
    database.transaction(async (sql) => {
      await sql.run("INSERT INTO notes VALUES ('undone')");
      throw new Error('failed');
    }),
    database.run("INSERT INTO notes VALUES ('unrelated')"),
  ]);

  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'unrelated' }]);
});
