/** Returns the first index below `length` at which `isBefore` is false, or `length`. It must stay false from there. */
export function findPartitionIndex(length: number, isBefore: (index: number) => boolean): number {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(middleIndex)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the index of the last item whose key is at most `target`, or -1. The keys must be ascending. */
export function findFloorIndex<Item>(
  items: readonly Item[],
  target: number,
  getKey: (item: Item) => number,
): number {
  const partitionIndex = findPartitionIndex(items.length, (index) => {
    const item = items[index];
    return item !== undefined && getKey(item) <= target;
  });
  return partitionIndex - 1;
}
