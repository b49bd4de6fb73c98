/** Appends `value` to the array under `key`, creating the array when the key is absent. */
export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Groups `values` by key, in input order. Values with a null key are omitted. */
export function groupByKey<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key | null,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (key !== null) appendToGroup(groups, key, value);
  }
  return groups;
}

export function removeDuplicates<Value>(values: Iterable<Value>): Value[] {
  return [...new Set(values)];
}

export function isDefined<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = cache.get(argument) ?? compute(argument);
    cache.set(argument, result);
    return result;
  };
}

/** Returns `startValues` and everything reachable from them, in breadth-first order. */
export function collectReachable<Value>(
  startValues: Iterable<Value>,
  getNeighbors: (value: Value) => Iterable<Value>,
): Set<Value> {
  // A Set iterator also visits values added during iteration, so the Set is the queue.
  const visited = new Set(startValues);
  for (const value of visited) {
    for (const neighbor of getNeighbors(value)) visited.add(neighbor);
  }
  return visited;
}

/** Returns consecutive groups of `groupSize` values. The last group may be shorter. */
export function splitIntoGroups<Value>(values: readonly Value[], groupSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / groupSize) }, (_, groupIndex) =>
    values.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize),
  );
}
