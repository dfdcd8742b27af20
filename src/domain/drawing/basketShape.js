import { getBorder } from '../../content/borders';
import { getStakeSize, getWeaverSize, isSetWeavingActive } from '../design';
import { calculateDimensions } from '../dimensions';
import { hasBuckle, hasGap } from '../spacing';
import { STAGE_IDS } from '../weavingProgress';
import { addSetSpiral, WEAVE_PATTERNS } from './weavePatterns';

const MIN_TOP_RATIO = 0.4;
const BARE_STAKE_RATIOS = { ofWall: 0.15, ofDiameter: 0.3 };

function hasReachedStage(progress, stageId) {
  return !progress || STAGE_IDS.indexOf(progress.stageId) >= STAGE_IDS.indexOf(stageId);
}

function countWovenRounds(progress, stageId, plannedRoundCount) {
  if (progress?.stageId === stageId) return progress.roundCount;
  return hasReachedStage(progress, stageId) ? plannedRoundCount : 0;
}

function listWovenBands(design, progress) {
  const upsettRoundCount = countWovenRounds(progress, 'upsett', design.upsettRoundCount);
  const rounds = countWovenRounds(progress, 'siding', design.rounds);
  const topWaleRoundCount = countWovenRounds(progress, 'topWale', design.topWaleRoundCount);
  const woven = calculateDimensions({ ...design, upsettRoundCount, rounds, topWaleRoundCount });
  const wale = WEAVE_PATTERNS['three-rod-wale'];
  const weave = WEAVE_PATTERNS[design.structureId];
  const sidingStartMm = woven.upsettHeightMm;
  const sidingEndMm = sidingStartMm + woven.sidingHeightMm;
  return {
    upsett: { pattern: wale, roundCount: upsettRoundCount, startMm: 0, endMm: sidingStartMm },
    siding: {
      pattern: isSetWeavingActive(design) ? addSetSpiral(weave) : weave,
      roundCount: rounds,
      startMm: sidingStartMm,
      endMm: sidingEndMm,
    },
    topWale: {
      pattern: wale,
      roundCount: topWaleRoundCount,
      startMm: sidingEndMm,
      endMm: sidingEndMm + woven.topWaleHeightMm,
    },
  };
}

// Depends on the plan, so the scale is constant until the woven height approaches the stake tips.
function calculateBareStakeHeight(design, finishedHeightMm, wovenHeightMm) {
  const wallLengthMm = Math.hypot(finishedHeightMm, design.flareMm / 2);
  const extraRatio = Math.max(
    BARE_STAKE_RATIOS.ofWall,
    (design.diameterMm * BARE_STAKE_RATIOS.ofDiameter) / wallLengthMm,
  );
  const extraMm = finishedHeightMm * extraRatio;
  return Math.max(finishedHeightMm + extraMm, wovenHeightMm + extraMm / 2);
}

/** The basket in mm, as far as progress has woven it. */
export function measureBasketShape(design, progress) {
  const { baseLengthMm, baseWidthMm, basePerimeterMm, borderHeightMm, finishedHeightMm } =
    calculateDimensions(design);
  const bands = listWovenBands(design, progress);
  const hasStakes = hasReachedStage(progress, 'stakes');
  const hasBorder = hasReachedStage(progress, 'border');
  const wallHeightMm = bands.topWale.endMm + (hasBorder ? borderHeightMm / 2 : 0);
  const stakeHeightMm =
    hasStakes && !hasBorder
      ? calculateBareStakeHeight(design, finishedHeightMm, wallHeightMm)
      : wallHeightMm;
  const rimHeightMm = finishedHeightMm - borderHeightMm / 2;
  // The lower bound stops inward-sloping bare stakes from crossing above the rim.
  const wideningPerMm = Math.max(
    design.flareMm / design.diameterMm / rimHeightMm,
    (MIN_TOP_RATIO - 1) / Math.max(stakeHeightMm, rimHeightMm),
  );
  return {
    form: design.form,
    isRectangular: design.form === 'square',
    lengthMm: baseLengthMm,
    widthMm: baseWidthMm,
    perimeterMm: basePerimeterMm,
    wideningPerMm,
    // The length of the wall for each mm of its height.
    slantRatio: Math.hypot(1, (wideningPerMm * design.diameterMm) / 2),
    bands,
    wallHeightMm,
    hasStakes,
    stakeCount: design.stakes,
    stakeHeightMm,
    stakeDiameterMm: getStakeSize(design).buttDiameterMm,
    weaverDiameterMm: getWeaverSize(design).buttDiameterMm,
    isBuckled: hasBuckle(design),
    hasGaps: hasGap(design),
    border: hasBorder ? getBorder(design.borderId) : null,
    borderHeightMm,
    handleId: hasReachedStage(progress, 'handle') ? design.handleId : 'none',
  };
}
