import { type ReactNode, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

/** The longest that systems wait for the second half of a double tap. */
const DOUBLE_TAP_MS = 500;
/** How far from the first tap a thumb's second one lands. */
const REACH = 28;

const listeners = new Set<() => void>();
let spot: { readonly x: number; readonly y: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function moveTo(next: typeof spot): void {
	spot = next;
	listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
	listeners.add(listener);
	return () => void listeners.delete(listener);
}

/**
 * A double tap on a button is one action: for a moment the spot that was tapped takes no taps,
 * whatever has appeared there. The rest of the screen stays live. A key press has no spot.
 */
export function shieldTappedSpot(event?: GestureResponderEvent): void {
	const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
	if (!x || !y) return;
	clearTimeout(timer);
	timer = setTimeout(() => moveTo(null), DOUBLE_TAP_MS);
	moveTo({ x, y });
}

/** Goes last in every layer that fills the window. */
export function TapShield(): ReactNode {
	const at = useSyncExternalStore(subscribe, () => spot);
	if (!at) return null;
	return (
		<View
			aria-hidden
			collapsable={false}
			testID="tap-shield"
			className="absolute select-none"
			style={{ left: at.x - REACH, top: at.y - REACH, width: 2 * REACH, height: 2 * REACH }}
		/>
	);
}
