import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCouple } from '@/store/circles/couple';
import { selectUnseenReplies } from '@/store/replies/reply-selectors';

/** Shows while a reply to any of these entries or reveals has yet to be seen. */
export function NewReplyMark({ to }: { readonly to: readonly string[] }): ReactNode {
	const role = useAppSelector((state) => selectCouple(state).partner?.role);
	const count = useAppSelector((state) =>
		to.reduce((sum, id) => sum + (selectUnseenReplies(state).get(id) ?? 0), 0),
	);
	if (count === 0) return null;
	return (
		<Badge icon={MessageCircle} tone={role} label={count > 1 ? 'New replies' : 'New reply'} />
	);
}
