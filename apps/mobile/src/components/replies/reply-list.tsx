import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { TitledGroup } from '@/components/layout/titled-group';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { EditReplySheet } from '@/components/replies/edit-reply-sheet';
import { ReplyCard } from '@/components/replies/reply-card';
import { Button } from '@/components/ui/button';
import { useRefusedReplies } from '@/hooks/replies/use-refused-replies';
import { useSeenReplies } from '@/hooks/replies/use-seen-replies';
import { useAppSelector } from '@/hooks/use-runtime';
import type { Couple } from '@/store/circles/couple';
import { selectRepliesTo } from '@/store/replies/reply-selectors';

/** A long conversation shows its latest replies, and this many more with each tap. */
const PAGE = 30;

interface Props {
	readonly to: string;
	readonly couple: Couple;
	readonly isInSight: boolean;
}

export function ReplyList({ to, couple, isInSight }: Props): ReactNode {
	const { me, partner, isReadOnly } = couple;
	const replies = useAppSelector((state) => selectRepliesTo(state, to), shallowEqual);
	const refusedItems = useRefusedReplies(to);
	const [shownCount, setShownCount] = useState(PAGE);
	const [editedId, setEditedId] = useState<string>();
	const shown = replies.slice(-shownCount);
	const newIds = useSeenReplies(replies, isInSight);
	const edited = !isReadOnly && replies.find(({ id }) => id === editedId);
	if (!partner || replies.length + refusedItems.length === 0) return null;

	return (
		<TitledGroup title="Replies">
			<View className="gap-2">
				{shown.length < replies.length && (
					<Button
						size="sm"
						variant="ghost"
						label="Show earlier replies"
						onPress={() => setShownCount(shownCount + PAGE)}
					/>
				)}
				{shown.map((reply) => {
					const isMine = reply.authorId === me.id;
					return (
						<ReplyCard
							key={reply.id}
							reply={reply}
							author={isMine ? me : partner}
							isMine={isMine}
							isNew={newIds.includes(reply.id)}
							onEdit={isMine && !isReadOnly ? setEditedId : undefined}
						/>
					);
				})}
				{refusedItems.map((item) => (
					<UnsentNotice key={item} item={item} />
				))}
			</View>
			{edited && <EditReplySheet reply={edited} onClose={() => setEditedId(undefined)} />}
		</TitledGroup>
	);
}
