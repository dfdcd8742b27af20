// Coordinates are rounded to integer tenths of a point and written as relative commands, which
// keeps the path text short without accumulating rounding errors.
const TENTHS_PER_POINT = 10;

const textByTenths = new Map();

// Includes the leading separator. Memoised because number formatting dominates the drawing time.
function formatTenths(tenths) {
  let text = textByTenths.get(tenths);
  if (text === undefined) {
    const digits = String(Math.abs(tenths) / TENTHS_PER_POINT).replace(/^0\./, '.');
    text = (tenths < 0 ? '-' : ' ') + digits;
    textByTenths.set(tenths, text);
  }
  return text;
}

function formatOffset(from, to) {
  return formatTenths(to.xTenths - from.xTenths) + formatTenths(to.yTenths - from.yTenths);
}

function formatLine(from, to) {
  const hasLength = from.xTenths !== to.xTenths || from.yTenths !== to.yTenths;
  return hasLength ? `l${formatOffset(from, to)}` : '';
}

// Arguments of quadratic curves that pass through every vertex. vertices.length must be odd.
function formatCurves(vertices) {
  let text = '';
  for (let index = 2; index < vertices.length; index += 2) {
    const start = vertices[index - 2];
    const middle = vertices[index - 1];
    const end = vertices[index];
    // The control point is 2 × middle − (start + end) / 2, written relative to start.
    text +=
      formatTenths(Math.round(2 * middle.xTenths - 1.5 * start.xTenths - 0.5 * end.xTenths)) +
      formatTenths(Math.round(2 * middle.yTenths - 1.5 * start.yTenths - 0.5 * end.yTenths)) +
      formatOffset(start, end);
  }
  return text;
}

export function createVertex(x, y) {
  return { xTenths: Math.round(x * TENTHS_PER_POINT), yTenths: Math.round(y * TENTHS_PER_POINT) };
}

export function interpolateVertex(from, to, ratio) {
  return {
    xTenths: Math.round(from.xTenths + (to.xTenths - from.xTenths) * ratio),
    yTenths: Math.round(from.yTenths + (to.yTenths - from.yTenths) * ratio),
  };
}

/** A line centred on middle and parallel to the chord from previous to next. */
export function createTangent(previous, middle, next, lengthRatio) {
  const xOffset = Math.round(((next.xTenths - previous.xTenths) * lengthRatio) / 2);
  const yOffset = Math.round(((next.yTenths - previous.yTenths) * lengthRatio) / 2);
  const start = { xTenths: middle.xTenths - xOffset, yTenths: middle.yTenths - yOffset };
  const end = { xTenths: middle.xTenths + xOffset, yTenths: middle.yTenths + yOffset };
  return { start, end, commands: formatLine(start, end) };
}

export function createPolyline(vertices) {
  const commands = vertices.slice(1).map((vertex, index) => formatLine(vertices[index], vertex));
  return { start: vertices[0], end: vertices[vertices.length - 1], commands: commands.join('') };
}

export function createLine(startX, startY, endX, endY) {
  return createPolyline([createVertex(startX, startY), createVertex(endX, endY)]);
}

export function createCurve(vertices) {
  const commands = `q${formatCurves(vertices)}`;
  return { start: vertices[0], end: vertices[vertices.length - 1], commands };
}

/** The closed subpath between two curves that run in the same direction. */
export function createStrip(edge, oppositeEdge) {
  const returnEdge = oppositeEdge.slice().reverse();
  const endCap = formatLine(edge[edge.length - 1], returnEdge[0]);
  const commands = `q${formatCurves(edge)}${endCap && `${endCap}q`}${formatCurves(returnEdge)}z`;
  return { start: edge[0], end: edge[0], commands };
}

export function joinSubpaths(subpaths) {
  let currentVertex = createVertex(0, 0);
  let text = '';
  for (const subpath of subpaths) {
    text += `m${formatOffset(currentVertex, subpath.start)}${subpath.commands}`;
    currentVertex = subpath.end;
  }
  return text.replace(/([lmq]) /g, '$1');
}
