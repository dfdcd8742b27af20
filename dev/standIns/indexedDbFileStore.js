import { createStore, del, entries, set } from 'idb-keyval';

import { AppError, ERROR_CODES } from '../../src/domain/errors';

const MISSING_FILE_URI = 'data:,';

/** Loads every blob handle first, so that `resolveUri` is synchronous as it is on a phone. */
export async function createIndexedDbFileStore() {
  const store = createStore('withy-files', 'files');
  const objectUrls = new Map(
    (await entries(store)).map(([fileUri, blob]) => [fileUri, URL.createObjectURL(blob)]),
  );

  async function importFile(sourceUri, fileUri) {
    const blob = await (await fetch(sourceUri)).blob();
    try {
      await set(fileUri, blob, store);
    } catch (error) {
      throw error?.name === 'QuotaExceededError'
        ? new AppError(ERROR_CODES.diskFull, `Quota exceeded for fileUri: ${fileUri}`, error)
        : error;
    }
    objectUrls.set(fileUri, URL.createObjectURL(blob));
  }

  async function deleteFile(fileUri) {
    await del(fileUri, store);
    URL.revokeObjectURL(objectUrls.get(fileUri));
    objectUrls.delete(fileUri);
  }

  return {
    resolveUri: (fileUri) => objectUrls.get(fileUri) ?? MISSING_FILE_URI,
    hasFile: async (fileUri) => objectUrls.has(fileUri),
    importFile,
    deleteFile,
  };
}
