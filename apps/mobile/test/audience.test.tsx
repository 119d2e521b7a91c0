import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';

import { saveEntry } from '@/store/entries/save-entry';

import { opened } from './device/sealed';
import { press, type } from './screens/gestures';
import { openApp, server } from './screens/open-app';

const PRIVATE = 'Who will read this: Just for me';
const SHARED = 'Who will read this: Shared with Ben';
const DAY = '2026-05-01';

const seeButton = (name) => screen.findByRole('button', { name });
const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const textsOf = async (person, visibility) =>
	(await person.call('listEntries', { query: { visibility } })).items.map(
		(entry) => opened(entry).text,
	);
const expectStored = (person, visibility, texts) =>
	waitFor(async () => expect(await textsOf(person, visibility)).toEqual(texts));

async function withSharedEntry() {
	const { a, b } = await server.pair();
	const id = randomUUID();
	const put = (fields) =>
		a.call('putEntry', {
			params: { id },
			body: { text: 'For both of us', visibility: 'shared', dayKey: DAY, ...fields },
		});
	await put({});
	return { a, b, id, put };
}

async function discardDraft() {
	await press('Discard draft');
	await press('Discard');
	await screen.findByDisplayValue('');
}

test.each(['chosen in the editor', 'reopened from its card'])(
	'a private page stays private after a discard: %s',
	async (how) => {
		const { a, b } = await server.pair();
		await openApp({ as: a });
		await press('New entry');
		await press(SHARED);
		await choose('radio', /^Just for me/);
		await type('Your entry', 'A first try');
		if (how === 'reopened from its card') {
			await press('Back');
			await choose('tab', 'Just for me');
			await press(/Continue your draft/);
		}
		await discardDraft();
		await type('Your entry', 'A second try');
		await seeButton(PRIVATE);
		await press('Save');
		await expectStored(a, 'private', ['A second try']);
		expect(await textsOf(b, 'shared')).toEqual([]);
	},
);

test('unsaved changes follow their entry behind the lock, and only a tap shares them', async () => {
	const { a, id, put } = await withSharedEntry();
	await openApp({ as: a, route: `/write?id=${id}` });
	await type('Your entry', 'For both of us, and a worry');
	await press('Back');
	await screen.findByText(/and a worry/);

	await put({ visibility: 'private', baseVersion: 1 });
	await waitFor(() => expect(screen.queryByText(/and a worry/)).toBeNull());
	expect(authenticateAsync).not.toHaveBeenCalled();

	await choose('tab', 'Just for me');
	await press(/Continue your changes/);
	await screen.findByText(/You made this entry private/);
	await press(PRIVATE);
	await choose('radio', /^Shared/);
	await seeButton(SHARED);
});

test('an unsent entry for a former partner opens private after pairing anew', async () => {
	const { a, b } = await server.pair();
	const device = await openApp({ as: a });
	act(() => device.setOnline(false));
	const entry = { id: randomUUID(), text: 'Dear Ben', visibility: 'shared', dayKey: DAY };
	await act(() => saveEntry(device.runtime, { ...entry, photos: [] }));
	await b.call('leaveCircle', { body: {} });
	const next = await server.signIn('Cleo');
	await next.call('joinCircle', { body: { code: (await a.call('createCircle')).code } });
	await act(async () => {
		device.setOnline(true);
		await device.runtime.account().sync();
	});

	await press('Review');
	await press('Edit');
	await seeButton(PRIVATE);
	await press('Save');
	await expectStored(a, 'private', ['Dear Ben']);
	expect(await textsOf(next, 'shared')).toEqual([]);
});

test('the writer is told when their partner leaves', async () => {
	const { a, b } = await server.pair();
	await openApp({ as: a, route: '/write' });
	await type('Your entry', 'Dear Ben');
	await seeButton(SHARED);
	await b.call('leaveCircle', { body: {} });
	await screen.findByText(/has closed, so it’s now just for you/);
	await seeButton(PRIVATE);
	await screen.findByDisplayValue('Dear Ben');
});

test('discarding an unsent entry discards the draft that was begun from it', async () => {
	const { a, circleId } = await server.pair();
	const device = await openApp({ as: a });
	const lostPhoto = { path: `${circleId}/x`, url: '', thumbnailUrl: '', width: 1, height: 1 };
	const entry = { id: randomUUID(), text: 'Refused', visibility: 'shared', dayKey: DAY };
	await act(() => saveEntry(device.runtime, { ...entry, photos: [lostPhoto] }));
	await press('Review');
	await press('Edit');
	await type('Your entry', 'Refused, and reworded');
	await press('Back');
	await press('Discard');
	await screen.findByText('Discard these words?');
	await press('Discard');
	await waitFor(() => expect(device.runtime.store.getState().outbox.writes).toEqual([]));
	await device.runtime.account().drafts.flush();
	expect(JSON.stringify([...device.disk.records])).not.toContain('reworded');
});
