export function interpolate(start, end, ratio) {
  return start + (end - start) * ratio;
}

/** Returns stepCount + 1 values: both ends of the range are sampled. */
export function sampleRange({ start, end }, stepCount, getValue) {
  // A plain loop without interpolate saves an interpreter two calls for each value.
  const values = [];
  for (let index = 0; index <= stepCount; index += 1) {
    values.push(getValue(start + (end - start) * (index / stepCount)));
  }
  return values;
}

function measureSegments(points) {
  return points
    .slice(1)
    .map(({ x, y }, index) => Math.hypot(x - points[index].x, y - points[index].y));
}

export function measurePolyline(points) {
  return measureSegments(points).reduce((total, length) => total + length, 0);
}

/** Returns stepCount + 1 points at equal distances along the polyline. */
export function resamplePolyline(points, stepCount) {
  const lengths = measureSegments(points);
  let index = 0;
  let segmentStart = 0;
  return sampleRange({ start: 0, end: measurePolyline(points) }, stepCount, (distance) => {
    while (index < lengths.length - 1 && segmentStart + lengths[index] <= distance) {
      segmentStart += lengths[index];
      index += 1;
    }
    const ratio = lengths[index] > 0 ? (distance - segmentStart) / lengths[index] : 0;
    return {
      x: interpolate(points[index].x, points[index + 1].x, ratio),
      y: interpolate(points[index].y, points[index + 1].y, ratio),
    };
  });
}

export function measureBounds(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

/**
 * The common sine hash: deterministic noise from -1 to 1, so that a design always draws the same.
 */
export function getNoise(firstSeed, secondSeed = 0) {
  const value = Math.sin(firstSeed * 12.9898 + secondSeed * 78.233) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}
