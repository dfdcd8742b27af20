import { validateActual } from '../domain/actuals';
import { assertValid } from '../domain/errors';
import { applyStatusChange } from '../domain/projectStatus';
import { setBatchTimes, setWeaveTime, validateBatchTimes } from '../domain/soakRecord';
import { applyProgressChange, getWeavingProgress } from '../domain/weavingProgress';
import { updateProject } from './projectService';

/** weaveAt is a Date, or null to remove the plan. */
export function saveWeaveTime(adapters, projectId, weaveAt) {
  return updateProject(adapters, projectId, (project) => ({
    ...project,
    soak: setWeaveTime(project, weaveAt),
  }));
}

/** times is { sizeId, soakedAt, removedAt }. The first batch moves a planned project to soaking. */
export function saveBatchTimes(adapters, projectId, times) {
  return updateProject(adapters, projectId, (project, now) => {
    assertValid('times', validateBatchTimes(times, now));
    const status = project.status === 'planned' && times.soakedAt ? 'soaking' : project.status;
    return { ...applyStatusChange(project, status, now), soak: setBatchTimes(project, times) };
  });
}

export function startWeaving(adapters, projectId, stageId) {
  return updateProject(adapters, projectId, (project, now) => ({
    ...applyStatusChange(project, 'inProgress', now),
    weavingProgress: applyProgressChange(getWeavingProgress(project), { stageId }),
  }));
}

/** change is { stageId, roundDelta? }. It applies to the stored count, so no queued tap is lost. */
export function changeWeavingProgress(adapters, projectId, change) {
  return updateProject(adapters, projectId, (project) => ({
    ...project,
    weavingProgress: applyProgressChange(getWeavingProgress(project), change),
  }));
}

/** actuals is { sidingHeightMm, sidingRodCount, workHours }, each a number or null. */
export function saveActuals(adapters, projectId, actuals) {
  return updateProject(adapters, projectId, (project) => {
    for (const [field, value] of Object.entries(actuals)) {
      assertValid(field, validateActual(field, value));
    }
    const isEmpty = Object.values(actuals).every((value) => value === null);
    return { ...project, actuals: isEmpty ? null : actuals };
  });
}
