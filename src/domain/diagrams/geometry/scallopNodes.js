import { listIntegers } from '../../arrays';
import { SIDE_LAYERS, STAKE_CLEARANCE, STAKE_FOOT_HEIGHT } from './rodNodes';

const SEGMENT_COUNT = 12;
// In rod widths.
const ARCH = { baseHeight: 1, rise: 4 };
// In stakes: the distance from the last stake passed to the inserted end.
const END_OFFSET = 0.73;

/** The rising half of an arch is behind the previous arch, and the falling half is in front. */
export function buildScallopNodes({ rod, passes, isWorking }) {
  const radius = (passes.length + END_OFFSET) / 2;
  const archNodes = listIntegers(0, SEGMENT_COUNT + 1).map((index) => {
    const angle = (Math.PI * index) / SEGMENT_COUNT;
    return {
      position: rod.stake + radius * (1 - Math.cos(angle)),
      height: ARCH.baseHeight + ARCH.rise * Math.sin(angle),
      depth: STAKE_CLEARANCE * Math.sin(angle) ** 2,
      sideLayer: index < SEGMENT_COUNT / 2 ? SIDE_LAYERS.stake : SIDE_LAYERS.front,
      topLayer: rod.rowIndex,
      isWorking,
    };
  });
  const [startNode, endNode] = [archNodes[0], archNodes.at(-1)].map((node) => ({
    ...node,
    height: STAKE_FOOT_HEIGHT,
    sideLayer: SIDE_LAYERS.stake,
    topLayer: undefined,
  }));
  return [startNode, ...archNodes, endNode];
}
