import { Platform } from 'react-native';

import { guardSwitcher } from '@/services/switcher-guard';

const mockNative = { preventScreenCapture: jest.fn(), enableAppSwitcherProtection: jest.fn() };
jest.unmock('expo-screen-capture');
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
	__esModule: true,
	get default() {
		return mockNative;
	},
}));

test('each new window is guarded, since Android makes one without restarting the app', async () => {
	await guardSwitcher();
	await guardSwitcher();
	const { preventScreenCapture, enableAppSwitcherProtection } = mockNative;
	const guard = Platform.OS === 'ios' ? enableAppSwitcherProtection : preventScreenCapture;
	expect(guard).toHaveBeenCalledTimes(2);
});
