import { listIds } from '../../../src/domain/arrays';
import { createInMemoryStorage } from '../../fakes/inMemoryStorage';
import { buildPhoto, buildProject } from '../../helpers/buildProject';
import { createSqlJsStorage } from '../../helpers/sqlJsDatabase';

const IMPLEMENTATIONS = [
  ['in-memory', createInMemoryStorage],
  ['SQL', createSqlJsStorage],
];

async function createStorageWithProjects(createStorage, projectOverrides) {
  const storage = await createStorage();
  for (const overrides of projectOverrides) {
    await storage.projects.put(buildProject(overrides));
  }
  return storage;
}

describe.each(IMPLEMENTATIONS)('%s records', (_, createStorage) => {
  it.each([
    ['projects', 'project-2', buildProject({ id: 'project-2', isWovenInSets: true, stakes: 44 })],
    ['photos', 'photo-1', buildPhoto()],
    ['favourites', 'slath', { termId: 'slath', createdAt: '2026-03-01T09:00:00.000Z' }],
    ['pendingFileDeletions', 'photos/a.jpg', { fileUri: 'photos/a.jpg' }],
  ])('puts, gets, lists and deletes in %s', async (storeName, key, record) => {
    const store = (await createStorageWithProjects(createStorage, [{}]))[storeName];

    await store.put(record);
    expect(await store.get(key)).toEqual(record);
    expect(await store.list()).toContainEqual(record);

    await store.delete(key);
    expect(await store.get(key)).toBeNull();
  });

  it.each(['benchState', 'settings', 'projectDraft', 'pendingPhotoPick'])(
    'keeps only the last value in %s',
    async (storeName) => {
      const store = (await createStorage())[storeName];

      await store.put({ revision: 1 });
      await store.put({ revision: 2 });
      expect(await store.list()).toEqual([{ revision: 2 }]);

      await store.delete();
      expect(await store.get()).toBeNull();
    },
  );

  it('keeps photos when their project is put again', async () => {
    const storage = await createStorageWithProjects(createStorage, [{}]);
    await storage.photos.put(buildPhoto());

    await storage.projects.put(buildProject({ name: 'Renamed' }));

    expect(listIds(await storage.photos.list())).toEqual(['photo-1']);
  });

  it('deletes photos with their project', async () => {
    const storage = await createStorageWithProjects(createStorage, [{}, { id: 'project-2' }]);
    await storage.photos.put(buildPhoto());
    await storage.photos.put(buildPhoto({ id: 'photo-2', projectId: 'project-2' }));

    await storage.projects.delete('project-1');

    expect(listIds(await storage.photos.list())).toEqual(['photo-2']);
  });

  it('rejects a photo with an unknown projectId', async () => {
    const storage = await createStorage();

    await expect(storage.photos.put(buildPhoto())).rejects.toThrow('FOREIGN KEY');
  });

  it('returns copies, so mutating a record does not change the stored one', async () => {
    const storage = await createStorageWithProjects(createStorage, [{}]);

    (await storage.projects.get('project-1')).warnings.push('gap');

    expect((await storage.projects.get('project-1')).warnings).toEqual([]);
  });
});

