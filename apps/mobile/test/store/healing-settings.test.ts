import { expect, test } from 'vitest';

import type { Person } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { deviceOf } from '../device/paired-devices';
import { expectHealed, restoring, settle } from '../device/restoring';

const server = await useServer();
const { backUp, comeBack, pairWithPhones } = restoring(server);

const rename = (person: Person, displayName: string) =>
	person.call('updateMe', { body: { displayName } });

test.each(['restore', 'rewind'] as const)(
	'after a %s that lost only settings, they come back',
	async (how) => {
		const { a, mine } = await pairWithPhones();
		await rename(a, 'Alex');
		const backup = await backUp(mine);
		await rename(a, 'Lex');
		await a.call('updateNoticeToggles', { body: { entries: false } });
		await a.setPremium(true);
		await backup[how]();

		const author = await comeBack(mine, a);
		expect(await author.call('getMe')).toMatchObject({
			user: { displayName: 'Lex' },
			circle: { premium: true },
		});
		expect(await author.call('getNoticeToggles')).toMatchObject({
			entries: false,
			reveals: true,
		});
		await expectHealed(mine, author);
	},
);

test('the latest choice stands, whichever device comes back last', async () => {
	const { a, b, mine } = await pairWithPhones();
	const tablet = await deviceOf(server, a);
	const backup = await backUp(mine);
	await rename(a, 'Earlier');
	await a.setPremium(true);
	await settle(tablet);
	tablet.setOnline(false);
	server.advance(60_000);
	await rename(a, 'Later');
	await backup.restore();
	await (await server.signIn(b.email)).setPremium(false);

	await comeBack(mine, a);
	expect(await (await comeBack(tablet, a)).call('getMe')).toMatchObject({
		user: { displayName: 'Later' },
		circle: { premium: false },
	});
});

test.each([
	['turned off', false],
	['left', true],
])('where the partner’s Premium was %s, it is running afterwards: %s', async (how, isRunning) => {
	const { a, b, mine } = await pairWithPhones();
	await b.setPremium(true);
	const backup = await backUp(mine);
	await (how === 'left' ? a.call('leaveCircle') : a.setPremium(false));
	await backup.restore();
	await comeBack(mine, a);
	const { subscription } = await (await server.signIn(b.email)).call('getSubscription');
	expect(subscription !== null).toBe(isRunning);
});
