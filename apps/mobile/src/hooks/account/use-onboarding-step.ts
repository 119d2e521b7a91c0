import { useSession } from '@/hooks/account/use-session';
import { useCouple } from '@/hooks/circles/use-couple';

export type OnboardingStep = 'loading' | 'welcome' | 'name' | 'pairing' | 'journal';

/** How far the person has come. It decides which screens exist. */
export function useOnboardingStep(): OnboardingStep {
	const { status, isWritingPrivately } = useSession();
	const { me, circle } = useCouple();
	if (status === 'loading') return 'loading';
	if (status === 'signed-out') return 'welcome';
	if (me.name === '') return 'name';
	return circle || isWritingPrivately ? 'journal' : 'pairing';
}
