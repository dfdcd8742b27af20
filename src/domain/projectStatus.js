import { toCalendarDate } from './calendarDate';
import { applyStatusToSoak } from './soakRecord';

export const PROJECT_STATUSES = [
  { id: 'planned', name: 'Planned' },
  { id: 'soaking', name: 'Soaking' },
  { id: 'inProgress', name: 'In progress' },
  { id: 'finished', name: 'Finished' },
  { id: 'abandoned', name: 'Abandoned' },
];

// startedAt can be later than today after a time zone or clock change.
function chooseFinishDate(startedAt, today) {
  return startedAt && startedAt > today ? startedAt : today;
}

export function applyStatusChange(project, status, now) {
  if (!PROJECT_STATUSES.some(({ id }) => id === status)) {
    throw new Error(`Unknown status: ${status}`);
  }
  if (status === project.status) return project;
  const today = toCalendarDate(now);
  return {
    ...applyStatusToSoak(project, status, now),
    status,
    startedAt: project.startedAt ?? (status === 'inProgress' ? today : null),
    finishedAt: status === 'finished' ? chooseFinishDate(project.startedAt, today) : null,
  };
}
