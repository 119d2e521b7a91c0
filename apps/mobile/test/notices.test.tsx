import { randomUUID } from 'node:crypto';

import { dayKeyAt, instantAt, shiftDay, wallClockAt } from '@journal/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { press } from './screens/gestures';
import { currentPath, openApp, server, setAppState } from './screens/open-app';

const phone = jest.mocked(Notifications);
const scheduled = new Map();
const token = 'f'.repeat(64);
const inDays = (days) => shiftDay(dayKeyAt(new Date(), 'UTC'), days);
const titles = () => [...scheduled.values()].map(({ content }) => content.title).sort();
const tapOn = (data) => ({
	notification: { date: 1, request: { identifier: randomUUID(), content: { data } } },
});
const tokenOn = (device) => device.runtime.store.getState().session.me.user.pushToken;

function putEvent(person, body, id = randomUUID()) {
	return person.call('putEvent', { params: { id }, body: { kind: 'date_plan', ...body } });
}

beforeEach(() => {
	scheduled.clear();
	phone.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
	phone.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: token });
	phone.getAllScheduledNotificationsAsync.mockImplementation(async () => [...scheduled.values()]);
	phone.scheduleNotificationAsync.mockImplementation(async (request) =>
		scheduled.set(request.identifier, request),
	);
	phone.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
});

test('the evening reminder is off until chosen, and skips a day on which I wrote', async () => {
	const { a } = await server.pair();
	// A zone in which the evening is still to come.
	const timeZone = ['UTC', 'Pacific/Auckland'].find(
		(zone) => wallClockAt(new Date(), zone).time < '20:00',
	);
	jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
	const today = dayKeyAt(new Date(), timeZone);
	await openApp({ as: a, route: '/settings' });
	const toggle = await screen.findByRole('switch', { name: 'Evening reminder' });
	expect(scheduled.size).toBe(0);
	fireEvent.press(toggle);
	await waitFor(() => expect(scheduled.size).toBe(14));
	expect(scheduled.get(`evening:${today}`).trigger).toMatchObject(
		Platform.OS === 'ios'
			? { hour: 21 }
			: { date: instantAt(today, '21:00', timeZone).getTime() },
	);

	const body = { text: 'Sample words', visibility: 'private', dayKey: today };
	await a.call('putEntry', { params: { id: randomUUID() }, body });
	await waitFor(() => expect(scheduled.has(`evening:${today}`)).toBe(false));
	expect(scheduled.size).toBe(13);
	fireEvent.press(toggle);
	await waitFor(() => expect(scheduled.size).toBe(0));
});

test('reminders follow the partner’s edits, a new zone and leaving', async () => {
	const { a, b } = await server.pair();
	await putEvent(b, {
		kind: 'anniversary',
		title: 'Met',
		date: '2019-05-10',
		recursYearly: true,
	});
	await openApp({ as: a });
	await waitFor(() => expect(titles()).toEqual(['Met']));
	expect([...scheduled.values()][0].trigger).toMatchObject({
		type: 'yearly',
		month: 4,
		day: 9,
		hour: 9,
		minute: 0,
	});

	const picnic = await putEvent(b, { title: 'Picnic', date: inDays(10) });
	await waitFor(() => expect(titles()).toEqual(['Met', 'Picnic']));
	jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
	phone.scheduleNotificationAsync.mockClear();
	setAppState('active');
	await waitFor(() => expect(phone.scheduleNotificationAsync).toHaveBeenCalled());
	const [year, month, day] = inDays(9).split('-').map(Number);
	await waitFor(() =>
		expect(scheduled.get(`${picnic.id}:${picnic.date}`).trigger).toMatchObject(
			Platform.OS === 'ios'
				? { type: 'calendar', year, month, day, hour: 9, minute: 0 }
				: {
						type: 'date',
						date: instantAt(inDays(9), '09:00', 'Pacific/Auckland').getTime(),
					},
		),
	);

	await b.call('deleteEvent', { params: { id: picnic.id } });
	await waitFor(() => expect(titles()).toEqual(['Met']));
	await b.call('leaveCircle');
	await waitFor(() => expect(titles()).toEqual([]));
});

test('the token is sent and follows a rotation, and signing out leaves nothing behind', async () => {
	const { a, b } = await server.pair();
	await putEvent(b, { title: 'Picnic', date: inDays(10) });
	const device = await openApp({ as: a });
	await waitFor(() => expect([tokenOn(device), titles()]).toEqual([token, ['Picnic']]));
	const [onToken] = phone.addPushTokenListener.mock.lastCall;
	act(() => onToken({ type: Platform.OS, data: 'e'.repeat(64) }));
	await waitFor(() => expect(tokenOn(device)).toBe('e'.repeat(64)));

	await device.runtime.session.signOut();
	await waitFor(() => expect(titles()).toEqual([]));
	expect(phone.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a failed registration is tried again on returning, and reminders never wait for it', async () => {
	phone.getDevicePushTokenAsync.mockRejectedValue(new Error('No aps-environment'));
	const { a, b } = await server.pair();
	await putEvent(b, { title: 'Picnic', date: inDays(10) });
	const device = await openApp({ as: a, route: '/settings' });
	await waitFor(() => expect(titles()).toEqual(['Picnic']));
	await screen.findByText(/aren’t set up on this phone/);
	phone.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: token });
	setAppState('background');
	setAppState('active');
	await waitFor(() => expect(tokenOn(device)).toBe(token));
});

test('permission is asked once, when there is first something to be reminded of', async () => {
	const no = { granted: false, canAskAgain: true };
	phone.getPermissionsAsync.mockResolvedValue(no);
	phone.requestPermissionsAsync.mockResolvedValueOnce(no);
	const { a, b } = await server.pair();
	await openApp({ as: a, route: '/settings' });
	await screen.findByText('Notifications are off on this phone.');
	expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();

	await putEvent(b, { title: 'Picnic', date: inDays(10) });
	await waitFor(() => expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1));
	await putEvent(b, { title: 'Cinema', date: inDays(12) });
	expect(titles()).toEqual([]);
	await press('Turn on');
	await waitFor(() => expect(titles()).toEqual(['Cinema', 'Picnic']));
	expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(2);

	fireEvent.press(screen.getByRole('switch', { name: 'Date reminders' }));
	await waitFor(() => expect(titles()).toEqual([]));
});

test('a toggle reaches the server, and moves back when it cannot', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/settings' });
	fireEvent.press(await screen.findByRole('switch', { name: 'Roulette', checked: true }));
	await waitFor(async () => expect((await a.call('getNoticeToggles')).roulette).toBe(false));

	device.setOnline(false);
	fireEvent.press(screen.getByRole('switch', { name: 'Reveals' }));
	await screen.findByText('Needs a connection');
	await screen.findByRole('switch', { name: 'Reveals', checked: true });
});

test('a tap opens its subject, from a cold start and while the app runs', async () => {
	const { a, b } = await server.pair();
	const { id } = await putEvent(b, { title: 'Picnic', date: inDays(10) });
	phone.getLastNotificationResponse.mockReturnValueOnce(
		tapOn({ subject: 'event', subjectId: id }),
	);
	await openApp({ as: a });
	await waitFor(() => expect(currentPath()).toBe(`/event/${id}`));

	const [onTap] = phone.addNotificationResponseReceivedListener.mock.lastCall;
	act(() => onTap(tapOn({ from: 'somewhere else' })));
	act(() => onTap(tapOn({ kind: 'roulette', subject: 'event', subjectId: id })));
	await waitFor(() => expect(currentPath()).toBe('/roulette'));
});
