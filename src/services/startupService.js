import { DEFAULT_DESIGN, normalizeDesign } from '../domain/design';
import { ignoreRejection } from '../domain/errors';
import { deletePendingFiles, listPendingFileUris } from './photoFileService';
import { getSettings } from './settingsService';

async function deleteOrphanedFiles(adapters) {
  const { storage, photoSource } = adapters;
  await deletePendingFiles(adapters, await listPendingFileUris(storage));
  // After an interrupted pick, the cache holds the photo that recoverPendingPhoto will save.
  if (!(await storage.pendingPhotoPick.get())) await photoSource.clearCache();
}

export async function loadStartupState(adapters) {
  await adapters.storage.open();
  const settings = await getSettings(adapters);
  const storedDesign = await adapters.storage.benchState.get();
  // A failed cleanup must not block the app; the next start-up repeats it.
  await ignoreRejection(deleteOrphanedFiles(adapters));
  return { settings, design: storedDesign ? normalizeDesign(storedDesign) : DEFAULT_DESIGN };
}
