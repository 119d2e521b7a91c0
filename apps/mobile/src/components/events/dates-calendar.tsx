import { firstOfMonth } from '@journal/core';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { Button } from '@/components/ui/button';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMonthOccurrences } from '@/hooks/events/use-events';
import { useAppSelector } from '@/hooks/use-runtime';
import type { Tone } from '@/hooks/use-theme-colours';
import { useToday } from '@/hooks/use-today';
import { selectSpinsToWatch } from '@/store/events/event-selectors';
import { clockTime, shortDay } from '@/utils/day-labels';
import { yearsLabel } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

interface Props {
	readonly onAdd: (date: string) => void;
	readonly onClose: () => void;
}

export function DatesCalendar({ onAdd, onClose }: Props): ReactNode {
	const today = useToday();
	const { circle, isReadOnly } = useCouple();
	const [month, setMonth] = useState(firstOfMonth(today));
	const [picked, setPicked] = useState(today);
	const occurrences = useMonthOccurrences(month);
	const unseen = useAppSelector(selectSpinsToWatch);

	const marks = useMemo(() => {
		const byDay: Record<string, Tone[]> = {};
		for (const { id, occursOn, organiserId } of occurrences) {
			const isSecret = unseen.some(({ eventId }) => eventId === id);
			const organiser = circle?.members.find((member) => member.id === organiserId);
			(byDay[occursOn] ??= []).push(organiser && !isSecret ? organiser.role : 'foreground');
		}
		return byDay;
	}, [occurrences, unseen, circle]);

	return (
		<Sheet isOpen title="Calendar" onClose={onClose}>
			<View className="-mx-2 -my-2">
				<MonthCalendar
					value={picked}
					marks={marks}
					onChange={setPicked}
					onMonthChange={(firstDay) => {
						setMonth(firstDay);
						setPicked(firstDay);
					}}
				/>
			</View>
			{occurrences
				.filter(({ occursOn }) => occursOn === picked)
				.map((occurrence) => (
					<View key={occurrence.id} className="-mx-4 -my-2">
						<Row
							icon={occurrence.kind === 'anniversary' ? Heart : CalendarHeart}
							title={occurrence.title}
							detail={dotted(
								yearsLabel(occurrence),
								occurrence.localTime && clockTime(occurrence.localTime),
							)}
							onPress={() => {
								onClose();
								openOccurrence(occurrence);
							}}
						/>
					</View>
				))}
			{!isReadOnly && (
				<Button
					variant="secondary"
					icon={Plus}
					label={`Add a date on ${shortDay(picked, today)}`}
					onPress={() => {
						onClose();
						onAdd(picked);
					}}
				/>
			)}
		</Sheet>
	);
}
