import { listIntegers } from '../arrays';
import { buildPlaitNodes, PLAIT_RODS_PER_SPACE } from './geometry/plaitNodes';
import { buildScallopNodes } from './geometry/scallopNodes';
import { buildFrenchNodes, buildLevelNodes, buildTracNodes } from './geometry/stackedNodes';
import { buildRodBorderNodes, buildTwistedNodes } from './geometry/twistedNodes';
import { buildRodBorderSteps, buildScallopSteps, buildTracSteps } from './steps/borderSteps';
import { traceRods } from './steps/moves';
import { buildPlaitSteps } from './steps/plaitSteps';
import {
  buildChasingSteps,
  buildContinuousSteps,
  buildEnglishSteps,
  buildFrenchSteps,
  buildTwistedSteps,
} from './steps/weaveSteps';

const DEFAULT_STAKE_COUNT = 8;
// Stacked rods are staggered in depth, or the top one would hide the rest from above.
const BAND_STAGGER = 0.5;
// In rod widths. Greater than 1, so that an outline separates the rods where the band slopes.
const BAND_PITCH = 1.25;

const KIND_DEFAULTS = {
  rodsPerSpace: 4,
  countVisibleStakes: () => DEFAULT_STAKE_COUNT,
  // Stakes to the right of the last one passed, which leave room for a rod's end.
  trailingStakeCount: 1,
  isBorder: false,
  isBand: false,
};
// rodsPerSpace is the stake spacing in rod widths. countVisibleStakes sets the width of the window.
const KINDS = {
  twisted: {
    buildSteps: buildTwistedSteps,
    buildNodes: buildTwistedNodes,
    countVisibleStakes: ({ rodCount }) => rodCount + 5,
  },
  continuous: { buildSteps: buildContinuousSteps, buildNodes: buildLevelNodes, isBand: true },
  chasing: { buildSteps: buildChasingSteps, buildNodes: buildLevelNodes },
  english: { buildSteps: buildEnglishSteps, buildNodes: buildLevelNodes },
  french: {
    buildSteps: buildFrenchSteps,
    buildNodes: buildFrenchNodes,
    isBand: true,
    rodsPerSpace: 4.8,
    countVisibleStakes: () => 9,
  },
  trac: { buildSteps: buildTracSteps, buildNodes: buildTracNodes, isBorder: true },
  scallop: { buildSteps: buildScallopSteps, buildNodes: buildScallopNodes, isBorder: true },
  rod: {
    buildSteps: buildRodBorderSteps,
    buildNodes: buildRodBorderNodes,
    isBorder: true,
    rodsPerSpace: 4.6,
    countVisibleStakes: ({ rodCount }) => Math.max(DEFAULT_STAKE_COUNT, rodCount + 4),
  },
  plait: {
    buildSteps: buildPlaitSteps,
    buildNodes: buildPlaitNodes,
    isBorder: true,
    rodsPerSpace: PLAIT_RODS_PER_SPACE,
    countVisibleStakes: () => 7,
    trailingStakeCount: 2,
  },
};

export function buildStrokeModel(technique) {
  const { buildSteps, countVisibleStakes, ...kind } = {
    ...KIND_DEFAULTS,
    ...KINDS[technique.kind],
  };
  return {
    ...kind,
    technique,
    steps: buildSteps(technique),
    stakeCount: countVisibleStakes(technique),
  };
}

/** A window of stakeCount stakes, which shifts right to include the last stake passed. */
export function listVisibleStakes({ steps, stakeCount, trailingStakeCount }, stepIndex) {
  const passedStakes = steps
    .slice(0, stepIndex + 1)
    .flatMap(({ moves }) => moves)
    .filter(({ isWorking, end }) => isWorking && end !== 'nextRound')
    .flatMap(({ passes }) => passes.map(({ stake }) => stake));
  const lastStake = Math.max(stakeCount, Math.max(...passedStakes) + trailingStakeCount);
  return listIntegers(lastStake - stakeCount + 1, stakeCount);
}

function expandBand(trace, rodCount) {
  return listIntegers(0, rodCount).map((index) => ({
    ...trace,
    rod: {
      ...trace.rod,
      label: index === 0 ? trace.rod.label : null,
      toneIndex: trace.rod.hasTonePerRod ? index : trace.rod.toneIndex,
    },
    nodes: trace.nodes.map((node) => ({
      ...node,
      height: node.height + index * BAND_PITCH,
      depth: node.depth + BAND_STAGGER * ((rodCount - 1) / 2 - index),
    })),
  }));
}

/** Returns the traces of steps[stepIndex], one for each physical rod, with their nodes. */
export function locateRods({ steps, technique, buildNodes, isBand }, stepIndex) {
  return traceRods(steps, stepIndex)
    .map((trace) => ({ ...trace, nodes: buildNodes(trace, technique) }))
    .flatMap((trace) => (isBand ? expandBand(trace, technique.rodCount) : trace));
}
