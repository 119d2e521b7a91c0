import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { DatesPane } from '@/components/events/dates-pane';
import { PairGate } from '@/components/layout/pair-gate';
import { TabPage } from '@/components/layout/tab-page';
import { MemoriesPane } from '@/components/reveals/memories-pane';
import { QuestionsPane } from '@/components/reveals/questions-pane';
import { StrayDrafts } from '@/components/reveals/stray-drafts';
import { Segmented } from '@/components/ui/segmented';
import { useCouple } from '@/hooks/circles/use-couple';
import { useTogetherBadge } from '@/hooks/reveals/use-together-badge';

const PANES = { memories: MemoriesPane, questions: QuestionsPane, dates: DatesPane };
const tabField = z.enum(['memories', 'questions', 'dates']).catch('memories');

export function TogetherScreen(): ReactNode {
	const tab = tabField.parse(useLocalSearchParams().tab);
	const { memories, questions, dates } = useTogetherBadge().counts;
	const isAlone = useCouple().circleId === null;
	const Pane = PANES[tab];
	return (
		<TabPage title="Together">
			{isAlone && (
				<View className="gap-3 px-4">
					<StrayDrafts kind="memory" listed={[]} />
					<StrayDrafts kind="question" listed={[]} />
				</View>
			)}
			<PairGate>
				<View className="px-4 pb-2">
					<Segmented
						label="Together"
						value={tab}
						onChange={(next) => router.setParams({ tab: next })}
						options={[
							{ value: 'memories', label: 'Memories', count: memories },
							{ value: 'questions', label: 'Questions', count: questions },
							{ value: 'dates', label: 'Dates', count: dates },
						]}
					/>
				</View>
				<View className="flex-1">
					<Pane />
				</View>
			</PairGate>
		</TabPage>
	);
}
