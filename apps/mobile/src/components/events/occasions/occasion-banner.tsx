import { milestoneOf, type Occurrence } from '@journal/core';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Waves } from '@/components/ui/wave-banner';
import { SPRING } from '@/constants/layout';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { chance } from '@/utils/waves';

/** Drawings are centred in this box, and cropped to the banner. */
const SKY = '-240 -80 480 160';
const MOST_RINGS = 12;
const EVENING = '17:00';
const MOON = 'M90 -24a22 22 0 1 0 24 30a19 19 0 0 1 -24 -30Z';

function Sky({ children }: { readonly children: ReactNode }): ReactNode {
	return (
		<View style={StyleSheet.absoluteFill} className="items-center justify-center">
			<Svg width={480} height={160} viewBox={SKY} style={{ flexShrink: 0 }}>
				{children}
			</Svg>
		</View>
	);
}

interface DotsProps {
	readonly seed: string;
	readonly count: number;
	readonly size: number;
	readonly colours: readonly string[];
	/** How far from the centre they keep. */
	readonly gap?: number;
}

function Dots({ seed, count, size, colours, gap = 0 }: DotsProps): ReactNode {
	return Array.from({ length: count }, (_, index) => (
		<Circle
			key={index}
			cx={(index % 2 ? 1 : -1) * (gap + ((220 - gap) * (index + 0.5)) / count)}
			cy={chance(`${index} height ${seed}`) * 100 - 60}
			r={size * (0.5 + chance(`${index} size ${seed}`))}
			fill={colours[index % colours.length]}
			opacity={0.6}
		/>
	));
}

function Numeral({ value, size }: { readonly value: number; readonly size: number }): ReactNode {
	return (
		<Text
			variant="title"
			allowFontScaling={false}
			style={{ fontSize: size, lineHeight: size * 1.25 }}
		>
			{value.toLocaleString('en')}
		</Text>
	);
}

interface FaceProps {
	readonly occurrence: Occurrence;
	readonly height: number;
}

/** A sun with a ring for each year, confetti for a milestone, and the moon for an evening out. */
function Face({ occurrence, height }: FaceProps): ReactNode {
	const { creator, joiner, surface } = useThemeColours();
	const { id, kind, years, localTime } = occurrence;
	const days = milestoneOf(occurrence);
	const sun = height * 0.25;
	if (days) {
		return (
			<>
				<Sky>
					<Dots
						seed={`${days} ${id}`}
						count={36}
						size={3.2}
						colours={[creator, joiner, creator]}
						gap={height * 0.5}
					/>
				</Sky>
				<Numeral value={days} size={height * 0.36} />
			</>
		);
	}
	if (kind === 'anniversary') {
		return (
			<>
				<Sky>
					{Array.from({ length: Math.min(years, MOST_RINGS) }, (_, ring) => (
						<Circle
							key={ring}
							r={sun + (ring + 1) * 14}
							fill="none"
							stroke={creator}
							strokeWidth={1.5}
							opacity={0.5 - ring * 0.03}
						/>
					))}
					<Circle r={sun} fill={surface} />
				</Sky>
				{years > 0 ? (
					<Numeral value={years} size={sun * (years > 99 ? 0.9 : 1.2)} />
				) : (
					<Icon icon={Heart} size={sun} />
				)}
			</>
		);
	}
	return (
		<Sky>
			{localTime && localTime >= EVENING ? (
				<>
					<Dots seed={id} count={16} size={1.4} colours={[joiner]} />
					<Path d={MOON} fill={joiner} />
				</>
			) : (
				<Circle cx={96} cy={10} r={24} fill={creator} opacity={0.35} />
			)}
		</Sky>
	);
}

/** Springs up from behind the waves, unless motion is reduced. */
function Rising({
	by,
	children,
}: {
	readonly by: number;
	readonly children: ReactNode;
}): ReactNode {
	const offset = useSharedValue(by);
	useEffect(() => offset.set(withSpring(0, { ...SPRING, stiffness: 60 })), [offset]);
	const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
	return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

/** The couple's waves, under a sky that is different for each kind of day. */
export function OccasionBanner({
	isRising = false,
	...props
}: FaceProps & { readonly isRising?: boolean }): ReactNode {
	const { occurrence, height } = props;
	const { id, kind, localTime } = occurrence;
	const isNight = kind === 'date_plan' && (localTime ?? '') >= EVENING;
	const ground = isNight || milestoneOf(occurrence) ? 'bg-joiner-soft' : 'bg-creator-soft';
	const face = (
		<View className="items-center justify-center" style={{ height: height * 0.78 }}>
			<Face {...props} />
		</View>
	);
	return (
		<View aria-hidden className={`overflow-hidden ${ground}`} style={{ height }}>
			{isRising ? <Rising by={height / 2}>{face}</Rising> : face}
			<View className="absolute inset-x-0 bottom-0" style={{ height: height * 0.42 }}>
				<Waves seed={id} />
			</View>
		</View>
	);
}
