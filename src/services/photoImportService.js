import { AppError, ERROR_CODES, ignoreRejection } from '../domain/errors';
import { MAX_PHOTO_COUNT } from '../domain/project';
import { deletePendingFiles } from './photoFileService';
import { updateProjectInTransaction } from './transactionHelpers';

const PHOTO_DIRECTORY = 'photos';
const EMPTY_RESULT = { isPermanentlyDenied: false, savedCount: 0, failedCount: 0, error: null };

async function countRemainingPhotos(storage, projectId) {
  return MAX_PHOTO_COUNT - (await storage.photos.list({ projectId })).length;
}

async function insertPhoto(transaction, photo) {
  // Another batch may have added photos since the picker opened.
  if ((await countRemainingPhotos(transaction, photo.projectId)) <= 0) {
    throw new AppError(
      ERROR_CODES.photoLimitReached,
      `projectId ${photo.projectId} already has ${MAX_PHOTO_COUNT} photos`,
    );
  }
  await updateProjectInTransaction(transaction, photo.projectId, (project) => ({
    ...project,
    coverPhotoId: project.coverPhotoId ?? photo.id,
  }));
  await transaction.photos.put(photo);
  await transaction.pendingFileDeletions.delete(photo.fileUri);
}

async function savePhoto(adapters, projectId, pickedPhoto) {
  const { storage, fileStore, photoSource, generateId } = adapters;
  const { uri, widthPx, heightPx } = await photoSource.compressPhoto(pickedPhoto.uri);
  const id = generateId();
  const fileUri = `${PHOTO_DIRECTORY}/${id}.jpg`;
  const takenAt = pickedPhoto.takenAt ?? new Date().toISOString();
  const photo = { id, projectId, fileUri, caption: '', takenAt, widthPx, heightPx };
  try {
    // If the process exits before the row is inserted, this record lets start-up delete the file.
    await storage.pendingFileDeletions.put({ fileUri });
    await fileStore.importFile(uri, fileUri);
    await storage.runTransaction((transaction) => insertPhoto(transaction, photo));
  } catch (error) {
    await Promise.allSettled([
      deletePendingFiles(adapters, [fileUri]),
      photoSource.deleteCachedFile(uri),
    ]);
    throw error;
  }
}

// Sequential, because each photo is decoded at full size.
async function savePhotos(adapters, { projectId, pickedPhotos, onProgress }) {
  const totalCount = pickedPhotos.length;
  const errors = [];
  onProgress?.({ completedCount: 0, totalCount });
  for (const [index, pickedPhoto] of pickedPhotos.entries()) {
    await savePhoto(adapters, projectId, pickedPhoto).catch((error) => errors.push(error));
    // The picker's copy holds GPS data. If this fails, start-up clears the cache.
    await ignoreRejection(adapters.photoSource.deleteCachedFile(pickedPhoto.uri));
    onProgress?.({ completedCount: index + 1, totalCount });
  }
  return {
    ...EMPTY_RESULT,
    status: 'completed',
    savedCount: totalCount - errors.length,
    failedCount: errors.length,
    error: errors.find(({ code }) => code === ERROR_CODES.diskFull) ?? errors[0] ?? null,
  };
}

// A stale record is harmless: recovery finds no photo for it, and deletes it.
async function deletePendingPick({ storage }) {
  await ignoreRejection(storage.pendingPhotoPick.delete());
}

/**
 * Resolves `{ status, isPermanentlyDenied, savedCount, failedCount, error }`, where `error`
 * explains the failed photos. Rejects only if it fails before any photo is picked; the error's code
 * is then diskFull, cameraUnavailable, unreadablePhoto or none.
 */
export async function addPhotos(adapters, { projectId, source, onProgress }) {
  const { storage, photoSource } = adapters;
  const maxCount = await countRemainingPhotos(storage, projectId);
  // The picker would read a limit of 0 as unlimited.
  if (maxCount <= 0) return { ...EMPTY_RESULT, status: 'limitReached' };
  await storage.pendingPhotoPick.put({ projectId });
  try {
    const pick = await photoSource.pickPhotos({ source, maxCount });
    return pick.status === 'picked'
      ? await savePhotos(adapters, { projectId, pickedPhotos: pick.photos, onProgress })
      : { ...EMPTY_RESULT, ...pick };
  } finally {
    await deletePendingPick(adapters);
  }
}

/**
 * Saves what was picked while Android had destroyed the app. Resolves null if there is nothing,
 * and otherwise the result of `addPhotos` with `projectId`.
 */
export async function recoverPendingPhoto(adapters) {
  const pendingPick = await adapters.storage.pendingPhotoPick.get();
  if (!pendingPick) return null;
  const { projectId } = pendingPick;
  try {
    const pickedPhotos = await adapters.photoSource.consumePendingPhotos();
    return pickedPhotos.length > 0
      ? { ...(await savePhotos(adapters, { projectId, pickedPhotos })), projectId }
      : null;
  } finally {
    await deletePendingPick(adapters);
  }
}
