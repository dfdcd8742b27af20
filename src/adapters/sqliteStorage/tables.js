import { normalizeSearchText } from '../../domain/text';

export const PROJECTS_TABLE = {
  name: 'projects',
  keyField: 'id',
  fields: [
    'id',
    'name',
    'notes',
    'status',
    'startedAt',
    'finishedAt',
    'coverPhotoId',
    'createdAt',
    'updatedAt',
    'form',
    'materialId',
    'structureId',
    'diameterMm',
    'stakes',
    'rounds',
    'flareMm',
    'ovalAspectRatio',
    'squareAspectRatio',
    'stakeSizeId',
    'weaverSizeId',
    'isWovenInSets',
    'borderId',
    'handleId',
    'upsettRoundCount',
    'topWaleRoundCount',
    'spacingMm',
    'rimSpacingMm',
    'stakeRods',
    'weaverRods',
    'totalRods',
    'heightMm',
    'warnings',
    'cuttingList',
    'soak',
    'weavingProgress',
    'actuals',
  ],
  encodings: {
    isWovenInSets: 'boolean',
    warnings: 'json',
    cuttingList: 'json',
    soak: 'json',
    weavingProgress: 'json',
    actuals: 'json',
  },
  deriveColumns: ({ name, notes }) => ({ searchText: normalizeSearchText(`${name} ${notes}`) }),
};

export const PHOTOS_TABLE = {
  name: 'photos',
  keyField: 'id',
  fields: ['id', 'projectId', 'fileUri', 'caption', 'takenAt', 'widthPx', 'heightPx'],
  deriveColumns: ({ caption }) => ({ searchText: normalizeSearchText(caption) }),
};

export const FAVOURITES_TABLE = {
  name: 'favourites',
  keyField: 'termId',
  fields: ['termId', 'createdAt'],
};

export const PENDING_FILE_DELETIONS_TABLE = {
  name: 'pendingFileDeletions',
  keyField: 'fileUri',
  fields: ['fileUri'],
};

export const SINGLETONS_TABLE = {
  name: 'singletons',
  keyField: 'name',
  fields: ['name', 'value'],
  encodings: { value: 'json' },
};
