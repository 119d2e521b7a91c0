import type { Size } from '@journal/core';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
	type AnimatedStyle,
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '@/constants/layout';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
/** A swipe counts by where the finger would be this much later. */
const FLING_SECONDS = 0.15;
const SWIPE_SHARE = 0.25;

interface Options {
	readonly frame: Size;
	/** The photo as it is shown before zooming. */
	readonly shown: Size;
	readonly onSwipe: (step: 1 | -1) => void;
	readonly onPullDown: () => void;
}

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns or dismisses. */
export function usePhotoGestures({ frame, shown, onSwipe, onPullDown }: Options): {
	gesture: ComposedGesture;
	style: AnimatedStyle<ViewStyle>;
} {
	const zoom = useSharedValue(1);
	const x = useSharedValue(0);
	const y = useSharedValue(0);
	const wasPinched = useSharedValue(false);

	function settle(toZoom: number, toX: number, toY: number): void {
		'worklet';
		const roomX = Math.max(0, (shown.width * toZoom - frame.width) / 2);
		const roomY = Math.max(0, (shown.height * toZoom - frame.height) / 2);
		zoom.set(withSpring(toZoom, SPRING));
		x.set(withSpring(clamp(toX, -roomX, roomX), SPRING));
		y.set(withSpring(clamp(toY, -roomY, roomY), SPRING));
	}

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange, focalX, focalY }) => {
			const growth = clamp(zoom.get() * scaleChange, 1, MOST_ZOOM) / zoom.get();
			wasPinched.set(true);
			zoom.set(zoom.get() * growth);
			// What lies between the fingers stays between them.
			x.set(x.get() * growth + (focalX - frame.width / 2) * (1 - growth));
			y.set(y.get() * growth + (focalY - frame.height / 2) * (1 - growth));
		})
		.onEnd(() => settle(zoom.get(), x.get(), y.get()));

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onBegin(() => wasPinched.set(false))
		.onChange(({ changeX, changeY }) => {
			x.set(x.get() + changeX);
			y.set(y.get() + changeY);
		})
		.onEnd(({ velocityX, velocityY }) => {
			const toX = x.get() + velocityX * FLING_SECONDS;
			const toY = y.get() + velocityY * FLING_SECONDS;
			settle(zoom.get(), toX, toY);
			if (zoom.get() > 1.01 || wasPinched.get()) return;
			if (Math.abs(toX) > Math.max(Math.abs(toY), frame.width * SWIPE_SHARE))
				scheduleOnRN(onSwipe, toX < 0 ? 1 : -1);
			else if (toY > frame.height * SWIPE_SHARE) scheduleOnRN(onPullDown);
		});

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(24)
		.onEnd((tap) => {
			const toZoom = zoom.get() > 1.01 ? 1 : TAP_ZOOM;
			const away = 1 - toZoom;
			settle(toZoom, (tap.x - frame.width / 2) * away, (tap.y - frame.height / 2) * away);
		});

	const style = useAnimatedStyle(() => ({
		transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
	}));
	return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}
