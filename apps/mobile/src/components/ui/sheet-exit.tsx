import { createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withTiming,
} from 'react-native-reanimated';

import { COLUMN_WIDTH, FADE } from '@/constants/layout';

const ExitContext = createContext<((height: number) => void) | null>(null);

/**
 * Slides a bare panel away in place of a sheet that has closed over its children. The sheet itself
 * can then go at once, however its owner closes it, and the page takes the next tap straight away.
 */
export function SheetExitHost({ children }: { readonly children: ReactNode }): ReactNode {
	const remaining = useSharedValue(0);
	const height = useSharedValue(0);
	const play = useCallback(
		(from: number) => {
			height.set(from);
			remaining.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, FADE)));
		},
		[height, remaining],
	);
	const stage = useAnimatedStyle(() => ({ display: remaining.value > 0 ? 'flex' : 'none' }));
	const shade = useAnimatedStyle(() => ({ opacity: remaining.value }));
	const panel = useAnimatedStyle(() => ({
		transform: [{ translateY: -height.value * remaining.value }],
	}));
	return (
		<ExitContext value={play}>
			{children}
			<Animated.View pointerEvents="none" style={[styles.stage, stage]}>
				<Animated.View style={[StyleSheet.absoluteFill, shade]}>
					<View className="flex-1 bg-backdrop" />
				</Animated.View>
				<Animated.View style={[styles.panel, panel]}>
					<View testID="sheet-exit" className="flex-1 rounded-t-3xl bg-surface" />
				</Animated.View>
			</Animated.View>
		</ExitContext>
	);
}

interface SheetExit {
	/** Measures the sheet. */
	readonly onLayout: (event: LayoutChangeEvent) => void;
	/** A sheet that was dragged away has nothing left to slide. */
	readonly onChange: (snapIndex: number) => void;
}

/** Plays the exit when the sheet that calls it unmounts. */
export function useSheetExit(): SheetExit {
	const play = use(ExitContext);
	const last = useRef({ height: 0, isAway: false });
	useEffect(() => {
		const sheet = last.current;
		return () => play?.(sheet.isAway ? 0 : sheet.height);
	}, [play]);
	return {
		onLayout: ({ nativeEvent }) => void (last.current.height = nativeEvent.layout.height),
		onChange: (snapIndex) => void (last.current.isAway = snapIndex < 0),
	};
}

const styles = StyleSheet.create({
	stage: { position: 'absolute', inset: 0, overflow: 'hidden' },
	panel: {
		top: '100%',
		height: '100%',
		width: '100%',
		maxWidth: COLUMN_WIDTH,
		alignSelf: 'center',
	},
});
