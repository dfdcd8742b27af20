// A surface is an array of rulings at equal steps of position. A ruling is the straight line that
// a stake or base stick follows on the canvas: an origin (x, y) and a step (dx, dy) for each mm.
import { createPolyline, createStrip, createVertex } from './pathData';
import { sampleRange } from './sampling';

const CURVES_PER_PERIMETER = 20;

export function getRuling(surface, position) {
  const wrappedPosition = position < 0 || position > 1 ? position - Math.floor(position) : position;
  const exactIndex = wrappedPosition * (surface.length - 1);
  const index = Math.min(Math.floor(exactIndex), surface.length - 2);
  const ratio = exactIndex - index;
  const from = surface[index];
  const to = surface[index + 1];
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
    dx: from.dx + (to.dx - from.dx) * ratio,
    dy: from.dy + (to.dy - from.dy) * ratio,
    normalAngle: from.normalAngle + (to.normalAngle - from.normalAngle) * ratio,
  };
}

/** The normalAngle of the nearest ruling, which is cheaper than interpolating one. */
export function getNormalAngle(surface, position) {
  return surface[Math.round((position - Math.floor(position)) * (surface.length - 1))].normalAngle;
}

export function getRulingPoint(ruling, distanceMm) {
  return { x: ruling.x + ruling.dx * distanceMm, y: ruling.y + ruling.dy * distanceMm };
}

export function getRulingVertex(ruling, distanceMm) {
  return createVertex(ruling.x + ruling.dx * distanceMm, ruling.y + ruling.dy * distanceMm);
}

export function getSurfacePoint(surface, position, distanceMm) {
  return getRulingPoint(getRuling(surface, position), distanceMm);
}

export function sampleRulings(surface, range) {
  const curveCount = Math.ceil((range.end - range.start) * CURVES_PER_PERIMETER);
  return sampleRange(range, 2 * curveCount, (position) => getRuling(surface, position));
}

export function createSurfaceStrip(surface, range, startMm, endMm) {
  const rulings = sampleRulings(surface, range);
  return createStrip(
    rulings.map((ruling) => getRulingVertex(ruling, startMm)),
    rulings.map((ruling) => getRulingVertex(ruling, endMm)),
  );
}

/** A cheaper strip, for a range narrow enough to treat as flat. */
export function createSurfaceQuad(surface, range, startMm, endMm) {
  const left = getRuling(surface, range.start);
  const right = getRuling(surface, range.end);
  return createPolyline([
    getRulingVertex(left, startMm),
    getRulingVertex(left, endMm),
    getRulingVertex(right, endMm),
    getRulingVertex(right, startMm),
  ]);
}

/**
 * Splits the wall by its normal into the ranges whose outer and inner faces are towards the viewer.
 * Either is null when the wall slopes so far that only one face shows.
 */
export function findVisibleRanges(wall) {
  const stepCount = wall.length - 1;
  const isFacingBySegment = wall.slice(1).map((to, index) => {
    const from = wall[index];
    // The sign of the cross product of the segment and its mean ruling direction.
    return (to.y - from.y) * (from.dx + to.dx) > (to.x - from.x) * (from.dy + to.dy);
  });
  const startIndex = isFacingBySegment.findIndex(
    (isFacing, index) => isFacing && !isFacingBySegment[(index + stepCount - 1) % stepCount],
  );
  const facingCount = isFacingBySegment.filter(Boolean).length;
  const start = Math.max(startIndex, 0) / stepCount;
  const end = start + facingCount / stepCount;
  return {
    outerRange: facingCount > 0 ? { start, end } : null,
    innerRange: facingCount < stepCount ? { start: end, end: start + 1 } : null,
  };
}
