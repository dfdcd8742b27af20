import { getStructure } from '../../content/library';
import { getStakeSize, getWeaverSize } from '../design';
import { calculateSidingHeight } from '../dimensions';
import { formatLength } from '../length';
import { formatCount } from '../text';

function describeStakeChange(design, fix) {
  const fixedDesign = { ...design, ...fix };
  const size = getStakeSize(fixedDesign);
  const suffix = fix.isWovenInSets ? ', woven in sets' : '';

  if (size === getStakeSize(design)) {
    return {
      shortLabel: fix.isWovenInSets ? `${fix.stakes} in sets` : `Use ${fix.stakes}`,
      label: `Use ${fix.stakes} stakes${suffix}`,
    };
  }
  const stakes = fix.stakes ? `${fix.stakes} stakes of ${size.label}` : `${size.label} stakes`;
  const rods = fix.weaverSizeId ? `${stakes} and weavers` : stakes;
  const shortLabel = fix.stakes ? `${fix.stakes} of ${size.label}` : `Use ${size.label}`;
  return {
    shortLabel: fix.isWovenInSets ? `${shortLabel}, sets` : shortLabel,
    label: `Use ${rods}${suffix}`,
  };
}

function describeResize(part, currentMm, nextMm, units) {
  const length = formatLength(nextMm, units);
  const verb = nextMm > currentMm ? 'Widen' : 'Narrow';
  return { shortLabel: `${verb} ${part}`, label: `${verb} the ${part} to ${length}` };
}

function describeChange(design, fix, units) {
  const { diameterMm, flareMm } = design;
  if ('stakes' in fix || 'stakeSizeId' in fix) return describeStakeChange(design, fix);
  if ('diameterMm' in fix) return describeResize('base', diameterMm, fix.diameterMm, units);
  if ('flareMm' in fix) {
    return describeResize('rim', diameterMm + flareMm, diameterMm + fix.flareMm, units);
  }
  if ('weaverSizeId' in fix) {
    const { label } = getWeaverSize({ ...design, ...fix });
    return { shortLabel: `Use ${label}`, label: `Use ${label} weavers` };
  }
  if ('rounds' in fix) {
    const rounds = formatCount(fix.rounds, 'round');
    return { shortLabel: rounds, label: `Weave ${rounds}` };
  }
  const { setWeave } = getStructure(design.structureId);
  return { shortLabel: 'Use sets', label: `Weave in sets (${setWeave.name})` };
}

export function describeFix(design, fix, units) {
  const { shortLabel, label } = describeChange(design, fix, units);
  const heightMm = calculateSidingHeight({ ...design, ...fix });
  if (heightMm === calculateSidingHeight(design)) return { shortLabel, label };

  // Only thinner weavers and fewer rounds change the height, and both reduce it.
  return {
    shortLabel: fix.weaverSizeId ? 'Finer rods' : shortLabel,
    label: `${label} (height becomes ${formatLength(heightMm, units)})`,
  };
}
