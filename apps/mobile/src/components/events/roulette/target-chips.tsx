import { excerptOf, isSame, nextWeek, thisWeekend, type Occurrence } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import type { SpinTarget } from '@/hooks/events/use-roulette';
import { useToday } from '@/hooks/use-today';
import type { Slot } from '@/store/events/spin-first';
import { shortDay } from '@/utils/day-labels';

const CHIP_LETTERS = 24;

export function weekendSlot(today: string): Slot {
	const days = thisWeekend(today);
	return { key: days[0], days: days.filter((day) => day >= today) };
}

function daySlot(day: string): Slot {
	return { key: day, days: [day] };
}

interface Props {
	/** Those that wait for a spin. */
	readonly plans: readonly Occurrence[];
	readonly target: SpinTarget;
	readonly onChange: (target: SpinTarget) => void;
}

/** What to spin for: roughly when, or a plan that is already made. */
export function TargetChips({ plans, target: { slot, eventId }, onChange }: Props): ReactNode {
	const today = useToday();
	const [isPicking, setIsPicking] = useState(false);
	const week = nextWeek(today);
	const slots = [
		{ label: 'This weekend', slot: weekendSlot(today) },
		{ label: 'Next week', slot: { key: week[0], days: week } },
	];
	const chosen = slots.find((one) => isSame(one.slot, slot));
	const picked = chosen ? undefined : slot?.key;

	return (
		<View className="-mt-2 -mb-3">
			<View
				role="group"
				aria-label="When"
				className="-mx-3 flex-row flex-wrap justify-center gap-x-2"
			>
				{slots.map((one) => (
					<Chip
						key={one.label}
						label={one.label}
						isSelected={one === chosen}
						onPress={() => onChange({ slot: one.slot })}
					/>
				))}
				<Chip
					label={picked ? shortDay(picked, today) : 'A day…'}
					isSelected={picked !== undefined}
					onPress={() => setIsPicking(true)}
				/>
			</View>
			{plans.length > 0 && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					className="-mx-4 grow-0"
					contentContainerClassName="grow justify-center gap-2 px-4"
				>
					{plans.map(({ id, title }) => (
						<Chip
							key={id}
							label={excerptOf(title, CHIP_LETTERS)}
							isSelected={id === eventId}
							onPress={() => onChange({ eventId: id })}
						/>
					))}
				</ScrollView>
			)}
			<DatePickerSheet
				isOpen={isPicking}
				title="Which day?"
				value={slot?.days[0] ?? today}
				min={today}
				onChange={(day) => onChange({ slot: daySlot(day) })}
				onClose={() => setIsPicking(false)}
			/>
		</View>
	);
}
