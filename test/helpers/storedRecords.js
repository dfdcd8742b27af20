import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildPhoto, buildProject } from './buildProject';

const STORE_NAMES = [
  'projects',
  'photos',
  'favourites',
  'benchState',
  'settings',
  'projectDraft',
  'pendingPhotoPick',
  'pendingFileDeletions',
];

export async function listAllRecords(storage) {
  const entries = STORE_NAMES.map(async (name) => [name, await storage[name].list()]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function seedPhoto({ storage, fileStore }, photo) {
  await storage.photos.put(photo);
  fileStore.fileUris.add(photo.fileUri);
}

/** Stores `project-1` with `photo-1` (the cover) to `photo-<photoCount>`, and their files. */
export async function seedProject(adapters, { photoCount = 0, ...overrides } = {}) {
  const coverPhotoId = photoCount > 0 ? 'photo-1' : null;
  await adapters.storage.projects.put(buildProject({ coverPhotoId, ...overrides }));
  for (let number = 1; number <= photoCount; number += 1) {
    await seedPhoto(adapters, buildPhoto({ id: `photo-${number}` }));
  }
}

export async function createAdaptersWithProject(options) {
  const adapters = createFakeAdapters();
  await seedProject(adapters, options);
  return adapters;
}
