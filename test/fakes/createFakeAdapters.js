import { createRecordingHaptics } from '../../dev/standIns/recordingHaptics';
import { createFakeFileStore } from './fakeFileStore';
import { createFakePhotoSource } from './fakePhotoSource';
import { createInMemoryStorage } from './inMemoryStorage';

/** Each fake's file describes how to make it fail. */
export function createFakeAdapters(overrides = {}) {
  let idCount = 0;
  return {
    storage: createInMemoryStorage(),
    fileStore: createFakeFileStore(),
    photoSource: createFakePhotoSource(),
    haptics: createRecordingHaptics(),
    generateId: () => `id-${++idCount}`,
    ...overrides,
  };
}
