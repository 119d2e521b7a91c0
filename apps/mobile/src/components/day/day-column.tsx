import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayEntry } from '@/components/day/day-entry';
import { Text } from '@/components/ui/text';
import type { Author } from '@/hooks/use-authors';
import type { DayView } from '@/store/entries/day-overlay';

const GROUNDS = { creator: 'bg-creator-soft', joiner: 'bg-joiner-soft' } as const;

interface Props {
	readonly author: Author;
	readonly day: DayView;
}

/** One person's side of a day. */
export function DayColumn({ author, day }: Props): ReactNode {
	const mood = day.moods.find(({ userId }) => userId === author.id)?.value;
	const entries = day.entries.filter(({ authorId }) => authorId === author.id);
	return (
		<View role="group" aria-label={author.label} className="min-w-0 flex-1 gap-2">
			<View className={`rounded-3xl px-4 py-3 ${GROUNDS[author.role]}`}>
				<Text
					role="heading"
					aria-level={2}
					variant="label"
					tone={author.role}
					numberOfLines={1}
				>
					{author.label}
				</Text>
				<View
					accessible
					role="img"
					aria-label={mood ? `Mood: ${mood} of 10` : 'No mood logged'}
					className="flex-row flex-wrap items-baseline gap-x-1.5"
				>
					<Text variant="title" tone={author.role}>
						{mood ?? '–'}
					</Text>
					<Text variant="caption" tone={author.role}>
						{mood ? 'of 10' : 'no mood'}
					</Text>
				</View>
			</View>
			{entries.map((entry) => (
				<DayEntry key={entry.id} entry={entry} />
			))}
			{entries.length === 0 && (
				<View className="rounded-3xl border border-dashed border-border px-3 py-6">
					<Text variant="caption" className="text-center text-[14px]">
						{author.isMe ? 'No entry from you' : 'Nothing shared'}
					</Text>
				</View>
			)}
		</View>
	);
}
