import '../global.css';
import '@/services/intl';

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/layout/app-frame';
import { FONTS } from '@/constants/fonts';

export { CrashPage as ErrorBoundary } from '@/components/layout/crash-page';

export default function RootLayout(): ReactNode {
	useFonts(FONTS);
	return (
		<AppFrame>
			<Stack screenOptions={{ headerShown: false }} />
		</AppFrame>
	);
}
