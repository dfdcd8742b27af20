import { findLibraryEntry } from '../../content/library';
import { getRodSize } from '../../content/rodSizes';
import { findMostUrgentBatch, isBatchOverdue } from '../soakState';
import { formatApproximateTime, formatRelativeTime } from './times';

const FRESH_MATERIAL_STEP = {
  text: 'Hazel is woven fresh',
  advice: 'Soaking will not make it supple again, so use it within 8 weeks of cutting.',
  isOverdue: false,
};

const WEAVING_STEP = {
  text: 'Weaving has begun',
  advice: 'Record when the rods went in and came out, to see how long they will keep.',
  isOverdue: false,
};

// rods is the noun phrase for the batch. formatShortTime and formatFullTime each format an instant.
const PHASE_DESCRIBERS = {
  scheduled: ({ soakAt }, { rods, formatShortTime, formatFullTime }) => ({
    text: `Soak the ${rods} from ${formatShortTime(soakAt)}`,
    advice: `Have them sorted and tied, ready to go under at ${formatFullTime(soakAt)}.`,
  }),
  due: ({ usableAt }, { rods, formatFullTime }) => ({
    text: `Put the ${rods} in the water`,
    advice: `They need to go in now for weaving at ${formatFullTime(usableAt)}.`,
  }),
  soaking: ({ soakAt, bendTestAt }, { rods, formatShortTime, formatFullTime }) => ({
    text: `Test the ${rods} from ${formatShortTime(bendTestAt)}`,
    advice: `They went in at ${formatFullTime(soakAt)}. Cold water and old stock take longer.`,
  }),
  testing: (_batch, { rods }) => ({
    text: `Test the ${rods} now`,
    advice: 'If a butt bends to a right angle without cracking, take them out to mellow.',
  }),
  overSoaked: ({ soakAt }, { rods, formatFullTime }) => ({
    text: `The ${rods} have soaked too long`,
    advice: `They went in at ${formatFullTime(soakAt)}. Take them out now, or record when you did.`,
  }),
  mellowing: ({ usableAt }, { formatShortTime }) => ({
    text: `Mellowing until ${formatShortTime(usableAt)}`,
    advice: 'Keep the rods wrapped in a damp cloth, somewhere cool.',
  }),
  usable: ({ useByAt }, { rods, formatShortTime }) => ({
    text: `Use the ${rods} by ${formatShortTime(useByAt)}`,
    advice: 'They have mellowed. Keep them covered, and take out a few at a time.',
  }),
  expired: ({ useByAt }, { rods, formatFullTime }) => ({
    text: `The ${rods} have waited too long`,
    advice: `They were best used by ${formatFullTime(useByAt)}. Dry them right out, then soak again.`,
  }),
};

function describeUrgentBatch(batches, now) {
  const batch = findMostUrgentBatch(batches.filter(({ isTimeMissing }) => !isTimeMissing));
  const description = PHASE_DESCRIBERS[batch.phase](batch, {
    rods: batches.length > 1 ? `${getRodSize(batch.sizeId).label} rods` : 'rods',
    formatShortTime: (date) => formatApproximateTime(date, now),
    formatFullTime: (date) => formatRelativeTime(date, now),
  });
  return { ...description, isOverdue: isBatchOverdue(batch) };
}

export function describeSoakConflict({ conflict, weaveAt, earliestWeaveAt }, now) {
  const plannedTime = formatRelativeTime(weaveAt, now);
  return {
    text:
      conflict === 'tooLate'
        ? `Too late for ${plannedTime}`
        : `The rods will not keep until ${plannedTime}`,
    advice: `The earliest you can weave is ${formatRelativeTime(earliestWeaveAt, now)}.`,
    isOverdue: true,
  };
}

/** Returns { text, advice, isOverdue } for the next thing to do. state is from buildSoakState. */
export function describeSoakSummary(state, now) {
  const { batches, weaveAt, conflict, earliestWeaveAt } = state;
  if (batches.length === 0) return FRESH_MATERIAL_STEP;
  if (batches.every(({ isTimeMissing }) => isTimeMissing)) return WEAVING_STEP;
  if (batches.some(({ record }) => record)) return describeUrgentBatch(batches, now);
  if (conflict) return describeSoakConflict(state, now);
  if (weaveAt) return describeUrgentBatch(batches, now);
  return {
    text: 'Plan the soak',
    advice: `If the rods go in now, you can weave from about ${formatRelativeTime(earliestWeaveAt, now)}.`,
    isOverdue: false,
  };
}

export function describeUnusedBatch({ materialId, sizeId }) {
  const materialName = findLibraryEntry(materialId)?.nameInSentence ?? 'willow';
  return `The design has changed: it no longer needs the ${getRodSize(sizeId).label} ${materialName} that is in the water.`;
}

/**
 * The timeline of one batch, as { title, at, detail, field, isRecorded }. field names the stored
 * instant that the step can edit. at is null for a past step that was not recorded.
 */
export function listBatchSteps(batch, now) {
  const { record, soakAt, bendTestAt, mellowAt, usableAt, useByAt, soakHourRange } = batch;
  const soakStep = {
    title: 'Into the water',
    at: soakAt,
    ...(record && { field: 'soakedAt', isRecorded: true }),
  };
  const mellowStep = {
    title: 'Out to mellow',
    at: mellowAt,
    detail: `Under a damp cloth until ${formatRelativeTime(usableAt, now)}.`,
  };
  const useByStep = { title: 'Use by', at: useByAt };

  if (batch.isTimeMissing && !record) return [{ ...soakStep, at: null, field: 'soakedAt' }];
  if (record?.removedAt) {
    return [soakStep, { ...mellowStep, field: 'removedAt', isRecorded: true }, useByStep];
  }
  if (batch.phase === 'overSoaked') {
    const detail = `They were due out at ${formatRelativeTime(mellowAt, now)}.`;
    return [soakStep, { ...mellowStep, at: null, detail, field: 'removedAt' }];
  }
  if (soakHourRange.min === soakHourRange.max) {
    return [soakStep, { ...mellowStep, title: 'Test; if supple, take out to mellow' }, useByStep];
  }
  const testStep = {
    title: 'Test from',
    at: bendTestAt,
    detail: 'A butt should bend to a right angle without cracking.',
  };
  return [soakStep, testStep, mellowStep, useByStep];
}
