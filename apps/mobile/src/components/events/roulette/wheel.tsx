import type { Odds } from '@journal/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { WheelFace } from '@/components/events/roulette/wheel-face';
import { Icon } from '@/components/ui/icon';
import { useWheelMotion, type WheelCue } from '@/hooks/events/use-wheel-motion';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { SLICE_DEGREES } from '@/utils/wheel';

const LARGEST = 320;
/** Degrees a second. A slower release only lets the wheel go. */
const FLICK_SPEED = 120;

interface Props extends WheelCue {
	readonly odds: Odds;
	readonly isStopped: boolean;
	/** Without it the wheel ignores a finger, and the page scrolls under it. */
	readonly onSpin?: () => void;
}

/** A picture to a screen reader: the odds, the button and the result are all in words beside it. */
export function Wheel({ odds, isStopped, onSpin, ...cue }: Props): ReactNode {
	const { foreground, surface } = useThemeColours();
	const { width, height } = useWindowDimensions();
	const size = Math.min(LARGEST, width - 56, height * 0.39);
	const { rotation, direction, flap } = useWheelMotion(cue);
	const grip = useSharedValue(0);
	const spin = (): void => onSpin?.();

	function bearing(x: number, y: number): number {
		'worklet';
		return (Math.atan2(y - size / 2, x - size / 2) * 180) / Math.PI;
	}

	const flick = Gesture.Pan()
		.enabled(onSpin !== undefined)
		.minDistance(6)
		.onStart(({ x, y }) => grip.set(bearing(x, y)))
		.onUpdate(({ x, y }) => {
			const turned = ((bearing(x, y) - grip.get() + 540) % 360) - 180;
			grip.set(bearing(x, y));
			if (turned !== 0) direction.set(Math.sign(turned));
			rotation.set(rotation.get() + turned);
		})
		.onEnd(({ x, y, velocityX, velocityY }, isReleased) => {
			// Cancelled, because the partner has spun meanwhile: the wheel is already on its way.
			if (!isReleased) return;
			const [dx, dy] = [x - size / 2, y - size / 2];
			const radians = (dx * velocityY - dy * velocityX) / Math.max(1, dx * dx + dy * dy);
			rotation.set(withSpring(Math.round(rotation.get() / SLICE_DEGREES) * SLICE_DEGREES));
			if (Math.abs((radians * 180) / Math.PI) < FLICK_SPEED) return;
			direction.set(Math.sign(radians));
			scheduleOnRN(spin);
		});
	const tap = Gesture.Tap()
		.enabled(onSpin !== undefined)
		.onEnd((_, isTap) => {
			if (isTap) scheduleOnRN(spin);
		});

	const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
	const flapping = useAnimatedStyle(() => ({ transform: [{ rotate: `${flap.get()}deg` }] }));
	const litSlice =
		isStopped && cue.angle !== undefined ? Math.floor(cue.angle / SLICE_DEGREES) : undefined;

	return (
		<View aria-hidden className="items-center pt-4">
			<GestureDetector
				gesture={Gesture.Race(flick, tap)}
				touchAction={onSpin ? 'none' : 'auto'}
			>
				<View
					testID="wheel"
					collapsable={false}
					className="items-center justify-center rounded-full bg-surface shadow-lg"
				>
					<Animated.View style={turning} pointerEvents="none">
						<WheelFace odds={odds} size={size} litSlice={litSlice} />
					</Animated.View>
					<View className="absolute">
						<Icon icon={Heart} size={size / 13} />
					</View>
				</View>
			</GestureDetector>
			{/* The pointer fills the lower two thirds, so that it swings about the middle of its head. */}
			<Animated.View
				pointerEvents="none"
				style={[{ position: 'absolute', top: -16 }, flapping]}
			>
				<Svg width={32} height={60} viewBox="-16 -30 32 60">
					<Path
						d="M0 28L-10.5 5.8A12 12 0 1 1 10.5 5.8Z"
						fill={foreground}
						stroke={surface}
						strokeWidth={2.5}
						strokeLinejoin="round"
					/>
				</Svg>
			</Animated.View>
		</View>
	);
}
