import { MAX_PHOTO_COUNT } from '../../../src/domain/project';
import { buildProjectRecords, DISK_FULL_STUB, FAILURE_STUB, LONGEST_CAPTION } from './records';
import { fillField, OPEN_PROJECT_STEPS, pressButton, stubAdapters } from './steps';

const openViewer = pressButton(/^Cover photo/);
const MISSING_PHOTOS = [{ isMissing: true }, {}];

function buildPhotoScene({ photos = [{}, {}, {}], steps = [], ...scene }) {
  return {
    records: buildProjectRecords({}, photos),
    steps: [...OPEN_PROJECT_STEPS, ...steps],
    ...scene,
  };
}

export const PHOTO_SCENES = [
  { name: 'photos-cover', expectedText: /^Project$/ },
  {
    name: 'photos-at-limit',
    photos: Array(MAX_PHOTO_COUNT).fill({}),
    expectedText: 'the most it can hold',
  },
  { name: 'photos-missing', photos: MISSING_PHOTOS, expectedText: /^Remove/ },
  {
    name: 'photos-error',
    stubs: { 'storage.photos.list': FAILURE_STUB },
    expectedText: 'The photos could not be opened',
  },
  {
    name: 'photos-source-sheet',
    steps: [pressButton('Add photo')],
    expectedText: 'Take a photo now',
  },
  {
    name: 'photos-camera-denied',
    stubs: { 'photoSource.pickPhotos': { value: { status: 'denied', isPermanentlyDenied: true } } },
    steps: ['Add photo', 'Camera'].map(pressButton),
    expectedText: 'Camera access is off',
  },
  {
    name: 'viewer-longest-caption',
    photos: [{ caption: LONGEST_CAPTION }, {}],
    steps: [openViewer],
    expectedText: 'Photo 1 of 2',
  },
  { name: 'viewer-zoomed', steps: [openViewer, pressButton('Zoom in')], expectedText: 'Zoom out' },
  {
    name: 'viewer-caption-field',
    steps: [openViewer, pressButton('Add a caption')],
    expectedText: /^Done$/,
  },
  {
    name: 'viewer-write-error',
    steps: [
      openViewer,
      pressButton('Add a caption'),
      stubAdapters({ 'storage.runTransaction': DISK_FULL_STUB }),
      fillField('Caption', 'The base'),
      pressButton('Done'),
    ],
    expectedText: 'Caption not saved',
  },
  {
    name: 'viewer-missing',
    photos: MISSING_PHOTOS,
    steps: [openViewer],
    expectedText: 'This photo is no longer on your phone',
  },
  {
    name: 'viewer-delete-dialog',
    steps: [openViewer, pressButton('Delete photo')],
    expectedText: 'Delete this photo?',
  },
].map(buildPhotoScene);
