import { isBlank, isSame, letterTextField, LIMITS } from '@journal/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { WritingInput } from '@/components/layout/writing-input';
import { WritingPage } from '@/components/layout/writing-page';
import { MissingLetter } from '@/components/letters/missing-letter';
import { OpeningDaySheet } from '@/components/letters/opening-day-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { useLetterStart } from '@/hooks/letters/use-letter-start';
import { useOfflineWarning } from '@/hooks/letters/use-offline-warning';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useDraft } from '@/hooks/use-draft';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';
import { deliveryOf } from '@/store/letters/delivery';
import {
	currentContent,
	letterDraftSchema,
	occasionOf,
	saveLetterDraft,
	type LetterStart,
} from '@/store/letters/letter-draft';
import { selectLetters } from '@/store/letters/letter-selectors';
import { contentOf } from '@/store/letters/save-letter';
import { savePrivately } from '@/store/review/keep-private';
import { letterNoun, momentLabel } from '@/utils/letter-labels';
import { shortName } from '@/utils/names';

const CLOSED = 'The circle that this was written for has closed, so it can’t be sent.';
const OPENED =
	'This letter has opened and stays as it was. Choose a day to send these words as a new one.';
const DELETED = 'This letter was deleted. Sealing these words makes a new one.';

function Editor({ start }: { readonly start: LetterStart }): ReactNode {
	const [runtime, confirm, toast, goBack] = [useRuntime(), useConfirm(), useToast(), useGoBack()];
	const [today, zone, { partner, openCircleId }] = [useToday(), useTimeZone(), useCouple()];
	const draft = useDraft(start.key, letterDraftSchema, start.initial);
	const { text, edit, circleId, eventId } = draft.value;
	const letter = useAppSelector((state) => selectLetters(state).get(edit?.id ?? ''));
	const { event } = useEvent(eventId ?? '');
	const { run, isBusy, error, clearError } = useAttempt();
	const offlineWarning = useOfflineWarning(edit?.id);
	const [isChoosingDay, setIsChoosingDay] = useState(false);

	const waiting = letter?.openedAt === null ? letter : undefined;
	const content = currentContent(draft.value, waiting, event);
	const when = momentLabel(content, today, zone);
	const name = shortName(partner?.name ?? '');
	const isClosed = circleId !== openCircleId;
	const warning = isClosed ? CLOSED : edit && !waiting && (letter ? OPENED : DELETED);

	async function seal(): Promise<void> {
		letterTextField.parse(text);
		if (waiting && !draft.isChanged && isSame(content, contentOf(waiting))) return goBack();
		const news = {
			sealed: `Sealed until ${when}`,
			opened: `That time has already come for ${name}, so it has opened`,
			unsent: 'Saved here, but not sent yet',
		};
		await draft.save(async (value, draftKey) => {
			const id = await saveLetterDraft(runtime, value, draftKey);
			void deliveryOf(runtime, id).then((delivery) => toast(news[delivery]));
		});
		haptics.success();
		goBack();
	}

	async function keepPrivately(): Promise<void> {
		await draft.save(() => savePrivately(runtime, { text, dayKey: today, photos: [] }));
		toast('Kept in Just for me');
		goBack();
	}

	async function discard(): Promise<void> {
		const isSure = await confirm({
			title: waiting ? 'Discard these changes?' : 'Discard this draft?',
			confirmLabel: 'Discard',
			cancelLabel: 'Keep writing',
			isDestructive: true,
		});
		if (!isSure) return;
		draft.discard();
		goBack();
	}

	return (
		<WritingPage
			actions={
				<>
					{draft.isChanged && (
						<IconButton
							icon={Trash}
							label="Discard draft"
							onPress={() => void discard()}
						/>
					)}
					<Button
						size="sm"
						label={isClosed ? 'Keep as private' : 'Seal'}
						isBusy={isBusy}
						isDisabled={isClosed && isBlank(text)}
						onPress={() => void run(isClosed ? keepPrivately : seal)}
					/>
				</>
			}
			footer={
				<>
					<InlineError message={error} />
					{!isClosed && (
						<View className="flex-row items-center gap-2 px-1 pb-1">
							<Icon icon={Lock} size={14} tone="muted" />
							<Text variant="caption" className="flex-1">
								{name} sees no sign of it until{' '}
								{content.opensAt ? 'then' : 'nine that morning, their time'}.
							</Text>
						</View>
					)}
				</>
			}
		>
			<Text
				role="heading"
				variant="title"
				numberOfLines={1}
				className="text-[24px] leading-[32px]"
			>
				A {letterNoun(content)}
				{isClosed ? '' : ` for ${name}`}
			</Text>
			{!isClosed && (
				<View className="flex-row">
					<Chip
						icon={CalendarClock}
						label={`Opens ${when}`}
						onPress={() => {
							Keyboard.dismiss();
							setIsChoosingDay(true);
						}}
					/>
				</View>
			)}
			{warning && <Banner message={warning} />}
			{offlineWarning && <Banner icon={CloudOff} message={offlineWarning} />}
			<WritingInput
				autoFocus
				label={`Your ${letterNoun(content)}`}
				placeholder={content.isSurprise ? 'Where to, and what to bring…' : `Dear ${name},`}
				limit={LIMITS.letterText}
				readOnly={isBusy}
				value={text}
				onChangeText={(typed) => {
					draft.setValue((now) => ({ ...now, text: typed }));
					clearError();
				}}
			/>
			{isChoosingDay && (
				<OpeningDaySheet
					value={content.opensOn}
					onClose={() => setIsChoosingDay(false)}
					onChange={(day, anniversary) => {
						if (anniversary ?? day !== content.opensOn)
							draft.setValue((now) => ({ ...now, ...occasionOf(day, anniversary) }));
						clearError();
					}}
				/>
			)}
		</WritingPage>
	);
}

export function LetterEditor(): ReactNode {
	const { start, read } = useLetterStart();
	return start ? <Editor start={start} /> : <MissingLetter read={read} />;
}
