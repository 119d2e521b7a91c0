import { type ReactNode, useState } from 'react';

import { PageScroll } from '@/components/layout/page-scroll';
import { Section } from '@/components/layout/section';
import { MoodChart } from '@/components/mood/mood-chart';
import { TodayCard } from '@/components/mood/today-card';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Segmented } from '@/components/ui/segmented';
import { useCouple } from '@/hooks/use-couple';
import { useMoods } from '@/hooks/use-moods';
import { useToday } from '@/hooks/use-today';
import { MOOD_SPANS, type MoodSpan } from '@/utils/mood-chart';

const SPANS = MOOD_SPANS.map((value) => ({ value, label: `${value} days` }));

export function MoodPane(): ReactNode {
	const { me, openCircleId, isReadOnly } = useCouple();
	const today = useToday();
	const moods = useMoods();
	const [span, setSpan] = useState<MoodSpan>(MOOD_SPANS[0]);
	return (
		<PageScroll contentContainerStyle={{ paddingBottom: 32 }}>
			{openCircleId && !isReadOnly && (
				<TodayCard
					circleId={openCircleId}
					today={today}
					logged={moods.series.get(me.id)?.get(today)}
				/>
			)}
			<Section title="Over time">
				<Segmented label="Days shown" options={SPANS} value={span} onChange={setSpan} />
				<ReadFallback read={moods}>
					<MoodChart moods={moods} span={span} />
				</ReadFallback>
			</Section>
		</PageScroll>
	);
}
