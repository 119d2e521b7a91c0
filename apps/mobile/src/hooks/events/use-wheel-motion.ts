import { useEffect, useRef } from 'react';
import {
	Easing,
	useAnimatedReaction,
	useReducedMotion,
	useSharedValue,
	withRepeat,
	withSequence,
	withSpring,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics } from '@/services/haptics';
import { restingRotation, SLICE_DEGREES } from '@/utils/wheel';

/** Degrees a millisecond: two turns a second. */
const SPEED = 0.72;
const FLAP_DEGREES = 22;
const FLAP_SPRING = { damping: 9, stiffness: 420, mass: 0.4 };

export interface WheelMotion {
	readonly rotation: SharedValue<number>;
	/** 1 for clockwise, or -1. A flick sets it. */
	readonly direction: SharedValue<number>;
	/** How far the last peg has pushed the pointer aside. */
	readonly flap: SharedValue<number>;
}

export interface WheelCue {
	/** The server has been asked. */
	readonly isWaiting: boolean;
	/** The server's answer, as the point of the wheel to stop on. */
	readonly angle: number | undefined;
	/** Goes straight to the answer. */
	readonly isSkipped: boolean;
	readonly onStopped: () => void;
}

/** Turns while it waits, then slows onto the answer. Frames run on the UI thread, without React. */
export function useWheelMotion({ isWaiting, angle, isSkipped, onStopped }: WheelCue): WheelMotion {
	const isReduced = useReducedMotion() || isSkipped;
	const rotation = useSharedValue(0);
	const direction = useSharedValue(1);
	const flap = useSharedValue(0);
	const latestOnStopped = useRef(onStopped);
	useEffect(() => void (latestOnStopped.current = onStopped));
	const isTurning = isWaiting && angle === undefined;

	useEffect(() => {
		const from = rotation.get();
		if (angle === undefined) {
			if (isTurning && !isReduced) {
				const oneTurn = { duration: 360 / SPEED, easing: Easing.linear };
				rotation.set(withRepeat(withTiming(from + 360 * direction.get(), oneTurn), -1));
			} else {
				// With no answer it rests between two slices, so that it seems to name nobody.
				rotation.set(withSpring(Math.round(from / SLICE_DEGREES) * SLICE_DEGREES));
			}
			return;
		}
		const stopped = (): void => latestOnStopped.current();
		if (isReduced) {
			rotation.set(-angle);
			return stopped();
		}
		const to = restingRotation(from, angle, direction.get());
		// A cubic ease-out starts at three times its mean speed, so this joins the turning smoothly.
		const slowing = {
			duration: (3 * Math.abs(to - from)) / SPEED,
			easing: Easing.out(Easing.cubic),
		};
		rotation.set(
			withTiming(to, slowing, (isFinished) => {
				if (isFinished) scheduleOnRN(stopped);
			}),
		);
	}, [angle, isTurning, isReduced, rotation, direction]);

	const { tick } = haptics;
	useAnimatedReaction(
		() => Math.floor(rotation.get() / SLICE_DEGREES),
		(peg, lastPeg) => {
			if (lastPeg === null || peg === lastPeg || isReduced) return;
			const pushed = withTiming(-FLAP_DEGREES * direction.get(), { duration: 30 });
			flap.set(withSequence(pushed, withSpring(0, FLAP_SPRING)));
			scheduleOnRN(tick);
		},
	);

	return { rotation, direction, flap };
}
