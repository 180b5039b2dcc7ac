import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 10;

/** Calls `visitItem` for each of `items`, and lets the event loop run after every `TIME_SLICE_MS`. */
export async function forEachTimeSliced<Item>(items: Iterable<Item>, visitItem: (item: Item) => void): Promise<void> {
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() < deadline) continue;
    await setImmediate();
    deadline = performance.now() + TIME_SLICE_MS;
  }
}
