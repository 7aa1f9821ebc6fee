import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createPhoneSqlite } from '../../src/device/sqlite';
import { DamagedDatabaseError, DiskFullError } from '../../src/utils/errors';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function sqliteFailingWith(cause) {
  const message = `Call to function 'NativeStatement.finalizeAsync' has been rejected.\n→ Caused by: ${cause}`;
  openDatabaseAsync.mockResolvedValue({ runAsync: () => Promise.reject(new Error(message)) });
  return createPhoneSqlite().openSqlite();
}

test.each([
  ['Error code 13: database or disk is full', DiskFullError],
  ['Error code 11: database disk image is malformed', DamagedDatabaseError],
  ['Error code 11: malformed database schema (books)', DamagedDatabaseError],
  ['Error code 26: file is not a database', DamagedDatabaseError],
])(`"%s" is found inside Expo's wrapping`, async (cause, type) => {
  const sql = await sqliteFailingWith(cause);

  await expect(sql.run('DELETE FROM books')).rejects.toThrow(type);
});

test('any other failure keeps its cause', async () => {
  const sql = await sqliteFailingWith('Error code 19: FOREIGN KEY constraint failed');

  await expect(sql.run('DELETE FROM books')).rejects.toThrow('FOREIGN KEY');
});

test('a database that was asked for twice is erased, though Expo deletes none that is open', async () => {
  let openings = 0;
  let exists = true;
  openDatabaseAsync.mockImplementation(async () => {
    openings++;
    return { closeAsync: async () => openings-- };
  });
  deleteDatabaseAsync.mockImplementation(async () => {
    if (openings > 0) throw new Error('Unable to delete database that is currently open');
    exists = false;
  });
  const sqlite = createPhoneSqlite();
  await sqlite.openSqlite();
  await sqlite.openSqlite();

  await sqlite.eraseSqlite();

  expect(exists).toBe(false);
});
