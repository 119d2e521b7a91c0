import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsCovered } from '@/hooks/use-is-covered';

interface Props {
	readonly label: string;
	/** Escape, Android's back, or VoiceOver's two-finger scrub. */
	readonly onDismiss: () => void;
	readonly children: ReactNode;
}

/** A layer over the whole app that holds the focus. The one mounted last is on top. */
export function Overlay({ label, onDismiss, children }: Props): ReactNode {
	const isCovered = useIsCovered();
	const layer = (
		<GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
			{children}
		</GestureHandlerRootView>
	);
	// iOS presents one modal at a time, which would drop a dialog or a picker opened from a sheet.
	if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			// A phone gives each layer a window of its own. In a browser they share one page.
			aria-hidden={Platform.OS === 'web' && isCovered}
			onRequestClose={onDismiss}
		>
			{layer}
		</Modal>
	);
}
