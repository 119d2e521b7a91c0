import type { Person } from '@/store/circles/couple';

import { useCouple } from './use-couple';

/** Finds one of the two people of the circle on screen by their id. */
export function useMember(): (userId: string) => Person & { readonly isMe: boolean } {
	const { me, partner } = useCouple();
	return (userId) =>
		userId === me.id || !partner ? { ...me, isMe: true } : { ...partner, isMe: false };
}
