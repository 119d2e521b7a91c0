import { type ReactNode, useState } from 'react';

import { PageScroll } from '@/components/layout/page-scroll';
import { TitledGroup } from '@/components/layout/titled-group';
import { MoodChart } from '@/components/moods/mood-chart';
import { TodaysMoodCard } from '@/components/moods/todays-mood-card';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Segmented } from '@/components/ui/segmented';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMoods } from '@/hooks/moods/use-moods';
import { useReadState } from '@/hooks/use-read-state';
import { useToday } from '@/hooks/use-today';
import { MOOD_SPANS, type MoodSpan } from '@/utils/mood-chart';

const SPANS = MOOD_SPANS.map((value) => ({ value, label: `${value} days` }));

export function MoodPane(): ReactNode {
	const { openCircleId, isReadOnly } = useCouple();
	const today = useToday();
	const moods = useMoods();
	const read = useReadState(moods.series.size > 0 ? null : 'list');
	const [span, setSpan] = useState<MoodSpan>(MOOD_SPANS[0]);
	return (
		<PageScroll contentContainerStyle={{ paddingBottom: 32 }}>
			{openCircleId && !isReadOnly && (
				<TodaysMoodCard circleId={openCircleId} today={today} />
			)}
			<TitledGroup title="Over time">
				<Segmented label="Days shown" options={SPANS} value={span} onChange={setSpan} />
				<ReadFallback read={read}>
					<MoodChart moods={moods} span={span} />
				</ReadFallback>
			</TitledGroup>
		</PageScroll>
	);
}
