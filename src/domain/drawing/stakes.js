import { createPolyline, createVertex } from './pathData';
import { getNoise, mapIndexes } from './sampling';
import { getRuling, getRulingPoint } from './surface';

const MIN_STAKE_WIDTH = 1.3;
// Ratios of the butt diameter.
const WIDTH_RATIOS = { woven: 0.85, tip: 0.45 };
const TIP_HEIGHT_NOISE = 0.025;

export function getStakeWidth({ shape, scale }) {
  return Math.max(shape.stakeDiameterMm * WIDTH_RATIOS.woven * scale, MIN_STAKE_WIDTH);
}

export function createStraightRod(start, end, startWidth, endWidth = startWidth) {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const getCorner = ({ x, y }, width) =>
    createVertex(x - (Math.sin(angle) * width) / 2, y + (Math.cos(angle) * width) / 2);
  return createPolyline([
    getCorner(start, startWidth),
    getCorner(end, endWidth),
    getCorner(end, -endWidth),
    getCorner(start, -startWidth),
  ]);
}

export function buildStakes(scene, range, stakeCount) {
  const { shape, wall } = scene;
  if (!range || !shape.hasStakes) return [];
  const width = getStakeWidth(scene);
  const firstIndex = Math.ceil(range.start * stakeCount);
  return mapIndexes(Math.ceil(range.end * stakeCount) - firstIndex, (offset) => {
    const ruling = getRuling(wall, (firstIndex + offset) / stakeCount);
    if (shape.border) {
      return createStraightRod(ruling, getRulingPoint(ruling, shape.stakeHeightMm), width);
    }
    const heightRatio = 1 - TIP_HEIGHT_NOISE * (1 + getNoise(firstIndex + offset));
    const tip = getRulingPoint(ruling, shape.stakeHeightMm * heightRatio);
    return createStraightRod(ruling, tip, width, width * WIDTH_RATIOS.tip);
  });
}
