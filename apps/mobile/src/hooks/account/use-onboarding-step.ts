import { useSession } from '@/hooks/account/use-session';
import { useCouple } from '@/hooks/circles/use-couple';
import { useInvitation } from '@/hooks/circles/use-invitation';

export type OnboardingStep = 'loading' | 'welcome' | 'name' | 'pairing' | 'journal';

/** How far the person has come. It decides which screens exist. */
export function useOnboardingStep(): OnboardingStep {
	const { status, isWritingPrivately } = useSession();
	const { me, circle, isPaired } = useCouple();
	const invitation = useInvitation();
	if (status === 'loading') return 'loading';
	if (status === 'signed-out') return 'welcome';
	if (me.name === '') return 'name';
	// An invitation comes before a closed circle.
	return isPaired || isWritingPrivately || (circle && !invitation) ? 'journal' : 'pairing';
}
