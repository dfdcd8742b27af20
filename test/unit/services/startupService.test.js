import { DEFAULT_DESIGN } from '../../../src/domain/design';
import { saveBenchDesign } from '../../../src/services/benchService';
import { loadStartupState } from '../../../src/services/startupService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createDiskFullError } from '../../fakes/errors';
import { buildDesign } from '../../helpers/buildDesign';

it('loads the defaults on a fresh install', async () => {
  expect(await loadStartupState(createFakeAdapters())).toEqual({
    settings: { haptics: true, units: 'mm', appearance: 'system' },
    design: DEFAULT_DESIGN,
  });
});

it('loads the saved design, with the default in place of an unknown materialId', async () => {
  const adapters = createFakeAdapters();
  await saveBenchDesign(adapters, buildDesign({ stakes: 31, materialId: 'retired' }));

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
