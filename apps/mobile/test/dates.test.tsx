import { randomUUID } from 'node:crypto';

import { dayKeyAt, shiftDay } from '@journal/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { press, type } from './screens/gestures';
import { currentPath, openApp, server } from './screens/open-app';

const DATES = '/together?tab=dates';
const inDays = (days: number) => shiftDay(dayKeyAt(new Date(), 'UTC'), days);

function save(who, body = {}, id = randomUUID()) {
	const plan = { kind: 'date_plan', title: 'Picnic', date: inDays(5), ...body };
	return who.call('putEvent', { params: { id }, body: plan });
}

const agendaOf = async (who) => (await who.call('getAgenda')).events;

test('a plan made offline shows as pending, on the Timeline too, and then syncs', async () => {
	const { a, b } = await server.pair();
	const device = await openApp({ as: a, route: DATES });
	await screen.findByText('Nothing planned yet');
	device.setOnline(false);
	await press('New date');
	await type('Title', 'Night market');
	await press('Ben');
	await press('Save');

	expect(await screen.findByTestId('next-up')).toHaveTextContent(
		/Today.*Night market.*Ben organises.*Pending/,
	);
	fireEvent.press(screen.getByRole('tab', { name: 'Timeline' }));
	expect(await screen.findByTestId(`day-${inDays(0)}`)).toHaveTextContent(/Night market/);

	device.setOnline(true);
	await waitFor(async () =>
		expect(await agendaOf(b)).toMatchObject([{ title: 'Night market', organiserId: b.id }]),
	);
});

test('closing the form keeps its draft, and saving ends it', async () => {
	const { a } = await server.pair();
	await openApp({ as: a, route: DATES });
	await press('New date');
	await type('Title', 'Half a thought');
	await press('Close');
	await press('New date');
	expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
	await press('Save');
	await screen.findByTestId('next-up');
	await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
	await press('New date');
	expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('an edit made offline survives the partner’s spin, and the spin survives the edit', async () => {
	const { a, b } = await server.pair();
	const plan = await save(a);
	const device = await openApp({ as: a, route: `/event/${plan.id}` });
	await press('Edit');
	device.setOnline(false);
	await type('Notes', 'Wear boots');
	await press('Save');
	await screen.findByText('Pending');
	const { organiserId } = await b.call('spinEvent', { params: plan });

	device.setOnline(true);
	await screen.findByText('The wheel has spun');
	await waitFor(async () =>
		expect(await agendaOf(b)).toMatchObject([{ notes: 'Wear boots', organiserId }]),
	);
});

test('a note that the partner changes while the form is open is shown before it is saved', async () => {
	const { a, b } = await server.pair();
	const plan = await save(a);
	await openApp({ as: a, route: `/event/${plan.id}` });
	await press('Edit');
	await type('Notes', 'Strawberries');
	await save(b, { notes: 'The kite', baseVersion: 1 }, plan.id);
	await screen.findByText(/Both changes are here/);
	expect(screen.getByLabelText('Notes').props.value).toBe('The kite\nStrawberries');
	await press('Save');
	await waitFor(async () =>
		expect(await agendaOf(b)).toMatchObject([{ notes: 'The kite\nStrawberries' }]),
	);
});

test('words written for a plan that the partner deleted are saved as a new one', async () => {
	const { a, b } = await server.pair();
	const plan = await save(a);
	const device = await openApp({ as: a, route: `/event/${plan.id}` });
	await press('Edit');
	device.setOnline(false);
	await type('Notes', 'Strawberries');
	await press('Save');
	await screen.findByText('Pending');
	await b.call('deleteEvent', { params: plan });

	device.setOnline(true);
	await screen.findByText('This date isn’t here any more');
	await press('Review');
	await press('Edit');
	await screen.findByText(/This date was deleted in the meantime/);
	await press('Save as a new date');
	await waitFor(async () => expect(await agendaOf(b)).toMatchObject([{ notes: 'Strawberries' }]));
	await waitFor(() => expect(currentPath()).not.toContain(plan.id));
});

test('the Spin button names the organiser that the server chose, with a haptic', async () => {
	const { a, b } = await server.pair();
	await save(b);
	await openApp({ as: a, route: '/roulette' });
	await screen.findByText('50% Ben');
	fireEvent.press(await screen.findByRole('button', { name: 'Spin', disabled: false }));

	const verdict = await screen.findByText(/organises?!$/);
	const [{ organiserId }] = await agendaOf(b);
	expect(verdict).toHaveTextContent(organiserId === a.id ? 'You organise!' : 'Ben organises!');
	expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a plan shows who changed its organiser by hand', async () => {
	const { a, b } = await server.pair();
	const spun = await a.call('spinEvent', { params: await save(a) });
	const organiserId = spun.organiserId === a.id ? b.id : a.id;
	await save(b, { organiserId, baseVersion: spun.version }, spun.id);
	await openApp({ as: a, route: `/event/${spun.id}` });
	expect(await screen.findByText(/^Ben changed this by hand/)).toBeOnTheScreen();
});

test('a closed circle’s dates can be read, and not changed', async () => {
	const { a, b } = await server.pair();
	await save(b);
	await b.call('leaveCircle');
	await openApp({ as: a, route: DATES });
	const card = await screen.findByText('Picnic');
	expect(screen.queryByRole('button', { name: 'New date' })).toBeNull();
	fireEvent.press(card);
	await screen.findByText('Add to calendar');
	for (const name of ['Edit', 'Delete', 'Let the wheel decide'])
		expect(screen.queryByRole('button', { name })).toBeNull();
});
