import { clampToRange } from '../numbers';
import { measureBasketShape } from './basketShape';
import { traceHandleArches } from './handleArches';
import { createProjection } from './projection';
import { measureBounds } from './sampling';
import { findVisibleRanges, getRulingPoint } from './surface';

export const MAX_THUMBNAIL_SIZE = 100;
const MARGIN = { constant: 2, sizeRatio: 0.035 };
const NO_INSETS = { left: 0, right: 0, bottom: 0 };
// A rope is drawn thicker than scale where its strands would otherwise be illegible.
const MIN_ROPE_RADII = { thumbnail: 1.9, full: 3.2 };
// Of the rim's perimeter. A thicker border would close the opening of a very small basket.
const MAX_ROPE_RADIUS_RATIO = 0.015;
// A border that lays more stakes side by side is thicker.
const BORDER_RADIUS_RATIOS = { constant: 0.85, perStakeSpan: 0.055, unfinished: 0.6 };

// Centres the bounds on the canvas where the insets allow it.
function fitBounds(bounds, paddingMm, { width, height, insets = NO_INSETS }) {
  const margin = MARGIN.constant + Math.min(width, height) * MARGIN.sizeRatio;
  const widthMm = bounds.right - bounds.left + 2 * paddingMm;
  const heightMm = bounds.bottom - bounds.top + 2 * paddingMm;
  const scale = Math.min(
    Math.max(width - insets.left - insets.right - 2 * margin, 1) / widthMm,
    Math.max(height - insets.bottom - 2 * margin, 1) / heightMm,
  );
  const halfWidth = (widthMm * scale) / 2 + margin;
  const xRange = { min: insets.left + halfWidth, max: width - insets.right - halfWidth };
  const y = (height - insets.bottom - (bounds.top + bounds.bottom) * scale) / 2;
  return { scale, margin, origin: { x: clampToRange(width / 2, xRange), y } };
}

function measureRim(shape, wall, scale, isThumbnail) {
  const { border, borderHeightMm, perimeterMm, wallHeightMm, wideningPerMm } = shape;
  const { constant, perStakeSpan, unfinished } = BORDER_RADIUS_RATIOS;
  const rimPerimeter = perimeterMm * (1 + wideningPerMm * wallHeightMm) * scale;
  const ropeRadius = Math.max(
    Math.min((borderHeightMm / 2) * scale, rimPerimeter * MAX_ROPE_RADIUS_RATIO),
    isThumbnail ? MIN_ROPE_RADII.thumbnail : MIN_ROPE_RADII.full,
  );
  const borderRatio = border ? constant + perStakeSpan * border.stakeSpanCount : unfinished;
  return {
    rimPerimeter,
    rimBounds: measureBounds(wall.map((ruling) => getRulingPoint(ruling, wallHeightMm))),
    ropeRadius,
    borderRadius: ropeRadius * borderRatio,
  };
}

/** The basket's surfaces in canvas points, which every part of the drawing is built on. */
export function createScene(design, canvas) {
  const shape = measureBasketShape(design, canvas.progress);
  const projection = createProjection(shape);
  const arches = traceHandleArches(projection.wall, shape);
  const bounds = measureBounds([
    ...projection.wall,
    ...projection.wall.map((ruling) => getRulingPoint(ruling, shape.stakeHeightMm)),
    ...arches.flatMap(({ points }) => points),
  ]);
  const { scale, margin, origin } = fitBounds(bounds, shape.borderHeightMm / 2, canvas);
  const isThumbnail = Math.max(canvas.width, canvas.height) <= MAX_THUMBNAIL_SIZE;
  const scaleVector = ({ x, y }) => ({ x: x * scale, y: y * scale });
  const transformPoint = ({ x, y }) => ({ x: origin.x + x * scale, y: origin.y + y * scale });
  const wall = projection.wall.map((ruling) => {
    const { x, y } = transformPoint(ruling);
    return { x, y, dx: ruling.dx * scale, dy: ruling.dy * scale, normalAngle: ruling.normalAngle };
  });
  return {
    shape,
    scale,
    margin,
    origin,
    isThumbnail,
    wall,
    lengthAxis: scaleVector(projection.lengthAxis),
    widthAxis: scaleVector(projection.widthAxis),
    arches: arches.map((arch) => ({ ...arch, points: arch.points.map(transformPoint) })),
    ...findVisibleRanges(wall),
    ...measureRim(shape, wall, scale, isThumbnail),
  };
}
