const CONCURRENCY = 8;

/** Yields pages until one is empty. `readPage` receives the last item of the previous page. */
export async function* readPages<Item>(readPage: (lastItem?: Item) => Promise<Item[]>): AsyncIterable<Item[]> {
  for (let page = await readPage(); page.length > 0; page = await readPage(page.at(-1))) yield page;
}

export async function* splitIntoBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize: number,
): AsyncIterable<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) if (batch.push(item) === batchSize) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

/** Runs `operation` on a few items at a time, and reads `items` no further ahead than that. */
export async function forEachConcurrently<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  operation: (item: Item) => Promise<void>,
): Promise<void> {
  for await (const batch of splitIntoBatches(items, CONCURRENCY)) await Promise.all(batch.map(operation));
}

/** Yields the `items` whose path is not in `excludedItems`, in constant memory. Both must ascend by path. */
export async function* subtractByPath<Item extends { path: string }>(
  items: AsyncIterable<Item>,
  excludedItems: AsyncIterable<{ path: string }>,
): AsyncIterable<Item> {
  const iterator = excludedItems[Symbol.asyncIterator]();
  let excluded = await iterator.next();
  let previousPath = '';
  for await (const item of items) {
    if (item.path < previousPath) throw new Error('items is not in ascending order of path');
    previousPath = item.path;
    while (!excluded.done && excluded.value.path < item.path) excluded = await iterator.next();
    if (excluded.done || excluded.value.path !== item.path) yield item;
  }
}
