import { ERROR_CODES } from '../../src/domain/errors';
import { createInjectedError } from './errors';

/**
 * Each pick yields one photo, unless a test calls:
 * - `setSelectionCount(count)`: the gallery yields `count` photos; 0 cancels either source
 * - `denyAccess('camera' | 'gallery', { isPermanentlyDenied })`
 * - `failPick(error?)`: the picker rejects
 * - `failPhoto(index, error?)`: the photo at `index` of each batch cannot be compressed
 * - `setPendingPhoto()`: Android destroyed the app while the camera was open. Also store
 *   `storage.pendingPhotoPick.put({ projectId })`
 *
 * `clearFailures()` undoes denials and failures. `calls` records each pick, and `cachedUris` is
 * the Set of temporary copies.
 */
export function createFakePhotoSource() {
  const calls = [];
  const cachedUris = new Set();
  const batchIndexByUri = new Map();
  let failures = { denials: {}, photoErrors: {}, pickError: null };
  let selectionCount = 1;
  const pendingPhotos = [];

  function createPickedPhotos(count) {
    return Array.from({ length: count }, (_, batchIndex) => {
      const uri = `file:///cache/picked-${batchIndexByUri.size + 1}.jpeg`;
      batchIndexByUri.set(uri, batchIndex);
      cachedUris.add(uri);
      return { uri, takenAt: null };
    });
  }

  async function pickPhotos({ source, maxCount }) {
    calls.push({ source, maxCount });
    if (failures.pickError) throw failures.pickError;
    if (failures.denials[source]) return failures.denials[source];
    if (selectionCount === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      photos: createPickedPhotos(source === 'camera' ? 1 : selectionCount),
    };
  }

  async function compressPhoto(sourceUri) {
    const error = failures.photoErrors[batchIndexByUri.get(sourceUri)];
    if (error) throw error;
    const uri = sourceUri.replace('picked', 'compressed');
    cachedUris.add(uri);
    return { uri, widthPx: 2048, heightPx: 1536 };
  }

  return {
    pickPhotos,
    compressPhoto,
    consumePendingPhotos: async () => pendingPhotos.splice(0),
    async deleteCachedFile(uri) {
      cachedUris.delete(uri);
    },
    clearCache: async () => cachedUris.clear(),

    calls,
    cachedUris,
    setSelectionCount: (count) => (selectionCount = count),
    setPendingPhoto: () => pendingPhotos.push(...createPickedPhotos(1)),
    denyAccess(source, { isPermanentlyDenied = false } = {}) {
      failures.denials[source] = { status: 'denied', isPermanentlyDenied };
    },
    failPick(error = createInjectedError()) {
      failures.pickError = error;
    },
    failPhoto(index, error = createInjectedError(ERROR_CODES.unreadablePhoto)) {
      failures.photoErrors[index] = error;
    },
    clearFailures() {
      failures = { denials: {}, photoErrors: {}, pickError: null };
    },
  };
}
