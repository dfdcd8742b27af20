import { DEFAULT_DESIGN, pickDesign } from '../../../src/domain/design';
import { getProjectDraft, saveProjectDraft } from '../../../src/services/draftService';
import {
  changeProjectDates,
  changeProjectStatus,
  createProject,
  deleteProject,
  duplicateProject,
  editProject,
  getProject,
  listProjects,
  updateProject,
} from '../../../src/services/projectService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { buildDesign } from '../../helpers/buildDesign';
import { createAdaptersWithProject } from '../../helpers/storedRecords';

const NOW = new Date(2026, 5, 10, 12);
const FIELDS = { name: 'Creel', notes: '', status: 'planned', design: DEFAULT_DESIGN };
// Results as an earlier library could have calculated them.
const OUTDATED_RESULTS = { totalRods: 1, warnings: ['gap'], cuttingList: { rows: [] } };

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('stores a new project with a trimmed name and its calculated results', async () => {
  const adapters = createFakeAdapters();

  const project = await createProject(adapters, { ...FIELDS, name: '  Creel ' });

  expect(project).toMatchObject({ name: 'Creel', spacingMm: 32.7, totalRods: 82, heightMm: 264 });
  expect(await getProject(adapters, project.id)).toEqual(project);
});

it('sets startedAt for a project created in progress', async () => {
  const project = await createProject(createFakeAdapters(), { ...FIELDS, status: 'inProgress' });

  expect(project.startedAt).toBe('2026-06-10');
});

describe.each([
  ['createProject', createProject],
  ['editProject', (adapters, fields) => editProject(adapters, 'project-1', fields)],
])('%s', (_, saveProject) => {
  it('deletes the draft', async () => {
    const adapters = await createAdaptersWithProject();
    await saveProjectDraft(adapters, FIELDS);

    await saveProject(adapters, FIELDS);

    expect(await getProjectDraft(adapters)).toBeNull();
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 61 characters', { name: 'n'.repeat(61) }],
    ['notes of 4001 characters', { notes: 'n'.repeat(4001) }],
  ])('rejects %s and keeps the draft', async (_description, invalidFields) => {
    const adapters = await createAdaptersWithProject();
    await saveProjectDraft(adapters, FIELDS);

    const save = saveProject(adapters, { ...FIELDS, ...invalidFields });

    await expect(save).rejects.toMatchObject({ code: 'invalidInput' });
    expect(await getProjectDraft(adapters)).toEqual(FIELDS);
  });
});

it('keeps saved results when only name, notes and status change', async () => {
  const adapters = await createAdaptersWithProject(OUTDATED_RESULTS);
  const changes = { name: 'Creel', notes: 'Tight', status: 'abandoned' };

  const project = await editProject(adapters, 'project-1', { ...FIELDS, ...changes });

  expect(project).toMatchObject({ ...changes, ...OUTDATED_RESULTS, updatedAt: NOW.toISOString() });
});

it('recalculates saved results and the cutting list when the design changes', async () => {
  const adapters = await createAdaptersWithProject(OUTDATED_RESULTS);
  const design = buildDesign({ stakes: 44 });

  const project = await editProject(adapters, 'project-1', { ...FIELDS, design });

  expect(project).toMatchObject({ stakes: 44, totalRods: 102, warnings: ['buckle'] });
  expect(project.cuttingList.rows).toContainEqual(
    expect.objectContaining({ stage: 'stakes', rodCount: 44 }),
  );
});

it.each(['materialId', 'structureId'])(
  'renames, finishes and duplicates a project with an unknown %s',
  async (field) => {
    const adapters = await createAdaptersWithProject({ [field]: 'retired' });
    const design = pickDesign(await getProject(adapters, 'project-1'));

    await editProject(adapters, 'project-1', { ...FIELDS, status: 'soaking', design });
    await changeProjectStatus(adapters, 'project-1', 'finished');
    await duplicateProject(adapters, 'project-1');

    expect(await listProjects(adapters)).toMatchObject([
      { name: 'Creel', [field]: 'retired', totalRods: 82, status: 'planned' },
      { name: 'Creel', [field]: 'retired', totalRods: 82, status: 'finished' },
    ]);
  },
);

