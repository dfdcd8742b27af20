import { createProject, editProject, getProject } from '../../../src/services/projectService';
import {
  changeWeavingProgress,
  saveActuals,
  saveBatchTimes,
  saveWeaveTime,
} from '../../../src/services/workshopService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { buildDesign } from '../../helpers/buildDesign';
import { buildActuals } from '../../helpers/buildProject';
import { createSqlJsStorage } from '../../helpers/sqlJsDatabase';
import { createAdaptersWithProject, seedProject } from '../../helpers/storedRecords';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const EARLIER = new Date('2027-01-09T08:00:00.000Z');
const LATER = new Date('2027-01-09T12:00:00.000Z');

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

function countSidingRound(adapters, roundDelta = 1) {
  return changeWeavingProgress(adapters, 'project-1', { stageId: 'siding', roundDelta });
}

it('stores 50 for 50 concurrent increments on the real SQL', async () => {
  const adapters = createFakeAdapters({ storage: await createSqlJsStorage() });
  await seedProject(adapters, { status: 'inProgress' });

  await Promise.all(Array.from({ length: 50 }, () => countSidingRound(adapters)));

  expect((await getProject(adapters, 'project-1')).weavingProgress.roundCounts.siding).toBe(50);
});

it('does not count below zero', async () => {
  const project = await countSidingRound(await createAdaptersWithProject(), -1);

  expect(project.weavingProgress.roundCounts.siding).toBe(0);
});

it.each([
  ['createProject', createProject],
  ['editProject', (adapters, fields) => editProject(adapters, 'project-1', fields)],
])('records soakedAt for the new design when %s sets soaking', async (_name, saveProject) => {
  const design = buildDesign({ materialId: 'black-maul' });

  const { soak } = await saveProject(await createAdaptersWithProject(), {
    name: 'Creel',
    status: 'soaking',
    design,
  });

  expect(soak.batches).toEqual([
    { materialId: 'black-maul', sizeId: '6ft', soakedAt: NOW.toISOString(), removedAt: null },
  ]);
});

it.each([
  ['planned', 'soaking'],
  ['inProgress', 'inProgress'],
])('records one size of a %s project, leaving it %s', async (status, expectedStatus) => {
  const adapters = await createAdaptersWithProject({ status, weaverSizeId: '4ft' });

  const project = await saveBatchTimes(adapters, 'project-1', { sizeId: '4ft', soakedAt: EARLIER });

  expect(project.status).toBe(expectedStatus);
  expect(project.soak.batches).toMatchObject([{ sizeId: '4ft', soakedAt: EARLIER.toISOString() }]);
});

it.each([
  ['soakedAt in the future', { soakedAt: LATER }],
  ['removedAt in the future', { soakedAt: NOW, removedAt: LATER }],
  ['removedAt before soakedAt', { soakedAt: NOW, removedAt: EARLIER }],
])('rejects %s', async (_description, times) => {
  const adapters = await createAdaptersWithProject();

  const write = saveBatchTimes(adapters, 'project-1', { sizeId: '5ft', ...times });

  await expect(write).rejects.toMatchObject({ code: 'invalidInput' });
});

it('keeps the batch records when weaveAt changes', async () => {
  const adapters = await createAdaptersWithProject();
  await saveBatchTimes(adapters, 'project-1', { sizeId: '5ft', soakedAt: EARLIER });

  const { soak } = await saveWeaveTime(adapters, 'project-1', LATER);

  expect(soak).toMatchObject({ weaveAt: LATER.toISOString(), batches: [{ sizeId: '5ft' }] });
});

it('stores null when every actual is null', async () => {
  const adapters = await createAdaptersWithProject({ actuals: buildActuals({ workHours: 4 }) });

  expect((await saveActuals(adapters, 'project-1', buildActuals())).actuals).toBeNull();
});

it.each([
  { sidingHeightMm: 0 },
  { sidingHeightMm: NaN },
  { sidingRodCount: 5.5 },
  { workHours: -1 },
  { workHours: 1001 },
])('rejects actuals %p', async (values) => {
  const adapters = await createAdaptersWithProject();

  const write = saveActuals(adapters, 'project-1', buildActuals(values));

  await expect(write).rejects.toMatchObject({ code: 'invalidInput' });
});
