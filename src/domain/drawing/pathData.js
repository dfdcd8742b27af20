// Coordinates are rounded to integer tenths of a point and written as relative commands, which
// keeps the path text short without accumulating rounding errors.
const TENTHS_PER_POINT = 10;

// Text by tenths + CACHE_OFFSET. An interpreter reads an array much faster than a Map; a value
// outside the preallocated range is still cached, as a property.
const CACHE_OFFSET = 4096;
const textCache = new Array(2 * CACHE_OFFSET).fill(null);

// Includes the leading separator.
function formatTenths(tenths) {
  const digits = String(Math.abs(tenths) / TENTHS_PER_POINT).replace(/^0\./, '.');
  return (tenths < 0 ? '-' : ' ') + digits;
}

// Cached, because number formatting would dominate the drawing time.
function formatPair(xTenths, yTenths) {
  const xText = (textCache[xTenths + CACHE_OFFSET] ??= formatTenths(xTenths));
  const yText = (textCache[yTenths + CACHE_OFFSET] ??= formatTenths(yTenths));
  return xText + yText;
}

function formatLine(from, to) {
  const xOffset = to.xTenths - from.xTenths;
  const yOffset = to.yTenths - from.yTenths;
  return xOffset === 0 && yOffset === 0 ? '' : `l${formatPair(xOffset, yOffset)}`;
}

// Arguments of quadratic curves that pass through every vertex. vertices.length must be odd.
function formatCurves(vertices) {
  let text = '';
  for (let index = 2; index < vertices.length; index += 2) {
    const { xTenths, yTenths } = vertices[index - 2];
    const middle = vertices[index - 1];
    const end = vertices[index];
    const endX = end.xTenths - xTenths;
    const endY = end.yTenths - yTenths;
    // The shift halves an integer without a call to Math.floor.
    const controlX = 2 * (middle.xTenths - xTenths) - (endX >> 1);
    const controlY = 2 * (middle.yTenths - yTenths) - (endY >> 1);
    text += formatPair(controlX, controlY) + formatPair(endX, endY);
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
  let cursor = createVertex(0, 0);
  let text = '';
  for (const { start, end, commands } of subpaths) {
    const offset = formatPair(start.xTenths - cursor.xTenths, start.yTenths - cursor.yTenths);
    text += `m${offset}${commands}`;
    cursor = end;
  }
  return text.replace(/([lmq]) /g, '$1');
}
