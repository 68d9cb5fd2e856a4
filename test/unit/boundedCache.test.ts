import { createBoundedCache } from '../../src/rendering/boundedCache';

test('getOrCreate returns the cached value of a known key', () => {
  const cache = createBoundedCache<string>(2);
  cache.getOrCreate('a', () => 'cached');

  expect(cache.getOrCreate('a', () => 'created')).toBe('cached');
});

test('getOrCreate evicts the least recently used entry', () => {
  const cache = createBoundedCache<string>(2);
  for (const key of ['a', 'b', 'a', 'c']) cache.getOrCreate(key, () => 'cached');

  expect(['a', 'b'].map((key) => cache.getOrCreate(key, () => 'created'))).toEqual(['cached', 'created']);
});
