import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createFileStore } from '../../src/adapters/fileStore';
import { createPhotoSource } from '../../src/adapters/photoSource';
import { addPhotos } from '../../src/services/photoImportService';
import { listPhotos } from '../../src/services/photoService';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import {
  disk,
  listFileUris,
  moveDocumentDirectory,
  resetDisk,
  writeFile,
} from '../fakes/expo/fileSystem';
import { manipulator, resetManipulator } from '../fakes/expo/imageManipulator';
import { seedProject } from '../helpers/storedRecords';

jest.mock('expo-file-system', () => require('../fakes/expo/fileSystem'));
jest.mock('expo-image-manipulator', () => require('../fakes/expo/imageManipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/picked.jpeg';
const CAMERA_REQUEST = { source: 'camera', maxCount: 7 };
const GALLERY_REQUEST = { source: 'gallery', maxCount: 7 };

function buildPickerResult(exif = null) {
  return { canceled: false, assets: [{ uri: PICKED_URI, width: 0, height: 0, exif }] };
}

function createCodedError(code) {
  return Object.assign(new Error('Native call rejected'), { code });
}

async function addPhotoWithDeviceAdapters() {
  const deviceAdapters = { fileStore: createFileStore(), photoSource: createPhotoSource() };
  const adapters = createFakeAdapters(deviceAdapters);
  await seedProject(adapters);
  await addPhotos(adapters, { projectId: 'project-1', source: 'camera' });
  return adapters;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  resetManipulator();
  writeFile(PICKED_URI);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  launchCameraAsync.mockResolvedValue(buildPickerResult());
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult());
});

it('opens the gallery for up to maxCount images without a permission request', async () => {
  await createPhotoSource().pickPhotos(GALLERY_REQUEST);

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 7 },
  ]);
});

it.each([
  [{ DateTimeOriginal: '2025:03:14 09:30:00' }, new Date(2025, 2, 14, 9, 30).toISOString()],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [null, null],
])('reads takenAt from EXIF %j', async (exif, takenAt) => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(exif));

  const result = await createPhotoSource().pickPhotos(GALLERY_REQUEST);

  expect(result).toEqual({ status: 'picked', photos: [{ uri: PICKED_URI, takenAt }] });
});

it('resolves cancelled when the picker is dismissed', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoSource().pickPhotos(CAMERA_REQUEST)).toEqual({ status: 'cancelled' });
});

it.each([
  [true, false],
  [false, true],
])(
  'requests permission on each pick, with canAskAgain %p',
  async (canAskAgain, isPermanentlyDenied) => {
    const photoSource = createPhotoSource();
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

    expect(await photoSource.pickPhotos(CAMERA_REQUEST)).toEqual({
      status: 'denied',
      isPermanentlyDenied,
    });
    expect(await photoSource.pickPhotos(CAMERA_REQUEST)).toMatchObject({ status: 'picked' });
  },
);

it.each([
  ['camera', 'ERR_MISSING_CAMERA_PERMISSION', launchCameraAsync],
  ['camera', 'ERR_USER_REJECTED_PERMISSIONS', launchCameraAsync],
  ['gallery', 'ERR_USER_REJECTED_PERMISSIONS', launchImageLibraryAsync],
])('resolves denied when the %s rejects with %s', async (source, nativeCode, launchPicker) => {
  launchPicker.mockRejectedValue(createCodedError(nativeCode));

  const result = await createPhotoSource().pickPhotos({ source, maxCount: 1 });

  expect(result).toEqual({ status: 'denied', isPermanentlyDenied: true });
});

it.each([
  ['camera', 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 10e9, 'cameraUnavailable'],
  ['gallery', 'ERR_FAILED_TO_READ_IMAGE', 10e9, 'unreadablePhoto'],
  ['gallery', 'ERR_FAILED_TO_WRITE_IMAGE', 0, 'diskFull'],
])(
  'maps %s error %s with %d bytes available to %s',
  async (source, nativeCode, byteCount, code) => {
    disk.availableDiskSpace = byteCount;
    launchCameraAsync.mockRejectedValue(createCodedError(nativeCode));
    launchImageLibraryAsync.mockRejectedValue(createCodedError(nativeCode));

    const pick = createPhotoSource().pickPhotos({ source, maxCount: 1 });

    await expect(pick).rejects.toMatchObject({ code });
  },
);

it('launches one picker at a time', async () => {
  const photoSource = createPhotoSource();

  const results = await Promise.all([GALLERY_REQUEST, CAMERA_REQUEST].map(photoSource.pickPhotos));

  expect(results).toMatchObject([{ status: 'picked' }, { status: 'cancelled' }]);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
  ['a photo', buildPickerResult(), [{ uri: PICKED_URI, takenAt: null }]],
  ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
  ['null', null, []],
])('reads a pending result that is %s', async (_, pendingResult, expectedPhotos) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await createPhotoSource().consumePendingPhotos()).toEqual(expectedPhotos);
});

it.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [2049, 2049, 2048, 2048],
  [640, 480, 640, 480],
])('compresses %d×%d to %d×%d', async (width, height, widthPx, heightPx) => {
  manipulator.sourceSize = { width, height };

  expect(await createPhotoSource().compressPhoto(PICKED_URI)).toMatchObject({ widthPx, heightPx });
  expect(manipulator.unreleasedCount).toBe(0);
});

it.each([
  ['unreadablePhoto', 'decoding fails', () => (manipulator.sourceSize = null)],
  ['diskFull', 'the output is truncated', () => (manipulator.shouldTruncateOutput = true)],
  ['diskFull', 'saving fails with ENOSPC', () => (disk.writeError = new Error('ENOSPC'))],
])('reports %s and leaves no image or output when %s', async (code, _, injectFault) => {
  injectFault();

  await expect(createPhotoSource().compressPhoto(PICKED_URI)).rejects.toMatchObject({ code });
  expect(manipulator.unreleasedCount).toBe(0);
  expect(listFileUris()).toEqual([PICKED_URI]);
});

it('clears only the picker and manipulator caches, idempotently', async () => {
  writeFile('file:///cache/ImageManipulator/output.jpg');
  writeFile('file:///cache/fonts/title.ttf');

  await createPhotoSource().clearCache();
  await createPhotoSource().clearCache();

  expect(listFileUris()).toEqual(['file:///cache/fonts/title.ttf']);
});

it('leaves one file for an added photo and no cached copy', async () => {
  await addPhotoWithDeviceAdapters();

  expect(listFileUris()).toEqual(['file:///container-1/Documents/photos/id-1.jpg']);
});

it('resolves an added photo after the document directory moves', async () => {
  const adapters = await addPhotoWithDeviceAdapters();

  moveDocumentDirectory('file:///container-2/Documents');

  const [photo] = await listPhotos(adapters, 'project-1');
  expect(photo.isMissing).toBe(false);
  expect(adapters.fileStore.resolveUri(photo.fileUri)).toBe(
    'file:///container-2/Documents/photos/id-1.jpg',
  );
});
