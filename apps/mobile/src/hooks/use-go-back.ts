import { router } from 'expo-router';
import { useCallback } from 'react';

import { useOnboardingStep } from '@/hooks/account/use-onboarding-step';

/** Goes back, or home when a link or a notice opened this screen with nothing behind it. */
export function useGoBack(): () => void {
	const home = useHome();
	return useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [home]);
}

/** The first screen that this person may open. */
export function useHome(): string {
	const step = useOnboardingStep();
	return step === 'journal' || step === 'loading' ? '/' : `/${step}`;
}
