import { measureBounds } from '../../src/domain/drawing/sampling';

function listPathPoints(d) {
  const points = [];
  let current = { x: 0, y: 0 };
  let subpathStart = current;
  for (const [, command, argumentText] of d.matchAll(/([mlqz])([^mlqz]*)/g)) {
    const values = (argumentText.match(/-?[\d.]+/g) ?? []).map(Number);
    const argumentCount = command === 'q' ? 4 : 2;
    for (let index = argumentCount; index <= values.length; index += argumentCount) {
      current = { x: current.x + values[index - 2], y: current.y + values[index - 1] };
      points.push(current);
    }
    if (command === 'm') subpathStart = current;
    if (command === 'z') current = subpathStart;
  }
  return points;
}

/** The bounds of the segment end points of paths written with relative m, l, q and z commands. */
export function measurePathBounds(paths) {
  const bounds = measureBounds(paths.flatMap(({ d }) => listPathPoints(d)));
  return { ...bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
}
