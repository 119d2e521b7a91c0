import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useProvided } from '@/hooks/use-provided';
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

// The library memoises its days, so they learn of a change through context.
const ChoiceContext = createContext<DayChoice | null>(null);

const THEME = {
	calendarBackground: 'transparent',
	weekVerticalMargin: 0,
};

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

function Day({ date }: { readonly date?: { dateString: string; day: number } }): ReactNode {
	const { value, onChange, min, max, marks, faceOf } = useProvided(ChoiceContext);
	const colours = useThemeColours();
	const today = useToday();
	if (!date) return null;

	const dayKey = date.dateString;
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
			className="h-11 w-full items-center justify-center"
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
						{date.day}
					</Text>
					<View className="absolute bottom-[3px] flex-row gap-0.5">
						{dots.map((tone, index) => (
							<View
								key={index}
								className="size-1 rounded-full"
								style={{ backgroundColor: colours[isChosen ? 'inverse' : tone] }}
							/>
						))}
					</View>
				</View>
			)}
		</Touchable>
	);
}

/** The grid of one month, given by its first day. */
export function CalendarDays({
	month,
	...choice
}: DayChoice & { readonly month: string }): ReactNode {
	return (
		<ChoiceContext value={choice}>
			<Calendar
				key={month}
				current={month}
				firstDay={region().firstWeekday}
				hideExtraDays
				theme={THEME}
				customHeader={Weekdays}
				dayComponent={Day}
			/>
		</ChoiceContext>
	);
}
