/** Caches every result of `compute`. Use it only where the set of keys is bounded. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/**
 * Caches one result per immutable `key`, until `key` is garbage collected or one of the
 * `dependencies` changes identity.
 */
export function memoizeByIdentity<Key extends object, Dependencies extends unknown[], Result>(
  compute: (key: Key, ...dependencies: Dependencies) => Result,
): (key: Key, ...dependencies: Dependencies) => Result {
  const entries = new WeakMap<Key, { dependencies: Dependencies; result: Result }>();
  return (key, ...dependencies) => {
    let entry = entries.get(key);
    if (!entry?.dependencies.every((dependency, index) => dependency === dependencies[index])) {
      entry = { dependencies, result: compute(key, ...dependencies) };
      entries.set(key, entry);
    }
    return entry.result;
  };
}
