import { ignoreRejection } from '../domain/errors';

async function deleteFilesAndRecords({ storage, fileStore }, fileUris) {
  const results = await Promise.allSettled(
    fileUris.map((fileUri) => fileStore.deleteFile(fileUri)),
  );
  const deletedUris = fileUris.filter((_, index) => results[index].status === 'fulfilled');
  if (deletedUris.length > 0) await storage.pendingFileDeletions.deleteMany(deletedUris);
}

/**
 * Deletes files that have a pendingFileDeletions record. Never rejects: after a failure the record
 * remains, and the next start-up retries. Callers pass only their own `fileUris`, because a photo
 * that is being added has such a record too.
 */
export async function deletePendingFiles(adapters, fileUris) {
  await ignoreRejection(deleteFilesAndRecords(adapters, fileUris));
}

export async function listPendingFileUris(storage) {
  const deletions = await storage.pendingFileDeletions.list();
  return deletions.map(({ fileUri }) => fileUri);
}

export function addMissingFlag({ fileStore }, photos) {
  return Promise.all(
    photos.map(async (photo) => ({
      ...photo,
      isMissing: !(await fileStore.hasFile(photo.fileUri)),
    })),
  );
}
