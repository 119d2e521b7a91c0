import { router } from 'expo-router';
import { useCallback } from 'react';

import { useStage } from '@/hooks/use-stage';

/** Goes back, or home when a link or a notice opened this screen with nothing behind it. */
export function useGoBack(): () => void {
	const home = useHome();
	return useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [home]);
}

/** The first screen that this person may open. */
export function useHome(): string {
	const stage = useStage();
	return stage === 'journal' || stage === 'loading' ? '/' : `/${stage}`;
}
