import { addHours } from 'date-fns/addHours';

import { ERROR_CODES } from '../../../src/domain/errors';
import { MAX_CAPTION_LENGTH, MAX_NOTES_LENGTH } from '../../../src/domain/project';
import { buildPhoto, buildProject } from '../../helpers/buildProject';

export const NOW = new Date('2027-01-09T10:00:00Z');

export const PENDING_STUB = {};
export const FAILURE_STUB = { error: {} };
export const DISK_FULL_STUB = { error: { code: ERROR_CODES.diskFull } };

const SENTENCE = 'The stakes want to lean in, so check the flare every few rounds. ';
export const LONGEST_CAPTION = ''.padEnd(MAX_CAPTION_LENGTH, SENTENCE);

export const PICKER_DESIGN = { rounds: 32, flareMm: 110, handleId: 'bow' };

/** Has the widest figures, the longest option names and several warnings. */
export const LARGEST_DESIGN = {
  form: 'square',
  materialId: 'dicky-meadows',
  structureId: 'three-rod-wale',
  diameterMm: 795,
  stakes: 9,
  rounds: 399,
  flareMm: 400,
  squareAspectRatio: 1.9,
  stakeSizeId: '3ft',
  weaverSizeId: '4ft',
  handleId: 'side-pair',
};

export const LONGEST_PROJECT = {
  ...LARGEST_DESIGN,
  name: 'Apple picker for the north-facing perry orchard on the Moors',
  notes: ''.padEnd(MAX_NOTES_LENGTH, SENTENCE),
};

export function getInstant(offsetHours) {
  return addHours(NOW, offsetHours).toISOString();
}

/** The records of one project. photos holds the overrides of each photo, and may set isMissing. */
export function buildProjectRecords(overrides, photos = []) {
  const project = buildProject({
    ...PICKER_DESIGN,
    name: 'Apple picker',
    coverPhotoId: photos.length > 0 ? 'photo-0' : null,
    ...overrides,
  });
  return {
    projects: [project],
    photos: photos.map((photo, index) => buildPhoto({ id: `photo-${index}`, ...photo })),
  };
}
