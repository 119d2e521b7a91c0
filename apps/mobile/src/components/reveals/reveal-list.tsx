import type { Reveal, RevealKind } from '@journal/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FlashList } from '@/components/layout/flash-list';
import { MemoryCard } from '@/components/reveals/memory-card';
import { QuestionCard } from '@/components/reveals/question-card';
import { StrayDrafts } from '@/components/reveals/stray-drafts';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Text } from '@/components/ui/text';
import { FOLLOW_NO_ROW, LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectUnseenReplies } from '@/store/replies/reply-selectors';
import { withHeadings } from '@/store/reveals/reveal-groups';
import { selectRevealList } from '@/store/reveals/reveal-selectors';

interface Props {
	readonly kind: RevealKind;
	readonly empty: ReactElement;
	readonly header?: ReactNode;
	readonly todaysId?: string | null;
}

export function RevealList({ kind, empty, header, todaysId }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const reveals = useAppSelector((state) => selectRevealList(state, kind));
	const unseenReplies = useAppSelector(selectUnseenReplies);
	const read = useReadState('list');
	const rows = useMemo(
		() => withHeadings(reveals, { isReadOnly, unseenReplies }),
		[reveals, isReadOnly, unseenReplies],
	);

	function renderRow(row: Reveal | string): ReactNode {
		if (typeof row !== 'string') {
			return row.kind === 'memory' ? (
				<MemoryCard memory={row} />
			) : (
				<QuestionCard question={row} isTodays={row.id === todaysId} />
			);
		}
		return (
			<Text role="heading" aria-level={2} variant="overline" className="-mb-1 pt-3 pl-1">
				{row}
			</Text>
		);
	}

	return (
		<FlashList
			data={rows}
			extraData={todaysId}
			keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
			getItemType={(row) => typeof row}
			renderItem={({ item }) => <View className="pb-3">{renderRow(item)}</View>}
			contentContainerStyle={LIST_PADDING}
			maintainVisibleContentPosition={FOLLOW_NO_ROW}
			ListHeaderComponent={
				<View className="gap-3 pb-1">
					{header}
					<StrayDrafts kind={kind} listed={reveals} />
				</View>
			}
			ListEmptyComponent={read.isLoading || read.error ? null : empty}
			ListFooterComponent={<ReadFallback read={read} />}
		/>
	);
}
