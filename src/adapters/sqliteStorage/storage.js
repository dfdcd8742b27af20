import { createConnection } from './connection';
import { createProjectStore } from './projectStore';
import {
  FAVOURITES_TABLE,
  PENDING_FILE_DELETIONS_TABLE,
  PHOTOS_TABLE,
  SINGLETONS_TABLE,
} from './tables';
import { buildPlaceholders, createTableStore, selectRecords } from './tableStore';

function createPhotoStore(executor) {
  const store = createTableStore(executor, PHOTOS_TABLE);
  const selectPhotos = (condition, parameters) =>
    selectRecords(executor, PHOTOS_TABLE, `WHERE ${condition} ORDER BY rowid`, parameters);
  return {
    ...store,
    list: (filter) => (filter ? selectPhotos('projectId = ?', [filter.projectId]) : store.list()),
    listByIds: async (photoIds) =>
      photoIds.length > 0 ? selectPhotos(`id IN (${buildPlaceholders(photoIds)})`, photoIds) : [],
  };
}

function createPendingFileDeletionStore(executor) {
  return {
    ...createTableStore(executor, PENDING_FILE_DELETIONS_TABLE),
    putForAllPhotos: () =>
      executor.runStatement(
        'INSERT OR IGNORE INTO pendingFileDeletions SELECT fileUri FROM photos',
      ),
    // One JSON parameter, because fileUris can exceed SQLite's limit on bound parameters.
    deleteMany: (fileUris) =>
      executor.runStatement(
        'DELETE FROM pendingFileDeletions WHERE fileUri IN (SELECT value FROM json_each(?))',
        [JSON.stringify(fileUris)],
      ),
  };
}

function createSingletonStore(executor, name) {
  const store = createTableStore(executor, SINGLETONS_TABLE);
  const getValue = async () => (await store.get(name))?.value ?? null;
  return {
    get: getValue,
    list: async () => [await getValue()].filter((value) => value !== null),
    put: (value) => store.put({ name, value }),
    delete: () => store.delete(name),
  };
}

function createStores(executor) {
  return {
    projects: createProjectStore(executor),
    photos: createPhotoStore(executor),
    favourites: createTableStore(executor, FAVOURITES_TABLE),
    pendingFileDeletions: createPendingFileDeletionStore(executor),
    benchState: createSingletonStore(executor, 'benchState'),
    settings: createSingletonStore(executor, 'settings'),
    projectDraft: createSingletonStore(executor, 'projectDraft'),
    pendingPhotoPick: createSingletonStore(executor, 'pendingPhotoPick'),
  };
}

/** `openDatabase` resolves an object with the async methods of expo-sqlite's SQLiteDatabase. */
export function createStorageOnDatabase(openDatabase) {
  const connection = createConnection(openDatabase);
  return {
    ...createStores(connection.executor),
    open: connection.open,
    compact: connection.compact,
    // The callback must use the stores that it receives: the outer ones queue behind it.
    runTransaction: (callback) =>
      connection.runTransaction((executor) => callback(createStores(executor))),
  };
}
