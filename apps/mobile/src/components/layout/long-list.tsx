import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { PageScroll } from '@/components/layout/page-scroll';
import { ReadFallback } from '@/components/ui/read-fallback';
import { LIST_PADDING } from '@/constants/layout';
import { useReadState } from '@/hooks/use-read-state';
import { useRuntime } from '@/hooks/use-runtime';

/** Rows are drawn this far beyond the screen. */
const DRAW_AHEAD = 900;
const STAY_AT_TOP = { autoscrollToTopThreshold: 80, animateAutoScrollToBottom: false };

interface Props<Item> extends Pick<
	FlashListProps<Item>,
	'renderItem' | 'keyExtractor' | 'getItemType'
> {
	readonly items: readonly Item[];
	readonly header?: ReactElement;
	readonly empty: ReactNode;
}

function Gap(): ReactNode {
	return <View className="h-3" />;
}

/** A list of any length that recycles its rows, and syncs when it is pulled down. */
export function LongList<Item>({ items, header, empty, ...rows }: Props<Item>): ReactNode {
	const runtime = useRuntime();
	const read = useReadState('list');
	const [isRefreshing, setIsRefreshing] = useState(false);

	// The rows in view are painted first, and those beyond the screen follow.
	const drawDistance = useDeferredValue(items.length > 0 ? DRAW_AHEAD : 0, 0);

	function refresh(): void {
		setIsRefreshing(true);
		void runtime
			.account()
			.sync()
			.finally(() => setIsRefreshing(false));
	}

	if (items.length === 0) {
		return (
			<PageScroll contentContainerStyle={{ gap: 0 }}>
				{header}
				<ReadFallback read={read}>{empty}</ReadFallback>
			</PageScroll>
		);
	}
	return (
		<FlashList
			{...rows}
			testID="long-list"
			data={items}
			ListHeaderComponent={header}
			ListFooterComponent={<ReadFallback read={read} />}
			ItemSeparatorComponent={Gap}
			contentContainerStyle={LIST_PADDING}
			drawDistance={drawDistance}
			maintainVisibleContentPosition={STAY_AT_TOP}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			refreshing={isRefreshing}
			onRefresh={refresh}
		/>
	);
}
