import type { EventFields } from '@journal/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesOverview } from '@/components/events/dates-overview';
import { EventSheet } from '@/components/events/event-sheet';
import { OccurrenceCard } from '@/components/events/occurrence-card';
import { TitledGroup } from '@/components/layout/titled-group';
import { ReadFallback } from '@/components/ui/read-fallback';
import { RoundAction } from '@/components/ui/round-action';
import { LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { usePastOccurrences } from '@/hooks/events/use-events';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents, type OccurrenceView } from '@/store/events/event-selectors';

function renderPast({ item }: { readonly item: OccurrenceView }): ReactElement {
	return (
		<View className="pt-2">
			<OccurrenceCard occurrence={item} />
		</View>
	);
}

export function DatesPane(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const read = useReadState(useAppSelector(selectCircleEvents).length > 0 ? null : 'list');
	const past = usePastOccurrences();
	const [preset, setPreset] = useState<Partial<EventFields> | null>(null);

	return (
		<View className="flex-1">
			<ReadFallback read={read}>
				<FlashList
					data={past}
					keyExtractor={({ id, occursOn }) => `${id}:${occursOn}`}
					getItemType={({ kind }) => kind}
					renderItem={renderPast}
					// The header changes height, and what is on screen must not shift to follow a past row.
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={LIST_PADDING}
					ListHeaderComponent={
						<>
							<DatesOverview onAdd={setPreset} />
							{past.length > 0 && <TitledGroup title="Past" />}
						</>
					}
				/>
			</ReadFallback>
			{!isReadOnly && <RoundAction label="New date" onPress={() => setPreset({})} />}
			{preset && (
				<EventSheet
					draftKey={eventDraftKey(`${circleId}:${preset.isStart ? 'start' : 'new'}`)}
					preset={preset}
					onClose={() => setPreset(null)}
				/>
			)}
		</View>
	);
}
