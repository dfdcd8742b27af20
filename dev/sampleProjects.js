import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { toCalendarDate } from '../src/domain/calendarDate';
import { normalizeDesign } from '../src/domain/design';
import { buildNewProject } from '../src/domain/projectRecord';
import SAMPLES from './sampleProjects.json';

const SAMPLE_AGE_DAYS = 90;

function buildSampleProject(sample, id, now) {
  const { name, notes, status, design, updatedHoursAgo, startedDaysAgo, finishedDaysAgo } = sample;
  const toPastDate = (dayCount) => (dayCount ? toCalendarDate(subDays(now, dayCount)) : null);
  const fields = { name, notes, design: normalizeDesign(design) };
  return {
    ...buildNewProject(id, fields, subDays(now, SAMPLE_AGE_DAYS)),
    status,
    startedAt: toPastDate(startedDaysAgo),
    finishedAt: toPastDate(finishedDaysAgo),
    updatedAt: subHours(now, updatedHoursAgo).toISOString(),
  };
}

/** Stores the sample projects, unless storage already holds a project. */
export async function loadSampleProjects({ storage }) {
  const now = new Date();
  await storage.open();
  await storage.runTransaction(async ({ projects }) => {
    if ((await projects.list({ limit: 1 })).length > 0) return;
    for (const [index, sample] of SAMPLES.entries()) {
      await projects.put(buildSampleProject(sample, `sample-${index + 1}`, now));
    }
  });
}
