import { shiftDay, weekdayOf } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Tone, useThemeColours } from '@/hooks/use-theme-colours';
import { useToday } from '@/hooks/use-today';
import { fullDay } from '@/utils/day-labels';
import { region } from '@/utils/region';

/** What stands in place of a day's number, and the same in words. */
export interface DayFace {
	readonly drawing: ReactNode;
	readonly words: string;
}

export interface DayChoice {
	readonly value: string | null;
	readonly onChange: (dayKey: string) => void;
	readonly min: string;
	readonly max: string;
	/** Up to three dots under a day. */
	readonly marks?: Readonly<Record<string, readonly Tone[]>>;
	readonly faceOf?: (dayKey: string) => DayFace | undefined;
}

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

function Weekdays(): ReactNode {
	const { firstWeekday } = region();
	return (
		<View aria-hidden className="flex-row py-1">
			{[...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)].map((name) => (
				<Text
					key={name}
					variant="caption"
					maxFontSizeMultiplier={1.3}
					className="flex-1 text-center"
				>
					{name}
				</Text>
			))}
		</View>
	);
}

function Day({
	dayKey,
	value,
	onChange,
	min,
	max,
	marks,
	faceOf,
}: DayChoice & { readonly dayKey: string }): ReactNode {
	const colours = useThemeColours();
	const today = useToday();
	const isChosen = dayKey === value;
	const dots = marks?.[dayKey]?.slice(0, 3) ?? [];
	const face = faceOf?.(dayKey);
	const ring = dayKey === today ? 'border border-foreground' : '';
	return (
		<Touchable
			aria-label={`${fullDay(dayKey)}${dayKey === today ? ', today' : ''}${dots.length > 0 ? ', has plans' : ''}${face ? `, ${face.words}` : ''}`}
			aria-pressed={isChosen}
			accessibilityState={{ selected: isChosen }}
			disabled={dayKey < min || dayKey > max}
			onPress={() => onChange(dayKey)}
			className="h-11 flex-1 items-center justify-center"
		>
			{face?.drawing ?? (
				<View
					className={`size-9 items-center justify-center rounded-full ${isChosen ? 'bg-accent' : ring}`}
				>
					<Text
						tone={isChosen ? 'inverse' : 'foreground'}
						maxFontSizeMultiplier={1.3}
						className="text-[15px]"
					>
						{Number(dayKey.slice(8))}
					</Text>
					{dots.length > 0 && (
						<View className="absolute bottom-[3px] flex-row gap-0.5">
							{dots.map((tone, index) => (
								<View
									key={index}
									className="size-1 rounded-full"
									style={{
										backgroundColor: colours[isChosen ? 'inverse' : tone],
									}}
								/>
							))}
						</View>
					)}
				</View>
			)}
		</Touchable>
	);
}

/** Each week that has a day of the month, in the region's order. */
function weeksOf(month: string): string[][] {
	const lead = (weekdayOf(month) + 8 - region().firstWeekday) % 7;
	return [0, 1, 2, 3, 4, 5]
		.map((week) => WEEKDAYS.map((_, at) => shiftDay(month, 7 * week + at - lead)))
		.filter((days) => days.some((dayKey) => isIn(month, dayKey)));
}

function isIn(month: string, dayKey: string): boolean {
	return dayKey.slice(0, 7) === month.slice(0, 7);
}

/** The grid of one month, given by its first day. */
export function CalendarDays({
	month,
	...choice
}: DayChoice & { readonly month: string }): ReactNode {
	return (
		<View className="px-[5px]">
			<Weekdays />
			{weeksOf(month).map((days, week) => (
				<View key={week} className="flex-row">
					{days.map((dayKey) =>
						isIn(month, dayKey) ? (
							<Day key={dayKey} dayKey={dayKey} {...choice} />
						) : (
							<View key={dayKey} className="flex-1" />
						),
					)}
				</View>
			))}
		</View>
	);
}
