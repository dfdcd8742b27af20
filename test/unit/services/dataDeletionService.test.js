import { DEFAULT_DESIGN } from '../../../src/domain/design';
import { saveBenchDesign } from '../../../src/services/benchService';
import { deleteAllData } from '../../../src/services/dataDeletionService';
import { saveProjectDraft } from '../../../src/services/draftService';
import { setFavourite } from '../../../src/services/favouriteService';
import { updateSettings } from '../../../src/services/settingsService';
import { createAdaptersWithProject, listAllRecords } from '../../helpers/storedRecords';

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
