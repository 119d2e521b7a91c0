import { shiftDay, type CoupleEvent } from '@journal/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Sheet } from '@/components/ui/sheet';
import { useUpcoming } from '@/hooks/events/use-events';
import { useToday } from '@/hooks/use-today';
import { shortDay } from '@/utils/day-labels';
import { dotted } from '@/utils/wording';

const ANNIVERSARIES = 2;

interface Props {
	readonly value: string;
	readonly onChange: (day: string, event?: CoupleEvent) => void;
	readonly onClose: () => void;
}

export function OpeningDaySheet({ value, onChange, onClose }: Props): ReactNode {
	const today = useToday();
	const anniversaries = useUpcoming()
		.filter(({ kind, occursOn }) => kind === 'anniversary' && occursOn > today)
		.slice(0, ANNIVERSARIES);

	function choose(day: string, event?: CoupleEvent): void {
		onChange(day, event);
		onClose();
	}

	return (
		<Sheet isOpen onClose={onClose} title="Which morning?">
			{anniversaries.length > 0 && (
				<View className="flex-row flex-wrap gap-x-2">
					{anniversaries.map((one) => (
						<Chip
							key={one.id}
							icon={Heart}
							label={dotted(shortDay(one.occursOn, today), one.title)}
							onPress={() => choose(one.occursOn, one)}
						/>
					))}
				</View>
			)}
			<View className="-mx-2">
				<MonthCalendar
					value={value < today ? shiftDay(today, 1) : value}
					min={today}
					onChange={(day) => choose(day)}
				/>
			</View>
		</Sheet>
	);
}
