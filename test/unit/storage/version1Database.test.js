import { readFileSync } from 'node:fs';

import { listIds } from '../../../src/domain/arrays';
import { getProjectDraft } from '../../../src/services/draftService';
import { listFavouriteTermIds } from '../../../src/services/favouriteService';
import { listPhotos } from '../../../src/services/photoService';
import { editProject, getProject, listProjects } from '../../../src/services/projectService';
import { loadStartupState } from '../../../src/services/startupService';
import { createSqlAdapters, createSqlJsDatabase } from '../../helpers/sqlJsDatabase';

const FIXTURE_SQL = readFileSync(require.resolve('../../fixtures/version1.sql'), 'utf8');
const FILE_URIS = ['photos/id-2.jpg', 'photos/id-3.jpg', 'photos/orphan.jpg'];

let adapters;
let startupState;

beforeEach(async () => {
  const { openDatabase, queryRows } = await createSqlJsDatabase();
  queryRows(FIXTURE_SQL);
  adapters = createSqlAdapters(openDatabase);
  FILE_URIS.forEach((fileUri) => adapters.fileStore.fileUris.add(fileUri));
  startupState = await loadStartupState(adapters);
});

it('reads the settings, bench, favourites, draft and pending pick', async () => {
  expect(startupState).toMatchObject({
    settings: { haptics: false, units: 'in', appearance: 'dark' },
    design: { form: 'square', stakes: 32 },
  });
  expect(await listFavouriteTermIds(adapters)).toEqual(['slath', 'upsett']);
  expect(await getProjectDraft(adapters)).toMatchObject({ fields: { name: 'Bread bas' } });
  expect(await adapters.storage.pendingPhotoPick.get()).toEqual({ projectId: 'id-4' });
});

it('lists every project, latest update first', async () => {
  expect(await listProjects(adapters)).toMatchObject([
    { name: 'Creel', status: 'planned', warnings: ['buckle'] },
    { name: 'Hazel tray', status: 'abandoned' },
    { name: 'Apple picker', status: 'inProgress' },
    { name: 'Log basket', status: 'soaking' },
    { name: 'Gran\'s 12" trug 🧺', status: 'finished', coverPhoto: { id: 'id-3' } },
  ]);
});

it("reads a project's text, dates, design, saved results, progress and measurements", async () => {
  expect(await getProject(adapters, 'id-1')).toMatchObject({
    notes: '100% white_willow\nPanier à bûches\nסל נצרים',
    startedAt: '2026-03-02',
    finishedAt: '2026-03-03',
    createdAt: '2026-03-01T09:00:00.000Z',
    updatedAt: '2026-03-03T15:00:00.000Z',
    form: 'oval',
    materialId: 'white-willow',
    structureId: 'randing',
    diameterMm: 225,
    stakes: 28,
    rounds: 26,
    flareMm: 70,
    ovalAspectRatio: 1.7,
    squareAspectRatio: 1.2,
    stakeSizeId: '5ft',
    weaverSizeId: '4ft',
    isWovenInSets: true,
    borderId: 'four-behind-two',
    handleId: 'bow',
    upsettRoundCount: 3,
    topWaleRoundCount: 1,
    spacingMm: 25.2,
    rimSpacingMm: 33.1,
    stakeRods: 28,
    weaverRods: 28,
    totalRods: 56,
    heightMm: 70.2,
    cuttingList: { totalRodCount: 117 },
    weavingProgress: { stageId: 'siding', roundCounts: { siding: 26 } },
    actuals: { sidingHeightMm: 66, sidingRodCount: 28, workHours: 6.5 },
  });
});

it('reads a soak in progress', async () => {
  expect((await getProject(adapters, 'id-4')).soak).toMatchObject({
    weaveAt: '2026-04-11T09:00:00.000Z',
    batches: [{ sizeId: '6ft', soakedAt: '2026-04-01T09:00:00.000Z', removedAt: null }],
  });
});

it('reads photos in order with their captions', async () => {
  expect(await listPhotos(adapters, 'id-1')).toMatchObject([
    { id: 'id-2', takenAt: '2026-03-03T15:00:00.000Z', widthPx: 2048, heightPx: 1536 },
    { id: 'id-3', caption: 'The border, from above', isMissing: false },
  ]);
});

it('deletes only the file with a pending deletion', () => {
  expect([...adapters.fileStore.fileUris]).toEqual(['photos/id-2.jpg', 'photos/id-3.jpg']);
});

it.each(['Gran’s', 'BÛCHES', '🧺', 'נצרים', 'above'])(
  'finds %s in the stored text',
  async (searchText) => {
    expect(listIds(await listProjects(adapters, { searchText }))).toEqual(['id-1']);
  },
);

it('stores an edit', async () => {
  await editProject(adapters, 'id-1', { name: 'Trug' });

  expect((await getProject(adapters, 'id-1')).name).toBe('Trug');
});
