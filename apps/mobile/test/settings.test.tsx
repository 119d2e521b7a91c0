import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';

import { press, type } from './screens/gestures';
import { openApp, server } from './screens/open-app';

test('export asks for the device’s lock, then hands the file to the share sheet', async () => {
	const { a } = await server.pair();
	await a.call('putEntry', {
		params: { id: randomUUID() },
		body: { text: 'Our first snow', visibility: 'shared', dayKey: '2026-12-24' },
	});
	await openApp({ as: a, route: '/settings' });

	jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false });
	await press(/^Export/);
	await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(1));
	await screen.findByText(/try again and unlock/);
	expect(shareAsync).not.toHaveBeenCalled();

	await press(/^Export/);
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
	expect(uri).toMatch(/couples-journal-[\d-]+\.zip$/);
	expect(options).toMatchObject({ mimeType: 'application/zip' });
	const files = unzipSync(await new File(uri).bytes());
	expect(strFromU8(files['entries.md'])).toContain('Our first snow');
});

test('a name that is too long is explained, and a good one reaches the partner', async () => {
	const { a, b } = await server.pair();
	await openApp({ as: a, route: '/settings' });
	await press(/^Name/);
	await type('Your name', 'A'.repeat(41));
	await press('Save');
	expect(await screen.findByRole('alert')).toHaveTextContent(/too long/);

	await type('Your name', ' Анна ');
	await press('Save');
	await screen.findByText('Анна');
	expect((await b.call('getMe')).circle.members[0].displayName).toBe('Анна');
});

test('leaving needs a connection, and ends on Pairing', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/settings' });
	const leave = async () => {
		await press('Leave circle');
		await press('Leave for good');
	};
	await press('Leave circle');
	device.setOnline(false);
	await leave();
	await screen.findByText('Needs a connection');

	device.setOnline(true);
	await leave();
	await screen.findByText('Create circle');
	expect((await a.call('getMe')).circle).toBeNull();
});

test('deleting the account clears it from the phone', async () => {
	const { a, b } = await server.pair();
	const { disk } = await openApp({ as: a, route: '/settings' });
	await press('Delete account');
	await screen.findByText('Export first');
	await press('Delete account');
	await press('Delete for good');

	await screen.findByText('Your account has been deleted');
	expect(screen.getByText('Send me a code')).toBeOnTheScreen();
	expect(disk.token).toBeNull();
	expect([...disk.records].join()).not.toContain(a.id);
	expect((await b.call('getMe')).pastCircles).toHaveLength(1);
});
