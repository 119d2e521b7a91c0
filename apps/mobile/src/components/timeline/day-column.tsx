import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PendingMoodBadge } from '@/components/moods/pending-mood-badge';
import { DayEntry } from '@/components/timeline/day-entry';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SOFT_GROUND } from '@/constants/grounds';
import type { Author } from '@/hooks/circles/use-authors';
import { useCouple } from '@/hooks/circles/use-couple';
import { useToday } from '@/hooks/use-today';
import type { ShownDay } from '@/store/timeline/timeline-selectors';

const BLANK = 'min-h-20 items-center justify-center gap-1 rounded-3xl border border-dashed p-3';

interface Props {
	readonly author: Author;
	readonly day: ShownDay;
}

function ColumnHead({ author, day }: Props): ReactNode {
	const mood = day.moods.find(({ userId }) => userId === author.id)?.value;
	return (
		<View className={`rounded-3xl px-4 pt-3 pb-2 ${SOFT_GROUND[author.role]}`}>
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
				className="flex-row flex-wrap items-baseline justify-between gap-x-1.5"
			>
				<Text variant="caption" tone={author.role}>
					{mood ? 'Mood' : 'No mood'}
				</Text>
				<Text variant="title" tone={author.role}>
					{mood ?? '–'}
				</Text>
			</View>
		</View>
	);
}

/** One person's side of a day. */
export function DayColumn({ author, day }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const today = useToday();
	const entries = day.entries.filter(({ authorId }) => authorId === author.id).reverse();
	const canWrite = author.isMe && !isReadOnly && day.dayKey <= today;
	return (
		<View role="group" aria-label={author.label} className="min-w-0 flex-1 gap-2">
			<ColumnHead author={author} day={day} />
			{author.isMe && <PendingMoodBadge dayKey={day.dayKey} />}
			{entries.map((entry) => (
				<DayEntry key={entry.id} entry={entry} />
			))}
			{canWrite && (
				<Touchable
					onPress={() => router.push(`/write?day=${day.dayKey}`)}
					className={`${BLANK} border-muted`}
				>
					<Icon icon={PenLine} size={18} />
					<Text variant="label" className="text-center text-[14px]">
						Write for this day
					</Text>
				</Touchable>
			)}
			{entries.length === 0 && !canWrite && (
				<View className={`${BLANK} border-border`}>
					<Text variant="caption" className="text-center text-[14px]">
						Nothing shared
					</Text>
				</View>
			)}
		</View>
	);
}
