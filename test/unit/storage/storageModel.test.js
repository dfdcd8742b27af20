import * as fc from 'fast-check';

import { createInMemoryStorage } from '../../fakes/inMemoryStorage';
import { buildPhoto, buildProject } from '../../helpers/buildProject';
import { createSqlJsStorage } from '../../helpers/sqlJsDatabase';
import { listAllRecords } from '../../helpers/storedRecords';

// Small value sets make key collisions, ordering ties and search matches frequent.
const projectId = fc.constantFrom('p1', 'p2', 'p3', 'p4');
const photoId = fc.constantFrom('f1', 'f2', 'f3', 'f4');
const termId = fc.constantFrom('slath', 'upsett', 'slype');
const fileUri = photoId.map((id) => `photos/${id}.jpg`);
const status = fc.constantFrom('planned', 'finished');
const materialId = fc.constantFrom('buff-willow', 'hazel');
const instant = fc.constantFrom('2026-03-01T09:00:00.000Z', '2026-03-02T09:00:00.000Z');
const character = fc.constantFrom('e', 'É', ' ', '\n', '%', '_', "'", '"', '\\', '🧺', 'ס', '1');
const text = fc.string({ unit: character, maxLength: 8 });
const singletonName = fc.constantFrom('benchState', 'settings', 'projectDraft', 'pendingPhotoPick');

const project = fc
  .record({
    id: projectId,
    name: text,
    notes: text,
    status,
    materialId,
    isWovenInSets: fc.boolean(),
    updatedAt: instant,
    finishedAt: fc.constantFrom(null, '2026-03-01', '2026-03-02'),
    actuals: fc.option(fc.record({ heightMm: fc.nat(500) })),
  })
  .map(buildProject);
const photo = fc.record({ id: photoId, projectId, caption: text }).map(buildPhoto);
const projectFilter = fc.record(
  {
    status,
    searchText: fc.string({ unit: character, maxLength: 3 }),
    limit: fc.nat(4),
    offset: fc.nat(2),
  },
  { requiredKeys: [] },
);

function generateCall(storeName, methodName, argument = fc.constant(undefined)) {
  return argument.map((value) => ({ storeName, methodName, argument: value }));
}

const call = fc.oneof(
  { weight: 10, arbitrary: generateCall('projects', 'put', project) },
  { weight: 8, arbitrary: generateCall('projects', 'list', projectFilter) },
  { weight: 6, arbitrary: generateCall('photos', 'put', photo) },
  generateCall('projects', 'get', projectId),
  generateCall('projects', 'delete', projectId),
  generateCall('projects', 'countByStatus'),
  generateCall('projects', 'listMeasured', project),
  generateCall('photos', 'list', fc.record({ projectId })),
  generateCall('photos', 'listByIds', fc.array(photoId)),
  generateCall('photos', 'delete', photoId),
  generateCall('favourites', 'put', fc.record({ termId, createdAt: instant })),
  generateCall('favourites', 'delete', termId),
  generateCall('pendingFileDeletions', 'put', fc.record({ fileUri })),
  generateCall('pendingFileDeletions', 'putForAllPhotos'),
  generateCall('pendingFileDeletions', 'deleteMany', fc.array(fileUri, { maxLength: 2 })),
  fc.constantFrom('projects', 'photos', 'favourites').chain((name) => generateCall(name, 'clear')),
  singletonName.chain((name) => generateCall(name, 'put', fc.jsonValue({ maxDepth: 2 }))),
  singletonName.chain((name) => generateCall(name, 'delete')),
);
const transaction = fc.record({
  calls: fc.array(call, { maxLength: 4 }),
  shouldFail: fc.boolean(),
});

function executeCall(stores, { storeName, methodName, argument }) {
  return stores[storeName][methodName](argument);
}

function executeTransaction(storage, { calls, shouldFail }) {
  return storage.runTransaction(async (stores) => {
    const results = [];
    for (const storeCall of calls) {
      results.push(await executeCall(stores, storeCall));
    }
    return shouldFail ? Promise.reject(new Error('Callback failed')) : results;
  });
}

async function executeOperations(storage, operations) {
  const outcomes = await Promise.allSettled(
    operations.map((operation) =>
      operation.calls ? executeTransaction(storage, operation) : executeCall(storage, operation),
    ),
  );
  return {
    outcomes: outcomes.map((outcome) => ({ status: outcome.status, value: outcome.value })),
    records: await listAllRecords(storage),
  };
}

it('gives equal results for random operations on the in-memory and SQL storages', async () => {
  const operationList = fc.array(fc.oneof(call, transaction), { minLength: 20, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(operationList, async (operations) => {
      const expected = await executeOperations(createInMemoryStorage(), operations);

      expect(await executeOperations(await createSqlJsStorage(), operations)).toEqual(expected);
    }),
    { seed: 20260301, numRuns: 60 },
  );
});
