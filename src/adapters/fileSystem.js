import { Paths } from 'expo-file-system';

import { AppError, ERROR_CODES } from '../domain/errors';

const DISK_FULL_PATTERN = /ENOSPC|no space left|n[o’']t enough (free )?space|out of space/i;

// Android includes blocks reserved for the system in availableDiskSpace.
const LOW_DISK_SPACE_BYTES = 200 * 1024 * 1024;

function isDiskSpaceLow() {
  // iOS may report null.
  return (Paths.availableDiskSpace ?? Infinity) < LOW_DISK_SPACE_BYTES;
}

/** Disk full has no native error class and iOS localises the message, so low space implies it. */
export function translateWriteError(error) {
  return DISK_FULL_PATTERN.test(error.message) || isDiskSpaceLow()
    ? new AppError(ERROR_CODES.diskFull, `File write failed: ${error.message}`, error)
    : error;
}

/** `entry` is a File or a Directory; their `delete` throws when the path does not exist. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
