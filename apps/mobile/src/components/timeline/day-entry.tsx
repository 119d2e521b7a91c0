import { excerptOf } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PendingBadge } from '@/components/entries/pending-badge';
import { Collage } from '@/components/photos/collage';
import { NewReplyMark } from '@/components/replies/new-reply-mark';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/use-today';
import type { ShownEntry } from '@/store/entries/entry-selectors';
import { timeOfEntry } from '@/utils/entry-time';
import { dotted } from '@/utils/wording';

/** As much as reads well in half a phone's width. The rest is on the entry's own page. */
const COLUMN_LETTERS = 280;
const EXCERPT_LETTERS = 180;
const COLUMN_LINES = 12;

export function DayEntry({ entry }: { readonly entry: ShownEntry }): ReactNode {
	const text = entry.text.trim();
	const isLong = text.length > COLUMN_LETTERS || text.split('\n').length > COLUMN_LINES;
	const facts = dotted(
		timeOfEntry(entry, useTimeZone()),
		entry.mood && `Mood ${entry.mood}`,
		entry.place?.label,
	);
	return (
		<Card onPress={() => router.push(`/entry/${entry.id}`)} className="gap-2 p-3">
			<Collage photos={entry.photos} aspectRatio={1} />
			<Text variant="excerpt">{isLong ? excerptOf(text, EXCERPT_LETTERS) : text}</Text>
			{isLong && (
				<Text variant="label" className="text-[14px] underline">
					Read in full
				</Text>
			)}
			{facts !== '' && <Text variant="caption">{facts}</Text>}
			<NewReplyMark to={[entry.id]} />
			{entry.isPending && <PendingBadge entryId={entry.id} />}
		</Card>
	);
}
