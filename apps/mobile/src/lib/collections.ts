export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

/** Caches the result of `compute` for as long as its argument, which must be immutable, is reachable. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}
