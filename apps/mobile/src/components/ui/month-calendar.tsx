import { yearOf } from '@journal/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CalendarDays, type DayChoice } from '@/components/ui/calendar-days';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/utils/day-labels';

// Months are counted from year 0, so each view is a run of them: `span` long, in cells of `cell`.
const VIEWS = {
	days: { span: 1, cell: 1, unit: 'month', heading: 'MMMM yyyy' },
	months: { span: 12, cell: 1, unit: 'year', heading: 'yyyy' },
	years: { span: 240, cell: 12, unit: '20 years', heading: 'yyyy' },
} as const;

function monthOf(dayKey: string): number {
	return yearOf(dayKey) * 12 + Number(dayKey.slice(5, 7)) - 1;
}

function firstDayOf(month: number): string {
	return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}

interface Props extends Omit<DayChoice, 'min' | 'max'>, Partial<Pick<DayChoice, 'min' | 'max'>> {
	readonly onMonthChange?: (firstDayKey: string) => void;
}

/** A month of days. Its heading opens the years, so a date decades back is a few taps away. */
export function MonthCalendar({
	min = '1900-01-01',
	max = '2199-12-31',
	onMonthChange,
	...choice
}: Props): ReactNode {
	const today = useToday();
	const [month, setMonth] = useState(monthOf(choice.value ?? today));
	const [view, setView] = useState<keyof typeof VIEWS>('days');
	const { span, cell, unit, heading } = VIEWS[view];
	const start = month - (month % span);
	const isYears = view === 'years';
	const isOutside = (from: number, length: number): boolean =>
		from + length <= monthOf(min) || from > monthOf(max);
	const title =
		formatDay(firstDayOf(start), heading) + (isYears ? ` to ${(start + span) / 12 - 1}` : '');

	function show(wanted: number): void {
		const allowed = Math.min(monthOf(max), Math.max(monthOf(min), wanted));
		setMonth(allowed);
		onMonthChange?.(firstDayOf(allowed));
	}

	return (
		// As tall as a month of six weeks, so the arrows stay under the thumb.
		<View className="min-h-84">
			<View className="flex-row items-center">
				<Touchable
					aria-label={`${title}, ${isYears ? 'back to days' : 'choose a year'}`}
					onPress={() => setView(isYears ? 'days' : 'years')}
					className="min-h-11 flex-1 flex-row items-center gap-1 pl-2"
				>
					<Text variant="heading" className="shrink">
						{title}
					</Text>
					<Icon icon={ChevronDown} size={18} tone="muted" />
				</Touchable>
				<IconButton
					icon={ChevronLeft}
					label={`Previous ${unit}`}
					isRepeatable
					isDisabled={isOutside(start - span, span)}
					onPress={() => show(month - span)}
				/>
				<IconButton
					icon={ChevronRight}
					label={`Next ${unit}`}
					isRepeatable
					isDisabled={isOutside(start + span, span)}
					onPress={() => show(month + span)}
				/>
			</View>
			{view === 'days' ? (
				<CalendarDays month={firstDayOf(month)} min={min} max={max} {...choice} />
			) : (
				<View className="flex-row flex-wrap">
					{Array.from({ length: span / cell }, (_, index) => start + index * cell).map(
						(first) => (
							<Touchable
								key={first}
								disabled={isOutside(first, cell)}
								onPress={() => {
									show(first);
									setView(isYears ? 'months' : 'days');
								}}
								className={`items-center justify-center rounded-full ${isYears ? 'h-12 w-1/4' : 'h-15 w-[33.3%]'} ${month - (month % cell) === first ? 'bg-default' : ''}`}
							>
								<Text maxFontSizeMultiplier={1.3}>
									{formatDay(firstDayOf(first), isYears ? 'yyyy' : 'MMMM')}
								</Text>
							</Touchable>
						),
					)}
				</View>
			)}
		</View>
	);
}
