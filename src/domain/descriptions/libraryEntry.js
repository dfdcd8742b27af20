import { findSoakHourRange } from '../../content/library';
import { getRodSize } from '../../content/rodSizes';
import { DEFAULT_DESIGN, getStakeSize } from '../design';
import { calculateRoundHeight } from '../dimensions';
import { formatExpectedLength, formatLength } from '../length';
import { calculateSpacingLimits } from '../spacing';
import { formatCount } from '../text';
import { formatSoakRange } from './quantities';

export const KIND_NAMES = { structure: 'Structure', material: 'Material' };

function listStructureParameters(structure, units) {
  const exampleDesign = { ...DEFAULT_DESIGN, structureId: structure.id };
  const sizeLabel = getStakeSize(exampleDesign).label;
  const { minSpacingMm, maxSpacingMm } = calculateSpacingLimits(exampleDesign);
  const roundHeight = formatLength(calculateRoundHeight(exampleDesign), units);
  const extraPercent = Math.round((structure.takeUp - 1) * 100);

  return [
    {
      label: 'Rods at work',
      value: String(structure.strandsPerStroke),
      note: 'How many weavers travel round the basket at once.',
    },
    {
      label: 'Height of a round',
      value: `${structure.rowHeightFactor} × weaver butt`,
      note: `What one round adds once rapped down: ${roundHeight} with ${sizeLabel} weavers.`,
    },
    {
      label: 'Take-up',
      value: `${structure.takeUp} × distance`,
      note: `Going in and out of the stakes uses ${extraPercent}% more rod than going straight round.`,
    },
    {
      label: 'Closest spacing',
      value: `${structure.minSpacingFactor} × stake butt`,
      note: `Any closer and the weave buckles: ${formatLength(minSpacingMm, units)} with ${sizeLabel} stakes.`,
    },
    {
      label: 'Widest spacing',
      value: `${structure.maxSpacingFactor} × stake butt`,
      note: `Any wider and it leaves gaps: ${formatLength(maxSpacingMm, units)} with ${sizeLabel} stakes.`,
    },
  ];
}

function listMaterialParameters(material, units) {
  return [
    {
      label: 'Standard length',
      value: getRodSize(material.standardSizeId).label,
      note: 'The Bench starts with this. Choose others under Shape and finish.',
    },
    {
      label: 'Butt thickness',
      value: formatLength(material.buttDiameterMm, units),
      note: 'The thick end. It decides the stake spacing and how fast the sides rise.',
    },
    {
      label: 'Usable length',
      value: formatExpectedLength(material.usableLengthMm, units),
      note: 'What is left to weave after joins and trimming.',
    },
    {
      label: 'Stake allowance',
      value: formatExpectedLength(material.stakeAllowanceMm, units),
      note: 'Kept back on each stake for turning the border.',
    },
  ];
}

/** The entry's numeric parameters as [{ label, value, note }]. */
export function listEntryParameters(entry, units) {
  return entry.kind === 'structure'
    ? listStructureParameters(entry, units)
    : listMaterialParameters(entry, units);
}

/** The parameter that best distinguishes entry from the others of its kind. */
export function describeKeyFigure(entry) {
  if (entry.kind === 'structure') return `${formatCount(entry.strandsPerStroke, 'rod')} at work`;

  const { id, label } = getRodSize(entry.standardSizeId);
  const soakHourRange = findSoakHourRange(entry.id, id);
  return soakHourRange ? `${label}, soak ${formatSoakRange(soakHourRange)}` : `${label}, no soak`;
}
