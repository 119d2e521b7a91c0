import { type ReactNode, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

/** The longest that systems wait for the second half of a double tap. */
const DOUBLE_TAP_MS = 500;
/** How far from the first tap a thumb's second one lands. */
const REACH = 28;
/** A browser would take the focus from a field that the first tap has just opened. */
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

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

function shieldTappedSpot(event?: GestureResponderEvent): void {
	const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
	if (!x || !y) return;
	clearTimeout(timer);
	timer = setTimeout(() => moveTo(null), DOUBLE_TAP_MS);
	moveTo({ x, y });
}

/**
 * Makes a double tap one action: for a moment the spot that was tapped takes no taps, whatever has
 * appeared there. The rest of the screen stays live. A key press has no spot.
 */
export function shielded(onPress: () => void): (event?: GestureResponderEvent) => void {
	return (event) => {
		shieldTappedSpot(event);
		onPress();
	};
}

/** Goes last in every layer that fills the window. It stays mounted, so a tap only moves it. */
export function TapShield(): ReactNode {
	const at = useSyncExternalStore(subscribe, () => spot);
	const size = at ? 2 * REACH : 0;
	return (
		<View
			{...KEEP_FOCUS}
			aria-hidden
			collapsable={false}
			testID="tap-shield"
			className="absolute select-none"
			style={{
				left: (at?.x ?? 0) - REACH,
				top: (at?.y ?? 0) - REACH,
				width: size,
				height: size,
			}}
		/>
	);
}
