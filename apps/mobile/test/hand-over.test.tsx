// What the app hands to the system: a file to the share sheet, a page to the browser, a date to the calendar.
import { randomUUID } from 'node:crypto';

import { dayKeyAt } from '@journal/core';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { useAddToCalendar } from '@/hooks/events/use-add-to-calendar';
import { openCalendarEditor } from '@/services/calendar';

import { press } from './screens/gestures';
import { openApp, server, setAppState } from './screens/open-app';

const isIos = Platform.OS === 'ios';
const editor = jest.mocked(createEventInCalendarAsync);
const runIos = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => void runIos('27.0'));

test('the share sheet is not covered by ours, and the switcher’s cover returns after it', async () => {
	let close;
	jest.mocked(shareAsync).mockReturnValue(new Promise((to) => (close = to)));
	await openApp({ as: (await server.pair()).a, route: '/settings' });
	await press('Leave circle');
	await press('Export first');
	await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
	await waitFor(() => expect(screen.queryAllByText('Export first')).toHaveLength(isIos ? 0 : 1));

	// The library answers alike for a share, a cancel, and a cancel inside the chosen app.
	await act(async () => close());
	await screen.findByRole('button', { name: 'Export first', busy: false });
	expect(screen.queryByRole('alert')).toBeNull();
	setAppState('inactive');
	expect(screen.queryAllByTestId('switcher-cover')).toHaveLength(isIos ? 1 : 0);
});

test('a failed export names its cause', async () => {
	jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));
	await openApp({ as: (await server.pair()).a, route: '/settings' });
	jest.spyOn(File.prototype, 'open').mockReturnValueOnce({
		close() {},
		writeBytes() {
			throw new Error('write failed: ENOSPC (No space left on device)');
		},
	});
	await press(/^Export/);
	await screen.findByText(/Free up some space/);
	expect(shareAsync).not.toHaveBeenCalled();
	await press(/^Export/);
	await screen.findByText(/share sheet wouldn’t open/);
});

test('Stop answers at once, and leaving the app during an export asks for the lock again', async () => {
	const device = await openApp({ as: (await server.pair()).a, route: '/settings' });
	let answer;
	const answered = new Promise((to) => (answer = to));
	device.network = (_, deliver) => answered.then(deliver);
	await press(/^Export/);
	await press('Stop');
	await waitFor(() => expect(screen.queryByText('Stop')).toBeNull());

	await press(/^Export/);
	await screen.findByText('Stop');
	setAppState('background');
	setAppState('active');
	jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false });
	answer();
	await screen.findByText(/Nothing was exported/);
	expect(shareAsync).not.toHaveBeenCalled();
});

test('the privacy page opens before signing in', async () => {
	const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	await openApp();
	await press('Privacy');
	expect(open).toHaveBeenCalledWith(`${server.url}/privacy`);
});

test('a plan opens in the system’s calendar with no connection, and a failure is named', async () => {
	const { a } = await server.pair();
	const id = randomUUID();
	const when = { date: '2047-06-12', time: '19:00', timeZone: 'America/Los_Angeles' };
	const words = { title: 'Picnic', notes: 'Bring the rug' };
	await a.call('putEvent', { params: { id }, body: { kind: 'date_plan', ...words, ...when } });
	const device = await openApp({ as: a, route: `/event/${id}` });
	await screen.findByText('Bring the rug');
	device.setOnline(false);

	editor.mockRejectedValueOnce(new Error('ActivityNotFoundException'));
	await press('Add to calendar');
	await screen.findByText(/No calendar app/);
	await press('Add to calendar');
	await waitFor(() => expect(editor).toHaveBeenCalledTimes(2));
	expect(editor).toHaveBeenLastCalledWith({
		...words,
		startDate: new Date('2047-06-13T02:00Z'),
		endDate: new Date('2047-06-13T03:00Z'),
		timeZone: when.timeZone,
	});
	expect(screen.queryByRole('alert')).toBeNull();
	expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

const yearly = (date, occursOn) => ({ date, occursOn, startsAt: null, recursYearly: true });

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
	'an anniversary is on its day, read in %s or in UTC',
	async (timeZone) => {
		jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
		await openCalendarEditor(yearly('2019-05-10', '2027-05-10'));
		const [{ startDate, ...rest }] = editor.mock.lastCall;
		expect(rest).toMatchObject({ allDay: true, recurrenceRule: { frequency: 'yearly' } });
		for (const zone of [timeZone, 'UTC']) expect(dayKeyAt(startDate, zone)).toBe('2027-05-10');
	},
);

test('29 February is added once, and only iOS 16 asks for access', async () => {
	await openCalendarEditor(yearly('2024-02-29', '2027-02-28'));
	expect(editor.mock.lastCall[0].recurrenceRule).toBeUndefined();
	const { result } = renderHook(() => useAddToCalendar(yearly('2024-02-29', '2027-02-28')));
	expect(result.current.caveat).toMatch(/one year only/);

	runIos('16.7');
	jest.mocked(requestCalendarPermissionsAsync).mockResolvedValue({ granted: false });
	const outcome = await openCalendarEditor(yearly('2019-05-10', '2027-05-10'));
	expect(outcome).toBe(isIos ? 'denied' : 'shown');
});
