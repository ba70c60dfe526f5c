/** Returns the index of the last item whose key is at most `target`, or -1. The keys must be ascending. */
export function findFloorIndex<Item>(
  items: readonly Item[],
  target: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = items[middle];
    if (item !== undefined && getKey(item) <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
