import { useCouple } from '@/hooks/circles/use-couple';
import type { Person } from '@/store/circles/couple';

export interface Author extends Person {
	readonly isMe: boolean;
	/** "You", or the partner's name. */
	readonly label: string;
}

/** Me, then the partner if there is one. */
export function useAuthors(): Author[] {
	const { me, partner } = useCouple();
	const self = { ...me, isMe: true, label: 'You' };
	return partner ? [self, { ...partner, isMe: false, label: partner.name }] : [self];
}

export function useAuthor(userId: string | undefined): Author | undefined {
	return useAuthors().find(({ id }) => id === userId);
}
