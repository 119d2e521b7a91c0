import { matchesSearch } from '@journal/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PendingBadge } from '@/components/entries/pending-badge';
import { Collage } from '@/components/photos/collage';
import { Thumbnail } from '@/components/photos/thumbnail';
import { MarkedText } from '@/components/search/marked-text';
import { Card } from '@/components/ui/card';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { useAuthor } from '@/hooks/circles/use-authors';
import { useToday } from '@/hooks/use-today';
import type { ShownEntry } from '@/store/entries/entry-selectors';
import { dayLabel } from '@/utils/day-labels';
import { dotted } from '@/utils/wording';

interface Props {
	readonly entry: ShownEntry;
	/** A search, whose match is shown and marked in place of the text's start. */
	readonly query?: string;
	/** Replaces the date. */
	readonly when?: string;
	/** Its photo is small and beside the text, as in the results of a search. */
	readonly isCompact?: boolean;
	readonly className?: string;
}

/** An entry in a list. It opens the entry's page. */
export const EntryRow = memo(function EntryRow({
	entry,
	query = '',
	when,
	isCompact = query !== '',
	className,
}: Props): ReactNode {
	const today = useToday();
	const author = useAuthor(entry.authorId);
	const [photo] = entry.photos;
	const facts = [
		when ?? dayLabel(entry.dayKey, today),
		...entry.tags.filter((text) => query !== '' && matchesSearch({ text }, query)),
		entry.mood && `Mood ${entry.mood}`,
		entry.place?.label,
	];
	return (
		<Card
			onPress={() => router.push(`/entry/${entry.id}`)}
			className={`gap-2.5 ${className ?? ''}`}
		>
			{!isCompact && <Collage photos={entry.photos} />}
			{/* Stretched to the row, the text would show a further line under its ellipsis. */}
			<View className="grow flex-row items-start gap-3">
				<Text variant="excerpt" numberOfLines={3} className="flex-1">
					<MarkedText text={entry.text} query={query} />
				</Text>
				{isCompact && photo && (
					<Thumbnail path={photo.path} count={entry.photos.length} className="size-16" />
				)}
			</View>
			<View className="flex-row items-center gap-2">
				{entry.visibility === 'shared' && author && (
					<View className="max-w-[45%]">
						<NameTag person={author} label={author.label} />
					</View>
				)}
				<Text variant="caption" numberOfLines={1} className="flex-1">
					{dotted(...facts)}
				</Text>
				{entry.isPending && <PendingBadge entryId={entry.id} />}
			</View>
		</Card>
	);
});
