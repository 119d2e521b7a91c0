import { useEffect, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withSpring,
	type SharedValue,
} from 'react-native-reanimated';

import {
	Back,
	Flap,
	LetterPaper,
	LETTER,
	PAPER,
	Pocket,
	RaisedFlap,
	SEAL,
	SealHalf,
} from '@/components/reveals/envelope-parts';
import { SPRING } from '@/constants/layout';
import type { Person } from '@/store/circles/couple';

/** From the breaking of the seal: when the flap lifts, the letters rise, and all is at rest. */
export const OPENING_MS = { flap: 160, letters: 480, end: 1500 } as const;

const SLOW_SPRING = { damping: 18, stiffness: 110, mass: 1 } as const;
const RISE = 64;
const BODY: ViewStyle = { position: 'absolute', top: PAPER.flap, left: 0 };
/** Twice the flap's height, so that scaling it about its centre folds it along the hinge. */
const HINGED: ViewStyle = { position: 'absolute', top: 0, left: 0, height: PAPER.flap * 2 };

interface HalfProps {
	readonly progress: SharedValue<number>;
	/** -1 for the left of the two, 1 for the right, 0 for one alone. */
	readonly side: -1 | 0 | 1;
	readonly children: ReactNode;
}

function Rising({ progress, side, children }: HalfProps): ReactNode {
	const motion = useAnimatedStyle(() => ({
		transform: [
			{ translateY: -RISE * progress.value },
			{ rotate: `${side * 4 * progress.value}deg` },
		],
	}));
	const left = (PAPER.width - LETTER.width) / 2 + side * 54;
	return (
		<Animated.View style={[BODY, { top: PAPER.flap + 14, left }, motion]}>
			{children}
		</Animated.View>
	);
}

function Breaking({ progress, side, children }: HalfProps): ReactNode {
	const motion = useAnimatedStyle(() => ({
		opacity: 1 - progress.value ** 3,
		transform: [
			{ translateX: side * 34 * progress.value },
			{ translateY: 36 * progress.value ** 2 },
			{ rotate: `${side * 32 * progress.value}deg` },
		],
	}));
	const place = {
		top: PAPER.flap * 2 - SEAL / 2 - 10,
		left: PAPER.width / 2 - (side < 0 ? SEAL / 2 : 0),
	};
	return <Animated.View style={[BODY, place, motion]}>{children}</Animated.View>;
}

interface Props {
	/** `waiting` is open, with only my letter in it. */
	readonly state: 'waiting' | 'sealed' | 'opening';
	readonly seed: string;
	/** Me and then my partner, or the author of a single letter. */
	readonly authors: readonly [Person, Person?];
}

/** Reanimated's springs jump straight to their end when the system asks for reduced motion. */
export function Envelope({ state, seed, authors: [first, second] }: Props): ReactNode {
	const atFirst = state === 'waiting' ? 1 : 0;
	const seal = useSharedValue(atFirst);
	const flap = useSharedValue(atFirst);
	const letters = useSharedValue(atFirst * 0.5);
	const arrival = useSharedValue(0);

	useEffect(() => {
		arrival.set(withSpring(1, SPRING));
		if (state !== 'opening') return;
		const smooth = { ...SLOW_SPRING, overshootClamping: true };
		seal.set(withSpring(1, smooth));
		flap.set(withDelay(OPENING_MS.flap, withSpring(1, smooth)));
		letters.set(withDelay(OPENING_MS.letters, withSpring(1, { ...SLOW_SPRING, damping: 12 })));
	}, [state, arrival, seal, flap, letters]);

	// Closed, it sits in the middle of the room that the raised flap will need.
	const whole = useAnimatedStyle(() => ({
		transform: [
			{ translateY: (flap.value - 1) * (PAPER.flap / 3) },
			{ scale: 0.9 + 0.1 * arrival.value },
		],
	}));
	const outside = useAnimatedStyle(() => ({
		opacity: flap.value < 0.5 ? 1 : 0,
		transform: [{ scaleY: Math.max(0.01, Math.cos(flap.value * Math.PI)) }],
	}));
	const inside = useAnimatedStyle(() => ({
		opacity: flap.value < 0.5 ? 0 : 1,
		transform: [{ scaleY: Math.max(0.01, -Math.cos(flap.value * Math.PI)) }],
	}));

	return (
		<View aria-hidden pointerEvents="none" className="self-center">
			<Animated.View
				style={[{ width: PAPER.width, height: PAPER.flap + PAPER.height }, whole]}
			>
				<View style={BODY}>
					<Back />
				</View>
				<Animated.View style={[HINGED, { top: 3 }, inside]}>
					<RaisedFlap seed={seed} />
				</Animated.View>
				<Rising progress={letters} side={second ? -1 : 0}>
					<LetterPaper author={first} />
				</Rising>
				{second && (
					<Rising progress={letters} side={1}>
						<LetterPaper author={second} isMissing={state === 'waiting'} />
					</Rising>
				)}
				<View style={BODY}>
					<Pocket />
				</View>
				<Animated.View style={[HINGED, { justifyContent: 'flex-end' }, outside]}>
					<Flap />
				</Animated.View>
				<Breaking progress={seal} side={-1}>
					<SealHalf role={first.role} isLeft />
				</Breaking>
				<Breaking progress={seal} side={1}>
					<SealHalf role={(second ?? first).role} isLeft={false} />
				</Breaking>
			</Animated.View>
		</View>
	);
}
