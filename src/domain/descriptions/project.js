import { isKnownDesign } from '../design';
import { PROJECT_STATUSES } from '../projectStatus';
import { isSoakRequired } from '../soakSchedule';
import { describeWeave } from './design';

const NEXT_STATUSES = {
  planned: { status: 'soaking', label: 'Start soaking' },
  soaking: { status: 'inProgress', label: 'Mark in progress' },
  inProgress: { status: 'finished', label: 'Mark finished' },
  finished: null,
  abandoned: { status: 'planned', label: 'Plan it again' },
};

export function getStatusName(status) {
  return PROJECT_STATUSES.find(({ id }) => id === status).name;
}

/** Returns { status, label }, or null once finished. A material woven fresh skips soaking. */
export function suggestNextStatus(project) {
  const isWovenFresh = isKnownDesign(project) && !isSoakRequired(project);
  return NEXT_STATUSES[project.status === 'planned' && isWovenFresh ? 'soaking' : project.status];
}

/** What a status change would delete from project, or null if nothing. */
export function describeStatusChangeLoss({ finishedAt, soak }) {
  if (finishedAt) return 'Any other status clears the finish date.';
  return soak?.batches.length > 0 ? 'Going back to Planned clears the soak times.' : null;
}

/** For example "French randing in buff willow". */
export function describeProject(project) {
  return `${describeWeave(project)} in ${project.cuttingList.materialName}`;
}
