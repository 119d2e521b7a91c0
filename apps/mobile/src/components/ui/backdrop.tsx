import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { shielded } from '@/components/ui/tap-shield';
import { FADE } from '@/constants/layout';

/** Dims the page behind a sheet or a dialog. A screen reader has the layer's own way out. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactNode {
	const opacity = useSharedValue(0);
	useEffect(() => opacity.set(withTiming(1, FADE)), [opacity]);
	const fade = useAnimatedStyle(() => ({ opacity: opacity.value }));
	return (
		<Animated.View style={[StyleSheet.absoluteFill, fade]}>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={shielded(onPress)}
				className="flex-1 bg-backdrop"
			/>
		</Animated.View>
	);
}
