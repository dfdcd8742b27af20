import { assertValid } from '../domain/errors';
import { validateCaption } from '../domain/project';
import { findNextPhotoId } from '../domain/projectRecord';
import { addMissingFlag, deletePendingFiles } from './photoFileService';
import { requireRecord, updateProjectInTransaction } from './transactionHelpers';

/** Resolves the photos in the order in which they were added. */
export async function listPhotos(adapters, projectId) {
  return addMissingFlag(adapters, await adapters.storage.photos.list({ projectId }));
}

/** Resolves the stored photo. */
export function updateCaption({ storage }, photoId, caption) {
  return storage.runTransaction(async (transaction) => {
    assertValid('caption', validateCaption(caption));
    const photo = { ...(await requireRecord(transaction.photos, photoId)), caption };
    await transaction.photos.put(photo);
    return photo;
  });
}

/** Resolves the stored project. */
export function setCoverPhoto({ storage }, photoId) {
  return storage.runTransaction(async (transaction) => {
    const { projectId } = await requireRecord(transaction.photos, photoId);
    return updateProjectInTransaction(transaction, projectId, (project) => ({
      ...project,
      coverPhotoId: photoId,
    }));
  });
}

async function deletePhotoRecord(transaction, photoId) {
  const { projectId, fileUri } = await requireRecord(transaction.photos, photoId);
  const photos = await transaction.photos.list({ projectId });
  await transaction.photos.delete(photoId);
  await transaction.pendingFileDeletions.put({ fileUri });
  await updateProjectInTransaction(transaction, projectId, (project) => ({
    ...project,
    coverPhotoId:
      project.coverPhotoId === photoId ? findNextPhotoId(photos, photoId) : project.coverPhotoId,
  }));
  return fileUri;
}

export async function deletePhoto(adapters, photoId) {
  const fileUri = await adapters.storage.runTransaction((transaction) =>
    deletePhotoRecord(transaction, photoId),
  );
  await deletePendingFiles(adapters, [fileUri]);
}
