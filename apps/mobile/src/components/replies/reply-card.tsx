import { dayKeyAt } from '@journal/core';
import { format } from 'date-fns/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PendingMark } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { LinkedText } from '@/components/ui/linked-text';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SOFT_GROUND } from '@/constants/grounds';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { Person } from '@/store/circles/couple';
import type { ShownReply } from '@/store/replies/reply-selectors';
import { clockTime, dayLabel } from '@/utils/day-labels';

interface Props {
	readonly reply: ShownReply;
	readonly author: Person;
	readonly isMine: boolean;
	readonly isNew: boolean;
	/** Given if it may be changed. */
	readonly onEdit?: (id: string) => void;
}

export const ReplyCard = memo(function ReplyCard({
	reply,
	author,
	isMine,
	isNew,
	onEdit,
}: Props): ReactNode {
	const written = new Date(reply.createdAt);
	const day = dayLabel(dayKeyAt(written, useTimeZone()), useToday());
	return (
		<View
			role="article"
			aria-label={isMine ? 'Your reply' : `${author.name}’s reply`}
			className={`gap-1 rounded-3xl px-4 py-3 ${SOFT_GROUND[author.role]} ${isMine ? 'ml-6 rounded-br-lg' : 'mr-6 rounded-bl-lg'}`}
		>
			<View className={`flex-row flex-wrap items-center gap-x-2 ${onEdit ? 'pr-7' : ''}`}>
				<NameTag person={author} label={isMine ? 'You' : undefined} />
				<Text variant="caption" tone={author.role}>
					{isNew && 'New · '}
					{day}, {clockTime(format(written, 'HH:mm'))}
				</Text>
			</View>
			<Text selectable variant="writing" className="text-[15px] leading-[25px]">
				<LinkedText text={reply.text} />
			</Text>
			{reply.isPending && <PendingMark />}
			{onEdit && (
				<Touchable
					aria-label="Edit or delete reply"
					onPress={() => onEdit(reply.id)}
					className="absolute top-0 right-0.5 size-11 items-center justify-center"
				>
					<Icon icon={Ellipsis} size={18} tone={author.role} />
				</Touchable>
			)}
		</View>
	);
});
