import { createStorageOnDatabase } from '../../../src/adapters/sqliteStorage/storage';
import { DEFAULT_DESIGN } from '../../../src/domain/design';
import { deleteAllData } from '../../../src/services/dataDeletionService';
import { createProject } from '../../../src/services/projectService';
import { loadStartupState } from '../../../src/services/startupService';
import { buildProject } from '../../helpers/buildProject';
import { createSqlAdapters, createSqlJsDatabase } from '../../helpers/sqlJsDatabase';
import { listAllRecords, seedProject } from '../../helpers/storedRecords';

const LONG_FIELDS = { name: 'Creel', notes: 'n'.repeat(4000), design: DEFAULT_DESIGN };

async function createFullDatabase() {
  const database = await createSqlJsDatabase();
  const adapters = createSqlAdapters(database.openDatabase);
  await seedProject(adapters, { photoCount: 1 });
  await adapters.storage.projectDraft.put({ name: 'Creel' });
  // SQLite raises a limit below the current size to the current size.
  database.queryRows('PRAGMA max_page_count = 1');
  return { database, adapters };
}

it('opens at version 1 with foreign keys, WAL and synchronous FULL', async () => {
  const { openDatabase, queryRows } = await createSqlJsDatabase();

  await createStorageOnDatabase(openDatabase).open();

  expect(queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  expect(queryRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(queryRows('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  expect(queryRows('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

it('opens one connection for concurrent calls', async () => {
  const openDatabase = jest.fn((await createSqlJsDatabase()).openDatabase);
  const storage = createStorageOnDatabase(openDatabase);

  await Promise.all([storage.open(), storage.open(), storage.projects.list()]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('opens on a retry after a failed open', async () => {
  const openDatabase = jest.fn((await createSqlJsDatabase()).openDatabase);
  openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  const storage = createStorageOnDatabase(openDatabase);

  await expect(storage.open()).rejects.toThrow('unable to open');
  await expect(storage.open()).resolves.toBeUndefined();
});

it('rejects a newer database without changing it or deleting a file', async () => {
  const { openDatabase, queryRows, readBytes } = await createSqlJsDatabase();
  const adapters = createSqlAdapters(openDatabase);
  await seedProject(adapters, { photoCount: 1 });
  await adapters.storage.pendingFileDeletions.put({ fileUri: 'photos/photo-1.jpg' });
  queryRows('PRAGMA user_version = 999');
  const originalBytes = readBytes();

  const startup = loadStartupState(createSqlAdapters(openDatabase, adapters));

  await expect(startup).rejects.toMatchObject({ code: 'newerDatabase' });
  expect(Buffer.compare(readBytes(), originalBytes)).toBe(0);
  expect([...adapters.fileStore.fileUris]).toEqual(['photos/photo-1.jpg']);
});

it('rejects a corrupt database on every attempt, without resetting it or deleting a file', async () => {
  const corruptBytes = new Uint8Array(4096).fill(7);
  const { openDatabase } = await createSqlJsDatabase(corruptBytes);
  const adapters = createSqlAdapters(openDatabase);
  adapters.fileStore.fileUris.add('photos/photo-1.jpg');

  await expect(loadStartupState(adapters)).rejects.toThrow('file is not a database');
  await expect(loadStartupState(adapters)).rejects.toThrow('file is not a database');
  expect([...adapters.fileStore.fileUris]).toEqual(['photos/photo-1.jpg']);
});

it('reports diskFull for a single write to a full database', async () => {
  const { adapters } = await createFullDatabase();

  const write = adapters.storage.projects.put(buildProject({ notes: LONG_FIELDS.notes }));

  await expect(write).rejects.toMatchObject({ code: 'diskFull' });
});

it('reports diskFull for a transaction and keeps every record, including the draft', async () => {
  const { adapters } = await createFullDatabase();
  const originalRecords = await listAllRecords(adapters.storage);

  await expect(createProject(adapters, LONG_FIELDS)).rejects.toMatchObject({ code: 'diskFull' });

  expect(await listAllRecords(adapters.storage)).toEqual(originalRecords);
});

it('writes again without a restart once space is available', async () => {
  const { database, adapters } = await createFullDatabase();
  await expect(createProject(adapters, LONG_FIELDS)).rejects.toThrow('disk is full');

  database.queryRows('PRAGMA max_page_count = 1000');
  await createProject(adapters, LONG_FIELDS);

  expect(await adapters.storage.projects.list()).toHaveLength(2);
});

it('leaves no deleted text in the database file after deleteAllData', async () => {
  const { openDatabase, readBytes } = await createSqlJsDatabase();
  const adapters = createSqlAdapters(openDatabase);
  await seedProject(adapters, { notes: 'private note '.repeat(300) });

  await deleteAllData(adapters);

  expect(readBytes().includes('private note')).toBe(false);
});

it.each([
  ['projectsByUpdate', ({ projects }) => projects.list({ limit: 30 })],
  ['projectsByStatus', ({ projects }) => projects.list({ status: 'planned', limit: 30 })],
  ['COVERING INDEX projectsByStatus', ({ projects }) => projects.countByStatus()],
  ['captionedPhotos', ({ projects }) => projects.list({ searchText: 'trug', limit: 30 })],
  ['measuredProjects', ({ projects }) => projects.listMeasured(DEFAULT_DESIGN)],
  ['photosByProject', ({ photos }) => photos.list({ projectId: 'project-1' })],
])('reads through %s without sorting every row', async (indexName, runQuery) => {
  const { openDatabase, queryRows } = await createSqlJsDatabase();
  const connection = await openDatabase();
  jest.spyOn(connection, 'getAllAsync');

  await runQuery(createStorageOnDatabase(async () => connection));

  const [sql, parameters] = connection.getAllAsync.mock.lastCall;
  const queryPlan = JSON.stringify(queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters));
  expect(queryPlan).toContain(indexName);
  expect(queryPlan).not.toMatch(/TEMP B-TREE FOR (ORDER|GROUP) BY/);
});

it('rolls back a migration that fails at its last statement', async () => {
  const { openDatabase, queryRows } = await createSqlJsDatabase();
  queryRows('CREATE TABLE singletons (conflictingColumn)');

  await expect(createStorageOnDatabase(openDatabase).open()).rejects.toThrow('already exists');

  expect(queryRows('SELECT name FROM sqlite_master')).toEqual([{ name: 'singletons' }]);
  expect(queryRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

it('commits later writes after both COMMIT and ROLLBACK fail', async () => {
  const { openDatabase } = await createSqlJsDatabase();
  const connection = await openDatabase();
  const storage = createStorageOnDatabase(jest.fn(openDatabase).mockResolvedValueOnce(connection));
  const failedTransaction = storage.runTransaction(async (transaction) => {
    await transaction.projects.put(buildProject());
    jest.spyOn(connection, 'execAsync').mockRejectedValue(new Error('disk I/O error'));
  });
  await expect(failedTransaction).rejects.toThrow('disk I/O error');

  await storage.settings.put({ units: 'in' });

  const records = await listAllRecords(createStorageOnDatabase(openDatabase));
  expect(records).toMatchObject({ projects: [], settings: [{ units: 'in' }] });
});
