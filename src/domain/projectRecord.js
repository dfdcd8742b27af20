import { calculateBenchResults } from './benchResults';
import { buildCuttingList } from './cuttingList';
import { areDesignsEqual, isKnownDesign, pickDesign } from './design';
import { applyStatusChange } from './projectStatus';

function buildDesignFields(design) {
  return {
    ...pickDesign(design),
    ...calculateBenchResults(design),
    cuttingList: buildCuttingList(design),
  };
}

function buildInitialFields(id, now) {
  return {
    id,
    notes: '',
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    coverPhotoId: null,
    soak: null,
    weavingProgress: null,
    actuals: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** An omitted field keeps its value. Saved results are recalculated only for a changed design. */
export function applyProjectEdit(project, fields, now) {
  const { name = project.name, notes = project.notes, status = project.status, design } = fields;
  const hasDesignChanged = design !== undefined && !areDesignsEqual(project, design);
  return applyStatusChange(
    { ...project, ...(hasDesignChanged && buildDesignFields(design)), name: name.trim(), notes },
    status,
    now,
  );
}

export function buildNewProject(id, fields, now) {
  const project = { ...buildInitialFields(id, now), ...buildDesignFields(fields.design) };
  return applyProjectEdit(project, fields, now);
}

/** A design with an unknown id cannot be recalculated, so its copy keeps the saved results. */
export function buildProjectCopy(id, project, now) {
  return {
    ...project,
    ...(isKnownDesign(project) && buildDesignFields(project)),
    ...buildInitialFields(id, now),
  };
}

/** Returns the id of the photo after `photoId`, wrapping to the first, or null if it is alone. */
export function findNextPhotoId(photos, photoId) {
  const index = photos.findIndex(({ id }) => id === photoId);
  return photos.length > 1 ? photos[(index + 1) % photos.length].id : null;
}
