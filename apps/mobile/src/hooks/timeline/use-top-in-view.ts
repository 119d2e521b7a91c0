import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A reader this close to an edge of the top counts as being at it. */
const NEAR = 80;

export interface TopInView {
	/** It grows whenever the list should return to its top. */
	readonly returns: number;
	readonly onScroll: (offset: number) => void;
	readonly onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps the Timeline's top in view for a reader who is at it when it changes height. Left alone, a
 * top that shrinks slides off the screen, and one that appears is put above the first day.
 */
export function useTopInView(): TopInView {
	const [returns, setReturns] = useState(0);
	const last = useRef({ offset: 0, height: 0 });

	const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
		// In a browser, a screen behind another has no size.
		if (layout.width === 0) return;
		const { offset, height } = last.current;
		last.current.height = layout.height;
		// The list may already have scrolled by the height of a top that appeared.
		const isLost =
			height === 0
				? offset <= layout.height + NEAR
				: offset + NEAR < height && offset + NEAR > layout.height;
		if (isLost && offset > 0 && layout.height > 0) setReturns((count) => count + 1);
	}, []);

	return { returns, onLayout, onScroll: (offset) => void (last.current.offset = offset) };
}
