import { useCouple } from '@/hooks/use-couple';
import { useSession } from '@/hooks/use-session';

export type Stage = 'loading' | 'welcome' | 'name' | 'pairing' | 'journal';

/** How far the person has come. It decides which screens exist. */
export function useStage(): Stage {
	const { status, isWritingPrivately } = useSession();
	const { me, circle } = useCouple();
	if (status === 'loading') return 'loading';
	if (status === 'signed-out') return 'welcome';
	if (me.name === '') return 'name';
	return circle || isWritingPrivately ? 'journal' : 'pairing';
}
