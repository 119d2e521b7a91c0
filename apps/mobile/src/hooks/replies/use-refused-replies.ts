import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/use-runtime';
import { selectRepliesTo } from '@/store/replies/reply-selectors';
import { replyItem, replyPut } from '@/store/replies/reply-writes';

/** The outbox items of my replies to an entry or reveal of which the server has refused a write. */
export function useRefusedReplies(to: string): readonly string[] {
	return useAppSelector((state) => {
		const refused = state.outbox.writes.filter(
			(write) =>
				write.status === 'refused' &&
				(replyPut.read(write)?.payload.to === to ||
					selectRepliesTo(state, to).some((reply) => replyItem(reply) === write.item)),
		);
		return [...new Set(refused.map(({ item }) => item))];
	}, shallowEqual);
}
