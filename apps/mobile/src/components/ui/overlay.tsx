import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { TapShield } from '@/components/ui/tap-shield';
import { useIsCovered } from '@/hooks/use-is-covered';

interface Props {
	readonly label: string;
	/** Escape, Android's back, or VoiceOver's two-finger scrub. */
	readonly onDismiss: () => void;
	/** The system is showing something of its own, such as the share sheet. */
	readonly isUnderDialog?: boolean;
	readonly children: ReactNode;
}

/** A layer over the whole app that holds the focus. The one mounted last is on top. */
export function Overlay({ label, onDismiss, isUnderDialog = false, children }: Props): ReactNode {
	const isCovered = useIsCovered();
	// iOS keeps this layer above whatever it presents, so the layer has to get out of the way.
	const isHidden = Platform.OS === 'ios' && isUnderDialog;
	const layer = (
		<GestureHandlerRootView
			aria-hidden={isHidden}
			pointerEvents={isHidden ? 'none' : undefined}
			style={[StyleSheet.absoluteFill, isHidden && { opacity: 0 }]}
			onAccessibilityEscape={onDismiss}
		>
			{children}
			<TapShield />
		</GestureHandlerRootView>
	);
	// iOS presents one modal at a time, which would drop a dialog or a picker opened from a sheet.
	if (Platform.OS === 'ios')
		return (
			<FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
				{layer}
			</FullWindowOverlay>
		);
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
