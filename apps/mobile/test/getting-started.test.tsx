import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { Share } from 'react-native';

import { nativeLink } from '@/utils/invitation';

import { press, type } from './screens/gestures';
import { currentPath, openApp, routes, server } from './screens/open-app';

/** What the router makes of the link that a phone hands it. */
const routeOfLink = (invitation) => `/${extractExpoPathFromURL([], nativeLink(invitation))}`;

test('a new person signs in, gives a name, shares a code, and moves on when the partner joins', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
	await openApp();
	await type('Email', 'ana@example.test');
	await press('Send me a code');
	await screen.findByText(/sends no mail, so it printed six digits/);
	await type('Sign-in code', await server.codeFor('ana@example.test'));
	await type('Your name', 'Ana');
	await press('Continue');
	await press('Create circle');
	await press('Share code');

	const code = share.mock.calls[0][0].message.slice(-6);
	expect(screen.getByText(code)).toBeOnTheScreen();
	await (await server.signIn('Ben')).call('joinCircle', { body: { code } });

	expect(await screen.findByRole('tab', { name: 'Timeline', selected: true })).toBeOnTheScreen();
});

test('a link by the app’s scheme asks before it sets the server, and outlasts a restart', async () => {
	const creator = await server.signIn('Ana');
	const { code } = await creator.call('createCircle');
	const first = await openApp();
	await first.runtime.session.setServer('journal.example.test');
	cleanup();

	const route = routeOfLink({ server: server.url, code });
	await openApp({ route, disk: first.disk });
	await press('Use this server');
	await screen.findByText(new RegExp(`invited, with code ${code}`));
	cleanup();

	await openApp({ as: await server.signIn('Ben'), disk: first.disk });
	expect(await screen.findByLabelText('Partner’s code')).toHaveDisplayValue(code);
	expect((await creator.call('getMe')).circle.memberIds).toHaveLength(1);
	await press('Join circle');
	await screen.findByText('You’re both here');
});

test('a link for another server changes nothing on a phone that is signed in', async () => {
	const route = routeOfLink({ server: 'https://journal.example.test', code: 'ABC234' });
	const { runtime } = await openApp({ as: await server.signIn('Ben'), route });
	await screen.findByText('That’s another server');
	expect(runtime.store.getState().session).toMatchObject({
		server: server.url,
		invitation: null,
	});
	await press('Open the journal');
	await screen.findByText('Create circle');
});

test('the server’s address can be changed, and a bad one is explained', async () => {
	const device = await openApp();
	await press(/^Server:/);
	await type('Server address', 'not an address');
	await press('Use this server');
	expect(await screen.findByRole('alert')).toHaveTextContent(/server’s address/);

	await type('Server address', 'Journal.Example.test/app/');
	await press('Use this server');
	await screen.findByText('Server: journal.example.test');
	expect(device.requests).toEqual([]);
});

test('a session that has ended asks for the same account again', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/settings' });
	await screen.findByText('You and Ben');
	await server.advance(181 * 86_400_000);
	device.runtime.wake();

	await screen.findByText('Welcome back');
	expect(screen.getByLabelText('Email')).toHaveDisplayValue(a.email);
});

test('another device of a deleted account says so, and clears itself when asked', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/write?visibility=private' });
	await type('Your entry', 'Never sent');
	await a.call('deleteMe');

	await screen.findByText('Account deleted');
	await press('Clear from this device');
	await screen.findByText(/One draft or change has not reached your server/);
	await press('Erase and clear');
	await screen.findByText('Couples Journal');
	expect(JSON.stringify([...device.disk.records])).not.toContain('Never sent');
});

const paths = routes
	.keys()
	.filter((file) => !/_layout|\+not-found|welcome/.test(file))
	.map((file) => file.replace(/^\.|\/\(tabs\)|index|\.tsx$/g, '').replace(/\[\w+\]/, 'x'));

test.each(paths)('signed out, a link to %s opens Welcome', async (route) => {
	await openApp({ route });
	await screen.findByText('Send me a code');
	await waitFor(() => expect(currentPath()).toBe('/welcome'));
});
