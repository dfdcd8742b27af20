import { AppError, ERROR_CODES, ignoreRejection } from '../../domain/errors';
import { MIGRATIONS } from './migrations';

const SCHEMA_VERSION = MIGRATIONS[MIGRATIONS.length - 1].version;

// expo-sqlite gives every SQL failure the same code, so only the message identifies SQLITE_FULL.
function translateError(error) {
  return /database or disk is full/.test(error.message)
    ? new AppError(ERROR_CODES.diskFull, 'SQLite write failed: database or disk is full', error)
    : error;
}

// SQLite rolls back by itself after some errors, and ROLLBACK then fails.
async function rollBackIfActive(database) {
  if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
}

async function configureAndMigrate(database) {
  const { user_version: storedVersion } = await database.getFirstAsync('PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) {
    throw new AppError(
      ERROR_CODES.newerDatabase,
      `user_version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`,
    );
  }
  await database.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  for (const { version, sql } of MIGRATIONS) {
    if (version > storedVersion) {
      await database.execAsync(`BEGIN IMMEDIATE; ${sql}; PRAGMA user_version = ${version}; COMMIT`);
    }
  }
}

function createExecutor(runOnDatabase) {
  return {
    queryRows: (sql, parameters = []) =>
      runOnDatabase((database) => database.getAllAsync(sql, parameters)),
    async runStatement(sql, parameters = []) {
      await runOnDatabase((database) => database.runAsync(sql, parameters));
    },
  };
}

/**
 * Serialises all work on one lazily opened connection. expo-sqlite's transaction helpers are not
 * used: they interleave, or open a second connection without foreign keys, and they replace a
 * disk-full error with "cannot rollback".
 */
export function createConnection(openDatabase) {
  let database = null;
  let queueTail = Promise.resolve();

  // Closing rolls back an open transaction. The caller rethrows the original error.
  async function discardDatabase() {
    await ignoreRejection(database.closeAsync());
    database = null;
  }

  async function ensureOpen() {
    if (database) return;
    database = await openDatabase();
    try {
      await configureAndMigrate(database);
    } catch (error) {
      await discardDatabase();
      throw error;
    }
  }

  function enqueueTask(task) {
    const result = queueTail
      .then(ensureOpen)
      .then(() => task(database))
      .catch((error) => Promise.reject(translateError(error)));
    queueTail = ignoreRejection(result);
    return result;
  }

  async function executeTransaction(callback) {
    try {
      await database.execAsync('BEGIN IMMEDIATE');
      const result = await callback(createExecutor((task) => task(database)));
      await database.execAsync('COMMIT');
      return result;
    } catch (error) {
      await rollBackIfActive(database).catch(discardDatabase);
      throw error;
    }
  }

  return {
    executor: createExecutor(enqueueTask),
    open: () => enqueueTask(() => undefined),
    runTransaction: (callback) => enqueueTask(() => executeTransaction(callback)),
    // Deleted text remains in free pages until VACUUM, and in the WAL until it is truncated.
    compact: () => enqueueTask(() => database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
