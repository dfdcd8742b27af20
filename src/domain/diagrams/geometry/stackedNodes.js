import { buildRodNodes, FIRST_ROW_HEIGHT, SIDE_LAYERS } from './rodNodes';

const TRAC_DROP_PER_STAKE = 1.4;
const LEVEL_ROW_GAP = 0.45;
const FRENCH_ROD_GAP = 0.9;

// These rods never twist round one another: a higher rowIndex lies on top along its whole length.
function buildStackedNodes(trace, getHeight) {
  return buildRodNodes(trace, {
    locateWaypoint: ({ position }) => ({
      height: getHeight(position),
      topLayer: trace.rod.rowIndex,
    }),
    bendHeight: getHeight(trace.passes[0].stake - 0.5),
    tailLayer: SIDE_LAYERS.overFront,
  });
}

export function buildLevelNodes(trace, { rodCount }) {
  return buildStackedNodes(
    trace,
    () => FIRST_ROW_HEIGHT + LEVEL_ROW_GAP + trace.rod.rowIndex * (rodCount + LEVEL_ROW_GAP),
  );
}

export function buildFrenchNodes(trace, { rodCount }) {
  const buttStake = trace.passes[0].stake;
  return buildStackedNodes(
    trace,
    (position) => FIRST_ROW_HEIGHT + (position - buttStake) * (rodCount + FRENCH_ROD_GAP),
  );
}

export function buildTracNodes(trace) {
  const lastStake = trace.passes.at(-1).stake;
  return buildStackedNodes(
    trace,
    (position) => FIRST_ROW_HEIGHT + (lastStake - position) * TRAC_DROP_PER_STAKE,
  );
}
