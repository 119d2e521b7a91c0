import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { opened } from './device/sealed';
import { press, type } from './screens/gestures';
import { currentPath, openApp, server } from './screens/open-app';

async function start(by, route: 'putMemory' | 'putQuestion') {
	const item = { params: { id: randomUUID() } };
	const body =
		route === 'putMemory'
			? { title: 'The ferry', date: '2026-08-01' }
			: { text: 'Where next?' };
	const { kind } = await by.call(route, { ...item, body });
	return { item, route: `/${kind}/${item.params.id}` };
}

const stored = (device) => JSON.stringify([...device.disk.records]);

test('a memory goes from its title through the envelope to both texts and a reply', async () => {
	const { a, b } = await server.pair();
	await openApp({ as: a, route: '/together' });
	await press('New memory');
	await press('Start writing');
	await screen.findByText('The title can’t be empty.');
	await type('Title', 'The ferry');
	await press('Start writing');
	await type('Your side', 'Rain on the deck');
	await press('Finish');
	await screen.findByText('Finish your side?');
	await press('Finish');
	await screen.findByText(/It opens once Ben has finished/);

	const params = { id: currentPath().split('/').at(-1) };
	await b.call('finishMemory', { params, body: { text: 'Chips at midnight' } });
	await screen.findByText('You’re both in');
	expect(screen.queryByText('Chips at midnight')).toBeNull();
	await press('Open the envelope');
	within(await screen.findByLabelText('Ben')).getByText('Chips at midnight');
	within(screen.getByLabelText('You')).getByText('Rain on the deck');
	expect(notificationAsync).toHaveBeenCalled();

	await type('Reply', 'The chips!');
	await press('Send reply');
	await waitFor(async () => {
		const { items } = await b.call('listReplies', { query: { to: params.id } });
		expect(items).toMatchObject([{ text: 'The chips!' }]);
		expect(await a.call('getMemory', { params })).toMatchObject({ stage: 'done' });
	});
});

test('an answer that would reveal asks first, and saying no sends nothing', async () => {
	const { a, b } = await server.pair();
	const { item, route } = await start(b, 'putQuestion');
	await b.call('putAnswer', { ...item, body: { text: 'Lisbon' } });
	const device = await openApp({ as: a, route });
	await screen.findByText('Partner answered');
	await type('Your answer', 'Home');
	await press('Answer');
	await screen.findByText('Answer and reveal both?');
	await press('Keep writing');
	await waitFor(() => expect(stored(device)).toContain('Home'));
	expect(stored(device)).not.toContain('Lisbon');
	expect((await b.call('getQuestion', item)).state).toBe('pending');
});

test('an over-long answer is refused with its words kept, also after a restart', async () => {
	const { a } = await server.pair();
	const { route } = await start(a, 'putQuestion');
	const device = await openApp({ as: a, route });
	const words = 'x'.repeat(10_001);
	await type('Your answer', words);
	await press('Answer');
	await screen.findByText(/Keep it to 10,000 characters/);
	await waitFor(() => expect(stored(device)).toContain(words));
	screen.unmount();
	await openApp({ disk: device.disk, route });
	await screen.findByDisplayValue(words);
});

test('offline, withdrawing needs a connection and the answer stays in', async () => {
	const { a } = await server.pair();
	const { item, route } = await start(a, 'putQuestion');
	await a.call('putAnswer', { ...item, body: { text: 'Home' } });
	const device = await openApp({ as: a, route });
	await press('Options');
	device.setOnline(false);
	await press(/Withdraw my answer/);
	await screen.findByText('Needs a connection');
	expect(screen.queryByLabelText('Your answer')).toBeNull();

	device.setOnline(true);
	await press(/Withdraw my answer/);
	await screen.findByDisplayValue('Home');
	expect((await a.call('getQuestion', item)).answers).toEqual({});
});

test('my draft outlives a memory that my partner removes', async () => {
	const { a, b } = await server.pair();
	const { item, route } = await start(b, 'putMemory');
	await openApp({ as: a, route });
	await type('Your side', 'Half a thought');
	await waitFor(async () => expect((await a.call('getMemory', item)).ownVersion).not.toBe(0));
	await b.call('removeMemory', item);
	await screen.findByText(/Your draft is still yours/);
	await press('Keep as private');
	await waitFor(async () => {
		const { items } = await a.call('listEntries', { query: { visibility: 'private' } });
		expect(items.map(opened)).toMatchObject([{ text: 'Half a thought' }]);
	});
});

test('the browser searches the whole library, marks what was asked, and takes my own', async () => {
	const { a, b } = await server.pair();
	await b.call('putQuestion', { params: { id: randomUUID() }, body: { promptId: 'dreams-107' } });
	await openApp({ as: a, route: '/ask' });
	await type('Search questions', 'reread');
	await screen.findByText('Already asked');
	await press('Gratitude');
	await press('Ask your own');
	await type('Question', '?'.repeat(301));
	await press('Ask this');
	await screen.findByText(/Keep it to 300 characters/);
	await type('Question', 'Tea or a walk?');
	await press('Ask this');
	await screen.findByLabelText('Your answer');
	expect(JSON.stringify(await b.call('listQuestions'))).toContain('Tea or a walk?');
});
