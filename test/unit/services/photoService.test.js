import {
  deletePhoto,
  listPhotos,
  setCoverPhoto,
  updateCaption,
} from '../../../src/services/photoService';
import { getProject } from '../../../src/services/projectService';
import { createAdaptersWithProject } from '../../helpers/storedRecords';

async function getCoverPhotoId(adapters) {
  return (await getProject(adapters, 'project-1')).coverPhotoId;
}

it('accepts a caption of 200 emoji and rejects one of 201', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 1 });

  await updateCaption(adapters, 'photo-1', '🧺'.repeat(200));
  const update = updateCaption(adapters, 'photo-1', '🧺'.repeat(201));

  await expect(update).rejects.toMatchObject({ code: 'invalidInput' });
  expect((await listPhotos(adapters, 'project-1'))[0].caption).toBe('🧺'.repeat(200));
});

it.each([
  ['photo-1', 'photo-1', 'photo-2'],
  ['photo-2', 'photo-2', 'photo-3'],
  ['photo-3', 'photo-3', 'photo-1'],
  ['photo-3', 'photo-1', 'photo-3'],
])('with cover %s, deleting %s leaves cover %s', async (coverId, deletedId, expectedCoverId) => {
  const adapters = await createAdaptersWithProject({ photoCount: 3 });
  await setCoverPhoto(adapters, coverId);

  await deletePhoto(adapters, deletedId);

  expect(await getCoverPhotoId(adapters)).toBe(expectedCoverId);
  expect(adapters.fileStore.fileUris).not.toContain(`photos/${deletedId}.jpg`);
});

it('deletes the record of a missing file and clears the last cover', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 1 });
  adapters.fileStore.fileUris.clear();

  await deletePhoto(adapters, 'photo-1');

  expect(await listPhotos(adapters, 'project-1')).toEqual([]);
  expect(await getCoverPhotoId(adapters)).toBeNull();
});
