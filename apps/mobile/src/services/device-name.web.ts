import Constants from 'expo-constants';

/** Such as "Chrome on Windows". Loading expo-device parses the user agent, so it waits until now. */
export async function deviceName(): Promise<string> {
	const { osName } = await import('expo-device');
	return [Constants.deviceName ?? 'Browser', osName].filter(Boolean).join(' on ');
}
