import type { AgainIn, Occurrence } from '@journal/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRoulette } from '@/components/events/event-links';
import { InlineError } from '@/components/ui/inline-error';
import { Row, RowGroup } from '@/components/ui/rows';
import { useAttempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { dateAgain, planAgain } from '@/store/events/plan-again';
import { fullDay } from '@/utils/day-labels';

const CHOICES = [
	{ again: 'week', icon: Repeat },
	{ again: 'month', icon: CalendarRange },
] as const;

/** Under a past plan: makes a new one like it, and opens the Roulette on that. */
export function PlanAgain({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const runtime = useRuntime();
	const today = useToday();
	const { run, error } = useAttempt();
	const start = (again: AgainIn): Promise<void> =>
		run(async () => {
			const date = dateAgain(occurrence, again, today);
			openRoulette(await planAgain(runtime, occurrence, date));
		});

	return (
		<View className="gap-2">
			<RowGroup>
				{CHOICES.map(({ again, icon }) => (
					<Row
						key={again}
						icon={icon}
						title={`Again next ${again}`}
						detail={fullDay(dateAgain(occurrence, again, today))}
						onPress={() => void start(again)}
					/>
				))}
			</RowGroup>
			<InlineError message={error} />
		</View>
	);
}
