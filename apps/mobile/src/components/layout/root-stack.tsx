import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { FONTS } from '@/constants/fonts';
import { useOnboardingStep } from '@/hooks/account/use-onboarding-step';
import { useSession } from '@/hooks/account/use-session';
import { usePairingMoment } from '@/hooks/circles/use-pairing-moment';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { forgetPickedFiles } from '@/services/file-picker';
import { forgetSharedFiles } from '@/services/share-file';

/** A route that is missing here would open without signing in; a test holds the list complete. */
const JOURNAL_SCREENS = [
	'(tabs)',
	'day/[dayKey]',
	'entry/[id]',
	'write',
	'search',
	'photos',
	'unsent',
	'memory/[id]',
	'question/[id]',
	'ask',
	'event/[id]',
	'roulette',
	'ideas',
	'letters',
	'letter/[id]',
	'write-letter',
	'insight/[id]',
];

void SplashScreen.preventAutoHideAsync();

/** A screen that stops being allowed leaves the history, and the first allowed one opens. */
export function RootStack(): ReactNode {
	const step = useOnboardingStep();
	const { appearance, status } = useSession();
	const { background } = useThemeColours();
	const [hasFonts, fontError] = useFonts(FONTS);
	// A browser swaps a font in when it arrives. A phone would keep the wrong one.
	const canDrawText = hasFonts || fontError !== null || process.env.EXPO_OS === 'web';
	const isReady = step !== 'loading' && canDrawText;

	usePairingMoment();
	useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
	useEffect(() => void setBackgroundColorAsync(background), [background]);
	// An export, or a file to import, stays no longer than the next launch or sign-out.
	useEffect(forgetSharedFiles, [status]);
	useEffect(forgetPickedFiles, [status]);
	useEffect(() => {
		if (isReady) void SplashScreen.hideAsync();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<Stack
			screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
		>
			<Stack.Protected guard={step === 'welcome'}>
				<Stack.Screen name="welcome" />
			</Stack.Protected>
			<Stack.Protected guard={step === 'name'}>
				<Stack.Screen name="name" />
			</Stack.Protected>
			<Stack.Protected guard={step === 'journal'}>
				{JOURNAL_SCREENS.map((name) => (
					<Stack.Screen key={name} name={name} />
				))}
			</Stack.Protected>
			<Stack.Protected guard={step === 'journal' || step === 'pairing'}>
				<Stack.Screen name="pairing" />
				<Stack.Screen name="settings" />
				<Stack.Screen name="premium" />
				<Stack.Screen name="put-back" />
				<Stack.Screen name="import" />
			</Stack.Protected>
			<Stack.Screen name="join" />
		</Stack>
	);
}
