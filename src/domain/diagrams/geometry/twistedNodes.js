import { buildRodNodes, FIRST_ROW_HEIGHT, SIDE_LAYERS, STAKE_CLEARANCE } from './rodNodes';

const OPENWORK_HEIGHT = 4;
const MIN_RISE = 1.3;
const BEND_EXTRA_RISE = 0.6;
const PAIR_OFFSET = 0.14;
const MAX_SHORT_STROKE_PASS_COUNT = 3;
const APPROACH_CLEARANCE_RATIO = 0.7;

// A long stroke is furthest out at its second stake: a rod cannot turn sharply enough for the first.
function getPeakIndex(passCount) {
  return passCount > MAX_SHORT_STROKE_PASS_COUNT ? 1 : 0;
}

// Each stroke lies outside the one before, and closes in by one rod width at each stake.
function getClearance(passIndex, passCount) {
  const peakIndex = getPeakIndex(passCount);
  const clearance = STAKE_CLEARANCE + passCount - 1 - Math.max(passIndex, peakIndex);
  return passIndex < peakIndex ? clearance * APPROACH_CLEARANCE_RATIO : clearance;
}

// Up to its peak a stroke is above the later rods, but still beneath the earlier ones.
function getClimbingLayer({ passIndex, passCount, isCrossing }) {
  if (isCrossing || passIndex > getPeakIndex(passCount)) return 1;
  return passIndex > 0 ? 0 : -1;
}

function getTailOptions(frontCount) {
  return {
    frontDepth: getClearance(getPeakIndex(frontCount), frontCount),
    tailLayer: SIDE_LAYERS.underFront,
  };
}

/*
 * The rods form a rope. Each comes out beneath the others, climbs across the front, goes in above
 * them and drops behind the stake. A reversed twist is the same rope upside down.
 */
function locateOnRope(waypoint, { baseHeight, rise, isReversed }) {
  const { side, progress, passIndex, passCount } = waypoint;
  const isClimbing = (side === 'front') !== Boolean(isReversed);
  const climbingLayer = getClimbingLayer(waypoint);
  return {
    height: baseHeight + rise * (isClimbing ? progress : 1 - progress),
    clearance: getClearance(passIndex, passCount),
    topLayer: isClimbing ? climbingLayer : -climbingLayer,
  };
}

export function buildTwistedNodes(trace, { frontCount, isOpenwork }) {
  const { rowIndex, isReversed } = trace.rod;
  const rise = Math.max(frontCount, MIN_RISE);
  const baseHeight = (isOpenwork ? OPENWORK_HEIGHT : FIRST_ROW_HEIGHT) + rowIndex * (rise + 1);
  const nodes = buildRodNodes(trace, {
    locateWaypoint: (waypoint) => locateOnRope(waypoint, { baseHeight, rise, isReversed }),
    ...getTailOptions(frontCount),
  });
  // From above, a finished round would show through the round in progress and obscure it.
  return trace.end === 'nextRound'
    ? nodes.map((node) => ({ ...node, topLayer: undefined }))
    : nodes;
}

export function buildRodBorderNodes(trace, { rodCount, behindCount }) {
  const frontCount = rodCount - 1;
  const bendRise = behindCount + BEND_EXTRA_RISE;
  const hasPartner = trace.rod.stake > rodCount;

  function locateWovenRun(waypoint) {
    const isExit = waypoint.isCrossing && waypoint.side === 'behind';
    return {
      ...locateOnRope(waypoint, {
        baseHeight: FIRST_ROW_HEIGHT,
        rise: Math.max(frontCount, bendRise + 1),
      }),
      position: waypoint.position - (isExit ? PAIR_OFFSET : 0),
    };
  }

  // A stake bends down behind its partner and comes out on the partner's right.
  function locateFirstRun(waypoint) {
    const location = locateOnRope(waypoint, { baseHeight: FIRST_ROW_HEIGHT, rise: bendRise });
    return {
      ...location,
      position: waypoint.position + (waypoint.isCrossing ? PAIR_OFFSET : 0),
      clearance: location.clearance + (hasPartner ? 1 : 0),
      sideLayer: SIDE_LAYERS.farBehind,
    };
  }

  return buildRodNodes(trace, {
    locateWaypoint: (waypoint) =>
      waypoint.runIndex === 0 ? locateFirstRun(waypoint) : locateWovenRun(waypoint),
    bendHeight: FIRST_ROW_HEIGHT + bendRise,
    ...getTailOptions(frontCount),
  });
}
