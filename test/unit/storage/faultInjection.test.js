import { createStorageOnDatabase } from '../../../src/adapters/sqliteStorage/storage';
import { DEFAULT_DESIGN } from '../../../src/domain/design';
import { saveBenchDesign } from '../../../src/services/benchService';
import { deleteAllData } from '../../../src/services/dataDeletionService';
import { deleteProjectDraft, saveProjectDraft } from '../../../src/services/draftService';
import { setFavourite } from '../../../src/services/favouriteService';
import { addPhotos, recoverPendingPhoto } from '../../../src/services/photoImportService';
import * as photoService from '../../../src/services/photoService';
import * as projectService from '../../../src/services/projectService';
import { updateSettings } from '../../../src/services/settingsService';
import { loadStartupState } from '../../../src/services/startupService';
import { changeWeavingProgress } from '../../../src/services/workshopService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createInjectedError } from '../../fakes/errors';
import { buildDesign } from '../../helpers/buildDesign';
import { mapValues } from '../../helpers/mapValues';
import { createSqlAdapters, createSqlJsDatabase } from '../../helpers/sqlJsDatabase';
import { listAllRecords, seedProject } from '../../helpers/storedRecords';

const PROJECT_ID = 'project-1';
const DESIGN = buildDesign({ stakes: 30 });
const FIELDS = { name: 'Creel', notes: 'For trout', status: 'inProgress', design: DESIGN };
const FAULT_MODES = ['single', 'persistent'];
const GALLERY_SELECTION_COUNT = 3;

let populatedDiskImage;

function addGalleryPhotos(adapters) {
  return addPhotos(adapters, { projectId: PROJECT_ID, source: 'gallery' });
}

const OPERATIONS = {
  createProject: (adapters) => projectService.createProject(adapters, FIELDS),
  editProject: (adapters) => projectService.editProject(adapters, PROJECT_ID, FIELDS),
  changeStatus: (adapters) => projectService.changeProjectStatus(adapters, PROJECT_ID, 'finished'),
  changeDates: (adapters) =>
    projectService.changeProjectDates(adapters, PROJECT_ID, { startedAt: '2026-03-02' }),
  countRound: (adapters) =>
    changeWeavingProgress(adapters, PROJECT_ID, { stageId: 'siding', roundDelta: 1 }),
  duplicateProject: (adapters) => projectService.duplicateProject(adapters, PROJECT_ID),
  deleteProject: (adapters) => projectService.deleteProject(adapters, PROJECT_ID),
  addPhoto: (adapters) => addPhotos(adapters, { projectId: PROJECT_ID, source: 'camera' }),
  updateCaption: (adapters) => photoService.updateCaption(adapters, 'photo-1', 'The slath'),
  setCoverPhoto: (adapters) => photoService.setCoverPhoto(adapters, 'photo-2'),
  deletePhoto: (adapters) => photoService.deletePhoto(adapters, 'photo-1'),
  addFavourite: (adapters) => setFavourite(adapters, 'upsett', true),
  removeFavourite: (adapters) => setFavourite(adapters, 'slath', false),
  updateSettings: (adapters) => updateSettings(adapters, { haptics: false }),
  saveBenchDesign: (adapters) => saveBenchDesign(adapters, DESIGN),
  saveProjectDraft: (adapters) => saveProjectDraft(adapters, FIELDS),
  deleteProjectDraft,
};

/** Fails the call at `failingCallIndex` and, in persistent mode, every later call too. */
function createFaultInjector(mode, failingCallIndex) {
  let callCount = 0;
  return {
    hasInjectedFault: () => callCount > failingCallIndex,
    wrapMethods: (target) =>
      mapValues(target, (method) => async (...parameters) => {
        const callIndex = callCount++;
        if (mode === 'single' ? callIndex === failingCallIndex : callIndex >= failingCallIndex) {
          throw createInjectedError();
        }
        return method(...parameters);
      }),
  };
}

async function seedRecords(adapters) {
  await seedProject(adapters, { photoCount: 3 });
  await setFavourite(adapters, 'slath', true);
  await updateSettings(adapters, { units: 'in' });
  await saveBenchDesign(adapters, DEFAULT_DESIGN);
  await saveProjectDraft(adapters, { name: 'Cre' });
}

async function createDiskImage(seedDisk) {
  const database = await createSqlJsDatabase();
  const adapters = createSqlAdapters(database.openDatabase);
  await seedDisk(adapters);
  return { databaseBytes: database.readBytes(), fileUris: adapters.fileStore.fileUris };
}

