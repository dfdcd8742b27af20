import { minutesInHour } from 'date-fns/constants';

import { calculateBenchResults } from './benchResults';
import { isKnownDesign } from './design';
import { parseNumber } from './numbers';
import { getWeavingProgress } from './weavingProgress';

const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const DURATION_PATTERN =
  /^(?:([^a-z]+)(?:h|hrs?|hours?)[.,]?(?: and)?)? *(?:(\d+) *(?:m|mins?|minutes?)?\.?)?$/;

// Greater than the results of any design, so that only a typing error is rejected.
const MAX_VALUES = { sidingHeightMm: 10000, sidingRodCount: 20000, workHours: 1000 };

/** Reads "6.5", "6½ hours", "6h30", "6:30" and "90 min". Returns null for any other text. */
export function parseHours(text) {
  const normalizedText = text.trim().toLowerCase();
  const plainHours = parseNumber(normalizedText);
  if (plainHours !== null || normalizedText === '') return plainHours;

  const match = CLOCK_PATTERN.exec(normalizedText) ?? DURATION_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, hoursText = '0', minutesText = '0'] = match;
  const hours = parseNumber(hoursText);
  return hours === null ? null : hours + Number(minutesText) / minutesInHour;
}

/** Returns a message for the maker, or null. Every field is optional, so null is valid. */
export function validateActual(field, value) {
  if (value === null) return null;
  if (!(value > 0)) return 'Enter more than zero, or leave it empty.';
  if (value > MAX_VALUES[field]) return 'That is too much for one basket. Check the figure.';
  return field === 'sidingRodCount' && !Number.isInteger(value) ? 'Count whole rods.' : null;
}

/**
 * The baseline for project.actuals. A counted total above project.rounds replaces it, or the extra
 * rounds would inflate the ratio. A lower total is ignored, because counting may be incomplete.
 */
export function calculatePlannedFigures(project) {
  const rounds = getWeavingProgress(project).roundCounts.siding;
  const hasExtraRounds = rounds > project.rounds && isKnownDesign(project);
  const results = hasExtraRounds ? calculateBenchResults({ ...project, rounds }) : project;
  return {
    roundCount: hasExtraRounds ? rounds : project.rounds,
    sidingHeightMm: results.heightMm,
    sidingRodCount: results.weaverRods,
  };
}

/** Actual over planned for 'sidingHeightMm' or 'sidingRodCount', or null if it is not recorded. */
export function calculateActualRatio(project, field) {
  const actualValue = project.actuals?.[field];
  return actualValue ? actualValue / calculatePlannedFigures(project)[field] : null;
}
