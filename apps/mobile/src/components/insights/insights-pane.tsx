import type { Insight } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MonthCard } from '@/components/insights/month-card';
import { NoInsights } from '@/components/insights/no-insights';
import { PremiumLink } from '@/components/insights/premium-link';
import { WeekCard } from '@/components/insights/week-card';
import { LongList } from '@/components/layout/long-list';
import { TitledGroup } from '@/components/layout/titled-group';
import { useInsights } from '@/hooks/insights/use-insights';
import { useToday } from '@/hooks/use-today';
import { periodLabel } from '@/utils/insight-labels';

interface ItemProps {
	readonly insight: Insight;
	readonly isFirst: boolean;
}

function InsightItem({ insight, isFirst }: ItemProps): ReactNode {
	const period = periodLabel(insight, useToday());
	return (
		<View className="gap-3 pb-3">
			{insight.period === 'month' ? (
				<TitledGroup title={`Theme of ${period}`}>
					<MonthCard insight={insight} />
				</TitledGroup>
			) : (
				<TitledGroup title={period}>
					<WeekCard insight={insight} />
				</TitledGroup>
			)}
			{isFirst && <PremiumLink />}
		</View>
	);
}

export function InsightsPane(): ReactNode {
	const insights = useInsights();
	return (
		<LongList
			items={insights}
			empty={<NoInsights />}
			keyExtractor={(insight) => insight.id}
			getItemType={(insight) => insight.period}
			renderItem={({ item, index }) => <InsightItem insight={item} isFirst={index === 0} />}
		/>
	);
}
