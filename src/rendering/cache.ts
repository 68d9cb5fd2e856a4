export type Cache<Value> = (key: string, computeValue: () => Value) => Value;

/** The cache never evicts, so its keys must come from a small set. */
export function createCache<Value>(): Cache<Value> {
  const values = new Map<string, Value>();
  return (key, computeValue) => {
    const value = values.get(key) ?? computeValue();
    values.set(key, value);
    return value;
  };
}
