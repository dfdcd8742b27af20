import { createInjectedError } from './errors';

/**
 * `fileUris` is the Set of files that exist: add to it to seed a photo's file, and delete from it
 * to make one missing. `failWrites(error?)` applies until `clearFailures()`.
 */
export function createFakeFileStore() {
  const fileUris = new Set();
  let writeError = null;

  function throwIfFailing() {
    if (writeError) throw writeError;
  }

  return {
    resolveUri: (fileUri) => `file:///documents/${fileUri}`,
    hasFile: async (fileUri) => fileUris.has(fileUri),
    async importFile(sourceUri, fileUri) {
      throwIfFailing();
      fileUris.add(fileUri);
    },
    async deleteFile(fileUri) {
      throwIfFailing();
      fileUris.delete(fileUri);
    },

    fileUris,
    failWrites(error = createInjectedError()) {
      writeError = error;
    },
    clearFailures() {
      writeError = null;
    },
  };
}
