import { measureBasketShape } from './basketShape';
import { traceHandleArches } from './handleArches';
import { createProjection } from './projection';
import { measureBounds } from './sampling';
import { findVisibleRanges, getRulingPoint } from './surface';
import { clampToRange } from '../numbers';

const MAX_THUMBNAIL_SIZE = 100;
const MARGIN_RATIO = 0.035;
// A border is drawn thicker than scale where its rods would otherwise be illegible.
const MIN_RIM_RADII = { thumbnail: 1.9, full: 3.2 };
// Of the rim's perimeter. A thicker border would close the opening of a very small basket.
const MAX_RIM_RADIUS_RATIO = 0.015;
const NO_INSETS = { left: 0, right: 0, bottom: 0 };

// Centres the bounds on the canvas where the insets allow it.
function fitBounds(bounds, paddingMm, { width, height, insets = NO_INSETS }) {
  const margin = Math.min(width, height) * MARGIN_RATIO + MIN_RIM_RADII.thumbnail;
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

// The basket's surfaces in canvas points, which every part of the drawing is built on.
export function createScene(design, canvas) {
  const shape = measureBasketShape(design, canvas.progress);
  const { wall, lengthAxis, widthAxis } = createProjection(shape);
  const arches = traceHandleArches(wall, shape);
  const bounds = measureBounds([
    ...wall,
    ...wall.map((ruling) => getRulingPoint(ruling, shape.stakeHeightMm)),
    ...arches.flatMap(({ points }) => points),
  ]);
  const { scale, margin, origin } = fitBounds(bounds, shape.borderHeightMm / 2, canvas);
  const isThumbnail = Math.max(canvas.width, canvas.height) <= MAX_THUMBNAIL_SIZE;
  const rimPerimeter = shape.perimeterMm * (1 + shape.wideningPerMm * shape.wallHeightMm) * scale;
  const rimRadius = Math.max(
    Math.min((shape.borderHeightMm / 2) * scale, rimPerimeter * MAX_RIM_RADIUS_RATIO),
    isThumbnail ? MIN_RIM_RADII.thumbnail : MIN_RIM_RADII.full,
  );
  const halfWidth = bounds.right * scale + rimRadius;
  return {
    shape,
    scale,
    margin,
    origin,
    isThumbnail,
    lengthAxis: { x: lengthAxis.x * scale, y: lengthAxis.y * scale },
    widthAxis: { x: widthAxis.x * scale, y: widthAxis.y * scale },
    wall: wall.map(({ x, y, dx, dy, normalAngle }) => ({
      x: origin.x + x * scale,
      y: origin.y + y * scale,
      dx: dx * scale,
      dy: dy * scale,
      normalAngle,
    })),
    ...findVisibleRanges(wall),
    arches: arches.map(({ positions, points }) => ({
      positions,
      points: points.map(({ x, y }) => ({ x: origin.x + x * scale, y: origin.y + y * scale })),
    })),
    rimPerimeter,
    rimRadius,
    bounds: {
      left: origin.x - halfWidth,
      right: origin.x + halfWidth,
      bottom: origin.y + bounds.bottom * scale,
    },
  };
}
