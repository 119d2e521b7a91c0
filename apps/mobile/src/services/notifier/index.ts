import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { Notifier } from '@/services/notifier/notifier';
import { createPhoneNotifier } from '@/services/notifier/phone-notifier';
import { createRecordingNotifier } from '@/services/notifier/recording-notifier';

// In Expo Go on Android, merely importing expo-notifications throws.
export const notifier: Notifier =
	Platform.OS === 'android' && isRunningInExpoGo()
		? createRecordingNotifier()
		: createPhoneNotifier();
