import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PendingBadge } from '@/components/entries/pending-badge';
import { TitledGroup } from '@/components/layout/titled-group';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { PageWithReplies } from '@/components/replies/page-with-replies';
import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LinkedText } from '@/components/ui/linked-text';
import { Avatar } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { useAuthor } from '@/hooks/circles/use-authors';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEntryRemoval } from '@/hooks/entries/use-entry-removal';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { entryItem } from '@/store/entries/entry-put';
import type { EntryView } from '@/store/entries/entry-selectors';
import { fullDay, relativeDay } from '@/utils/day-labels';
import { timeOfEntry } from '@/utils/entry-time';

interface Props {
	readonly entry: EntryView;
}

function Byline({ entry }: Props): ReactNode {
	const author = useAuthor(entry.authorId);
	return (
		<View className="flex-row flex-wrap items-center gap-2 px-1">
			{entry.visibility === 'private' && (
				<Badge icon={LockKeyhole} label="Just for me" tone="foreground" />
			)}
			{entry.visibility === 'shared' && author && (
				<View className="max-w-full flex-row items-center gap-2 pr-1">
					<Avatar person={author} size={24} />
					<Text variant="label" tone={author.role} className="shrink">
						{author.label}
					</Text>
				</View>
			)}
			{entry.mood !== null && (
				<Badge icon={Smile} label={`Mood ${entry.mood}`} tone="foreground" />
			)}
			{entry.isPending && <PendingBadge entryId={entry.id} />}
		</View>
	);
}

function Actions({ entry }: Props): ReactNode {
	const { me, openCircleId, circleId } = useCouple();
	const deleteEntry = useEntryRemoval();
	const isShared = entry.visibility === 'shared';
	const canChange = entry.authorId === me.id && (!isShared || entry.circleId === openCircleId);
	return (
		<>
			{isShared && entry.circleId === circleId && (
				<IconButton
					icon={CalendarDays}
					label="See the whole day"
					onPress={() => router.dismissTo(`/day/${entry.dayKey}`)}
				/>
			)}
			{canChange && (
				<>
					<IconButton
						icon={Trash}
						label="Delete entry"
						onPress={() => deleteEntry(entry.id, isShared)}
					/>
					<IconButton
						icon={Pencil}
						label="Edit entry"
						variant="solid"
						onPress={() => router.push(`/write?id=${entry.id}`)}
					/>
				</>
			)}
		</>
	);
}

export function EntryPage({ entry }: Props): ReactNode {
	const time = timeOfEntry(entry, useTimeZone());
	return (
		<PageWithReplies
			to={entry.id}
			subject="entry"
			circleId={entry.circleId}
			title={relativeDay(entry.dayKey, useToday())}
			subtitle={time ? `${fullDay(entry.dayKey)} · ${time}` : fullDay(entry.dayKey)}
			actions={<Actions entry={entry} />}
		>
			<View className="-mt-2 gap-4">
				<Byline entry={entry} />
				<UnsentNotice item={entryItem(entry.id)} />
				<Text selectable variant="writing" className="px-1 text-[17px] leading-[30px]">
					<LinkedText text={entry.text} />
				</Text>
				{entry.place && (
					<View className="flex-row items-center gap-1.5 px-1">
						<Icon icon={MapPin} size={16} tone="muted" />
						<Text tone="muted" className="shrink text-[14px]">
							{entry.place.label}
						</Text>
					</View>
				)}
			</View>
			<PhotoGallery photos={entry.photos} />
			{entry.tags.length > 0 && (
				<TitledGroup title="Tags">
					<View className="flex-row flex-wrap gap-1.5">
						{entry.tags.map((tag) => (
							<Chip
								key={tag}
								label={tag}
								accessibilityLabel={`Search for ${tag}`}
								onPress={() =>
									router.push({ pathname: '/search', params: { tag } })
								}
							/>
						))}
					</View>
				</TitledGroup>
			)}
		</PageWithReplies>
	);
}
