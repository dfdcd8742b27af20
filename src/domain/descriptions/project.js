import { isKnownDesign } from '../design';
import { PROJECT_STATUSES } from '../projectStatus';
import { isSoakActive } from '../soakRecord';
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
export function describeStatusChangeLoss(project, now) {
  const { status, finishedAt, soak } = project;
  const hasSoakTimes = soak?.batches.length > 0;
  const hasStaleSoak = hasSoakTimes && isKnownDesign(project) && !isSoakActive(project, now);
  const sentences = [
    finishedAt && 'Any other status clears the finish date.',
    hasSoakTimes && status !== 'planned' && 'Going back to Planned clears the soak times.',
    hasStaleSoak && status !== 'soaking' && 'Soaking starts the soak again from now.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** For example "French randing in buff willow". */
export function describeProject(project) {
  return `${describeWeave(project)} in ${project.cuttingList.materialName}`;
}
