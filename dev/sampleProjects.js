import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { toCalendarDate } from '../src/domain/calendarDate';
import { normalizeDesign } from '../src/domain/design';
import { buildNewProject } from '../src/domain/projectRecord';
import SAMPLES from './sampleProjects.json';

function buildSampleProject(sample, id, now) {
  const { name, notes, status, design, weavingProgress = null, actuals = null } = sample;
  const toPastDate = (dayCount) => (dayCount ? toCalendarDate(subDays(now, dayCount)) : null);
  const fields = { name, notes, status, design: normalizeDesign(design) };
  return {
    ...buildNewProject(id, fields, subHours(now, sample.updatedHoursAgo)),
    startedAt: toPastDate(sample.startedDaysAgo),
    finishedAt: toPastDate(sample.finishedDaysAgo),
    weavingProgress,
    actuals,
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
