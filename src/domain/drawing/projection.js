import { traceOutline } from './outline';

// Radians above the horizontal. A tray and a bare base are seen from higher, so that the base shows.
const ELEVATIONS = { basket: 0.33, tray: 0.56, base: 1.3 };
// Radians about the vertical axis, chosen so that no face or handle is seen edge-on.
const YAWS = {
  round: { none: 0, bow: 1.02, 'side-pair': 0.6 },
  tray: { none: 0, bow: 1.15, 'side-pair': 0.5 },
  oval: { none: 0, bow: 0.6, 'side-pair': 0.42 },
  square: { none: 0.5, bow: 0.62, 'side-pair': 0.56 },
};

function getElevation(shape) {
  if (!shape.hasStakes) return ELEVATIONS.base;
  return shape.form === 'tray' ? ELEVATIONS.tray : ELEVATIONS.basket;
}

/**
 * An orthographic view of the basket at one point a mm, with the centre of the base at the origin.
 */
export function createProjection(shape) {
  const elevation = getElevation(shape);
  const yaw = YAWS[shape.form][shape.handleId];
  const depthRatio = Math.sin(elevation);
  const heightRatio = Math.cos(elevation);
  const yawCosine = Math.cos(yaw);
  const yawSine = Math.sin(yaw);

  function projectPlanPoint(x, y) {
    return { x: x * yawCosine - y * yawSine, y: (x * yawSine + y * yawCosine) * depthRatio };
  }

  const wall = traceOutline(shape).map((point) => {
    const { x, y } = projectPlanPoint(point.x, point.y);
    const dx = x * shape.wideningPerMm;
    const dy = y * shape.wideningPerMm - heightRatio;
    return { x, y, dx, dy, normalAngle: point.normalAngle - yaw };
  });
  return { wall, lengthAxis: projectPlanPoint(1, 0), widthAxis: projectPlanPoint(0, 1) };
}
