// Stands in for the phone's native modules. A test steers one by importing its function:
// `jest.mocked(authenticateAsync).mockResolvedValue({ success: false })`.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The store answers a real server in its own time, which React would report as outside act().
const printError = console.error;
console.error = (message, ...rest) => {
	if (!/not wrapped in act|not configured to support act/.test(String(message)))
		printError(message, ...rest);
};

const mockDefaults = new Map();
/** A mock that goes back to this behaviour before each test. */
function mockSteerable(behaviour = async () => undefined) {
	const mock = jest.fn(behaviour);
	mockDefaults.set(mock, behaviour);
	return mock;
}
const mockAnswer = (answer) => mockSteerable(async () => answer);
const mockGranted = () => mockAnswer({ status: 'granted', granted: true, canAskAgain: true });
const mockListener = () => mockSteerable(() => ({ remove() {} }));

beforeEach(() => {
	mockDefaults.forEach((behaviour, mock) => mock.mockReset().mockImplementation(behaviour));
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
	...require('react-native-safe-area-context/jest/mock').default,
	SafeAreaListener: ({ children }) => children,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(844),
		measureFirstChildLayout: box(844),
		measureItemLayout: box(80),
	};
});
jest.mock('uniwind', () => {
	const grey = (names) => (Array.isArray(names) ? names.map(grey) : '#808080');
	return {
		Uniwind: {
			setTheme: mockSteerable(() => undefined),
			updateInsets() {},
			getCSSVariable: grey,
		},
		useUniwind: () => ({ theme: 'light' }),
		useCSSVariable: grey,
		useResolveClassNames: () => ({}),
		withUniwind: (component) => component,
	};
});

jest.mock('expo-font', () => ({
	...jest.requireActual('expo-font'),
	useFonts: () => [true, null],
}));
jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	createURL: (path) => `couplesjournal://${path}`,
	addEventListener: mockListener(),
	openSettings: mockSteerable(),
}));
jest.mock('expo-localization', () => ({
	getCalendars: mockSteerable(() => [{ timeZone: 'UTC', uses24hourClock: true }]),
	getLocales: mockSteerable(() => [{ regionCode: 'GB' }]),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: mockSteerable() }));
jest.mock('expo-sharing', () => ({ shareAsync: mockSteerable() }));
jest.mock('expo-calendar/legacy', () => ({
	Frequency: { YEARLY: 'yearly' },
	requestCalendarPermissionsAsync: mockGranted(),
	createEventInCalendarAsync: mockAnswer({ action: 'done', id: null }),
}));
jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	selectionAsync: mockSteerable(),
	impactAsync: mockSteerable(),
	notificationAsync: mockSteerable(),
}));
jest.mock('expo-screen-capture', () => ({
	enableAppSwitcherProtectionAsync: mockSteerable(),
	preventScreenCaptureAsync: mockSteerable(),
}));
jest.mock('expo-local-authentication', () => ({
	SecurityLevel: { NONE: 0, SECRET: 1 },
	getEnrolledLevelAsync: mockAnswer(1),
	authenticateAsync: mockAnswer({ success: true }),
}));
jest.mock('expo-image-picker', () => ({
	...jest.requireActual('expo-image-picker'),
	requestMediaLibraryPermissionsAsync: mockAnswer({ granted: false }),
	launchImageLibraryAsync: mockAnswer({ canceled: true, assets: null }),
}));
jest.mock('expo-location', () => ({
	...jest.requireActual('expo-location'),
	getForegroundPermissionsAsync: mockAnswer({ granted: false }),
	requestForegroundPermissionsAsync: mockGranted(),
	getLastKnownPositionAsync: mockAnswer(null),
	getCurrentPositionAsync: mockAnswer({ coords: { latitude: 52.52, longitude: 13.405 } }),
}));
// jest-expo mocks Expo Go's native module too, and the app would take that for Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({
	isRunningInExpoGo: () => false,
	getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-notifications', () => ({
	...jest.requireActual('expo-notifications/build/Notifications.types'),
	...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
	setNotificationHandler() {},
	setNotificationChannelAsync: async () => null,
	getPermissionsAsync: mockAnswer({ granted: false, canAskAgain: false }),
	requestPermissionsAsync: mockGranted(),
	getDevicePushTokenAsync: mockAnswer({ type: 'ios', data: 'a'.repeat(64) }),
	addPushTokenListener: mockListener(),
	unregisterForNotificationsAsync: mockSteerable(),
	getAllScheduledNotificationsAsync: mockAnswer([]),
	scheduleNotificationAsync: mockSteerable(),
	cancelScheduledNotificationAsync: mockSteerable(),
	dismissAllNotificationsAsync: mockSteerable(),
	addNotificationResponseReceivedListener: mockListener(),
	getLastNotificationResponse: mockSteerable(() => null),
	clearLastNotificationResponse: mockSteerable(() => undefined),
}));

// Each test has a device of its own, where the app keeps one for the life of the process.
jest.mock('@/providers/store-provider', () => ({
	StoreProvider: ({ children }) => {
		const { RuntimeProvider } = require('@/providers/runtime-provider');
		const { runtime } = require('./open-app').currentDevice();
		return require('react').createElement(RuntimeProvider, { runtime }, children);
	},
}));
