import { isKnownDesign } from './design';
import { isSoakRequired, listSoakDurations } from './soakSchedule';
import { buildSoakState, findBatchRecord, isBatchOverdue } from './soakState';

const EMPTY_SOAK = { weaveAt: null, batches: [] };

function buildBatchRecord({ materialId }, { sizeId, soakedAt, removedAt }) {
  return {
    materialId,
    sizeId,
    soakedAt: soakedAt.toISOString(),
    removedAt: removedAt?.toISOString() ?? null,
  };
}

/** Returns the new value of project.soak, as does setBatchTimes. */
export function setWeaveTime(project, weaveAt) {
  return { ...EMPTY_SOAK, ...project.soak, weaveAt: weaveAt?.toISOString() ?? null };
}

/** The recorded times of a batch from buildSoakState, in the form that setBatchTimes takes. */
export function getBatchTimes({ sizeId, record, soakAt, mellowAt }) {
  return { sizeId, soakedAt: record && soakAt, removedAt: record?.removedAt ? mellowAt : null };
}

/** times is { sizeId, soakedAt, removedAt }. A null soakedAt deletes the record. */
export function setBatchTimes(project, times) {
  const soak = project.soak ?? EMPTY_SOAK;
  const previousRecord = findBatchRecord(project, times.sizeId);
  const otherRecords = soak.batches.filter((record) => record !== previousRecord);
  return {
    ...soak,
    batches: times.soakedAt ? [...otherRecords, buildBatchRecord(project, times)] : otherRecords,
  };
}

/** Returns a message for the maker, or null. */
export function validateBatchTimes({ soakedAt, removedAt }, now) {
  if ([soakedAt, removedAt].some((instant) => instant && instant > now)) {
    return 'That time has not come yet. Choose an earlier one.';
  }
  return removedAt && removedAt < soakedAt ? 'The rods cannot come out before they went in.' : null;
}

/** Whether a change to 'soaking' records new times. */
export function shouldStartSoak(project, now) {
  if (!isKnownDesign(project) || !isSoakRequired(project)) return false;

  // Reverting an accidental status change must not restart an active soak.
  const { batches } = buildSoakState(project, now);
  return !batches.some((batch) => batch.record && !isBatchOverdue(batch));
}

function startSoak(project, now) {
  const { weaveAt } = project.soak ?? EMPTY_SOAK;
  const hasPlan = weaveAt !== null && new Date(weaveAt) > now;
  const durations = listSoakDurations(project);
  const longestHours = durations[0].soakHourRange.max;
  // A shorter soak starts later, so that its rods keep until the others are usable. Without a
  // plan, a difference within the mellowing time does not justify a second start.
  const shouldStartNow = ({ soakHourRange, mellowHours }) =>
    longestHours - soakHourRange.max <= (hasPlan ? 0 : mellowHours);
  return {
    weaveAt: hasPlan ? weaveAt : null,
    batches: durations
      .filter(shouldStartNow)
      .map(({ sizeId }) => buildBatchRecord(project, { sizeId, soakedAt: now })),
  };
}

/** Returns project with soak.batches recorded for 'soaking' and cleared for 'planned'. */
export function applyStatusToSoak(project, status, now) {
  if (status === 'soaking' && shouldStartSoak(project, now)) {
    return { ...project, soak: startSoak(project, now) };
  }
  if (status === 'planned' && project.soak) {
    return { ...project, soak: { ...project.soak, batches: [] } };
  }
  return project;
}
