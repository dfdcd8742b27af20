import { File, Paths } from 'expo-file-system';

import { deleteIfExists, translateWriteError } from './fileSystem';

// fileUri is relative: Paths.document changes after an iOS app update.
function resolveFile(fileUri) {
  return new File(Paths.document, fileUri);
}

async function importFile(sourceUri, fileUri) {
  const target = resolveFile(fileUri);
  try {
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target);
  } catch (error) {
    throw translateWriteError(error);
  }
}

export function createFileStore() {
  return {
    resolveUri: (fileUri) => resolveFile(fileUri).uri,
    hasFile: async (fileUri) => resolveFile(fileUri).exists,
    importFile,
    deleteFile: async (fileUri) => deleteIfExists(resolveFile(fileUri)),
  };
}
