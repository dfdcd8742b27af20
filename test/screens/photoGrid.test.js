import { screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDiskFullError, createInjectedError } from '../fakes/errors';
import { buildProject } from '../helpers/buildProject';
import { pressButton } from '../helpers/interactions';
import { addPhotoFrom, listImageUris, openProjectWithPhotos } from '../helpers/photoInteractions';
import { openProject } from '../helpers/projectInteractions';
import { advanceTime, createSeededAdapters, renderApp, restartApp } from '../helpers/renderApp';

/** Holds each compression until the returned function is called. */
function deferCompression(photoSource) {
  const { compressPhoto } = photoSource;
  const resolvers = [];
  photoSource.compressPhoto = async (uri) => {
    await new Promise((resolve) => resolvers.push(resolve));
    return compressPhoto(uri);
  };
  return async function finishCompression() {
    resolvers.shift()();
    await advanceTime();
  };
}

async function createAdaptersWithPendingPhoto() {
  const adapters = await createSeededAdapters({ projects: [buildProject()] });
  await adapters.storage.pendingPhotoPick.put({ projectId: 'project-1' });
  adapters.photoSource.setPendingPhoto();
  return adapters;
}

function queryPlaceholder(buttonName) {
  const button = screen.getByRole('button', { name: buttonName });
  return within(button).queryByTestId('photo-placeholder', { includeHiddenElements: true });
}

it('makes the first photo the cover', async () => {
  await openProjectWithPhotos(0);
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();

  await addPhotoFrom('Camera');

  const cover = within(screen.getByRole('button', { name: 'Cover photo' }));
  expect(listImageUris(cover)).toEqual(['file:///documents/photos/id-1.jpg']);
  expect(screen.getByText('1 photo added')).toBeOnTheScreen();
});

it('launches the picker only after the chooser has closed', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  const sheetCountsAtLaunch = [];
  photoSource.pickPhotos = async () => {
    sheetCountsAtLaunch.push(screen.queryAllByTestId('sheet').length);
    return { status: 'cancelled' };
  };

  await addPhotoFrom('Camera');

  expect(sheetCountsAtLaunch).toEqual([0]);
});

it('shows no message when the picker is cancelled', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  photoSource.setSelectionCount(0);

  await addPhotoFrom('Gallery');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).not.toBeBusy();
});

it('shows progress and each saved photo during a batch', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  const finishCompression = deferCompression(photoSource);
  photoSource.setSelectionCount(2);

  await addPhotoFrom('Gallery');
  expect(screen.getByText('Saving photo 1 of 2')).toBeOnTheScreen();

  await finishCompression();
  expect(screen.getByText('Saving photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('1 of 40 photos')).toBeOnTheScreen();

  await finishCompression();
  expect(screen.getByText('2 photos added')).toBeOnTheScreen();
});

it('does not open the chooser during an import, even after reopening the project', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  deferCompression(photoSource);
  await addPhotoFrom('Camera');
  await pressButton('Back');
  await openProject('Log basket');

  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.press(screen.getByRole('button', { name: 'Add photo', busy: true }));

  expect(screen.queryByText('Camera')).not.toBeOnTheScreen();
});

