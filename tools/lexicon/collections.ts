export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  const storedValue = map.get(key);
  if (storedValue !== undefined) return storedValue;
  const value = createValue();
  map.set(key, value);
  return value;
}

export function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  // Most lists keep one value, and a `push` to an empty array would reserve memory for 17.
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function addWeight<Key>(weights: Map<Key, number>, key: Key, weight: number): void {
  weights.set(key, (weights.get(key) ?? 0) + weight);
}

export function findHeaviestKey<Key>(weights: Map<Key, number>): Key | null {
  let heaviest: [Key, number] | null = null;
  for (const item of weights) if (!heaviest || item[1] > heaviest[1]) heaviest = item;
  return heaviest ? heaviest[0] : null;
}
