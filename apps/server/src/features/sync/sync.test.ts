import { expect, test } from 'vitest';

import { followFeed } from '../../test/follow-feed';
import { furnishCircle } from '../../test/furnished-circle';
import { readRecords } from '../../test/read-records';
import { useServer } from '../../test/use-server';

const server = await useServer();

test('a first sync gives what the other routes give, and so does following it', async () => {
	const { a, b } = await furnishCircle(server);
	const follower = followFeed(b);
	const items = await follower.pull();
	expect(
		items
			.slice(0, 3)
			.map(({ kind }) => kind)
			.sort(),
	).toEqual(['billing', 'me', 'notices']);
	expect(follower.records).toEqual(await readRecords(b));
	expect(await follower.pull()).toEqual([]);
	const entry = await a.write();
	expect(await follower.pull()).toMatchObject([{ kind: 'entry', id: entry.id }]);
	await a.call('deleteMe');
	await follower.pull();
	expect(follower.records).toEqual(await readRecords(b));
	const fresh = followFeed(b);
	expect(await fresh.pull()).toContainEqual({ kind: 'entry', id: entry.id, record: null });
	expect(fresh.records).toEqual(follower.records);
});
