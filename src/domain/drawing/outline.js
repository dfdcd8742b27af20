import { listIntegers } from '../arrays';
import { resamplePolyline, sampleRange } from './sampling';

const QUADRANT_STEP_COUNT = 24;
const CORNER_STEP_COUNT = 18;
const CORNER_RADIUS_RATIO = 0.15;

// Positions on an outline are fractions of its perimeter, running left to right along the front.
export const OUTLINE_POSITIONS = { leftEnd: 0, front: 0.25, rightEnd: 0.5, back: 0.75 };
export const FULL_RANGE = { start: 0, end: 1 };

// An ellipse is a rounded rectangle whose corner radii are half its length and width.
function traceQuadrant({ lengthMm, widthMm, isRectangular }) {
  const radiusX = isRectangular ? widthMm * CORNER_RADIUS_RATIO : lengthMm / 2;
  const radiusY = isRectangular ? radiusX : widthMm / 2;
  const corner = sampleRange({ start: 0, end: Math.PI / 2 }, CORNER_STEP_COUNT, (angle) => ({
    x: -lengthMm / 2 + radiusX * (1 - Math.cos(angle)),
    y: widthMm / 2 - radiusY * (1 - Math.sin(angle)),
  }));
  const points = [{ x: -lengthMm / 2, y: 0 }, ...corner, { x: 0, y: widthMm / 2 }];
  return resamplePolyline(points, QUADRANT_STEP_COUNT);
}

/** The base in plan, in mm, with y towards the viewer. The last point repeats the first. */
export function traceOutline(shape) {
  const quadrant = traceQuadrant(shape);
  const mirroredQuadrant = quadrant.map(({ x, y }) => ({ x: -x, y })).reverse();
  const frontHalf = [...quadrant, ...mirroredQuadrant.slice(1, -1)];
  const points = [...frontHalf, ...frontHalf.map(({ x, y }) => ({ x: -x, y: -y }))];
  return listIntegers(0, points.length + 1).map((index) => {
    const { x, y } = points[index % points.length];
    const previous = points[(index + points.length - 1) % points.length];
    const next = points[(index + 1) % points.length];
    // normalAngle rises from 0 at the left end to 2π, without a discontinuity to interpolate across.
    const angle = Math.atan2(next.x - previous.x, next.y - previous.y);
    const hasWrapped = index >= frontHalf.length && angle < Math.PI / 2;
    return { x, y, normalAngle: hasWrapped ? angle + 2 * Math.PI : angle };
  });
}
