import { createFileStore } from '../../src/adapters/fileStore';
import { disk, listFileUris, resetDisk, writeFile } from '../fakes/expo/fileSystem';

jest.mock('expo-file-system', () => require('../fakes/expo/fileSystem'));

const SOURCE_URI = 'file:///cache/ImageManipulator/output.jpg';
const fileStore = createFileStore();

beforeEach(() => {
  resetDisk();
  writeFile(SOURCE_URI);
});

it('moves files into the document directory, whether or not their parent exists', async () => {
  await fileStore.importFile(SOURCE_URI, 'photos/a.jpg');
  writeFile(SOURCE_URI);
  await fileStore.importFile(SOURCE_URI, 'photos/b.jpg');

  expect(listFileUris()).toEqual([
    'file:///container-1/Documents/photos/a.jpg',
    'file:///container-1/Documents/photos/b.jpg',
  ]);
});

it('deletes idempotently', async () => {
  await fileStore.importFile(SOURCE_URI, 'photos/a.jpg');

  await fileStore.deleteFile('photos/a.jpg');
  await fileStore.deleteFile('photos/a.jpg');

  expect(await fileStore.hasFile('photos/a.jpg')).toBe(false);
});

it.each([
  ['write failed: ENOSPC (No space left on device)', 10e9],
  ['“output.jpg” couldn’t be moved because there isn’t enough space.', null],
  ['Impossible de déplacer « output.jpg ».', 5e6],
])('reports diskFull for "%s" with %p bytes available', async (message, availableDiskSpace) => {
  Object.assign(disk, { writeError: new Error(message), availableDiskSpace });

  const write = fileStore.importFile(SOURCE_URI, 'photos/a.jpg');

  await expect(write).rejects.toMatchObject({ code: 'diskFull' });
});

it.each([10e9, null])('rethrows another failure with %p bytes available', async (byteCount) => {
  Object.assign(disk, { writeError: new Error('EACCES'), availableDiskSpace: byteCount });

  await expect(fileStore.importFile(SOURCE_URI, 'photos/a.jpg')).rejects.toBe(disk.writeError);
});