describe.each(IMPLEMENTATIONS)('%s filters', (_, createStorage) => {
  const PROJECTS = [
    { id: 'a', name: 'Trug', status: 'soaking', updatedAt: '2026-03-02T00:00:00.000Z' },
    { id: 'b', name: 'Panier à BÛCHES', updatedAt: '2026-03-03T00:00:00.000Z' },
    { id: 'c', name: 'Creel', notes: 'Like the panier', updatedAt: '2026-03-01T00:00:00.000Z' },
    { id: 'd', name: 'Tray', updatedAt: '2026-03-01T00:00:00.000Z' },
  ];

  it.each([
    [undefined, ['b', 'a', 'd', 'c']],
    [{ status: null, searchText: '  ' }, ['b', 'a', 'd', 'c']],
    [{ status: 'planned' }, ['b', 'd', 'c']],
    [{ limit: 2, offset: 1 }, ['a', 'd']],
    [{ searchText: 'PANIER' }, ['b', 'c']],
    [{ searchText: 'buches' }, ['b']],
    [{ searchText: 'panier créel' }, ['c']],
    [{ searchText: 'tr', status: 'soaking' }, ['a']],
  ])('lists the projects matching %j, latest update first', async (filter, expectedIds) => {
    const storage = await createStorageWithProjects(createStorage, PROJECTS);

    expect(listIds(await storage.projects.list(filter))).toEqual(expectedIds);
  });

  it('counts projects for every status', async () => {
    const storage = await createStorageWithProjects(createStorage, PROJECTS);

    const counts = await storage.projects.countByStatus();

    expect(counts).toEqual({ planned: 3, soaking: 1, inProgress: 0, finished: 0, abandoned: 0 });
  });

  it('lists measured projects of one material and structure, latest finish first', async () => {
    const measured = { status: 'finished', finishedAt: '2026-03-01', actuals: { heightMm: 240 } };
    const storage = await createStorageWithProjects(createStorage, [
      { ...measured, id: 'later', finishedAt: '2026-04-01' },
      { ...measured, id: 'earlier' },
      { ...measured, id: 'unmeasured', actuals: null },
      { ...measured, id: 'reopened', status: 'inProgress' },
      { ...measured, id: 'hazel', materialId: 'hazel' },
      { ...measured, id: 'randing', structureId: 'randing' },
    ]);

    const filter = { materialId: 'buff-willow', structureId: 'pairing' };

    expect(listIds(await storage.projects.listMeasured(filter))).toEqual(['later', 'earlier']);
  });

  it('lists photos in insertion order, also after an update', async () => {
    const storage = await createStorageWithProjects(createStorage, [{}, { id: 'project-2' }]);
    await storage.photos.put(buildPhoto({ id: 'z' }));
    await storage.photos.put(buildPhoto({ id: 'm', projectId: 'project-2' }));
    await storage.photos.put(buildPhoto({ id: 'a' }));
    await storage.photos.put(buildPhoto({ id: 'z', caption: 'Edited' }));

    expect(listIds(await storage.photos.list({ projectId: 'project-1' }))).toEqual(['z', 'a']);
    expect(listIds(await storage.photos.listByIds(['a', 'm', 'absent']))).toEqual(['m', 'a']);
  });
});

describe.each(IMPLEMENTATIONS)('%s transactions', (_, createStorage) => {
  it('rolls back a failed transaction without affecting a concurrent write', async () => {
    const storage = await createStorageWithProjects(createStorage, [{}]);

    const failedTransaction = storage.runTransaction(async (transaction) => {
      await transaction.projects.delete('project-1');
      throw new Error('Callback failed');
    });
    const concurrentWrite = storage.settings.put({ units: 'in' });

    await expect(failedTransaction).rejects.toThrow('Callback failed');
    await concurrentWrite;
    expect(listIds(await storage.projects.list())).toEqual(['project-1']);
    expect(await storage.settings.get()).toEqual({ units: 'in' });
  });

  it('serialises 50 concurrent read-modify-write transactions', async () => {
    const storage = await createStorage();
    const incrementCount = () =>
      storage.runTransaction(async ({ projectDraft }) => {
        await projectDraft.put(((await projectDraft.get()) ?? 0) + 1);
      });

    await Promise.all(Array.from({ length: 50 }, incrementCount));

    expect(await storage.projectDraft.get()).toBe(50);
  });
});

describe.each(IMPLEMENTATIONS)('%s text', (_, createStorage) => {
  it.each([
    ["Gran's trug", "gran's"],
    ['Gran’s trug', "gran's"],
    ['The 12" tray', '12"'],
    ["'); DROP TABLE projects; --", "');"],
    ['100% willow', '%'],
    ['tray_2', '_'],
    ['left\\right', '\\'],
    ['For the 👨‍👩‍👧 picnic 🧺', '🧺'],
    ['סל נצרים', 'נצרים'],
    ['سلة الصفصاف', 'سلة'],
    ['柳のかご', '柳'],
    ['First line\r\nsecond line\n\n\tthird ', 'line second'],
    ['007', '007'],
  ])('stores %j unchanged and finds it by %j', async (text, searchText) => {
    const storage = await createStorageWithProjects(createStorage, [
      { id: 'unrelated' },
      { id: 'byCaption' },
      { id: 'byNotes', notes: text },
      { id: 'byName', name: text },
    ]);
    await storage.photos.put(buildPhoto({ projectId: 'byCaption', caption: text }));

    expect(await storage.projects.list({ searchText })).toMatchObject([
      { id: 'byName', name: text },
      { id: 'byNotes', notes: text },
      { id: 'byCaption' },
    ]);
    expect((await storage.photos.get('photo-1')).caption).toBe(text);
  });
});
