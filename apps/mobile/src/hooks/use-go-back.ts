import { router } from 'expo-router';

function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Goes back, or home when a link or a notice opened this screen with nothing behind it. */
export function useGoBack(): () => void {
	return goBack;
}
