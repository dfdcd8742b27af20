import { ERROR_CODES } from '../errors';
import { MAX_PHOTO_COUNT } from '../project';
import { formatCount } from '../text';

const DENIED_MESSAGES = {
  camera: 'Camera access is off; enable it in system settings or pick from gallery',
  gallery: 'Gallery access is off; enable it in system settings or use the camera',
};
const ERROR_MESSAGES = {
  [ERROR_CODES.diskFull]: 'Not enough space; photo not saved',
  [ERROR_CODES.cameraUnavailable]: 'No camera app was found; pick from gallery instead',
  [ERROR_CODES.unreadablePhoto]:
    'A photo could not be read. If it is kept only in the cloud, download it to this phone first.',
  [ERROR_CODES.photoLimitReached]: `Only ${MAX_PHOTO_COUNT} photos fit in a project.`,
};
const DEFAULT_ERROR_MESSAGE = 'The photo could not be saved. Try again.';

export function describePhotoError(error) {
  return { tone: 'danger', message: ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE };
}

/** Returns `{ tone, title?, message }` for a result of addPhotos, or null if it was cancelled. */
export function describeImportResult({ status, savedCount, failedCount, error }, source) {
  if (status === 'denied') return { tone: 'warning', message: DENIED_MESSAGES[source] };
  if (status === 'limitReached') return describePhotoError({ code: ERROR_CODES.photoLimitReached });
  if (status === 'cancelled') return null;
  if (failedCount === 0) {
    return { tone: 'primary', message: `${formatCount(savedCount, 'photo')} added` };
  }

  const totalCount = savedCount + failedCount;
  if (totalCount === 1) return describePhotoError(error);
  return {
    ...describePhotoError(error),
    title: `${failedCount} of ${totalCount} photos ${failedCount === 1 ? 'was' : 'were'} not saved`,
  };
}

export function describeImportProgress({ completedCount, totalCount }) {
  return totalCount === 1
    ? 'Saving photo'
    : `Saving photo ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`;
}

export function describeRecoveredPhotos(savedCount) {
  return savedCount === 1
    ? 'Withy closed while you were adding a photo. It has been saved.'
    : `Withy closed while you were adding ${savedCount} photos. They have been saved.`;
}

export function describeMissingPhotos(missingCount) {
  return `${formatCount(missingCount, 'photo is', 'photos are')} no longer on your phone.`;
}

export function describePhotoPosition(index, photoCount) {
  return `Photo ${index + 1} of ${photoCount}`;
}

/** Returns a screen reader label: `name`, then the photo's state and caption. */
export function buildPhotoLabel(name, { isMissing, caption }) {
  return [name, isMissing && 'missing', caption.trim()].filter(Boolean).join(', ');
}
