export interface BoundedCache<Value> {
  getOrCreate(key: string, createValue: () => Value): Value;
}

/** Creates a cache that evicts the least recently used entry when it exceeds `maxEntryCount`. */
export function createBoundedCache<Value>(maxEntryCount: number): BoundedCache<Value> {
  const entries = new Map<string, Value>();
  return {
    getOrCreate(key: string, createValue: () => Value): Value {
      const value = entries.get(key) ?? createValue();
      // A Map iterates in insertion order, so reinserting makes this key the last.
      entries.delete(key);
      entries.set(key, value);
      if (entries.size > maxEntryCount) {
        const [oldestKey] = entries.keys();
        entries.delete(oldestKey);
      }
      return value;
    },
  };
}
