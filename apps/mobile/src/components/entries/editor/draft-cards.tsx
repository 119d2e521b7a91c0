import type { Visibility } from '@journal/core';
import type { ReactNode } from 'react';

import { DraftCard } from '@/components/entries/editor/draft-card';
import { StrayReplyRows } from '@/components/replies/stray-replies';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';

/** The drafts that belong on the Timeline, or those that belong behind the lock. */
export function DraftCards({ visibility }: { readonly visibility: Visibility }): ReactNode {
	const drafts = useEntryDrafts();
	// Without an open circle, the Timeline offers no drafts.
	const repliesBelong = useCouple().openCircleId ? 'shared' : 'private';
	return (
		<>
			{drafts.map((named) => (
				<DraftCard key={named.name} {...named} visibility={visibility} />
			))}
			{visibility === repliesBelong && <StrayReplyRows />}
		</>
	);
}
