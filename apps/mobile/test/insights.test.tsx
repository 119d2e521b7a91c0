import { randomUUID } from 'node:crypto';

import { dayKeyAt, shiftDay } from '@journal/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, server } from './screens/open-app';

const LONG_AGO = shiftDay(dayKeyAt(new Date(), 'UTC'), -40);

async function write(person, ...texts: string[]) {
	for (const text of texts) {
		const body = { text, visibility: 'shared', dayKey: LONG_AGO };
		await person.call('putEntry', { params: { id: randomUUID() }, body });
	}
	await server.advance(60_000);
	await server.runJobs();
}

test('the empty state counts down to 5 shared entries, then says that no theme has come', async () => {
	const { a, b } = await server.pair();
	await write(b, 'Monday', 'Tuesday', 'Wednesday');
	await openApp({ as: a, route: '/insights' });
	await screen.findByText(/At least 5 shared entries are needed.* 2 more/);

	await write(b, 'Thursday', 'Friday');
	expect(await screen.findByText('No theme yet')).toBeOnTheScreen();
	expect(
		screen.getByText(/theme comes on 1 \w+, if .* two shared entries from/),
	).toBeOnTheScreen();
});

test('premium shows the month, the week and the partner’s week, and a theme opens', async () => {
	const { a, b } = await server.pair();
	await a.call('reportPurchase', { body: { store: 'local', active: true } });
	await write(a, 'Loved the gym.', 'A wonderful swim.', 'Yoga was great.');
	await write(b, 'Work was awful.', 'I hate my job.');
	await openApp({ as: a, route: '/insights' });
	await screen.findByText('3 entries speak warmly of it.');
	expect(screen.getByText('Ben’s week')).toBeOnTheScreen();
	expect(screen.getByText(/They shared 2 entries/)).toHaveTextContent(/mentioned work\./);

	fireEvent.press(screen.getByText('May be draining Ben · 2 entries'));
	expect(await screen.findByText('I hate my job.')).toBeOnTheScreen();
	expect(screen.queryByText('Loved the gym.')).toBeNull();
});

test('the partner’s week opens all that they shared in it', async () => {
	const { a, b } = await server.pair();
	await a.call('reportPurchase', { body: { store: 'local', active: true } });
	await write(a, 'Mine on Monday.', 'Mine on Tuesday.', 'Mine on Friday.');
	await write(b, 'Rain all day.', 'A quiet one.');
	await openApp({ as: a, route: '/insights' });
	fireEvent.press(await screen.findByText('Ben’s week'));
	expect(await screen.findByText('Rain all day.')).toBeOnTheScreen();
	expect(screen.getByText('A quiet one.')).toBeOnTheScreen();
	expect(screen.queryByText('Mine on Monday.')).toBeNull();
});
