import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';

import { PageScroll } from '@/components/layout/page-scroll';
import { Banner } from '@/components/ui/banner';
import { ReadFallback } from '@/components/ui/read-fallback';
import { LoadingState } from '@/components/ui/states';
import { LIST_PADDING } from '@/constants/layout';
import type { PagedState } from '@/hooks/read-state';
import { useRuntime } from '@/hooks/use-runtime';

/** Rows are drawn this far beyond the screen, and pages fetched this many screens ahead. */
const DRAW_AHEAD = 900;
const SCREENS_AHEAD = 4;
const STAY_AT_TOP = { autoscrollToTopThreshold: 80, animateAutoScrollToBottom: false };

interface Props<Item> extends Pick<
	FlashListProps<Item>,
	'renderItem' | 'keyExtractor' | 'getItemType' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
	readonly items: readonly Item[];
	readonly read: PagedState;
	readonly header?: ReactElement;
	readonly empty: ReactNode;
}

function Gap(): ReactNode {
	return <View className="h-3" />;
}

function ListEnd({ read }: { readonly read: PagedState }): ReactNode {
	if (!read.hasMore) return null;
	if (!read.isStale) return <LoadingState />;
	return (
		<View className="pt-3">
			<Banner
				message="Earlier writing needs a connection."
				action={{ label: 'Try again', onPress: read.loadMore }}
			/>
		</View>
	);
}

/** A list of any length that loads as it is scrolled, and refreshes when it is pulled down. */
export function PagedList<Item>({ items, read, header, empty, ...rows }: Props<Item>): ReactNode {
	const runtime = useRuntime();
	const [isRefreshing, setIsRefreshing] = useState(false);

	// The rows in view are painted first, and those beyond the screen follow.
	const drawDistance = useDeferredValue(items.length > 0 ? DRAW_AHEAD : 0, 0);

	// The list reports its end once, perhaps during a refetch, so the wish is kept until it is met.
	const [endReachedAt, setEndReachedAt] = useState<number | null>(null);
	useEffect(() => {
		if (endReachedAt === items.length && !read.isStale) read.loadMore();
	}, [endReachedAt, items.length, read]);

	function refresh(): void {
		setIsRefreshing(true);
		void runtime
			.account()
			.refresh()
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
			testID="paged-list"
			data={items}
			ListHeaderComponent={header}
			ListFooterComponent={<ListEnd read={read} />}
			ItemSeparatorComponent={Gap}
			contentContainerStyle={LIST_PADDING}
			drawDistance={drawDistance}
			maintainVisibleContentPosition={STAY_AT_TOP}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			onEndReachedThreshold={SCREENS_AHEAD}
			onEndReached={() => setEndReachedAt(items.length)}
			refreshing={isRefreshing}
			onRefresh={refresh}
		/>
	);
}
