/** Validating this many chunks of attempts takes about two frames. */
const BATCH_SIZE = 10;

/** Like `Array.map`, but lets the app render and handle touches before each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    results.push(...items.slice(startIndex, startIndex + BATCH_SIZE).map(mapItem));
  }
  return results;
}
