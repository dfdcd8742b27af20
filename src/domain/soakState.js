import { addHours } from 'date-fns/addHours';
import { max as findLatestDate } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { listSoakDurations, scheduleBatch } from './soakSchedule';

// Cold water and old stock take longer, so a batch is over-soaked only well after its longest time.
const OVER_SOAK_FACTOR = 1.5;
const MIN_OVER_SOAK_MARGIN_HOURS = 2;
const LATE_START_TOLERANCE_HOURS = 1;
const SUGGESTION_ROUNDING = { nearestTo: 15, roundingMethod: 'ceil' };

const OVERDUE_PHASES = ['overSoaked', 'expired'];
// During weaving, these phases mean that the maker has not recorded a time.
const UNRECORDED_PHASES = ['scheduled', 'due', 'overSoaked'];

export function isBatchOverdue({ phase }) {
  return OVERDUE_PHASES.includes(phase);
}

/** A record applies only while the design has its material, so an edit cannot reuse its times. */
export function findBatchRecord(project, sizeId) {
  return project.soak?.batches.find(
    (record) => record.materialId === project.materialId && record.sizeId === sizeId,
  );
}

function findRecordedPhase(batch, now) {
  if (batch.record.removedAt) {
    if (now > batch.useByAt) return 'expired';
    return now < batch.usableAt ? 'mellowing' : 'usable';
  }
  const { max } = batch.soakHourRange;
  const limitHours = Math.max(max * OVER_SOAK_FACTOR, max + MIN_OVER_SOAK_MARGIN_HOURS);
  if (now > addHours(batch.soakAt, limitHours)) return 'overSoaked';
  return now < batch.bendTestAt ? 'soaking' : 'testing';
}

function buildRecordedBatch(durations, record, now) {
  const { soakHourRange, mellowHours, shelfLifeHours } = durations;
  const soakAt = new Date(record.soakedAt);
  const removedAt = record.removedAt && new Date(record.removedAt);
  const mellowAt = removedAt ?? addHours(soakAt, soakHourRange.max);
  // Rods that are still in the water cannot have started mellowing before now.
  const usableAt = addHours(removedAt ?? findLatestDate([mellowAt, now]), mellowHours);
  const batch = {
    ...durations,
    record,
    soakAt,
    bendTestAt: addHours(soakAt, soakHourRange.min),
    mellowAt,
    usableAt,
    useByAt: addHours(usableAt, shelfLifeHours),
  };
  return { ...batch, phase: findRecordedPhase(batch, now) };
}

function buildScheduledBatch(durations, usableAt, now) {
  const schedule = scheduleBatch(durations, usableAt);
  const phase = now < schedule.soakAt ? 'scheduled' : 'due';
  return { ...durations, ...schedule, record: null, usableAt, phase };
}

/** A batch without a record is scheduled to be usable at weaveAt, or starts now without one. */
function buildBatches(project, now, weaveAt) {
  return listSoakDurations(project).map((durations) => {
    const record = findBatchRecord(project, durations.sizeId);
    if (record) return buildRecordedBatch(durations, record, now);

    const leadHours = durations.soakHourRange.max + durations.mellowHours;
    return buildScheduledBatch(durations, weaveAt ?? addHours(now, leadHours), now);
  });
}

function findConflict(batches, weaveAt) {
  // No choice of weaveAt helps until an expired batch has been soaked again.
  if (batches.some(({ phase }) => phase === 'expired')) return null;

  const deadline = addHours(weaveAt, LATE_START_TOLERANCE_HOURS);
  if (batches.some(({ usableAt }) => usableAt > deadline)) return 'tooLate';
  return batches.some(({ record, useByAt }) => record && useByAt < weaveAt) ? 'tooEarly' : null;
}

/**
 * Derives the state of each batch (the rods of one size) from the stored instants and now.
 * conflict says whether the soak starts 'tooLate' or 'tooEarly' for weaveAt. With a conflict, or
 * without weaveAt, the batches are scheduled for the earliest possible time. weaveAt has no effect
 * once isWeaving.
 */
export function buildSoakState(project, now) {
  const weaveAt = project.soak?.weaveAt ? new Date(project.soak.weaveAt) : null;
  const immediateBatches = buildBatches(project, now, null);
  const earliestAt = findLatestDate([now, ...immediateBatches.map(({ usableAt }) => usableAt)]);
  const isWeaving = project.status === 'inProgress';
  const targetAt = isWeaving ? null : weaveAt;
  const conflict = targetAt && findConflict(immediateBatches, targetAt);
  const batches = buildBatches(project, now, targetAt && !conflict ? targetAt : earliestAt);
  return {
    isWeaving,
    weaveAt,
    conflict,
    earliestWeaveAt: roundToNearestMinutes(startOfMinute(earliestAt), SUGGESTION_ROUNDING),
    batches: batches.map((batch) => ({
      ...batch,
      isTimeMissing: isWeaving && UNRECORDED_PHASES.includes(batch.phase),
    })),
  };
}

// Lowest first, then by time. Weaving waits for the last batch to mellow, hence the negation.
const PHASE_SORT_KEYS = {
  overSoaked: (batch) => ({ priority: 0, time: batch.mellowAt }),
  expired: (batch) => ({ priority: 1, time: batch.useByAt }),
  testing: (batch) => ({ priority: 2, time: batch.bendTestAt }),
  due: (batch) => ({ priority: 2, time: batch.soakAt }),
  soaking: (batch) => ({ priority: 2, time: batch.bendTestAt }),
  scheduled: (batch) => ({ priority: 2, time: batch.soakAt }),
  mellowing: (batch) => ({ priority: 3, time: -batch.usableAt }),
  usable: (batch) => ({ priority: 4, time: batch.useByAt }),
};

export function findMostUrgentBatch(batches) {
  return batches
    .map((batch) => ({ batch, ...PHASE_SORT_KEYS[batch.phase](batch) }))
    .sort((first, second) => first.priority - second.priority || first.time - second.time)[0].batch;
}

/** Records of rods that are still in the water, but that a design edit has made unnecessary. */
export function listUnusedBatchRecords(project, batches) {
  return (project.soak?.batches ?? []).filter(
    (record) => !record.removedAt && !batches.some((batch) => batch.record === record),
  );
}
