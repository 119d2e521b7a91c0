import { dayKeyAt } from '@journal/core';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { openOccurrence } from '@/components/events/event-links';
import { InnerPage } from '@/components/layout/inner-page';
import { useLetterTitle, useOpeningLabel } from '@/components/letters/letter-card';
import { MissingLetter } from '@/components/letters/missing-letter';
import { PlanChangeNotice } from '@/components/letters/plan-change-notice';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { EnvelopePage } from '@/components/reveals/envelope-page';
import { PendingMark } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useAuthor } from '@/hooks/circles/use-authors';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { useOfflineWarning } from '@/hooks/letters/use-offline-warning';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useGoBack } from '@/hooks/use-go-back';
import { useItemState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useTimeZone } from '@/hooks/use-today';
import { LETTER_DRAFTS } from '@/store/letters/letter-draft';
import { selectLetters, type ShownLetter } from '@/store/letters/letter-selectors';
import { letterItem, letterSeen } from '@/store/letters/letter-writes';
import { deleteLetter } from '@/store/letters/save-letter';
import { formatDay, fullDay } from '@/utils/day-labels';
import { letterNoun } from '@/utils/letter-labels';

interface Props {
	readonly letter: ShownLetter;
}

function useWrittenOn({ createdAt }: ShownLetter): string {
	return `Written on ${formatDay(dayKeyAt(new Date(createdAt), useTimeZone()), 'd MMMM yyyy')}`;
}

function Paper({ letter }: Props): ReactNode {
	const { event } = useEvent(letter.eventId ?? '');
	return (
		<>
			<Card className="p-0">
				<WaveBanner seed={letter.id} height={56} />
				<View className="gap-4 p-5">
					<Text selectable variant="writing" className="text-[17px] leading-[30px]">
						<LinkedText text={letter.text} />
					</Text>
					<Text variant="caption">{useWrittenOn(letter)}</Text>
				</View>
			</Card>
			{event && (
				<View className="flex-row">
					<Chip
						icon={CalendarHeart}
						label={event.title}
						onPress={() => openOccurrence({ id: event.id, occursOn: letter.opensOn })}
					/>
				</View>
			)}
		</>
	);
}

function WaitingPage({ letter }: Props): ReactNode {
	const [runtime, confirm, goBack] = [useRuntime(), useConfirm(), useGoBack()];
	const warning = useOfflineWarning(letter.id);
	const isClosed = useCouple().openCircleId !== letter.circleId;
	const { run, error } = useAttempt();
	const { id } = letter;
	const noun = letterNoun(letter);

	async function remove(): Promise<void> {
		const isSure = await confirm({
			title: `Delete this ${noun}?`,
			message: warning ?? 'This can’t be undone.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isSure) return;
		await deleteLetter(runtime, letter);
		await runtime.account().drafts.discard(LETTER_DRAFTS + id);
		goBack();
	}

	return (
		<InnerPage
			title={useLetterTitle(letter)}
			subtitle={useOpeningLabel(letter)}
			actions={
				<>
					<IconButton
						icon={Trash}
						label={`Delete ${noun}`}
						onPress={() => void run(remove)}
					/>
					{!isClosed && (
						<IconButton
							icon={Pencil}
							label={`Edit ${noun}`}
							onPress={() =>
								router.push({ pathname: '/write-letter', params: { id } })
							}
						/>
					)}
				</>
			}
		>
			<InlineError message={error} />
			<UnsentNotice item={letterItem(letter)} />
			{letter.isPending && <PendingMark />}
			<PlanChangeNotice letter={letter} />
			<Paper letter={letter} />
		</InnerPage>
	);
}

function OpenPage({ letter }: Props): ReactNode {
	const outbox = useOutbox();
	const [title, writtenOn] = [useLetterTitle(letter), useWrittenOn(letter)];
	const author = useAuthor(letter.authorId);
	const [isJustOpened, setIsJustOpened] = useState(false);

	function markSeen(): void {
		setIsJustOpened(true);
		// If the device cannot store this, the envelope merely shows again next time.
		outbox.enqueue(letterSeen, { id: letter.id }).catch(() => undefined);
	}

	if (letter.isNew && !isJustOpened && author) {
		return (
			<EnvelopePage
				seed={letter.id}
				authors={[author]}
				headline={title}
				message={writtenOn}
				onOpened={markSeen}
			/>
		);
	}
	return (
		<InnerPage title={title} subtitle={fullDay(letter.opensOn)}>
			<UnsentNotice item={letterItem(letter)} />
			<Animated.View entering={isJustOpened ? FadeInDown : undefined}>
				<View className="gap-3">
					<Paper letter={letter} />
				</View>
			</Animated.View>
		</InnerPage>
	);
}

export function LetterScreen({ id }: { readonly id: string }): ReactNode {
	const letter = useAppSelector((state) => selectLetters(state).get(id));
	const read = useItemState(letter);
	if (!letter) return <MissingLetter read={read} />;
	return letter.openedAt ? <OpenPage letter={letter} /> : <WaitingPage letter={letter} />;
}
