// Coordinates are rounded to integer tenths of a point and written as relative commands, which
// keeps the path text short without accumulating rounding errors.
const TENTHS_PER_POINT = 10;
// Saves an interpreter two lookups for each of thousands of calls.
const { round } = Math;

// Text by tenths + CACHE_OFFSET, because number formatting would dominate the drawing time. An
// interpreter reads an array much faster than a Map; a value outside the preallocated range is
// still cached, as a property.
const CACHE_OFFSET = 4096;
const firstNumberCache = new Array(2 * CACHE_OFFSET).fill(null);
const nextNumberCache = new Array(2 * CACHE_OFFSET).fill(null);

function formatFirstNumber(tenths) {
  return String(tenths / TENTHS_PER_POINT).replace(/^(-?)0\./, '$1.');
}

// A minus sign also separates two numbers.
function formatNextNumber(tenths) {
  return (tenths < 0 ? '' : ' ') + formatFirstNumber(tenths);
}

function formatFirstPair(xTenths, yTenths) {
  const xText = (firstNumberCache[xTenths + CACHE_OFFSET] ??= formatFirstNumber(xTenths));
  const yText = (nextNumberCache[yTenths + CACHE_OFFSET] ??= formatNextNumber(yTenths));
  return xText + yText;
}

function formatNextPair(xTenths, yTenths) {
  const xText = (nextNumberCache[xTenths + CACHE_OFFSET] ??= formatNextNumber(xTenths));
  const yText = (nextNumberCache[yTenths + CACHE_OFFSET] ??= formatNextNumber(yTenths));
  return xText + yText;
}

function formatLine(from, to) {
  const xOffset = to.xTenths - from.xTenths;
  const yOffset = to.yTenths - from.yTenths;
  return xOffset === 0 && yOffset === 0 ? '' : `l${formatFirstPair(xOffset, yOffset)}`;
}

// The quadratic curve that passes through three vertices.
function formatCurve({ xTenths, yTenths }, middle, end) {
  const endX = end.xTenths - xTenths;
  const endY = end.yTenths - yTenths;
  // The shift halves an integer without a call to Math.floor.
  const controlX = 2 * (middle.xTenths - xTenths) - (endX >> 1);
  const controlY = 2 * (middle.yTenths - yTenths) - (endY >> 1);
  return `q${formatFirstPair(controlX, controlY)}${formatNextPair(endX, endY)}`;
}

export function createVertex(x, y) {
  return { xTenths: round(x * TENTHS_PER_POINT), yTenths: round(y * TENTHS_PER_POINT) };
}

/**
 * A line along the middle of a strip. It lies edgeRatio of the way from edge to oppositeEdge, and
 * is lengthRatio of the middle curve's chord long.
 */
export function createStripTangent(edge, oppositeEdge, { edgeRatio, lengthRatio }) {
  const index = (edge.length - 1) / 2;
  const previous = edge[index - 1];
  const next = edge[index + 1];
  const { xTenths, yTenths } = edge[index];
  const opposite = oppositeEdge[index];
  const xLength = round((next.xTenths - previous.xTenths) * lengthRatio);
  const yLength = round((next.yTenths - previous.yTenths) * lengthRatio);
  const startX = round(xTenths + (opposite.xTenths - xTenths) * edgeRatio - xLength / 2);
  const startY = round(yTenths + (opposite.yTenths - yTenths) * edgeRatio - yLength / 2);
  return {
    start: { xTenths: startX, yTenths: startY },
    end: { xTenths: startX + xLength, yTenths: startY + yLength },
    commands: `l${formatFirstPair(xLength, yLength)}`,
  };
}

export function createPolyline(vertices) {
  const commands = vertices.slice(1).map((vertex, index) => formatLine(vertices[index], vertex));
  return { start: vertices[0], end: vertices[vertices.length - 1], commands: commands.join('') };
}

export function createLine(startX, startY, endX, endY) {
  return createPolyline([createVertex(startX, startY), createVertex(endX, endY)]);
}

/** A smooth line through an odd number of vertices. */
export function createCurve(vertices) {
  let commands = '';
  for (let index = 2; index < vertices.length; index += 2) {
    commands += formatCurve(vertices[index - 2], vertices[index - 1], vertices[index]);
  }
  return { start: vertices[0], end: vertices[vertices.length - 1], commands };
}

/** The closed subpath between two curves with the same direction and vertex count. */
export function createStrip(edge, oppositeEdge) {
  const lastIndex = edge.length - 1;
  // Grows outwards from the far end: edge is prepended, and oppositeEdge is appended in reverse.
  let commands = formatLine(edge[lastIndex], oppositeEdge[lastIndex]);
  for (let index = lastIndex; index > 0; index -= 2) {
    commands =
      formatCurve(edge[index - 2], edge[index - 1], edge[index]) +
      commands +
      formatCurve(oppositeEdge[index], oppositeEdge[index - 1], oppositeEdge[index - 2]);
  }
  return { start: edge[0], end: edge[0], commands: `${commands}z` };
}

export function joinSubpaths(subpaths) {
  let cursor = createVertex(0, 0);
  let text = '';
  for (let index = 0; index < subpaths.length; index += 1) {
    const { start, end, commands } = subpaths[index];
    const offset = formatFirstPair(start.xTenths - cursor.xTenths, start.yTenths - cursor.yTenths);
    text += `m${offset}${commands}`;
    cursor = end;
  }
  return text;
}
