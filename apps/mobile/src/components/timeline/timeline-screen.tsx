import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PairGate } from '@/components/layout/pair-gate';
import { TabPage } from '@/components/layout/tab-page';
import { TimelineList } from '@/components/timeline/timeline-list';
import { Banner } from '@/components/ui/banner';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { RoundAction } from '@/components/ui/round-action';
import { useCouple } from '@/hooks/circles/use-couple';
import { useToday } from '@/hooks/use-today';
import { shortDay } from '@/utils/day-labels';

export function TimelineScreen(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const today = useToday();
	const [until, setUntil] = useState<string>();
	const [isPicking, setIsPicking] = useState(false);

	// What is written next should be there to see on coming back.
	function write(): void {
		setUntil(undefined);
		router.push('/write');
	}

	const actions = (
		<>
			<IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
			<IconButton
				icon={CalendarDays}
				label="Jump to a date"
				onPress={() => setIsPicking(true)}
			/>
		</>
	);
	return (
		<TabPage title="Timeline" actions={circleId ? actions : undefined}>
			<PairGate>
				{until && (
					<View className="px-4 pb-2">
						<Banner
							icon={CalendarDays}
							message={`${shortDay(until, today)} and earlier`}
							action={{ label: 'Back to today', onPress: () => setUntil(undefined) }}
						/>
					</View>
				)}
				<TimelineList key={`${circleId}/${until}`} until={until} />
				{!isReadOnly && <RoundAction label="New entry" onPress={write} />}
			</PairGate>
			<DatePickerSheet
				isOpen={isPicking}
				onClose={() => setIsPicking(false)}
				title="Jump to a date"
				value={until ?? today}
				max={today}
				onChange={(dayKey) => setUntil(dayKey === today ? undefined : dayKey)}
			/>
		</TabPage>
	);
}
