import { openDatabaseAsync } from 'expo-sqlite';
import { openPhoneSqlite } from '../../src/device/sqlite';
import { DiskFullError } from '../../src/utils/errors';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function sqliteFailingWith(cause) {
  const message = `Call to function 'NativeStatement.finalizeAsync' has been rejected.\n→ Caused by: ${cause}`;
  openDatabaseAsync.mockResolvedValue({ runAsync: () => Promise.reject(new Error(message)) });
  return openPhoneSqlite();
}

test("SQLite's full disk is found inside Expo's wrapping", async () => {
  const sql = await sqliteFailingWith('Error code 13: database or disk is full');

  await expect(sql.run('DELETE FROM books')).rejects.toThrow(DiskFullError);
});

test('any other failure keeps its cause', async () => {
  const sql = await sqliteFailingWith('Error code 19: FOREIGN KEY constraint failed');

  await expect(sql.run('DELETE FROM books')).rejects.toThrow('FOREIGN KEY');
});