it('changes one date and keeps the other', async () => {
  const dates = { startedAt: '2026-05-01', finishedAt: '2026-05-03' };
  const adapters = await createAdaptersWithProject({ status: 'finished', ...dates });

  const project = await changeProjectDates(adapters, 'project-1', { startedAt: '2026-04-20' });

  expect(project).toMatchObject({ startedAt: '2026-04-20', finishedAt: '2026-05-03' });
});

it.each([
  ['finished', { finishedAt: '2026-06-11' }],
  ['finished', { finishedAt: '2026-04-30' }],
  ['inProgress', { finishedAt: '2026-05-02' }],
])('rejects dates for a %s project started on 2026-05-01: %j', async (status, dates) => {
  const adapters = await createAdaptersWithProject({ status, startedAt: '2026-05-01' });

  const change = changeProjectDates(adapters, 'project-1', dates);

  await expect(change).rejects.toMatchObject({ code: 'invalidInput' });
});

it('duplicates the design without notes, photos, dates or progress', async () => {
  const adapters = await createAdaptersWithProject({
    photoCount: 1,
    diameterMm: 300,
    notes: 'Second stake cracked',
    status: 'finished',
    startedAt: '2026-05-01',
    finishedAt: '2026-05-03',
    soak: {},
    weavingProgress: {},
    actuals: {},
  });

  const copy = await duplicateProject(adapters, 'project-1');

  expect(copy).toMatchObject({ id: 'id-1', diameterMm: 300, status: 'planned', notes: '' });
  expect(copy).toMatchObject({ startedAt: null, finishedAt: null, coverPhotoId: null });
  expect(copy).toMatchObject({ soak: null, weavingProgress: null, actuals: null });
  expect(await adapters.storage.photos.list({ projectId: 'id-1' })).toEqual([]);
});

it('applies all of 50 concurrent updates', async () => {
  const adapters = await createAdaptersWithProject();
  const appendCharacter = () =>
    updateProject(adapters, 'project-1', (project) => ({ ...project, notes: `${project.notes}x` }));

  await Promise.all(Array.from({ length: 50 }, appendCharacter));

  expect((await getProject(adapters, 'project-1')).notes).toHaveLength(50);
});

it('keeps updatedAt when the status is unchanged', async () => {
  const project = await changeProjectStatus(
    await createAdaptersWithProject(),
    'project-1',
    'planned',
  );

  expect(project.updatedAt).toBe('2026-03-01T09:00:00.000Z');
});

it('rejects an update of a deleted project with notFound', async () => {
  const change = changeProjectStatus(createFakeAdapters(), 'project-1', 'soaking');

  await expect(change).rejects.toMatchObject({ code: 'notFound' });
});

it('lists the cover photo and whether its file is missing', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 2 });
  await createProject(adapters, FIELDS);
  adapters.fileStore.fileUris.delete('photos/photo-1.jpg');

  expect(await listProjects(adapters)).toMatchObject([
    { coverPhoto: null },
    { coverPhoto: { id: 'photo-1', isMissing: true } },
  ]);
});

it('deletes the photos and files of a deleted project', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 3 });

  await deleteProject(adapters, 'project-1');

  expect(await getProject(adapters, 'project-1')).toBeNull();
  expect(await adapters.storage.photos.list()).toEqual([]);
  expect(await adapters.storage.pendingFileDeletions.list()).toEqual([]);
  expect(adapters.fileStore.fileUris.size).toBe(0);
});

it('deletes the remaining files after one deletion fails', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 3 });
  jest.spyOn(adapters.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

  await deleteProject(adapters, 'project-1');

  expect([...adapters.fileStore.fileUris]).toEqual(['photos/photo-1.jpg']);
});
