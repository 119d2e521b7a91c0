import { expect, test } from 'vitest';

import { photoSource } from './photo-source';

test('a renewed link is the same photo to the cache, and its thumbnail is another', () => {
	const keyOf = (query: string) => photoSource(`https://x.test/photos/a.jpg?${query}`).cacheKey;
	expect(keyOf('sig=1')).toBe(keyOf('sig=2'));
	expect(keyOf('size=thumb&sig=1')).toBe(keyOf('size=thumb&sig=2'));
	expect(keyOf('size=thumb&sig=1')).not.toBe(keyOf('sig=1'));
	expect(photoSource('file:///cache/photos/a.jpg').cacheKey).toBeUndefined();
});
