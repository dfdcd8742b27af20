export function mapValues(object, transformValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transformValue(value, key)]),
  );
}