/** Runs `operation` on a copy of `diskImage` through `injector`, restarts and reads all state. */
async function runAndRestart({ operation, diskImage = populatedDiskImage }, injector) {
  const database = await createSqlJsDatabase(Buffer.from(diskImage.databaseBytes));
  const fakes = createFakeAdapters();
  diskImage.fileUris.forEach((fileUri) => fakes.fileStore.fileUris.add(fileUri));
  fakes.photoSource.setSelectionCount(GALLERY_SELECTION_COUNT);

  const { openDatabase } = injector.wrapMethods(database);
  const [outcome] = await Promise.allSettled([
    operation({
      ...fakes,
      storage: createStorageOnDatabase(() => openDatabase().then(injector.wrapMethods)),
      fileStore: injector.wrapMethods(fakes.fileStore),
      photoSource: injector.wrapMethods(fakes.photoSource),
    }),
  ]);

  const restarted = createSqlAdapters(database.openDatabase, fakes);
  await loadStartupState(restarted);
  await recoverPendingPhoto(restarted);
  const records = await listAllRecords(restarted.storage);
  return { outcome, state: { ...records, fileUris: [...fakes.fileStore.fileUris] } };
}

async function runWithoutFault(scenario) {
  return (await runAndRestart(scenario, createFaultInjector('single', Infinity))).state;
}

/** Fails the first call, then the second, and so on until the operation makes no such call. */
async function runWithEachFault(mode, scenario) {
  const runs = [];
  for (;;) {
    const injector = createFaultInjector(mode, runs.length);
    const run = await runAndRestart(scenario, injector);
    if (!injector.hasInjectedFault()) return runs;
    runs.push(run);
  }
}

beforeAll(async () => {
  populatedDiskImage = await createDiskImage(seedRecords);
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00Z') });
  expect.hasAssertions();
});

describe.each(FAULT_MODES)('a %s fault at each call, then a restart', (mode) => {
  it.each(Object.entries(OPERATIONS))(
    '%s either reports failure and changes nothing, or changes everything',
    async (_, operation) => {
      const oldState = await runWithoutFault({ operation: async () => undefined });
      const newState = await runWithoutFault({ operation });
      expect(newState).not.toEqual(oldState);
      expect(newState.fileUris).toEqual(newState.photos.map(({ fileUri }) => fileUri));

      for (const { outcome, state } of await runWithEachFault(mode, { operation })) {
        const hasReportedFailure = outcome.status === 'rejected' || outcome.value?.failedCount > 0;
        expect(state).toEqual(hasReportedFailure ? oldState : newState);
      }
    },
  );

  it('deleteAllData deletes everything or nothing', async () => {
    const oldState = await runWithoutFault({ operation: async () => undefined });
    const emptyState = mapValues(oldState, () => []);

    for (const { outcome, state } of await runWithEachFault(mode, { operation: deleteAllData })) {
      const allowedStates = outcome.status === 'rejected' ? [oldState, emptyState] : [emptyState];
      expect(allowedStates).toContainEqual(state);
    }
  });

  it('a batch stores each photo with its file, or neither, and counts them', async () => {
    const diskImage = await createDiskImage(seedProject);

    const runs = await runWithEachFault(mode, { operation: addGalleryPhotos, diskImage });

    for (const { outcome, state } of runs) {
      expect(state.photos).toHaveLength(outcome.value?.savedCount ?? 0);
      expect(state.fileUris).toEqual(state.photos.map(({ fileUri }) => fileUri));
      expect(state.projects[0].coverPhotoId).toBe(state.photos[0]?.id ?? null);
    }
  });

  it('an interrupted migration completes at the next start-up', async () => {
    const scenario = {
      operation: loadStartupState,
      diskImage: { databaseBytes: [], fileUris: [] },
    };

    for (const { state } of await runWithEachFault(mode, scenario)) {
      expect(Object.values(state).flat()).toEqual([]);
    }
  });

  it('an interrupted start-up cleanup completes at the next start-up', async () => {
    const diskImage = await createDiskImage(async (adapters) => {
      await seedProject(adapters, { photoCount: 1 });
      await adapters.storage.pendingFileDeletions.put({ fileUri: 'photos/orphan.jpg' });
      adapters.fileStore.fileUris.add('photos/orphan.jpg');
    });

    const runs = await runWithEachFault(mode, { operation: loadStartupState, diskImage });

    for (const { state } of runs) {
      expect(state).toMatchObject({ fileUris: ['photos/photo-1.jpg'], pendingFileDeletions: [] });
    }
  });
});