it('keeps the rest of a batch and counts the photos that failed', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  photoSource.setSelectionCount(3);
  photoSource.failPhoto(1);

  await addPhotoFrom('Gallery');

  expect(screen.getByText('1 of 3 photos was not saved')).toBeOnTheScreen();
  expect(screen.getByText(/^A photo could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 40 photos')).toBeOnTheScreen();
});

it('reports a failure that happens after leaving the project', async () => {
  const { photoSource, fileStore } = await openProjectWithPhotos(0);
  const finishCompression = deferCompression(photoSource);
  fileStore.failWrites(createDiskFullError());
  await addPhotoFrom('Camera');
  await pressButton('Back');

  await finishCompression();

  expect(screen.getByText('Not enough space; photo not saved')).toBeOnTheScreen();
});

it.each(['fileStore', 'storage'])('keeps the project when %s is full', async (adapterName) => {
  const adapters = await openProjectWithPhotos(1);
  adapters[adapterName].failWrites(createDiskFullError());

  await addPhotoFrom('Camera');

  expect(screen.getByText('Not enough space; photo not saved')).toBeOnTheScreen();
  expect(screen.getByText('1 of 40 photos')).toBeOnTheScreen();
  expect(await adapters.storage.projects.list()).toHaveLength(1);
});

it.each([
  ['cameraUnavailable', 'No camera app was found; pick from gallery instead'],
  ['unreadablePhoto', /only in the cloud/],
  [undefined, 'The photo could not be saved. Try again.'],
])('names the cause when the picker rejects with code %s', async (code, expectedMessage) => {
  const { photoSource } = await openProjectWithPhotos(0);
  photoSource.failPick(createInjectedError(code));

  await addPhotoFrom('Camera');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the gallery message without "Open settings" after a temporary denial', async () => {
  const { photoSource } = await openProjectWithPhotos(0);
  photoSource.denyAccess('gallery');

  await addPhotoFrom('Gallery');

  expect(
    screen.getByText('Gallery access is off; enable it in system settings or use the camera'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
});

it('opens the system settings after a permanent denial', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { photoSource } = await openProjectWithPhotos(0);
  photoSource.denyAccess('camera', { isPermanentlyDenied: true });
  await addPhotoFrom('Camera');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('disables "Add photo" and explains the limit at 40 photos', async () => {
  const { photoSource } = await openProjectWithPhotos(39);

  await addPhotoFrom('Gallery');

  expect(photoSource.calls).toEqual([{ source: 'gallery', maxCount: 1 }]);
  expect(screen.getByText(/^This project has 40 photos, the most it can hold/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

it('shows a placeholder for a missing file in the cover, the grid and the row', async () => {
  await openProjectWithPhotos(2, { missingPhotoIds: ['photo-1'] });
  expect(queryPlaceholder('Cover photo, missing')).toBeOnTheScreen();
  expect(queryPlaceholder('Photo 1 of 2, cover, missing')).toBeOnTheScreen();
  expect(queryPlaceholder('Photo 2 of 2')).not.toBeOnTheScreen();

  await pressButton('Back');

  expect(queryPlaceholder(/^Log basket/)).toBeOnTheScreen();
});

it('removes only the records whose files are missing', async () => {
  const { storage } = await openProjectWithPhotos(3, { missingPhotoIds: ['photo-1', 'photo-3'] });
  expect(screen.getByText('2 photos are no longer on your phone.')).toBeOnTheScreen();

  await pressButton('Remove records');
  await pressButton('Remove');

  expect(await storage.photos.list()).toMatchObject([{ id: 'photo-2' }]);
  expect(screen.queryByText(/^Remove/)).not.toBeOnTheScreen();
});

it('resolves photos against the new document directory after its path changes', async () => {
  const adapters = await openProjectWithPhotos(0);
  await addPhotoFrom('Camera');
  adapters.fileStore.resolveUri = (fileUri) => `file:///updated/${fileUri}`;

  await restartApp(adapters);
  await openProject('Log basket');

  const tile = within(screen.getByRole('button', { name: 'Photo 1 of 1, cover' }));
  expect(listImageUris(tile)).toEqual(['file:///updated/photos/id-1.jpg']);
});

it('recovers a pending photo at start-up and links to its project', async () => {
  await renderApp({ adapters: await createAdaptersWithPendingPhoto() });
  expect(
    screen.getByText('Withy closed while you were adding a photo. It has been saved.'),
  ).toBeOnTheScreen();

  await pressButton('Open project');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1, cover' })).toBeOnTheScreen();
});

it('reports a pending photo that cannot be saved at start-up', async () => {
  const adapters = await createAdaptersWithPendingPhoto();
  adapters.fileStore.failWrites(createDiskFullError());

  await renderApp({ adapters });

  expect(screen.getByText('Not enough space; photo not saved')).toBeOnTheScreen();
});

it('retries a failed read of the photos', async () => {
  const { adapters } = await renderApp({ projects: [buildProject()] });
  const listSpy = jest
    .spyOn(adapters.storage.photos, 'list')
    .mockRejectedValue(createInjectedError());
  await openProject('Log basket');
  expect(screen.getByText('The photos could not be opened.')).toBeOnTheScreen();
  listSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});
