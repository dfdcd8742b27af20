import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteStorage } from '../../src/adapters/sqliteStorage';
import { createSqlJsDatabase } from '../helpers/sqlJsDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('keeps records in withy.db across a restart', async () => {
  openDatabaseAsync.mockImplementation((await createSqlJsDatabase()).openDatabase);

  await createSqliteStorage().settings.put({ units: 'in' });

  expect(await createSqliteStorage().settings.get()).toEqual({ units: 'in' });
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('withy.db');
});

it.each([
  ['Error code 13: database or disk is full', 'diskFull'],
  ['Error code 10: disk I/O error', 'ERR_INTERNAL_SQLITE_ERROR'],
])('reports "%s" as %s after SQLite rolls back by itself', async (message, expectedCode) => {
  const connection = await (await createSqlJsDatabase()).openDatabase();
  openDatabaseAsync.mockResolvedValue(connection);
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(async () => {
    await connection.execAsync('ROLLBACK');
    throw Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
  });

  const write = createSqliteStorage().runTransaction(({ settings }) => settings.put({}));

  await expect(write).rejects.toMatchObject({ code: expectedCode });
});
