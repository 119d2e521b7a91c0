import { daysBetween } from '@journal/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { DayLetter } from '@/components/letters/letter-card';
import { PendingMoodBadge } from '@/components/moods/pending-mood-badge';
import { AuthorEntries } from '@/components/timeline/author-entries';
import { DayEvents } from '@/components/timeline/day-events';
import { DayReveal } from '@/components/timeline/day-reveal';
import { MoodDot } from '@/components/timeline/mood-dot';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAuthors } from '@/hooks/circles/use-authors';
import { useToday } from '@/hooks/use-today';
import type { ShownDay } from '@/store/timeline/timeline-selectors';
import { formatDay, relativeDay, shortDay } from '@/utils/day-labels';

/** A week back, "3 months ago" no longer tells one card from the next, so the date leads. */
function headingOf(dayKey: string, today: string): [title: string, caption: string] {
	const relative = relativeDay(dayKey, today);
	return daysBetween(dayKey, today) < 7
		? [relative, formatDay(dayKey, 'EEEE, d MMM')]
		: [shortDay(dayKey, today), `${formatDay(dayKey, 'EEE')} · ${relative}`];
}

interface Props {
	readonly day: ShownDay;
	readonly newIds: ReadonlySet<string>;
	readonly onOpen: (day: ShownDay) => void;
}

/** A change builds each day of its month anew, but from the same records. */
function isSame({ day, ...props }: Props, { day: next, ...nextProps }: Props): boolean {
	const nextParts = Object.values(next);
	return (
		shallowEqual(props, nextProps) &&
		Object.values(day).every((part, index) => shallowEqual(part, nextParts[index]))
	);
}

export const DayCard = memo(function DayCard({ day, newIds, onOpen }: Props): ReactNode {
	const authors = useAuthors();
	const [title, caption] = headingOf(day.dayKey, useToday());
	return (
		<Card testID={`day-${day.dayKey}`} onPress={() => onOpen(day)} className="gap-4">
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<View>
					<Text variant="title" className="text-[22px] leading-[28px]">
						{title}
					</Text>
					<Text variant="caption">{caption}</Text>
				</View>
				<View className="flex-row gap-1">
					{authors.map((author) => (
						<MoodDot
							key={author.id}
							person={author}
							value={day.moods.find(({ userId }) => userId === author.id)?.value}
						/>
					))}
				</View>
			</View>
			<PendingMoodBadge dayKey={day.dayKey} />
			{authors.map((author) => (
				<AuthorEntries
					key={author.id}
					author={author}
					entries={day.entries.filter(({ authorId }) => authorId === author.id)}
					newIds={newIds}
				/>
			))}
			{[...day.memories, ...day.questions].map((reveal, index) => (
				<DayReveal key={index} reveal={reveal} />
			))}
			{day.letters.map((letter, index) => (
				<DayLetter key={index} letter={letter} />
			))}
			<DayEvents events={day.events} />
		</Card>
	);
}, isSame);
