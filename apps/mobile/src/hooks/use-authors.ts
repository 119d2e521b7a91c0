import type { Member } from '@journal/core';

import { useCouple } from '@/hooks/use-couple';

export interface Author extends Pick<Member, 'id' | 'displayName' | 'role'> {
	readonly isMe: boolean;
	/** "You", or the partner's name. */
	readonly label: string;
}

/** Me, then the partner if there is one. */
export function useAuthors(): Author[] {
	const { me, partner } = useCouple();
	return (partner ? [me, partner] : [me]).map(({ id, name, role }) => ({
		id,
		role,
		displayName: name,
		isMe: id === me.id,
		label: id === me.id ? 'You' : name,
	}));
}
