import { listIntegers } from '../arrays';
import { FULL_RANGE } from './outline';
import { createCurve, createPolyline, createVertex } from './pathData';
import { sampleRange } from './sampling';
import { createStraightRod, getStakeWidth } from './stakes';
import { getRulingVertex, getSurfacePoint, sampleRulings } from './surface';
import { WEAVE_PATTERNS } from './weavePatterns';

const BRIGHTNESS = { open: 0.85, occlusion: 0.6 };
// The outermost sticks of a rectangular base are shorter, because its corners are rounded.
const RECTANGLE = { sizeRatio: 0.97, edgeLengthRatio: 0.8, stepCount: 10 };
const STICK_ENDS_PER_STAKE = { radial: 0.5, rectangular: 0.25 };
const SLATH_STICK_COUNT = 3;
// Radii, as ratios of the base's width.
const SLATH_RATIOS = { sticks: 0.09, unwoven: 0.05 };
const SPINE_RATIO = 0.8;

function getBasePoint({ origin, lengthAxis, widthAxis }, alongMm, acrossMm) {
  return {
    x: origin.x + lengthAxis.x * alongMm + widthAxis.x * acrossMm,
    y: origin.y + lengthAxis.y * alongMm + widthAxis.y * acrossMm,
  };
}

function createBaseRectangle(scene, [leftMm, rightMm], [backMm, frontMm]) {
  const corners = [
    getBasePoint(scene, leftMm, backMm),
    getBasePoint(scene, rightMm, backMm),
    getBasePoint(scene, rightMm, frontMm),
    getBasePoint(scene, leftMm, frontMm),
  ];
  return createPolyline([...corners, corners[0]].map(({ x, y }) => createVertex(x, y)));
}

// Randing across parallel sticks that run lengthways.
function createRectangularWeave(scene) {
  const { lengthMm, widthMm } = scene.shape;
  const edgeMm = (widthMm * RECTANGLE.sizeRatio) / 2;
  return {
    surface: sampleRange({ start: -1, end: 1 }, RECTANGLE.stepCount, (offset) => {
      const ratio = Math.abs(offset) === 1 ? RECTANGLE.edgeLengthRatio : RECTANGLE.sizeRatio;
      return {
        ...getBasePoint(scene, (-lengthMm * ratio) / 2, offset * edgeMm),
        dx: scene.lengthAxis.x * ratio,
        dy: scene.lengthAxis.y * ratio,
        normalAngle: 0,
      };
    }),
    pattern: WEAVE_PATTERNS.randing,
    startMm: 0,
    endMm: lengthMm,
    columnRatio: STICK_ENDS_PER_STAKE.rectangular,
  };
}

// An oval's slath is a spine along its length. A circle's spine has no length.
function getSpineHalfLength({ lengthMm, widthMm }) {
  return ((lengthMm - widthMm) / 2) * SPINE_RATIO;
}

// Pairing around sticks that radiate from the slath.
function createRadialWeave(scene) {
  const { wall, shape } = scene;
  const radiusMm = shape.widthMm / 2;
  return {
    surface: wall.map((edge, index) => {
      const angle = (2 * Math.PI * index) / (wall.length - 1);
      const { x, y } = getBasePoint(scene, -Math.cos(angle) * getSpineHalfLength(shape), 0);
      return {
        x,
        y,
        dx: (edge.x - x) / radiusMm,
        dy: (edge.y - y) / radiusMm,
        normalAngle: edge.normalAngle,
      };
    }),
    isClosed: true,
    pattern: WEAVE_PATTERNS.pairing,
    startMm: shape.widthMm * SLATH_RATIOS.unwoven,
    endMm: radiusMm,
    columnRatio: STICK_ENDS_PER_STAKE.radial,
  };
}

/** occlusionRatio runs from 0 for a bare base to 1 for one that the wall just hides. */
export function createBasePanel(scene, occlusionRatio) {
  const { shape, lengthAxis, widthAxis, scale } = scene;
  const weave = shape.isRectangular ? createRectangularWeave(scene) : createRadialWeave(scene);
  const foreshortenedScale = Math.hypot(lengthAxis.y, widthAxis.y);
  return {
    ...weave,
    range: FULL_RANGE,
    visibleStartMm: 0,
    roundCount: Math.ceil((weave.endMm - weave.startMm) / shape.weaverDiameterMm),
    pointsPerMm: (scale + foreshortenedScale) / 2,
    getBrightness: () => BRIGHTNESS.open - BRIGHTNESS.occlusion * occlusionRatio,
    brightnessPerMm: 0,
  };
}

export function createBaseOutline(wall) {
  return createCurve(sampleRulings(wall, FULL_RANGE).map((ruling) => getRulingVertex(ruling, 0)));
}

export function buildBaseSticks(scene, { surface, columnCount, startMm, endMm }) {
  return sampleRange(FULL_RANGE, columnCount, (position) => {
    const start = getSurfacePoint(surface, position, startMm);
    const end = getSurfacePoint(surface, position, endMm - scene.shape.stakeDiameterMm);
    return createStraightRod(start, end, getStakeWidth(scene));
  });
}

/** The sticks that cross at the centre. Those that are threaded through show on either side. */
export function buildSlathSticks(scene) {
  const { shape } = scene;
  if (shape.isRectangular) return [];
  const halfWidthMm = shape.widthMm * SLATH_RATIOS.sticks;
  const halfLengthMm = halfWidthMm + getSpineHalfLength(shape);
  const stickMm = halfWidthMm / SLATH_STICK_COUNT;
  return listIntegers(0, SLATH_STICK_COUNT).flatMap((index) => {
    const sides = [index, index + 1].map((side) => side * stickMm - halfWidthMm / 2);
    return [
      createBaseRectangle(scene, sides, [-halfWidthMm, halfWidthMm]),
      createBaseRectangle(scene, [-halfLengthMm, -halfWidthMm / 2], sides),
      createBaseRectangle(scene, [halfWidthMm / 2, halfLengthMm], sides),
    ];
  });
}
