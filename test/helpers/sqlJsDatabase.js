import initSqlJs from 'sql.js';

import { createStorageOnDatabase } from '../../src/adapters/sqliteStorage/storage';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

/** A database file on sql.js. `openDatabase` resolves the async methods of expo-sqlite. */
export async function createSqlJsDatabase(initialBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(initialBytes);

  function queryRows(sql, parameters) {
    const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  // sql.js does not export sqlite3_get_autocommit.
  function isInTransaction() {
    try {
      database.exec('BEGIN; ROLLBACK');
      return false;
    } catch (error) {
      return /within a transaction/.test(error.message);
    }
  }

  // sql.js deletes the file on close, so only the effect on uncommitted work is reproduced.
  function closeConnection() {
    if (isInTransaction()) database.exec('ROLLBACK');
  }

  async function openDatabase() {
    closeConnection();
    return {
      execAsync: async (sql) => queryRows(sql),
      runAsync: async (sql, parameters) => queryRows(sql, parameters),
      getAllAsync: async (sql, parameters) => queryRows(sql, parameters),
      getFirstAsync: async (sql) => queryRows(sql)[0] ?? null,
      isInTransactionAsync: async () => isInTransaction(),
      closeAsync: async () => closeConnection(),
    };
  }

  return { openDatabase, queryRows, readBytes: () => Buffer.from(database.export()) };
}

export async function createSqlJsStorage() {
  const { openDatabase } = await createSqlJsDatabase();
  return createStorageOnDatabase(openDatabase);
}

/** Returns `adapters` with a new connection as their storage, as after a restart. */
export function createSqlAdapters(openDatabase, adapters = createFakeAdapters()) {
  return { ...adapters, storage: createStorageOnDatabase(openDatabase) };
}
