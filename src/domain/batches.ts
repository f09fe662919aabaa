/**
 * Splits `items`, in order, into batches whose weights total at most `maxWeight`. An item that is
 * heavier than `maxWeight` forms a batch of its own.
 */
export function splitByWeight<Item>(
  items: Item[],
  maxWeight: number,
  getWeight: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let batchWeight = Infinity;
  for (const item of items) {
    const weight = getWeight(item);
    if (batchWeight + weight > maxWeight) {
      batches.push([]);
      batchWeight = 0;
    }
    batches.at(-1)?.push(item);
    batchWeight += weight;
  }
  return batches;
}
