import { expect, test } from 'vitest';

import { createClient } from '../../../server/src/test/client';
import { useServer } from '../../../server/src/test/use-server';
import { diskText, sessionOf } from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice } from '../device/test-device';

const server = await useServer();

async function askedForCode(email: string) {
	const phone = createTestDevice(backendOf(server));
	await (await phone.launch()).session.requestCode(email);
	return { phone, code: server.codes.get(email)! };
}

test('a code can be entered after a restart, though someone else has asked for one since', async () => {
	const email = 'restart@example.test';
	const { phone, code } = await askedForCode(email);
	await askedForCode(email);
	const { session } = await phone.launch();
	expect(sessionOf(phone).awaitedCode).toMatchObject({ email, sentTo: 'terminal' });

	await session.signIn(email, code);
	await phone.settle();
	expect(sessionOf(phone)).toMatchObject({ status: 'signed-in', awaitedCode: null });
	const client = createClient(server.app, phone.runtime.account().credentials.token);
	expect((await client.call('listSessions')).items).toMatchObject([{ deviceName: 'Test phone' }]);
});

test.each(['has run out', 'was given up'])('a code that %s is forgotten', async (how) => {
	const { phone } = await askedForCode('forgotten@example.test');
	if (how === 'has run out') await phone.settle(600_000);
	else await phone.runtime.session.cancelSignIn();
	await phone.launch();
	expect(sessionOf(phone).awaitedCode).toBeNull();
	expect(diskText(phone)).not.toContain('forgotten');
});

test('someone who is being guessed at signs in with twelve digits', async () => {
	const email = 'guessed@example.test';
	for (let request = 0; request < 3; request++) {
		const { phone, code } = await askedForCode(email);
		const wrong = code === '000000' ? '111111' : '000000';
		for (let tries = 0; tries < 5; tries++)
			await expect(phone.runtime.session.signIn(email, wrong)).rejects.toBeDefined();
	}
	const { phone, code } = await askedForCode(email);
	expect(sessionOf(phone).awaitedCode?.codeLength).toBe(12);
	await phone.runtime.session.signIn(email, code);
	await phone.settle();
	expect(sessionOf(phone).status).toBe('signed-in');
});
