import { dayKeyAt, shiftDay } from '@journal/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openApp, server } from './screens/open-app';

const today = dayKeyAt(new Date(), 'UTC');
const log = (person, value: number, dayKey = today) =>
	person.call('putMood', { params: { dayKey }, body: { value } });
const stored = async (person) =>
	(await person.call('listMoods', { query: { from: today, to: today } })).items;
const raise = async () =>
	fireEvent(await screen.findByLabelText('Today’s mood'), 'accessibilityAction', {
		nativeEvent: { actionName: 'increment' },
	});

test('an untouched slider logs nothing, and a screen reader can log a mood', async () => {
	const { a } = await server.pair();
	await openApp({ as: a, route: '/mood' });
	await screen.findByText(/Log a mood above/);
	expect(await stored(a)).toEqual([]);

	await raise();
	await screen.findByLabelText(/You: 5 today\. Ben: nothing logged/);
	await waitFor(async () => expect(await stored(a)).toMatchObject([{ value: 5 }]));
});

test('the chart draws both partners, over the span that is chosen', async () => {
	const { a, b } = await server.pair();
	await log(b, 7);
	await log(a, 2, shiftDay(today, -60));
	await openApp({ as: a, route: '/mood' });
	await screen.findByLabelText(/30 days\. You: nothing logged\. Ben: 7 today/);
	fireEvent(screen.getByTestId('mood-plot'), 'layout', {
		nativeEvent: { layout: { width: 300 } },
	});
	fireEvent.press(screen.getByRole('tab', { name: '90 days' }));

	const chart = await screen.findByLabelText(/90 days\. You: 2 on/);
	expect(chart.findAllByType('RNSVGCircle')).toHaveLength(2);
});

test('offline, a mood is pending until it is sent', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/mood' });
	await screen.findByText(/Log a mood above/);
	device.setOnline(false);
	await raise();
	await screen.findByText('Mood pending');
	expect(await stored(a)).toEqual([]);

	device.setOnline(true);
	await waitFor(() => expect(screen.queryByText('Mood pending')).toBeNull());
	expect(await stored(a)).toMatchObject([{ value: 5 }]);
});

test('a closed circle shows its moods and no slider', async () => {
	const { a, b } = await server.pair();
	await log(b, 7);
	await b.call('leaveCircle');
	await openApp({ as: a, route: '/mood' });
	await screen.findByLabelText(/Former partner: 7 today/);
	expect(screen.queryByLabelText('Today’s mood')).toBeNull();
});
