import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The page's own margin, and a line more. */
const NEAR = 64;

type Measures = Record<'offset' | 'window' | 'content', number>;

export interface PageEnd {
	readonly isInSight: boolean;
	/** For the page's scroll view. */
	readonly watch: ScrollViewProps;
}

/** Whether the end of a scrolling page is on screen. `onResize` hears of its window and its content. */
export function usePageEnd(onResize: () => void): PageEnd {
	const [isInSight, setIsInSight] = useState(false);
	const measures = useRef<Measures>({ offset: 0, window: 0, content: Infinity });

	function measure(change: Partial<Measures>): void {
		const { offset, window, content } = Object.assign(measures.current, change);
		setIsInSight(offset + window >= content - NEAR);
	}

	function resize(change: Partial<Measures>): void {
		measure(change);
		onResize();
	}

	return {
		isInSight,
		watch: {
			scrollEventThrottle: 100,
			onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
			onLayout: ({ nativeEvent }) => resize({ window: nativeEvent.layout.height }),
			onContentSizeChange: (_, content) => resize({ content }),
		},
	};
}
