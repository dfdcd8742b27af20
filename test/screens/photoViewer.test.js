import { screen, within } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createDiskFullError } from '../fakes/errors';
import {
  changeAppState,
  changeText,
  fireAndFlush,
  fireLayout,
  pressButton,
  pressHardwareBack,
} from '../helpers/interactions';
import { addPhotoFrom, listImageUris, openProjectWithPhotos } from '../helpers/photoInteractions';
import { advanceTime } from '../helpers/renderApp';

jest.unmock('react-native-reanimated');
jest.unmock('react-native-zoom-toolkit');

function getPager() {
  return screen.getByRole('img', { name: /^Photo \d/ });
}

async function openViewer({ photoNumber = 1, photoCount = 3, missingPhotoIds } = {}) {
  const adapters = await openProjectWithPhotos(photoCount, { missingPhotoIds });
  await pressButton(new RegExp(`^Photo ${photoNumber} of`));
  await fireLayout(getPager(), { width: 390, height: 500 });
  return adapters;
}

async function typeCaption(caption) {
  await pressButton('Add a caption');
  await changeText('Caption', caption);
}

async function listCaptions(storage) {
  return (await storage.photos.list()).map(({ caption }) => caption);
}

it('opens on the pressed photo, with its position and date', async () => {
  await openViewer({ photoNumber: 2 });

  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
  expect(screen.getByText(/^1 March 2026, \d\d:\d\d$/)).toBeOnTheScreen();
});

it('mounts only the current photo and its neighbours', async () => {
  await openViewer({ photoNumber: 3, photoCount: 6 });

  await pressButton('Next photo');

  expect(listImageUris(within(getPager()))).toEqual([
    'file:///documents/photos/photo-3.jpg',
    'file:///documents/photos/photo-4.jpg',
    'file:///documents/photos/photo-5.jpg',
  ]);
});

it('disables the paging buttons at each end', async () => {
  await openViewer({ photoCount: 2 });
  expect(screen.getByRole('button', { name: 'Previous photo' })).toBeDisabled();

  await pressButton('Next photo');

  expect(screen.getByRole('button', { name: 'Previous photo' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it('uses a light status bar only while it is open', async () => {
  const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  await openViewer();
  expect(getBarStyle()).toBe('light-content');

  await pressButton('Back');

  expect(getBarStyle()).toBe('dark-content');
});

it.each([
  ['Done is pressed', () => pressButton('Done')],
  ['typing pauses', () => advanceTime(1000)],
  ['the app enters the background', () => changeAppState('background')],
  ['Android back is pressed', pressHardwareBack],
])('saves the caption unchanged when %s', async (_trigger, triggerSave) => {
  const { storage } = await openViewer();
  await typeCaption('Mum’s "best" 100%_ 🧺\nسلة');

  await triggerSave();

  expect(await listCaptions(storage)).toEqual(['Mum’s "best" 100%_ 🧺\nسلة', '', '']);
});

it('saves the caption and leaves when Back is pressed while editing', async () => {
  await openViewer();
  await typeCaption('The base');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Cover photo, The base' })).toBeOnTheScreen();
});

it('limits a caption to 200 characters without splitting an emoji', async () => {
  await openViewer();

  await typeCaption(`${'a'.repeat(199)}👩‍🌾b`);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(`${'a'.repeat(199)}👩‍🌾`);
});

describe('after a failed caption write', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await openViewer());
    storage.failWrites(createDiskFullError());
    await typeCaption('The base');
    await pressButton('Done');
  });

  it('retries the write for the original photo after paging', async () => {
    await pressButton('Next photo');
    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    storage.clearFailures();

    await pressButton('Try again');

    expect(await listCaptions(storage)).toEqual(['The base', '', '']);
    expect(screen.queryByText('Caption not saved')).not.toBeOnTheScreen();
  });

  it('asks before leaving, and keeps the text on "Stay here"', async () => {
    await pressButton('Back');
    await pressButton('Stay here');

    expect(screen.getByRole('button', { name: 'Edit caption: The base' })).toBeOnTheScreen();
  });

  it('leaves on "Discard caption"', async () => {
    await pressButton('Back');
    await pressButton('Discard caption');

    expect(screen.getByRole('button', { name: 'Cover photo' })).toBeOnTheScreen();
  });
});

it('makes the current photo the cover', async () => {
  await openViewer({ photoNumber: 3 });

  await pressButton('Make cover');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Photo 3 of 3, cover' })).toBeOnTheScreen();
});

it('reports a failed change of cover', async () => {
  const { storage } = await openViewer({ photoNumber: 3 });
  storage.failWrites();

  await pressButton('Make cover');

  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
});

it('keeps the photo when the deletion is cancelled', async () => {
  const { fileStore } = await openViewer();

  await pressButton('Delete photo');
  await pressButton('Cancel');

  expect(fileStore.fileUris.size).toBe(3);
});

it('deletes the cover, then shows the next photo as the cover', async () => {
  const { fileStore } = await openViewer();

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect([...fileStore.fileUris]).toEqual(['photos/photo-2.jpg', 'photos/photo-3.jpg']);
  expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  expect(screen.getByText('Cover')).toBeOnTheScreen();
});

it('shows the previous photo after deleting the last one', async () => {
  await openViewer({ photoNumber: 3 });

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('returns to the project after deleting the only photo', async () => {
  await openViewer({ photoCount: 1 });

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

it('reports a failed deletion and keeps the file', async () => {
  const { storage, fileStore } = await openViewer();
  storage.failWrites();

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
  expect(fileStore.fileUris.size).toBe(3);
});

it('shows a placeholder for a missing file and removes its record', async () => {
  const { storage } = await openViewer({ photoCount: 2, missingPhotoIds: ['photo-1'] });
  expect(screen.getByText('Photo missing')).toBeOnTheScreen();

  await pressButton('Remove record');
  await pressButton('Remove');

  expect(await storage.photos.list()).toMatchObject([{ id: 'photo-2' }]);
});

it('shows a placeholder for a file that cannot be decoded', async () => {
  await openViewer({ photoCount: 1 });
  const image = within(getPager()).getByTestId('photo-image', { includeHiddenElements: true });

  await fireAndFlush(image, 'error', { nativeEvent: { error: 'Decoding failed' } });

  expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
});

it('clears the import message after visiting the viewer', async () => {
  await openProjectWithPhotos(0);
  await addPhotoFrom('Camera');

  await pressButton('Cover photo');
  await pressButton('Back');

  expect(screen.getByText('1 of 40 photos')).toBeOnTheScreen();
  expect(screen.queryByText('1 photo added')).not.toBeOnTheScreen();
});
