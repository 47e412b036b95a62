/** Caches `compute(object)` while `object` lives. `object` must not be mutated. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return object => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}
