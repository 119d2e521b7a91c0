import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The library acts once for each key, but Android can give the running app a new window.
let windows = 0;

/**
 * Keeps content out of the app switcher without waiting for JavaScript. Android takes its
 * snapshot before the app hears that it is leaving, so only a secure window hides it, which also
 * rules out screenshots. iOS gets a native blur, for when the cover is drawn too late.
 */
export function guardSwitcher(): Promise<void> {
	return Platform.OS === 'ios'
		? enableAppSwitcherProtectionAsync(FULL_BLUR)
		: preventScreenCaptureAsync(`window-${++windows}`);
}
