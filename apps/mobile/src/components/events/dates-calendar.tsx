import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';

import { OccurrenceCard } from '@/components/events/occurrence-card';
import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMonthOccurrences } from '@/hooks/events/use-events';
import { useAppSelector } from '@/hooks/use-runtime';
import type { Tone } from '@/hooks/use-theme-colours';
import { useToday } from '@/hooks/use-today';
import { selectSpinsToWatch } from '@/store/events/event-selectors';
import { shortDay } from '@/utils/day-labels';

export function DatesCalendar({ onAdd }: { readonly onAdd: (date: string) => void }): ReactNode {
	const today = useToday();
	const { circle, isReadOnly } = useCouple();
	const [month, setMonth] = useState(`${today.slice(0, 8)}01`);
	const [picked, setPicked] = useState<string | null>(null);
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
		<TitledGroup title="Calendar">
			<Card className="p-2">
				<MonthCalendar
					value={picked}
					marks={marks}
					onChange={(day) => setPicked(day === picked ? null : day)}
					onMonthChange={(firstDay) => {
						setMonth(firstDay);
						setPicked(null);
					}}
				/>
			</Card>
			{occurrences
				.filter(({ occursOn }) => occursOn === picked)
				.map((occurrence) => (
					<OccurrenceCard key={occurrence.id} occurrence={occurrence} />
				))}
			{picked && !isReadOnly && (
				<Button
					variant="secondary"
					icon={Plus}
					label={`Add a date on ${shortDay(picked, today)}`}
					onPress={() => onAdd(picked)}
				/>
			)}
		</TitledGroup>
	);
}
