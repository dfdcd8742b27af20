import { DEFAULT_DESIGN } from '../../../src/domain/design';
import { saveBenchDesign } from '../../../src/services/benchService';
import { deleteAllData } from '../../../src/services/dataDeletionService';
import { saveProjectDraft } from '../../../src/services/draftService';
import { listFavouriteTermIds, setFavourite } from '../../../src/services/favouriteService';
import { getSettings, updateSettings } from '../../../src/services/settingsService';
import { loadStartupState } from '../../../src/services/startupService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createDiskFullError } from '../../fakes/errors';
import { createAdaptersWithProject, listAllRecords } from '../../helpers/storedRecords';

it('loads the defaults on a fresh install', async () => {
  expect(await loadStartupState(createFakeAdapters())).toEqual({
    settings: { haptics: true, units: 'mm', appearance: 'system' },
    design: DEFAULT_DESIGN,
  });
});

it('loads the saved design, with the default in place of an unknown materialId', async () => {
  const adapters = createFakeAdapters();
  await saveBenchDesign(adapters, { ...DEFAULT_DESIGN, stakes: 31, materialId: 'retired' });

  const { design } = await loadStartupState(adapters);

  expect(design).toMatchObject({ stakes: 31, materialId: 'buff-willow' });
});

it('clears cached photo copies at start-up', async () => {
  const adapters = createFakeAdapters();
  adapters.photoSource.cachedUris.add('file:///cache/picked.jpeg');

  await loadStartupState(adapters);

  expect(adapters.photoSource.cachedUris.size).toBe(0);
});

it('starts on a full disk with a pending file deletion', async () => {
  const adapters = createFakeAdapters();
  await adapters.storage.pendingFileDeletions.put({ fileUri: 'photos/orphan.jpg' });
  adapters.storage.failWrites(createDiskFullError());

  await expect(loadStartupState(adapters)).resolves.toMatchObject({ design: DEFAULT_DESIGN });
});

it('keeps both of two concurrent settings changes', async () => {
  const adapters = createFakeAdapters();

  await Promise.all([
    updateSettings(adapters, { haptics: false }),
    updateSettings(adapters, { units: 'in' }),
  ]);

  expect(await getSettings(adapters)).toEqual({
    haptics: false,
    units: 'in',
    appearance: 'system',
  });
});

it('sets and clears favourites idempotently', async () => {
  const adapters = createFakeAdapters();

  await setFavourite(adapters, 'slath', true);
  await setFavourite(adapters, 'slath', true);
  await setFavourite(adapters, 'upsett', true);
  await setFavourite(adapters, 'upsett', false);
  await setFavourite(adapters, 'slype', false);

  expect(await listFavouriteTermIds(adapters)).toEqual(['slath']);
});

it('omits a favourite whose termId is not in the glossary', async () => {
  const adapters = createFakeAdapters();
  await setFavourite(adapters, 'removed-term', true);

  expect(await listFavouriteTermIds(adapters)).toEqual([]);
});

it('leaves no record, file or cached copy after deleteAllData', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 2 });
  await updateSettings(adapters, { units: 'in' });
  await saveBenchDesign(adapters, DEFAULT_DESIGN);
  await saveProjectDraft(adapters, { name: 'Creel' });
  await setFavourite(adapters, 'slath', true);
  adapters.photoSource.cachedUris.add('file:///cache/picked.jpeg');

  await deleteAllData(adapters);

  expect(Object.values(await listAllRecords(adapters.storage)).flat()).toEqual([]);
  expect([...adapters.fileStore.fileUris, ...adapters.photoSource.cachedUris]).toEqual([]);
});
