// What a phone does with its own region's settings, and with writing in two directions.
import { render, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { AppFrame } from '@/components/layout/app-frame';
import { LinkedText } from '@/components/ui/linked-text';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Text } from '@/components/ui/text';
import { followRegion } from '@/services/follow-region';
import { clockTime, fullDay, shortDay } from '@/utils/day-labels';

test.each([
	['US', false, 1, 'Saturday, January 9, 2027 · Jan 9 · 7:30 PM · 12:05 AM', 'Su'],
	['AU', false, 2, 'Saturday, 9 January 2027 · 9 Jan · 7:30 PM · 12:05 AM', 'Mo'],
	['EG', true, 7, 'Saturday, 9 January 2027 · 9 Jan · 19:30 · 00:05', 'Sa'],
	['GB', true, 2, 'Saturday, 9 January 2027 · 9 Jan · 19:30 · 00:05', 'Mo'],
])(
	'dates, clocks and weeks in %s',
	(regionCode, uses24hourClock, firstWeekday, labels, weekday) => {
		jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
		jest.mocked(getCalendars).mockReturnValue([
			{ timeZone: 'UTC', uses24hourClock, firstWeekday },
		]);
		followRegion();
		const day = '2027-01-09';
		const shown = [fullDay(day), shortDay(day, day), clockTime('19:30'), clockTime('00:05')];
		expect(shown.join(' · ')).toBe(labels);

		render(<MonthCalendar value={day} onChange={() => {}} />, { wrapper: AppFrame });
		const [first] = screen.getAllByText(/^(Su|Mo|Sa)$/, { includeHiddenElements: true });
		expect(first.props.children).toBe(weekday);
	},
);

const MIXED = '1. שלום, אהובה.\n\n❤️\nA line in English, too.';

test.each([MIXED, <LinkedText key="linked" text={MIXED} />])(
	'each paragraph runs its own way (%#)',
	(writing) => {
		render(<Text variant="writing">{writing}</Text>);
		expect(screen.getByText('1. שלום, אהובה. ❤️')).toHaveStyle({ writingDirection: 'rtl' });
		expect(screen.getByText('A line in English, too.')).not.toHaveStyle({
			writingDirection: 'rtl',
		});
	},
);
