import Constants from 'expo-constants';
import { osName } from 'expo-device';

/** Such as "Chrome on Windows". */
export const deviceName: string = [Constants.deviceName ?? 'Browser', osName]
	.filter(Boolean)
	.join(' on ');
