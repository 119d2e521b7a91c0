import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useAwayState } from '@/hooks/use-away-state';
import type { ShownReply } from '@/store/replies/reply-selectors';
import { replySeen } from '@/store/replies/reply-writes';

/** Marks replies as seen while they are in sight and the app is in front. Gives the ids that were new on this visit. */
export function useSeenReplies(
	replies: readonly ShownReply[],
	isInSight: boolean,
): readonly string[] {
	const outbox = useOutbox();
	const [isFocused, away] = [useIsFocused(), useAwayState()];
	const [newIds, setNewIds] = useState<readonly string[]>([]);
	const [marked] = useState(() => new Set<string>());
	const arrived = replies.flatMap(({ id, isNew }) => (isNew && !newIds.includes(id) ? id : []));
	if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

	useEffect(() => {
		if (!isInSight || !isFocused || away) return;
		for (const id of newIds.filter((one) => !marked.has(one))) {
			marked.add(id);
			// If the device cannot store this, the reply is merely new again next time.
			outbox.enqueue(replySeen, { id }).catch(() => undefined);
		}
	}, [newIds, marked, isInSight, isFocused, away, outbox]);

	return newIds;
}
