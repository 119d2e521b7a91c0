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
});

test('premium shows the month, the week and the partner’s week, and a theme opens', async () => {
	const { a, b } = await server.pair();
	await a.call('reportPurchase', { body: { store: 'local', active: true } });
	await write(a, 'Loved the gym.', 'A wonderful swim.', 'Yoga was great.');
	await write(b, 'Work was awful.', 'I hate my job.');
	await openApp({ as: a, route: '/insights' });
	await screen.findByText('It came up in 3 entries that read as good days.');
	expect(screen.getByText('Ben’s week')).toBeOnTheScreen();
	expect(screen.getByText(/They wrote about/)).toHaveTextContent(/about work\./);

	fireEvent.press(screen.getByText('May be draining · 2 entries'));
	expect(await screen.findByText('I hate my job.')).toBeOnTheScreen();
	expect(screen.queryByText('Loved the gym.')).toBeNull();
});
