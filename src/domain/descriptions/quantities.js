import { formatLength } from '../length';
import { formatQuarters, roundToTenth } from '../numbers';
import { formatRange } from '../text';

const POUNDS_PER_KG = 2.20462;
const MIN_DISPLAYED_WEIGHT = 0.1;
const WHOLE_WEIGHT_THRESHOLD = 10;
const HOURS_PER_DAY = 24;

/** For example { value: '1.0–1.6', unit: 'kg' }. The inch setting gives pounds. */
export function describeWeightRange(weightKgRange, units) {
  const factor = units === 'in' ? POUNDS_PER_KG : 1;
  const decimalCount = weightKgRange.min * factor < WHOLE_WEIGHT_THRESHOLD ? 1 : 0;
  const formatWeight = (weightKg) =>
    Math.max(MIN_DISPLAYED_WEIGHT, roundToTenth(weightKg * factor)).toFixed(decimalCount);
  return { value: formatRange(weightKgRange, formatWeight), unit: units === 'in' ? 'lb' : 'kg' };
}

/** For example { value: '1½–2', unit: 'h' } or { value: '6', unit: 'days' }. */
export function describeSoakRange(soakHourRange) {
  if (soakHourRange.max <= HOURS_PER_DAY) {
    return { value: formatRange(soakHourRange, formatQuarters), unit: 'h' };
  }
  const formatDays = (hours) => formatQuarters(hours / HOURS_PER_DAY);
  return { value: formatRange(soakHourRange, formatDays), unit: 'days' };
}

export function describeDuration(hours) {
  return describeSoakRange({ min: hours, max: hours });
}

export function formatQuantity({ value, unit }) {
  return `${value} ${unit}`;
}

export function formatSoakRange(soakHourRange) {
  return formatQuantity(describeSoakRange(soakHourRange));
}

export function formatDuration(hours) {
  return formatQuantity(describeDuration(hours));
}

export function describeButtDiameter({ buttDiameterMm }, units) {
  return `About ${formatLength(buttDiameterMm, units)} at the butt`;
}
