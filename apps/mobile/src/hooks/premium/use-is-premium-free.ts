import { useAppSelector } from '@/hooks/use-runtime';

/** On a server with no store to sell through, Premium is a switch. */
export function useIsPremiumFree(): boolean {
	return useAppSelector(({ session }) => session.me?.billing === 'local');
}
