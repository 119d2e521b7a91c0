import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { notePageMounted } from '@/services/first-paint';

interface Props {
	readonly children: ReactNode;
	/** The tab bar already keeps a tab clear of the home bar. */
	readonly isTab?: boolean;
}

/**
 * Keeps a page clear of the status bar, the home bar and the keyboard. Android draws edge to
 * edge and no longer resizes the window for the keyboard, so both platforms pad.
 */
export function PageFrame({ children, isTab = false }: Props): ReactNode {
	const insets = useSafeAreaInsets();
	const { background } = useThemeColours();
	const bottom = isTab ? 0 : insets.bottom;
	useEffect(notePageMounted, []);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottom}
			style={{ flex: 1, backgroundColor: background }}
		>
			<View
				role="main"
				className="flex-1"
				style={{ marginTop: insets.top, marginBottom: bottom }}
			>
				{children}
			</View>
		</KeyboardAvoidingView>
	);
}
