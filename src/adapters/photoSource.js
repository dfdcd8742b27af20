import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError, ERROR_CODES } from '../domain/errors';
import { deleteIfExists, translateWriteError } from './fileSystem';
import { compressImage } from './imageCompression';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const JPEG_END_MARKER = [0xff, 0xd9];

// EXIF holds local time as "2026:03:14 09:30:00".
function parseTakenAt(exif) {
  const date = parseISO(String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):/, '$1-$2-'));
  return isValid(date) ? date.toISOString() : null;
}

function listPickedPhotos(pickerResult) {
  return (pickerResult?.assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseTakenAt(exif),
  }));
}

function toPickResult(pickerResult) {
  return pickerResult.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', photos: listPickedPhotos(pickerResult) };
}

async function launchCamera() {
  const { granted: isGranted, canAskAgain } = await requestCameraPermissionsAsync();
  return isGranted
    ? toPickResult(await launchCameraAsync({ mediaTypes: ['images'] }))
    : { status: 'denied', isPermanentlyDenied: !canAskAgain };
}

// The system picker needs no permission.
async function launchGallery(maxCount) {
  return toPickResult(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      exif: true,
    }),
  );
}

function translatePickerError(error, source) {
  const message = `Picker failed for source ${source}: ${error.message}`;
  if (error.code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' && source === 'camera') {
    return new AppError(ERROR_CODES.cameraUnavailable, message, error);
  }
  // The picker copies each photo into the cache, so it also fails on a full disk.
  const writeError = translateWriteError(error);
  return writeError.code === ERROR_CODES.diskFull
    ? writeError
    : new AppError(ERROR_CODES.unreadablePhoto, message, error);
}

// On a full disk, Android's manipulator can write a truncated file and report success.
async function assertCompleteJpeg(uri) {
  const file = new File(uri);
  const lastBytes = (await file.bytes()).slice(-JPEG_END_MARKER.length);
  if (!JPEG_END_MARKER.every((byte, index) => byte === lastBytes[index])) {
    deleteIfExists(file);
    throw new AppError(ERROR_CODES.diskFull, `JPEG end marker is missing from uri: ${uri}`);
  }
}

async function compressPhoto(sourceUri) {
  try {
    const image = await compressImage(sourceUri);
    await assertCompleteJpeg(image.uri);
    return image;
  } catch (error) {
    throw error instanceof AppError ? error : translateWriteError(error);
  }
}

async function clearCache() {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

export function createPhotoSource() {
  let isPickerOpen = false;

  async function pickPhotos({ source, maxCount }) {
    // On iOS a second launch would leave the first promise unsettled.
    if (isPickerOpen) return { status: 'cancelled' };
    isPickerOpen = true;
    try {
      return await (source === 'camera' ? launchCamera() : launchGallery(maxCount));
    } catch (error) {
      if (/PERMISSIONS?$/.test(error.code)) return { status: 'denied', isPermanentlyDenied: true };
      throw translatePickerError(error, source);
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    pickPhotos,
    consumePendingPhotos: async () => listPickedPhotos(await getPendingResultAsync()),
    compressPhoto,
    deleteCachedFile: async (uri) => deleteIfExists(new File(uri)),
    clearCache,
  };
}
