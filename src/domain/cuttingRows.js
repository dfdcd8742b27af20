import { getStructure } from '../content/library';
import { calculateBaseLayout } from './baseLayout';
import { calculateBenchResults, calculateWeaverUsage, countRodsPerSet } from './benchResults';
import { getStakeSize, getWeaverSize, isSetWeavingActive } from './design';
import { calculateDimensions, calculatePerimeters, WALE_STRUCTURE } from './dimensions';
import { roundUpToInteger, roundUpToMultiple } from './numbers';
import { calculateRequiredLengths, isPiecingRequired } from './stakeLength';

const ELLIPSE_AREA_RATIO = Math.PI / 4;
const BASE_WEAVER_MULTIPLE = 2;
// A wale starts and ends on tips, so each set of three is joined to a second set at the butts.
const WALE_ROD_MULTIPLE = 6;
const SPARE_STAKE_COUNT = 2;
const SPARE_WEAVER_FRACTION = 0.1;
const HANDLE_ROD_COUNTS = { none: 0, bow: 9, 'side-pair': 4 };

export function sumRodCounts(rows) {
  return rows.reduce((total, { rodCount }) => total + rodCount, 0);
}

function calculateShortfall(design, requiredLengthMm) {
  return Math.max(0, requiredLengthMm - getStakeSize(design).usableLengthMm);
}

function buildBaseStickRow(design) {
  const layout = calculateBaseLayout(design);
  return {
    stage: 'baseSticks',
    sizeId: getStakeSize(design).id,
    rodCount: layout.lengthwaysCount + layout.crosswaysCount,
    layout,
    shortfallMm: calculateShortfall(design, layout.lengthwaysLengthMm),
  };
}

function buildBaseWeaverRow(design) {
  const { baseLengthMm, baseWidthMm } = calculateDimensions(design);
  const isRectangular = design.form === 'square';
  const structure = getStructure(isRectangular ? 'randing' : 'pairing');
  const size = getWeaverSize(design);
  const areaMm2 = baseLengthMm * baseWidthMm * (isRectangular ? 1 : ELLIPSE_AREA_RATIO);
  const distanceMm = areaMm2 / (size.buttDiameterMm * structure.rowHeightFactor);
  const usage = calculateWeaverUsage(design, structure, distanceMm);
  return {
    stage: 'baseWeavers',
    sizeId: size.id,
    rodCount: roundUpToMultiple(usage, BASE_WEAVER_MULTIPLE),
    weaveName: structure.nameInSentence,
  };
}

function buildStakeRow(design, rodCount) {
  const { stakeLengthMm } = calculateRequiredLengths(design);
  return {
    stage: 'stakes',
    sizeId: getStakeSize(design).id,
    rodCount,
    isPieced: isPiecingRequired(design),
    shortfallMm: calculateShortfall(design, stakeLengthMm),
  };
}

function buildWaleRow(design, { stage, roundCount, perimeterMm }) {
  const usage = calculateWeaverUsage(design, WALE_STRUCTURE, roundCount * perimeterMm);
  return {
    stage,
    sizeId: getWeaverSize(design).id,
    rodCount: roundUpToMultiple(usage, WALE_ROD_MULTIPLE),
    roundCount,
    weaveName: WALE_STRUCTURE.nameInSentence,
  };
}

function buildSidingRow(design, rodCount) {
  const structure = getStructure(design.structureId);
  const isInSets = isSetWeavingActive(design);
  return {
    stage: 'siding',
    sizeId: getWeaverSize(design).id,
    rodCount,
    roundCount: design.rounds,
    weaveName: (isInSets ? structure.setWeave : structure).nameInSentence,
    setCount: isInSets ? rodCount / countRodsPerSet(design) : null,
  };
}

function buildSpareRows(design, weaverCount) {
  const stakeSizeId = getStakeSize(design).id;
  const weaverSizeId = getWeaverSize(design).id;
  const spareWeaverCount = roundUpToInteger(weaverCount * SPARE_WEAVER_FRACTION);
  const buildRow = (sizeId, rodCount) => ({ stage: 'spares', sizeId, rodCount });

  return stakeSizeId === weaverSizeId
    ? [buildRow(stakeSizeId, SPARE_STAKE_COUNT + spareWeaverCount)]
    : [buildRow(stakeSizeId, SPARE_STAKE_COUNT), buildRow(weaverSizeId, spareWeaverCount)];
}

/** Returns the non-empty rows in working order. */
export function buildCuttingRows(design) {
  const { stakeRods, weaverRods } = calculateBenchResults(design);
  const { basePerimeterMm, rimPerimeterMm } = calculatePerimeters(design);
  const { handleId, upsettRoundCount, topWaleRoundCount } = design;

  const baseWeavers = buildBaseWeaverRow(design);
  const upsett = buildWaleRow(design, {
    stage: 'upsett',
    roundCount: upsettRoundCount,
    perimeterMm: basePerimeterMm,
  });
  const siding = buildSidingRow(design, weaverRods);
  const topWale = buildWaleRow(design, {
    stage: 'topWale',
    roundCount: topWaleRoundCount,
    perimeterMm: rimPerimeterMm,
  });

  return [
    buildBaseStickRow(design),
    baseWeavers,
    buildStakeRow(design, stakeRods),
    upsett,
    siding,
    topWale,
    {
      stage: 'handle',
      sizeId: getStakeSize(design).id,
      rodCount: HANDLE_ROD_COUNTS[handleId],
      handleId,
    },
    ...buildSpareRows(design, sumRodCounts([baseWeavers, upsett, siding, topWale])),
  ].filter(({ rodCount }) => rodCount > 0);
}
