import { LIMITS } from '@journal/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AttachedPhotos } from '@/components/entries/editor/attached-photos';
import { WritingInput } from '@/components/layout/writing-input';
import { WritingPage } from '@/components/layout/writing-page';
import { MergeNotice } from '@/components/outbox/merge-notice';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { OptionsButton } from '@/components/reveals/options-button';
import { StatusBadges } from '@/components/reveals/status-badges';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useCommit } from '@/hooks/reveals/use-commit';
import type { SideDraft } from '@/hooks/reveals/use-side-draft';
import { useSideEditor } from '@/hooks/reveals/use-side-editor';
import { useSidePhoto } from '@/hooks/reveals/use-side-photo';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useAppSelector } from '@/hooks/use-runtime';
import { revealItem } from '@/store/reveals/reveal-start';
import type { RevealView } from '@/store/reveals/reveal-view';

function promiseOf({ reveal, couple, mine, theirs }: RevealView): string {
	const name = couple.partner?.name;
	if (theirs.isCommitted && !mine.isCommitted) {
		const nudge = theirs.hasNudged ? `${name} sent a nudge. ` : '';
		return `${nudge}${reveal.kind === 'memory' ? 'Finishing' : 'Answering'} opens both.`;
	}
	return reveal.kind === 'memory'
		? 'Only you, until you’ve both finished.'
		: 'It opens as soon as both are in.';
}

function commitLabelOf({ reveal, mine }: RevealView): string {
	if (reveal.kind === 'memory') return 'Finish';
	return mine.isCommitted ? 'Save' : 'Answer';
}

interface Props {
	readonly view: RevealView;
	readonly draft: SideDraft;
}

export function SideEditorPage({ view, draft }: Props): ReactNode {
	const editor = useSideEditor(view, draft);
	const commit = useCommit(view, draft, editor);
	const photo = useSidePhoto(view);
	const confirm = useConfirm();
	const { run, isBusy, error, clearError } = useAttempt();
	const isMemory = view.reveal.kind === 'memory';
	const isRevising = view.mine.isCommitted;
	const isReworded = !isMemory && editor.topic !== view.topic;
	const refusal = isMemory || isReworded ? undefined : draft.inDraft?.refusal;
	// A side is saved as it is typed, and the notice has to outlast that draft.
	const [wasMerged, setWasMerged] = useState(false);
	if (editor.wasMerged && !wasMerged) setWasMerged(true);

	// "Needs a connection" goes once there is one.
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	const onOnline = useEffectEvent(clearError);
	useEffect(() => (isOffline ? undefined : onOnline()), [isOffline]);

	async function stopRevising(): Promise<void> {
		const mayDrop =
			editor.text === view.mine.text ||
			(await confirm({
				title: 'Discard this edit?',
				message: 'Your answer stays as it was.',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep writing',
				isDestructive: true,
			}));
		if (mayDrop) draft.setValue(null);
	}

	return (
		<WritingPage
			header={
				isRevising && (
					<Text variant="label" className="shrink">
						Edit your answer
					</Text>
				)
			}
			onBack={isRevising ? () => void stopRevising() : undefined}
			actions={
				<>
					<OptionsButton view={view} draft={draft} />
					<Button
						size="sm"
						label={commitLabelOf(view)}
						isBusy={isBusy}
						isDisabled={photo.preparing > 0}
						onPress={() => void run(commit)}
					/>
				</>
			}
			footer={
				<>
					<InlineError message={error ?? photo.problem} />
					<View className="flex-row items-center gap-2 px-1 pb-1">
						<Icon icon={Lock} size={14} tone="muted" />
						<Text variant="caption" className="flex-1">
							{promiseOf(view)}
						</Text>
						<AttachedPhotos {...photo} />
						{isMemory && photo.photos.length + photo.preparing === 0 && (
							<IconButton
								icon={ImagePlus}
								label="Add photo"
								variant="soft"
								isDisabled={isBusy}
								onPress={() => void photo.add()}
							/>
						)}
					</View>
				</>
			}
		>
			{/* With the keyboard up, a long question scrolls here and leaves the editor its room. */}
			<ScrollView
				className="max-h-[45%] grow-0 border-b border-border"
				contentContainerClassName="gap-3 pb-3"
				tabIndex={0}
			>
				<TopicHeading view={view} isCompact />
				{!isRevising && <StatusBadges view={view} />}
			</ScrollView>
			<UnsentNotice item={revealItem(view.reveal)} exceptId={draft.inDraft?.id} />
			{wasMerged && <MergeNotice />}
			{isReworded && (
				<MergeNotice
					message={`The question was reworded after you began. It was “${editor.topic}”`}
				/>
			)}
			{refusal && (
				<Banner
					message={
						refusal.code === 'would_reveal'
							? `Not sent yet: ${view.couple.partner?.name} answered just before you.`
							: `Not sent yet. ${refusal.message}`
					}
				/>
			)}
			<WritingInput
				label={isMemory ? 'Your side' : 'Your answer'}
				placeholder={isMemory ? 'How do you remember it?' : 'Your answer…'}
				limit={LIMITS.sealedText}
				autoFocus={isRevising}
				readOnly={isBusy}
				value={editor.text}
				onChangeText={(text) => {
					editor.setText(text);
					clearError();
				}}
			/>
		</WritingPage>
	);
}
