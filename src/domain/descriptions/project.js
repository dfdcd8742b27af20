import { isKnownDesign } from '../design';
import { PROJECT_STATUSES } from '../projectStatus';
import { shouldStartSoak } from '../soakRecord';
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

/** What a change to nextStatus would delete, or null. Without nextStatus, what any change would. */
export function describeStatusChangeLoss(project, now, nextStatus) {
  const isPossible = (status) => status !== project.status && status === (nextStatus ?? status);
  const hasSoakTimes = project.soak?.batches.length > 0;
  const hasStaleSoak = hasSoakTimes && shouldStartSoak(project, now);
  const sentences = [
    project.finishedAt && 'Any other status clears the finish date.',
    hasSoakTimes && isPossible('planned') && 'Going back to Planned clears the soak times.',
    hasStaleSoak && isPossible('soaking') && 'Soaking starts the soak again from now.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** For example "French randing in buff willow". */
export function describeProject(project) {
  return `${describeWeave(project)} in ${project.cuttingList.materialName}`;
}
