import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { type Tone, useThemeColours } from '@/hooks/use-theme-colours';
import { haptics } from '@/services/haptics';

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const MIDDLE = 5;
const MOVES: Record<string, number> = {
	increment: 1,
	ArrowRight: 1,
	ArrowUp: 1,
	End: STEPS.length,
	decrement: -1,
	ArrowLeft: -1,
	ArrowDown: -1,
	Home: -STEPS.length,
};

function clamp(step: number): number {
	return Math.min(STEPS.length, Math.max(1, step));
}

interface Props {
	readonly label: string;
	/** Null until it is touched: an untouched slider holds no mood. */
	readonly value: number | null;
	readonly onChange: (value: number) => void;
	/** The finger has lifted, or a key has been pressed. */
	readonly onCommit?: (value: number) => void;
	readonly tone?: Tone;
}

export function MoodSlider({
	label,
	value,
	onChange,
	onCommit,
	tone = 'foreground',
}: Props): ReactNode {
	const colours = useThemeColours();
	const width = useRef(1);
	const stepAt = (x: number): number => clamp(Math.ceil((x / width.current) * STEPS.length));

	function slideTo(step: number): void {
		if (step === value) return;
		haptics.tick();
		onChange(step);
	}

	function settleOn(step: number): void {
		slideTo(step);
		onCommit?.(step);
	}

	function move(name: string): boolean {
		const by = MOVES[name];
		if (by === undefined) return false;
		settleOn(value === null && Math.abs(by) === 1 ? MIDDLE : clamp((value ?? MIDDLE) + by));
		return true;
	}

	// A mostly vertical drag is left to the page, so scrolling past logs nothing.
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-6, 6])
		.failOffsetY([-12, 12])
		.onUpdate(({ x }) => slideTo(stepAt(x)))
		.onEnd(({ x }) => settleOn(stepAt(x)));
	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(12)
		.maxDuration(5000)
		.onEnd(({ x }, isTap) => isTap && settleOn(stepAt(x)));
	const browserKeys = {
		onKeyDown: (event: KeyboardEvent) => move(event.key) && event.preventDefault(),
	};

	return (
		<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
			<View
				accessible
				tabIndex={0}
				accessibilityRole="adjustable"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={STEPS.length}
				aria-valuenow={value ?? 0}
				aria-valuetext={value === null ? 'Not set' : `${value} out of ${STEPS.length}`}
				accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
				onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
				onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
				className="h-12 flex-row items-center rounded-full bg-default web:cursor-pointer"
				{...browserKeys}
			>
				{value !== null && (
					<View className="absolute inset-0 overflow-hidden rounded-full">
						<View
							className="h-full rounded-r-xl"
							style={{
								width: `${(value / STEPS.length) * 100}%`,
								backgroundColor: colours[tone],
							}}
						/>
					</View>
				)}
				{STEPS.map((step) => (
					<Text
						key={step}
						aria-hidden
						selectable={false}
						allowFontScaling={false}
						variant={step === value ? 'heading' : 'caption'}
						tone={value !== null && step <= value ? 'inverse' : 'muted'}
						className="flex-1 text-center"
					>
						{step}
					</Text>
				))}
			</View>
		</GestureDetector>
	);
}
