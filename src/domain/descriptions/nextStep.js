import { parseCalendarDate } from '../calendarDate';
import { isKnownDesign } from '../design';
import { buildSoakState } from '../soakState';
import { formatCount } from '../text';
import { findStageIndex, listStages } from '../weavingProgress';
import { describeSoakSummary } from './soak';
import { formatRelativeDay } from './times';
import { describeStagePosition } from './weaving';

function describeDatedEvent(verb, calendarDate, now) {
  const date = parseCalendarDate(calendarDate);
  return { text: date ? `${verb} ${formatRelativeDay(date, now)}` : verb };
}

function describePlannedStep(project, now) {
  if (!project.soak?.weaveAt || !isKnownDesign(project)) {
    return { text: `${formatCount(project.cuttingList.totalRodCount, 'rod')} to cut` };
  }
  return describeSoakSummary(buildSoakState(project, now), now);
}

function describeSoakingStep(project, now) {
  return isKnownDesign(project)
    ? describeSoakSummary(buildSoakState(project, now), now)
    : { text: 'The rods are in the water' };
}

function describeWeavingStep(project, now) {
  const progress = project.weavingProgress;
  if (!progress) return describeDatedEvent('Started', project.startedAt, now);

  const stages = listStages(project, progress);
  return { text: describeStagePosition(stages, findStageIndex(stages, progress.stageId)) };
}

const STATUS_DESCRIBERS = {
  planned: describePlannedStep,
  soaking: describeSoakingStep,
  inProgress: describeWeavingStep,
  finished: ({ finishedAt }, now) => describeDatedEvent('Finished', finishedAt, now),
  abandoned: () => ({ text: 'Set aside' }),
};

/** The line under a project's name, as { text, isOverdue }. Accepts a design with unknown ids. */
export function describeNextStep(project, now) {
  const { text, isOverdue = false } = STATUS_DESCRIBERS[project.status](project, now);
  return { text, isOverdue };
}
