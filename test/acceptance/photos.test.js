import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { searchTerms } from '../helpers/glossaryInteractions';
import { changeText, openTab, pressButton } from '../helpers/interactions';
import { addPhotoFrom, openProjectWithPhotos } from '../helpers/photoInteractions';
import { searchProjects } from '../helpers/projectInteractions';
import { renderApp } from '../helpers/renderApp';

afterEach(() => {
  onlineManager.setOnline(true);
  jest.restoreAllMocks();
});

it('check 8: shows the camera permission message, then adds a photo from the gallery', async () => {
  const { photoSource, fileStore } = await openProjectWithPhotos(0);
  photoSource.denyAccess('camera');

  await addPhotoFrom('Camera');
  expect(
    screen.getByText('Camera access is off; enable it in system settings or pick from gallery'),
  ).toBeOnTheScreen();

  await addPhotoFrom('Gallery');
  expect(screen.getByRole('button', { name: 'Photo 1 of 1, cover' })).toBeOnTheScreen();
  expect(screen.queryByText(/Camera access is off/)).not.toBeOnTheScreen();
  expect([...fileStore.fileUris]).toEqual(['photos/id-1.jpg']);
});

it('check 9: deletes a project and its 3 photo files', async () => {
  const { storage, fileStore } = await openProjectWithPhotos(3);
  expect(fileStore.fileUris.size).toBe(3);

  await pressButton('Delete project');
  await pressButton('Delete');

  expect(screen.getByText('No baskets yet')).toBeOnTheScreen();
  expect(await storage.projects.list()).toEqual([]);
  expect(await storage.photos.list()).toEqual([]);
  expect(fileStore.fileUris.size).toBe(0);
});

it('check 10: completes every tab, search, save and photo action while offline', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Offline'));
  const { adapters } = await renderApp();

  await pressButton('Increase stakes');
  await pressButton('Save as project');
  await changeText('Name', 'Egg basket');
  await pressButton('Save');
  await addPhotoFrom('Camera');
  await addPhotoFrom('Gallery');
  await pressButton('Photo 2 of 2');
  await pressButton('Add a caption');
  await changeText('Caption', 'The border');
  await pressButton('Done');
  await pressButton('Make cover');
  expect(await adapters.storage.projects.list()).toMatchObject([
    { stakes: 25, coverPhotoId: 'id-3' },
  ]);
  await pressButton('Previous photo');
  await pressButton('Delete photo');
  await pressButton('Delete');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Photo 1 of 1, cover, The border' })).toBeOnTheScreen();
  await pressButton('Back');

  await openTab('Projects');
  expect(screen.getByText('Egg basket')).toBeOnTheScreen();
  await searchProjects('tray');
  expect(screen.getByRole('button', { name: 'Show all baskets' })).toBeOnTheScreen();

  await openTab('Glossary');
  await searchTerms('slype');
  expect(screen.getByRole('button', { name: /^Slype,/ })).toBeOnTheScreen();

  await openTab('Library');
  await pressButton(/^Buff willow\./);
  expect(screen.getByRole('button', { name: 'Use on Bench' })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
