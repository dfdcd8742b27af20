import { listIds } from '../../../src/domain/arrays';
import { addPhotos, recoverPendingPhoto } from '../../../src/services/photoImportService';
import { listPhotos } from '../../../src/services/photoService';
import { deleteProject, getProject } from '../../../src/services/projectService';
import { loadStartupState } from '../../../src/services/startupService';
import { createDiskFullError, createInjectedError } from '../../fakes/errors';
import { createAdaptersWithProject } from '../../helpers/storedRecords';

const GALLERY_REQUEST = { projectId: 'project-1', source: 'gallery' };
const CAMERA_REQUEST = { projectId: 'project-1', source: 'camera' };

/** Opens the camera with a pick that never settles, as when Android destroys the app. */
function startInterruptedPick(adapters) {
  return new Promise((resolve) => {
    jest.spyOn(adapters.photoSource, 'pickPhotos').mockImplementation(() => {
      resolve();
      return new Promise(() => undefined);
    });
    addPhotos(adapters, CAMERA_REQUEST);
  });
}

it('stores a photo under a relative fileUri with its compressed size', async () => {
  const adapters = await createAdaptersWithProject();

  await addPhotos(adapters, CAMERA_REQUEST);

  expect(await listPhotos(adapters, 'project-1')).toMatchObject([
    { fileUri: 'photos/id-1.jpg', widthPx: 2048, heightPx: 1536, caption: '', isMissing: false },
  ]);
});

it('stores the takenAt that the photo source reports', async () => {
  const adapters = await createAdaptersWithProject();
  const photos = [{ uri: 'file:///cache/picked.jpeg', takenAt: '2024-07-01T10:00:00.000Z' }];
  jest.spyOn(adapters.photoSource, 'pickPhotos').mockResolvedValue({ status: 'picked', photos });

  await addPhotos(adapters, GALLERY_REQUEST);

  expect((await listPhotos(adapters, 'project-1'))[0].takenAt).toBe('2024-07-01T10:00:00.000Z');
});

it('makes only the first photo the cover', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(3);

  await addPhotos(adapters, GALLERY_REQUEST);

  expect((await getProject(adapters, 'project-1')).coverPhotoId).toBe('id-1');
});

it('reports progress before the batch and after each photo', async () => {
  const adapters = await createAdaptersWithProject();
  const onProgress = jest.fn();
  adapters.photoSource.setSelectionCount(2);

  await addPhotos(adapters, { ...GALLERY_REQUEST, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 },
    { completedCount: 2, totalCount: 2 },
  ]);
});

it('keeps the other photos when one of a batch fails', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(3);
  adapters.photoSource.failPhoto(1);

  const result = await addPhotos(adapters, GALLERY_REQUEST);

  expect(result).toMatchObject({
    savedCount: 2,
    failedCount: 1,
    error: { code: 'unreadablePhoto' },
  });
  expect(await listPhotos(adapters, 'project-1')).toHaveLength(2);
});

it('reports diskFull in preference to another failure', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(2);
  adapters.photoSource.failPhoto(0);
  adapters.fileStore.failWrites(createDiskFullError());

  const result = await addPhotos(adapters, GALLERY_REQUEST);

  expect(result).toMatchObject({ savedCount: 0, failedCount: 2, error: { code: 'diskFull' } });
});

it('leaves no cached copy of a photo that fails to compress or to import', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(2);
  adapters.photoSource.failPhoto(0);
  adapters.fileStore.failWrites();

  await addPhotos(adapters, GALLERY_REQUEST);

  expect(adapters.photoSource.cachedUris.size).toBe(0);
});

it('does not open the picker at 40 photos', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 40 });

  expect(await addPhotos(adapters, GALLERY_REQUEST)).toMatchObject({ status: 'limitReached' });
  expect(adapters.photoSource.calls).toEqual([]);
});

it('stops at 40 photos when the selection exceeds the remaining count', async () => {
  const adapters = await createAdaptersWithProject({ photoCount: 38 });
  adapters.photoSource.setSelectionCount(5);

  const result = await addPhotos(adapters, GALLERY_REQUEST);

  expect(adapters.photoSource.calls).toEqual([{ source: 'gallery', maxCount: 2 }]);
  expect(result).toMatchObject({ failedCount: 3, error: { code: 'photoLimitReached' } });
  expect(adapters.fileStore.fileUris.size).toBe(40);
});

it('adds from the gallery after camera access is denied', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.denyAccess('camera', { isPermanentlyDenied: true });

  const cameraResult = await addPhotos(adapters, CAMERA_REQUEST);

  expect(cameraResult).toMatchObject({ status: 'denied', isPermanentlyDenied: true });
  expect(await addPhotos(adapters, GALLERY_REQUEST)).toMatchObject({ savedCount: 1 });
});

it('resolves cancelled when nothing is picked', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(0);

  expect(await addPhotos(adapters, CAMERA_REQUEST)).toMatchObject({ status: 'cancelled' });
});

it('rejects with the error of a failed picker and deletes the pending pick', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.failPick(createInjectedError('cameraUnavailable'));

  await expect(addPhotos(adapters, CAMERA_REQUEST)).rejects.toMatchObject({
    code: 'cameraUnavailable',
  });
  expect(await adapters.storage.pendingPhotoPick.get()).toBeNull();
});

it('leaves no file when the project is deleted during a batch', async () => {
  const adapters = await createAdaptersWithProject();
  adapters.photoSource.setSelectionCount(3);
  const onProgress = ({ completedCount }) =>
    completedCount === 1 && deleteProject(adapters, 'project-1');

  await addPhotos(adapters, { ...GALLERY_REQUEST, onProgress });

  expect(adapters.fileStore.fileUris.size).toBe(0);
});

it('recovers a photo taken while Android destroyed the app, once', async () => {
  const adapters = await createAdaptersWithProject();
  await startInterruptedPick(adapters);
  adapters.photoSource.setPendingPhoto();

  await loadStartupState(adapters);

  expect(adapters.photoSource.cachedUris.size).toBe(1);
  expect(await recoverPendingPhoto(adapters)).toMatchObject({
    projectId: 'project-1',
    savedCount: 1,
  });
  expect(await recoverPendingPhoto(adapters)).toBeNull();
  expect(listIds(await listPhotos(adapters, 'project-1'))).toEqual(['id-1']);
});

it('deletes an interrupted pick that has no photo', async () => {
  const adapters = await createAdaptersWithProject();
  await startInterruptedPick(adapters);

  expect(await recoverPendingPhoto(adapters)).toBeNull();
  expect(await adapters.storage.pendingPhotoPick.get()).toBeNull();
});
