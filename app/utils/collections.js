export function removeDuplicates(values) {
  return [...new Set(values)];
}

/** Splits `items` into runs in which `isAdjacent(previous, next)` holds. */
export function groupConsecutive(items, isAdjacent) {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && isAdjacent(items[index - 1], item)) {
      groups.at(-1).push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}

export function chunkItems(items, chunkSize) {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function getIds(records) {
  return records.map(({ id }) => id);
}
