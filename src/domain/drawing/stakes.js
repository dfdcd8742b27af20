import { listIntegers } from '../arrays';
import { createPolyline, createVertex } from './pathData';
import { getNoise } from './sampling';
import { getRuling, getRulingPoint } from './surface';

const MIN_STAKE_WIDTH = 1.3;
// Ratios of the butt diameter.
const WIDTH_RATIOS = { woven: 0.95, tip: 0.6 };
const TIP_HEIGHT_NOISE = 0.015;
// On a finished basket, weavers hide the stakes within this fraction of the perimeter of its edges.
const SILHOUETTE_INSET = 0.03;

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

export function listStakeIndexes({ start, end }, stakeCount) {
  const firstIndex = Math.ceil(start * stakeCount);
  return listIntegers(firstIndex, Math.ceil(end * stakeCount) - firstIndex);
}

export function buildStakes(scene, range, stakeCount) {
  const { shape, wall } = scene;
  if (!range || !shape.hasStakes) return [];
  const spacing = (shape.perimeterMm * scene.scale) / stakeCount;
  const width = Math.min(getStakeWidth(scene), spacing / 2);
  const startMm = Math.min(shape.stakeDiameterMm, shape.wallHeightMm) / 2;
  const inset = shape.border ? SILHOUETTE_INSET : 0;
  const visibleRange = { start: range.start + inset, end: range.end - inset };
  return listStakeIndexes(visibleRange, stakeCount).map((index) => {
    const ruling = getRuling(wall, index / stakeCount);
    const start = getRulingPoint(ruling, startMm);
    if (shape.border) {
      return createStraightRod(start, getRulingPoint(ruling, shape.stakeHeightMm), width);
    }
    const heightRatio = 1 - TIP_HEIGHT_NOISE * (1 + getNoise(index));
    const tip = getRulingPoint(ruling, shape.stakeHeightMm * heightRatio);
    return createStraightRod(start, tip, width, width * WIDTH_RATIOS.tip);
  });
}
