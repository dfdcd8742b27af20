import { DEFAULT_DESIGN, isKnownDesign } from '../../src/domain/design';
import { buildNewProject } from '../../src/domain/projectRecord';
import { buildDesign } from './buildDesign';

const CREATED_AT = '2026-03-01T09:00:00.000Z';

/** Saved results follow the design fields in `overrides`, or the defaults if an id is unknown. */
export function buildProject(overrides = {}) {
  const design = buildDesign(overrides);
  const fields = { name: 'Log basket', design: isKnownDesign(design) ? design : DEFAULT_DESIGN };
  return { ...buildNewProject('project-1', fields, new Date(CREATED_AT)), ...overrides };
}

export function buildPhoto({ id = 'photo-1', ...overrides } = {}) {
  return {
    id,
    projectId: 'project-1',
    fileUri: `photos/${id}.jpg`,
    caption: '',
    takenAt: CREATED_AT,
    widthPx: 2048,
    heightPx: 1536,
    ...overrides,
  };
}

export function buildWeavingProgress(stageId, sidingRoundCount) {
  return { stageId, roundCounts: { upsett: 4, siding: sidingRoundCount, topWale: 0 } };
}

export function buildActuals(overrides) {
  return { sidingHeightMm: null, sidingRodCount: null, workHours: null, ...overrides };
}
