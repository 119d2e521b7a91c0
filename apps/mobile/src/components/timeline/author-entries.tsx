import { excerptOf, LIMITS } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PendingBadge } from '@/components/entries/pending-badge';
import { Collage } from '@/components/photos/collage';
import { NewReplyMark } from '@/components/replies/new-reply-mark';
import { Badge } from '@/components/ui/badge';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import type { Author } from '@/hooks/circles/use-authors';
import type { ShownEntry } from '@/store/entries/entry-selectors';

const SHOWN = 3;

interface Props {
	readonly author: Author;
	/** Newest first. */
	readonly entries: readonly ShownEntry[];
	readonly newIds: ReadonlySet<string>;
}

/** One person's part of a day's card: how much they wrote, how the latest begins, and its photos. */
export function AuthorEntries({ author, entries, newIds }: Props): ReactNode {
	if (entries.length === 0) return null;
	const pending = entries.find(({ isPending }) => isPending);
	return (
		<View className="gap-2">
			<View className="-mb-1 min-h-6 flex-row items-center gap-2">
				<NameTag person={author} label={author.label} />
				<Text variant="caption" className="grow">
					{entries.length === 1 ? '1 entry' : `${entries.length} entries`}
				</Text>
				{pending && <PendingBadge entryId={pending.id} />}
				{entries.some(({ id }) => newIds.has(id)) && (
					<Badge label="New" tone={author.role} />
				)}
			</View>
			{/* Keyed by position, so that a recycled card keeps its views. */}
			{entries.slice(0, SHOWN).map((entry, index) => (
				<View
					key={index}
					className={index > 0 ? 'border-t border-default pt-2' : undefined}
				>
					<Text variant="excerpt" numberOfLines={entries.length > 1 ? 2 : 3}>
						{excerptOf(entry.text, LIMITS.excerpt)}
					</Text>
				</View>
			))}
			<NewReplyMark to={entries.map(({ id }) => id)} />
			<Collage photos={entries.flatMap(({ photos }) => photos)} />
		</View>
	);
}
