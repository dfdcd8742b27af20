import { openDatabaseAsync } from 'expo-sqlite';

import { createStorageOnDatabase } from './storage';

const DATABASE_NAME = 'withy.db';

export function createSqliteStorage() {
  return createStorageOnDatabase(() => openDatabaseAsync(DATABASE_NAME));
}
