import { expect, test } from 'vitest';

import { useServer } from '../../test/use-server';

const server = await useServer();
const local = (active: boolean) => ({ body: { store: 'local' as const, active } });

test('one purchase covers both, and either may switch it off', async () => {
	const { a, b } = await server.pair();
	b.signals.length = 0;
	expect((await a.call('reportPurchase', local(true))).circle?.premium).toBe(true);
	expect((await b.call('getMe')).circle?.premium).toBe(true);
	expect(b.signals.flat()).toContain('me');
	await b.call('reportPurchase', local(false));
	expect((await a.call('getMe')).circle).toMatchObject({ premium: false, premiumUntil: null });
});
