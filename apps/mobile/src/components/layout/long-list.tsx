import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
	type ReactElement,
	type ReactNode,
	useDeferredValue,
	useEffect,
	useRef,
	useState,
} from 'react';
import { View } from 'react-native';

import { FlashList } from '@/components/layout/flash-list';
import { PageScroll } from '@/components/layout/page-scroll';
import { ReadFallback } from '@/components/ui/read-fallback';
import { FOLLOW_NO_ROW, LIST_PADDING } from '@/constants/layout';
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
	/** For results of a search. When it changes, they are other rows and start at their top. */
	readonly searchKey?: string;
	/** Whenever this changes, the list returns to its first row. */
	readonly topKey?: number;
	readonly onScroll?: (offset: number) => void;
}

function Gap(): ReactNode {
	return <View className="h-3" />;
}

/** A list of any length that recycles its rows, and syncs when it is pulled down. */
export function LongList<Item>({
	items,
	header,
	empty,
	searchKey,
	topKey,
	onScroll,
	...rows
}: Props<Item>): ReactNode {
	const runtime = useRuntime();
	const read = useReadState('list');
	const [isRefreshing, setIsRefreshing] = useState(false);

	// The rows in view are painted first, and those beyond the screen follow.
	const drawDistance = useDeferredValue(items.length > 0 ? DRAW_AHEAD : 0, 0);

	// While a search is being typed, no row is drawn beyond the screen until it is scrolled.
	const list = useRef<FlashListRef<Item>>(null);
	const [scrolledKey, setScrolledKey] = useState<string>();
	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

	// By index, since the list would move an offset while it measures the rows on the way.
	const lastTopKey = useRef(topKey);
	useEffect(() => {
		if (lastTopKey.current === topKey) return;
		lastTopKey.current = topKey;
		void list.current?.scrollToIndex({ index: 0, viewOffset: -LIST_PADDING.paddingTop });
	}, [topKey]);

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
			ref={list}
			testID="long-list"
			data={items}
			ListHeaderComponent={header}
			ListFooterComponent={<ReadFallback read={read} />}
			ItemSeparatorComponent={Gap}
			contentContainerStyle={LIST_PADDING}
			drawDistance={scrolledKey === searchKey ? drawDistance : 0}
			onScroll={({ nativeEvent: { contentOffset } }) => {
				onScroll?.(contentOffset.y);
				if (contentOffset.y > 0) setScrolledKey(searchKey);
			}}
			maintainVisibleContentPosition={searchKey === undefined ? STAY_AT_TOP : FOLLOW_NO_ROW}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			refreshing={isRefreshing}
			onRefresh={refresh}
		/>
	);
}
