import { listIntegers } from '../../arrays';
import { movePoint } from '../rodShapes';
import { buildBendNodes, SIDE_LAYERS } from './rodNodes';

/*
 * The plait lies flat on the rim, and each group of rods follows a sine wave in depth.
 * A phase is a distance in stakes from the rod's own stake. A lane is a rod's offset in its group.
 */
const PERIOD = 3;
const PHASE_STEP = 0.25;
const AMPLITUDE = 3.9;
const MEAN_DEPTH = AMPLITUDE / 2;
const JOIN_PHASE = 0.75;
const SPARE_START_PHASE = 3.5;
const OUTSIDE_END_OFFSET = 1;
const INSIDE_END_OFFSET = 0.5;
const TAIL_LENGTHS = { outside: 7.5, inside: 5.5, finished: 7.5 };
const SPARE_BUTT_LENGTH = 4;
const BEND_END = { x: 1.1, y: 0.3 };
const RIM_HEIGHT = 6;
// The side view tilts the plait towards the viewer: edge on, its rods would hide one another.
const HEIGHT_PER_DEPTH = -0.85;
export const PLAIT_RODS_PER_SPACE = 6.6;

function locateOnWave(rod, phase) {
  const waveAngle = (2 * Math.PI * phase) / PERIOD;
  const slope = (AMPLITUDE * 2 * Math.PI * Math.sin(waveAngle)) / (PERIOD * PLAIT_RODS_PER_SPACE);
  const centre = {
    x: (rod.stake + phase) * PLAIT_RODS_PER_SPACE,
    y: MEAN_DEPTH - AMPLITUDE * Math.cos(waveAngle),
    angle: Math.atan(slope),
  };
  // A rod joins on the outer lane, and moves in by one lane each time that a stake joins its group.
  return movePoint(centre, 0, (phase - JOIN_PHASE) / PERIOD - 1);
}

// In a three-strand braid each strand passes over, under, over and under in one period.
function getTopLayer(phase) {
  return Math.ceil(phase / (PERIOD / 4)) % 2;
}

function createNode({ x, y }, topLayer, isWorking) {
  return {
    position: x / PLAIT_RODS_PER_SPACE,
    height: RIM_HEIGHT + y * HEIGHT_PER_DEPTH,
    depth: y,
    sideLayer: SIDE_LAYERS.front + topLayer,
    topLayer,
    isWorking,
  };
}

function buildStakeNodes({ stake }, isWorking) {
  const bendEnd = { x: stake * PLAIT_RODS_PER_SPACE + BEND_END.x, y: BEND_END.y };
  return [...buildBendNodes(stake, RIM_HEIGHT, isWorking), createNode(bendEnd, 1, isWorking)];
}

function getEndPhase(rod, passes) {
  const { stake, side } = passes.at(-1) ?? { stake: rod.stake, side: 'behind' };
  return stake - rod.stake + (side === 'front' ? INSIDE_END_OFFSET : OUTSIDE_END_OFFSET);
}

export function buildPlaitNodes({ rod, passes, end, isWorking, isFirstMove }) {
  const isSpare = rod.origin === 'butt';
  const startPhase = isSpare ? SPARE_START_PHASE : JOIN_PHASE;
  const endPhase = getEndPhase(rod, passes);
  const earlierPasses = passes.filter((pass) => !pass.isWorking);
  const workingPhase = isFirstMove ? 0 : getEndPhase(rod, earlierPasses);

  const waveNodes = listIntegers(0, (endPhase - startPhase) / PHASE_STEP + 1)
    .map((index) => startPhase + index * PHASE_STEP)
    .map((phase) => createNode(locateOnWave(rod, phase), getTopLayer(phase), phase > workingPhase));
  const startNodes = isSpare
    ? [createNode(movePoint(locateOnWave(rod, startPhase), -SPARE_BUTT_LENGTH), 1, isFirstMove)]
    : buildStakeNodes(rod, isFirstMove);
  const tip = movePoint(locateOnWave(rod, endPhase), TAIL_LENGTHS[end]);
  const tipNode = createNode(tip, end === 'finished' ? -1 : 0, isWorking);
  // Only an inside end reaches a stake that is still upright.
  const sideLayer = end === 'inside' ? SIDE_LAYERS.behind : tipNode.sideLayer;
  return [...startNodes, ...waveNodes, { ...tipNode, sideLayer }];
}
