import { randomUUID } from 'node:crypto';

import { dayKeyAt, nextWeek, shiftDay } from '@journal/core';
import { screen, waitFor } from '@testing-library/react-native';

import { press, type } from './screens/gestures';
import { openApp, server } from './screens/open-app';

const inDays = (days: number) => shiftDay(dayKeyAt(new Date(), 'UTC'), days);
const put = (who, route, body) => who.call(route, { params: { id: randomUUID() }, body });
const plansOf = async (who) => (await who.call('getAgenda')).events;
const ideasOf = async (who) => (await who.call('listIdeas')).items;

test('an idea is edited, planned and deleted, and a draft of it outlives its deletion', async () => {
	const { a, b } = await server.pair();
	const params = await put(b, 'putIdea', { title: 'Fly a kite' });
	await openApp({ as: a, route: '/ideas' });
	await press(/Fly a kite/);
	await press('Edit');
	await type('Notes', 'On the hill');
	await press('Close');
	await b.call('deleteIdea', { params });
	await press('Open');
	await press('Save as a new idea');
	await waitFor(async () => expect(await ideasOf(b)).toMatchObject([{ notes: 'On the hill' }]));

	await press(/Fly a kite/);
	await press('Edit');
	await press('Delete');
	await screen.findByText('Delete this idea?');
	await press('Delete');
	await waitFor(async () => expect(await ideasOf(b)).toEqual([]));

	const { id: ideaId } = await put(b, 'putIdea', { title: 'Make soup', notes: 'Leeks' });
	await press(/Make soup/);
	await press('Plan it');
	await press('Save');
	await screen.findByText('Add to calendar');
	await waitFor(async () => expect(await plansOf(b)).toMatchObject([{ notes: 'Leeks', ideaId }]));
});

test('a past plan is made again, and a spin for next week is for that plan', async () => {
	const { a, b } = await server.pair();
	const past = await put(b, 'putEvent', { kind: 'date_plan', title: 'Picnic', date: inDays(-9) });
	await openApp({ as: a, route: `/event/${past.id}` });
	await press(/^Again next week/);
	await screen.findByText('50% Ben');
	await waitFor(async () => expect(await plansOf(b)).toHaveLength(1));

	await openApp({ as: b, route: '/roulette' });
	await press('Next week');
	await screen.findByRole('button', { name: 'Spin', disabled: false });
	await press('Spin');
	await screen.findByText(/organises?!$/);
	const plans = await plansOf(b);
	expect(plans).toMatchObject([{ title: 'Picnic', spin: { spunBy: b.id } }]);
	expect(nextWeek(inDays(0))).toContain(plans[0].date);
});

test('a letter is sealed, and deleting it offline warns that it may still open', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/letters' });
	await press('Write a letter');
	await type('Your letter', 'Good morning');
	await press('Seal');
	await screen.findByText(/^Sealed until/);
	await press(/^Your letter/);
	await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
	device.setOnline(false);
	await device.runtime.account().sync();
	await press('Delete letter');
	await screen.findByText(/Unless you reconnect first, your letter still opens/);
	await press('Delete');
	await screen.findByText('Words for a day to come');
	expect(screen.getByText(/Unless you reconnect first/)).toBeOnTheScreen();
});

test('a milestone’s page shows its envelope, which opens', async () => {
	const { a, b } = await server.pair();
	const start = { kind: 'anniversary', title: 'We met', date: inDays(-1000), isStart: true };
	await put(b, 'putEvent', start);
	await put(b, 'putLetter', { text: 'A thousand', opensAt: new Date(Date.now() - 1000) });
	await openApp({ as: a });
	await press(/1,000 days today/);
	await screen.findByText('Your days together count from here');
	await press('Still sealed');
	await press('Open the envelope');
	expect(await screen.findAllByText('A thousand')).not.toEqual([]);
});
