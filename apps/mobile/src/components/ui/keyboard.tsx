import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

// On Android, React Native's own keeps its padding after the keyboard closes, and misses a change of height.
export { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export function KeyboardHost({ children }: { readonly children: ReactNode }): ReactNode {
	// Preloading would open iOS's keyboard for an instant at launch.
	return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}
