import { minutesInHour } from 'date-fns/constants';

import { calculateActualRatio, calculatePlannedFigures } from '../actuals';
import { formatExpectedLength, formatLength } from '../length';
import { formatCount } from '../text';

const HEIGHT_COMPARATIVES = { lower: 'shorter', higher: 'taller' };
const ROD_COMPARATIVES = { lower: 'fewer', higher: 'more' };

/** For example "8% shorter". Returns null if ratio rounds to no difference. */
function describeRatio(ratio, { lower, higher }) {
  const percentage = Math.round(Math.abs(ratio - 1) * 100);
  return percentage === 0 ? null : `${percentage}% ${ratio < 1 ? lower : higher}`;
}

/** For example "6 h 30 min", which parseHours reads back. */
export function formatHours(hours) {
  const totalMinutes = Math.max(1, Math.round(hours * minutesInHour));
  const wholeHours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (wholeHours === 0) return `${minutes} min`;
  return minutes === 0 ? `${wholeHours} h` : `${wholeHours} h ${minutes} min`;
}

/** Rows of { label, planned, actual, difference }, with null for whatever is absent. */
export function listActualComparisons(project, units) {
  const plannedFigures = calculatePlannedFigures(project);
  const { actuals } = project;

  function compareField(field, formatValue, comparatives) {
    const ratio = calculateActualRatio(project, field);
    const planned = formatValue(plannedFigures[field]);
    if (ratio === null) return { planned, actual: null, difference: null };
    return {
      planned,
      actual: formatValue(actuals[field]),
      difference: describeRatio(ratio, comparatives) ?? 'as planned',
    };
  }

  const formatHeight = (heightMm) => formatLength(heightMm, units);
  const workTime = actuals?.workHours ? formatHours(actuals.workHours) : null;
  return [
    {
      label: 'Siding height',
      ...compareField('sidingHeightMm', formatHeight, HEIGHT_COMPARATIVES),
    },
    { label: 'Siding rods', ...compareField('sidingRodCount', String, ROD_COMPARATIVES) },
    { label: 'Hours of work', planned: null, actual: workTime, difference: null },
  ];
}

function describeSample(sampleCount) {
  return `Your last ${sampleCount === 1 ? 'one' : sampleCount}`;
}

function describeHeightCalibration({ ratio, sampleCount }, heightMm, units) {
  const difference = describeRatio(ratio, HEIGHT_COMPARATIVES);
  const outcome = difference
    ? `${difference}: expect about ${formatExpectedLength(heightMm * ratio, units)}`
    : 'at the planned height';
  return `${describeSample(sampleCount)} came out ${outcome}`;
}

function describeRodCalibration({ ratio, sampleCount }, weaverRods) {
  const difference = describeRatio(ratio, ROD_COMPARATIVES);
  const expectedRods = formatCount(Math.max(1, Math.round(weaverRods * ratio)), 'rod');
  const outcome = difference
    ? `${difference} siding rods: expect about ${expectedRods} a basket`
    : 'as many siding rods as planned';
  return `${describeSample(sampleCount)} took ${outcome}`;
}

/** Returns { height, rods }: one sentence for each, or null where nothing has been measured. */
export function describeCalibration({ height, rods }, { heightMm, weaverRods }, units) {
  return {
    height: height && describeHeightCalibration(height, heightMm, units),
    rods: rods && describeRodCalibration(rods, weaverRods),
  };
}
