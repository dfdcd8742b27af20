import { deletePendingFiles, listPendingFileUris } from './photoFileService';

async function deleteAllRecords(transaction) {
  await transaction.pendingFileDeletions.putForAllPhotos();
  await transaction.photos.clear();
  await transaction.projects.clear();
  await transaction.favourites.clear();
  await transaction.benchState.delete();
  await transaction.settings.delete();
  await transaction.projectDraft.delete();
  await transaction.pendingPhotoPick.delete();
  return listPendingFileUris(transaction);
}

/**
 * Can reject after onRecordsDeleted has run, if a photo file, the cache or deleted text in the
 * database file remains. Calling it again is safe.
 */
export async function deleteAllData(adapters, onRecordsDeleted) {
  const { storage, photoSource } = adapters;
  const fileUris = await storage.runTransaction(deleteAllRecords);
  onRecordsDeleted?.();
  await deletePendingFiles(adapters, fileUris);
  await Promise.all([photoSource.clearCache(), storage.compact()]);

  const remainingUris = await listPendingFileUris(storage);
  if (remainingUris.length > 0) {
    throw new Error(`Failed to delete ${remainingUris.length} of ${fileUris.length} photo files`);
  }
}
