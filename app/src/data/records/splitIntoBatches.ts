/** Keeps a statement on the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 1000;

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number = ROWS_PER_STATEMENT,
): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize));
  }
  return batches;
}
