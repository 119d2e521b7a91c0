import type { Visibility } from '@journal/core';
import type { ReactNode } from 'react';

import { DraftCard } from '@/components/entries/editor/draft-card';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';

/** The drafts that belong on the Timeline, or those that belong behind the lock. */
export function DraftCards({ visibility }: { readonly visibility: Visibility }): ReactNode {
	return useEntryDrafts().map((named) => (
		<DraftCard key={named.name} {...named} visibility={visibility} />
	));
}
