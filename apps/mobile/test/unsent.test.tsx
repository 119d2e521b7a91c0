import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { saveEntry } from '@/store/entries/save-entry';

import { press, type } from './screens/gestures';
import { openApp, server } from './screens/open-app';

const ENTRY = { visibility: 'shared', dayKey: '2027-01-05' };

test('a refused private entry shows only once the device is unlocked', async () => {
	const { a } = await server.pair();
	const entry = { id: randomUUID(), visibility: 'private', dayKey: '2027-01-05', photos: [] };
	await a.call('putEntry', { params: entry, body: { ...entry, text: 'From the tablet' } });
	const device = await openApp({ as: a });
	await saveEntry(device.runtime, { ...entry, text: 'From the phone' });
	await press('Close');
	await press('Review');

	jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false });
	await press('Unlock');
	await screen.findByText('A private entry');
	expect(screen.queryByText(/From the/)).toBeNull();

	await press('Unlock');
	expect(await screen.findByText('From the tablet\nFrom the phone')).toBeOnTheScreen();
});

test('an entry’s own page says that an edit is held, and its editor opens with both changes', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putEntry', { params, body: { ...ENTRY, text: 'One' } });
	const device = await openApp({ as: a, route: `/entry/${params.id}` });
	await press('Edit entry');
	device.setOnline(false);
	await type('Your entry', 'One\nMine');
	await press('Save');
	await screen.findByText('Pending');
	await a.call('putEntry', {
		params,
		body: { ...ENTRY, text: 'Top\nOne', mood: 3, baseVersion: 1 },
	});
	device.setOnline(true);

	await screen.findByText('A change you made here isn’t saved yet.');
	await press('Review');
	await press('Edit');
	await screen.findByDisplayValue('Top\nOne\nMine');
	await press('Save');
	await waitFor(async () =>
		expect(await b.call('getEntry', { params })).toMatchObject({
			text: 'Top\nOne\nMine',
			mood: 3,
		}),
	);
});

test('a draft whose entry changes under it is merged, and its author told', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putEntry', { params, body: { ...ENTRY, text: 'One' } });
	await openApp({ as: a, route: `/write?id=${params.id}` });
	await type('Your entry', 'One\nMine');
	await a.call('putEntry', { params, body: { ...ENTRY, text: 'Top\nOne', baseVersion: 1 } });
	await screen.findByText(/Both changes are here/);
	await press('Save');
	await waitFor(async () =>
		expect((await b.call('getEntry', { params })).text).toBe('Top\nOne\nMine'),
	);
});

test('the author of a draft answer is told that the question was reworded', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await b.call('putQuestion', { params, body: { text: 'Tea?' } });
	await openApp({ as: a, route: `/question/${params.id}` });
	await type('Your answer', 'Yes');
	await b.call('putQuestion', { params, body: { text: 'Move abroad?' } });
	expect(await screen.findByText(/reworded after you began. It was “Tea\?”/)).toBeOnTheScreen();
});

test('a title sheet that was left open keeps the partner’s new date', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putMemory', { params, body: { title: 'Ferry', date: '2026-08-01' } });
	await openApp({ as: a, route: `/memory/${params.id}` });
	await press('Options');
	await press(/Change title or date/);
	await type('Title', 'The night ferry');
	await b.call('putMemory', { params, body: { title: 'Ferry', date: '2026-08-02' } });
	await screen.findByText(/Both changes are here/);
	await press('Save');
	await waitFor(async () =>
		expect(await b.call('getMemory', { params })).toMatchObject({
			title: 'The night ferry',
			date: '2026-08-02',
		}),
	);
});
