import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { createKeys } from '@/store/engine/keys';

import { answers, KNOWN_ANSWERS } from './device/known-answers';
import vectors from './fixtures/sealing-vectors.json';
import { press, type } from './screens/gestures';
import { openApp, server, setAppState } from './screens/open-app';

const { id, code, ciphertext, content } = vectors.entry;

test('a phone gives the known answers', () => {
	expect(answers()).toEqual(KNOWN_ANSWERS);
});

test('signing out asks to save a code that was made while the question was open', async () => {
	const { a } = await server.pair();
	const { runtime } = await openApp({ as: a, route: '/settings' });
	await press(/^Sign out/);
	await screen.findByText('Sign out?');
	await createKeys(runtime.services, runtime.account().credentials).forSealing();
	await press('Sign out');
	await screen.findByText('Save your recovery code first');
	expect(await runtime.account().keys.all()).toHaveLength(1);
});

test('a phone opens the known entry, and shows its code only behind the lock', async () => {
	const { a } = await server.pair();
	await a.call('putSealedEntry', { params: { id }, body: { ciphertext } });
	await openApp({ as: a, route: '/private' });
	await press('Enter code');
	await type('Recovery code', code);
	await press('Open my entries');
	await screen.findByText(content.text);

	await press('Settings');
	jest.mocked(authenticateAsync).mockClear();
	await press(/^Recovery code/);
	await screen.findByTestId('recovery-code');
	expect(authenticateAsync).toHaveBeenCalledTimes(1);
	setAppState('background');
	setAppState('active');
	expect(screen.queryByTestId('recovery-code')).toBeNull();
	await press('Show the code');
	await screen.findByTestId('recovery-code');
	expect(authenticateAsync).toHaveBeenCalledTimes(2);
});
