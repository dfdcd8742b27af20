/** Lists `count` consecutive integers, starting at `first`. */
export function listIntegers(first, count) {
  return Array.from({ length: count }, (_, index) => first + index);
}

/** Splits `items` wherever `getKey` returns a different value from the previous item's. */
export function groupConsecutive(items, getKey) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || getKey(item) !== getKey(items[index - 1])) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups;
}

export function listIds(records) {
  return records.map(({ id }) => id);
}
