import type { EventFields } from '@journal/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesOverview } from '@/components/dates/dates-overview';
import { EventSheet } from '@/components/dates/event-sheet';
import { OccurrenceCard } from '@/components/dates/occurrence-card';
import { Section } from '@/components/layout/section';
import { Fab } from '@/components/ui/fab';
import { ReadFallback } from '@/components/ui/read-fallback';
import { LoadingState } from '@/components/ui/states';
import { LIST_PADDING } from '@/constants/layout';
import { useAgenda } from '@/hooks/use-agenda';
import { useCouple } from '@/hooks/use-couple';
import { eventDraftKey } from '@/hooks/use-event-form';
import { usePastOccurrences } from '@/hooks/use-occurrences';
import type { OccurrenceView } from '@/store/events/event-overlay';

function renderPast({ item }: { readonly item: OccurrenceView }): ReactElement {
	return (
		<View className="pt-2">
			<OccurrenceCard occurrence={item} />
		</View>
	);
}

export function DatesPane(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const { events, ...read } = useAgenda(circleId);
	const { past, loadMore, isLoadingMore } = usePastOccurrences();
	const [preset, setPreset] = useState<Partial<EventFields> | null>(null);

	return (
		<View className="flex-1">
			<ReadFallback read={read}>
				<FlashList
					data={past}
					keyExtractor={({ id, occursOn }) => `${id}:${occursOn}`}
					getItemType={({ kind }) => kind}
					renderItem={renderPast}
					onEndReached={loadMore}
					// The header changes height, and what is on screen must not shift to follow a past row.
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={LIST_PADDING}
					ListHeaderComponent={
						<>
							<DatesOverview events={events} onAdd={setPreset} />
							{past.length > 0 && <Section title="Past" />}
						</>
					}
					ListFooterComponent={isLoadingMore ? <LoadingState /> : null}
				/>
			</ReadFallback>
			{!isReadOnly && <Fab label="New date" onPress={() => setPreset({})} />}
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
