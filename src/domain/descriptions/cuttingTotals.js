import { findSoakHourRange } from '../../content/library';
import { getRodSize } from '../../content/rodSizes';
import { formatApproximateLength } from '../length';
import { formatCount } from '../text';
import {
  describeButtDiameter,
  describeSoakRange,
  describeWeightRange,
  formatQuantity,
  formatSoakRange,
} from './quantities';

function describeLengths(sizeIds) {
  const lengthsFt = sizeIds.map((sizeId) => getRodSize(sizeId).lengthFt);
  return {
    label: sizeIds.length === 1 ? 'Length' : 'Lengths',
    value: lengthsFt.join(', '),
    unit: 'ft',
  };
}

function describeSoak(materialId, sizeIds) {
  const ranges = sizeIds.map((sizeId) => findSoakHourRange(materialId, sizeId));
  if (ranges.includes(null)) return null;

  const min = Math.min(...ranges.map((range) => range.min));
  const max = Math.max(...ranges.map((range) => range.max));
  return { label: 'Soak', ...describeSoakRange({ min, max }) };
}

/** Headline figures as [{ label, value, unit }]. Weight and soak appear only where they apply. */
export function listCuttingFigures({ sizeTotals, weightKgRange }, materialId, units) {
  const sizeIds = sizeTotals.map(({ sizeId }) => sizeId);
  return [
    describeLengths(sizeIds),
    weightKgRange && { label: 'Weight', ...describeWeightRange(weightKgRange, units) },
    describeSoak(materialId, sizeIds),
  ].filter(Boolean);
}

/** One line of the order as { label, value, note }. */
export function describeSizeTotal({ sizeId, rodCount, weightKgRange }, materialId, units) {
  const size = getRodSize(sizeId);
  const soakHourRange = findSoakHourRange(materialId, sizeId);
  const thickness = describeButtDiameter(size, units);
  return {
    label: `${formatCount(rodCount, 'rod')} of ${size.label}`,
    value: weightKgRange ? formatQuantity(describeWeightRange(weightKgRange, units)) : 'Cut fresh',
    note: soakHourRange ? `${thickness}, soak ${formatSoakRange(soakHourRange)}` : thickness,
  };
}

export function describeFinishedHeight({ rows, finishedHeightMm }, units) {
  const hasWale = rows.some(({ stage }) => stage === 'upsett' || stage === 'topWale');
  const height = formatApproximateLength(finishedHeightMm, units);
  return `about ${height} tall with ${hasWale ? 'wales and border' : 'its border'}`;
}
