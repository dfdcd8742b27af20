/** The accepted value nearest to origin, which may lie outside the range. A tie gives the lower. */
export function findNearestValue(origin, { min, max, step = 1 }, isAccepted) {
  const isMatch = (value) => value >= min && value <= max && isAccepted(value);
  const maxDistance = Math.max(origin - min, max - origin);

  for (let distance = 0; distance <= maxDistance; distance += step) {
    if (isMatch(origin - distance)) return origin - distance;
    if (isMatch(origin + distance)) return origin + distance;
  }
  return null;
}

/** Binary search: isAccepted must be true up to some integer and false above it. */
export function findLargestInteger({ min, max }, isAccepted) {
  if (!isAccepted(min)) return null;

  let lowerBound = min;
  let upperBound = max;
  while (lowerBound < upperBound) {
    const midpoint = Math.ceil((lowerBound + upperBound) / 2);
    if (isAccepted(midpoint)) lowerBound = midpoint;
    else upperBound = midpoint - 1;
  }
  return lowerBound;
}
