// Node has all of Intl, so this takes away what Hermes lacks before the polyfills load.
delete Intl.Locale;
delete Intl.PluralRules;
const nodeFormat = Intl.DateTimeFormat;

const { dayKeyAt, isTimeZone } = require('@journal/core');
const { act, renderHook } = require('@testing-library/react-native');
const { getCalendars } = require('expo-localization');

const { useToday } = require('@/hooks/use-today');
const { deviceTimeZone } = require('@/services/time-zone');

const moveTo = (timeZone: string) => getCalendars.mockReturnValue([{ timeZone }]);

afterEach(() => jest.useRealTimers());

test.each([
	['Europe/Berlin', '2026-11-02T23:20:00Z', '2026-11-03'],
	['Asia/Kathmandu', '2027-01-01T18:14:00Z', '2027-01-01'],
	['Asia/Katmandu', '2027-01-01T18:15:00Z', '2027-01-02'],
	['America/Los_Angeles', '2027-03-15T07:30:00Z', '2027-03-15'],
	['America/St_Johns', '2060-07-01T02:30:00Z', '2060-07-01'],
	['UTC', '2027-01-01T23:59:00Z', '2027-01-01'],
])('the polyfills know the day in %s', (zone, instant, day) => {
	expect(Intl.DateTimeFormat).not.toBe(nodeFormat);
	expect(isTimeZone(zone)).toBe(true);
	expect(dayKeyAt(new Date(instant), zone)).toBe(day);
});

test('the polyfills are told the device’s zone', () => {
	moveTo('Pacific/Auckland');
	deviceTimeZone();
	expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Pacific/Auckland');
});

test('today follows midnight and a change of zone', () => {
	jest.useFakeTimers({ now: new Date('2026-11-02T22:59:30Z') });
	moveTo('Europe/Berlin');
	const { result } = renderHook(useToday);
	expect(result.current).toBe('2026-11-02');

	act(() => jest.advanceTimersByTime(30_000));
	expect(result.current).toBe('2026-11-03');

	moveTo('America/Los_Angeles');
	act(() => jest.advanceTimersByTime(60_000));
	expect(result.current).toBe('2026-11-02');
});
