import { excerptOf, LIMITS } from '@journal/core';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TitledGroup } from '@/components/layout/titled-group';
import { openLetter } from '@/components/letters/letter-links';
import { Badge, PendingMark } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAuthor } from '@/hooks/circles/use-authors';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectOpenLetters, type ShownLetter } from '@/store/letters/letter-selectors';
import { selectPlanChanges } from '@/store/letters/plan-changes';
import { letterNoun, momentLabel } from '@/utils/letter-labels';
import { shortName } from '@/utils/names';

interface Props {
	readonly letter: ShownLetter;
	readonly caption?: string;
}

/** "Your surprise" or "A letter from Sam" */
export function useLetterTitle(letter: ShownLetter): string {
	const author = useAuthor(letter.authorId);
	const noun = letterNoun(letter);
	return author?.isMe ? `Your ${noun}` : `A ${noun} from ${shortName(author?.name ?? '')}`;
}

/** When a letter that waits will open, or why it will not. */
export function useOpeningLabel(letter: ShownLetter): string {
	const when = momentLabel(letter, useToday(), useTimeZone());
	const isClosed = useCouple().openCircleId !== letter.circleId;
	const change = useAppSelector(selectPlanChanges).get(letter.id);
	if (isClosed) return 'The circle closed first, so it never opened';
	return letter.isSurprise && change?.kind === 'deleted' ? 'On hold' : `Opens ${when}`;
}

function Opens({ letter }: Props): ReactNode {
	return <Text variant="caption">{useOpeningLabel(letter)}</Text>;
}

/** It shows no words of a letter that is still in its envelope, or that waits: the partner may be looking. */
function LetterFace({ letter, caption }: Props): ReactNode {
	const { authorId, openedAt, isNew, isPending, text } = letter;
	const tone = useAuthor(authorId)?.role;
	return (
		<View className="gap-1.5">
			<View className="flex-row items-center gap-2">
				<Icon icon={openedAt ? (isNew ? Mail : MailOpen) : Lock} size={18} tone={tone} />
				<Text variant="title" className="flex-1 text-[18px] leading-[24px]">
					{useLetterTitle(letter)}
				</Text>
			</View>
			{caption ? <Text variant="caption">{caption}</Text> : null}
			{!openedAt && <Opens letter={letter} />}
			{isNew && <Badge tone="foreground" label="Still sealed" />}
			{openedAt && !isNew && (
				<Text variant="excerpt" numberOfLines={3}>
					{excerptOf(text, LIMITS.excerpt)}
				</Text>
			)}
			{isPending && <PendingMark />}
		</View>
	);
}

/** A letter inside its day's card. */
export function DayLetter({ letter }: Props): ReactNode {
	return (
		<View className="rounded-xl border border-border px-4 py-3">
			<LetterFace letter={letter} />
		</View>
	);
}

export function LetterCard(props: Props): ReactNode {
	return (
		<Card onPress={() => openLetter(props.letter.id)}>
			<LetterFace {...props} />
		</Card>
	);
}

/** The letters that opened on a day. */
export function DayLetters({ dayKey }: { readonly dayKey: string }): ReactNode {
	const letters = useAppSelector(selectOpenLetters).filter(({ opensOn }) => opensOn === dayKey);
	if (letters.length === 0) return null;
	return (
		<TitledGroup title="Letters">
			{letters.map((letter) => (
				<LetterCard key={letter.id} letter={letter} />
			))}
		</TitledGroup>
	);
}
