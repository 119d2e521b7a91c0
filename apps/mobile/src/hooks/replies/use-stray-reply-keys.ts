import { shallowEqual } from 'react-redux';

import { useDraftKeys } from '@/hooks/use-draft';
import { useAppSelector } from '@/hooks/use-runtime';
import { readReplyDraftKey, REPLY_DRAFTS } from '@/store/replies/reply-draft';
import { selectMayReply, selectReplies } from '@/store/replies/reply-selectors';

/** The keys of reply drafts that can no longer be sent: their entry, circle or reply has gone. */
export function useStrayReplyKeys(): readonly string[] {
	const keys = useDraftKeys(REPLY_DRAFTS);
	return useAppSelector(
		(state) =>
			keys.filter((key) => {
				const { to, id } = readReplyDraftKey(key);
				const hasPlace = selectMayReply(state, to) && (!id || selectReplies(state).has(id));
				return state.copy.isWhole && !hasPlace;
			}),
		shallowEqual,
	);
}
