import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PairGate } from '@/components/layout/pair-gate';
import { TabPage } from '@/components/layout/tab-page';
import { CalendarSheet } from '@/components/timeline/calendar-sheet';
import { TimelineList } from '@/components/timeline/timeline-list';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { RoundAction } from '@/components/ui/round-action';
import { useCouple } from '@/hooks/circles/use-couple';
import { useTimelinePlace } from '@/hooks/timeline/use-timeline-place';
import { useToday } from '@/hooks/use-today';
import { shortDay } from '@/utils/day-labels';

function CalendarButton(choice: Omit<ComponentProps<typeof CalendarSheet>, 'onClose'>): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton
				icon={CalendarDays}
				label="Jump to a date"
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <CalendarSheet {...choice} onClose={() => setIsOpen(false)} />}
		</>
	);
}

export function TimelineScreen(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const today = useToday();
	const { until, topKey, jumpTo } = useTimelinePlace();

	const actions = (
		<>
			<IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
			<CalendarButton value={until ?? today} onChange={jumpTo} />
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
							action={{ label: 'Back to today', onPress: () => jumpTo(today) }}
						/>
					</View>
				)}
				<TimelineList key={`${circleId}/${until}`} until={until} topKey={topKey} />
				{!isReadOnly && (
					<RoundAction label="New entry" onPress={() => router.push('/write')} />
				)}
			</PairGate>
		</TabPage>
	);
}
