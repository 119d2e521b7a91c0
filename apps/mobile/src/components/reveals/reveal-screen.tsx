import { isBlank, isUnderWay, type Reveal, type RevealKind } from '@journal/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { ClosedPage } from '@/components/reveals/closed-page';
import { LeftoverCard } from '@/components/reveals/leftover-card';
import { ReadingPage } from '@/components/reveals/reading-page';
import { SealedPage } from '@/components/reveals/sealed-page';
import { SideEditorPage } from '@/components/reveals/side-editor-page';
import { WaitingPage } from '@/components/reveals/waiting-page';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useReveal, useRevealView } from '@/hooks/reveals/use-reveal';
import {
	saysMore,
	useLeftover,
	useSideDraft,
	type SideDraft,
} from '@/hooks/reveals/use-side-draft';
import { envelopeOpen } from '@/store/reveals/reveal-writes';
import { draftOfSide, followSide, withRefused } from '@/store/reveals/side-draft';

interface LoadedProps {
	readonly reveal: Reveal;
	readonly draft: SideDraft;
}

function Loaded({ reveal, draft }: LoadedProps): ReactNode {
	const view = useRevealView(reveal);
	const { couple, stage, mine } = view;
	const leftover = useLeftover(draft, mine.text);
	const outbox = useOutbox();
	const [isJustOpened, setIsJustOpened] = useState(false);
	const isWritable = isUnderWay(reveal) && !couple.isReadOnly;
	const isRevising = reveal.kind === 'question' && draft.value !== null && !draft.value.isSpare;
	const isEditing = isWritable && (!mine.isCommitted || isRevising);

	// A draft that says nothing new has no use once my side can no longer change.
	const isLocked = !isWritable || (reveal.kind === 'memory' && mine.isCommitted);
	const isSpent = isLocked && draft.value !== null && !saysMore(draft.value, mine.text);
	const { setValue } = draft;
	useEffect(() => {
		if (isSpent) setValue(null);
	}, [isSpent, setValue]);

	// Refused words come back into the editor from the review, and by themselves into an empty one.
	const router = useRouter();
	const { unsent } = useLocalSearchParams<{ unsent?: string }>();
	const reopenRefused = useEffectEvent(() => {
		const isEmpty = !draft.value && isBlank(mine.text);
		const write = unsent
			? draft.refused.find(({ id }) => id === unsent)
			: isEmpty && draft.refused.at(-1);
		if (unsent) router.setParams({ unsent: undefined });
		if (!write || isLocked) return;
		setValue((now) => withRefused(now ? followSide(now, view) : draftOfSide(view), write));
	});
	useEffect(() => reopenRefused(), [unsent, draft.refused.length]);

	function markOpened(): void {
		const { kind, id, circleId } = reveal;
		setIsJustOpened(true);
		// If the device cannot store this, the envelope merely shows again next time.
		outbox.enqueue(envelopeOpen, { kind, id, circleId }).catch(() => undefined);
	}

	const { partner } = couple;
	if (!partner) return null;
	if (isEditing) return <SideEditorPage view={view} draft={draft} />;
	const page = { view, partner, draft, leftover };
	if (isWritable) return <WaitingPage {...page} />;
	if (reveal.state !== 'revealed') return <ClosedPage {...page} />;
	if (stage === 'sealed' && !isJustOpened) return <SealedPage {...page} onOpened={markOpened} />;
	return <ReadingPage {...page} isJustOpened={isJustOpened} />;
}

function Gone({
	kind,
	draft,
}: {
	readonly kind: RevealKind;
	readonly draft: SideDraft;
}): ReactNode {
	const leftover = useLeftover(draft, '');
	return (
		<>
			<NothingHere
				icon={MailX}
				title={`This ${kind} isn’t here`}
				message={leftover ? 'What you wrote is still yours.' : 'It may have been removed.'}
			/>
			{leftover && (
				<LeftoverCard
					leftover={leftover}
					title={draft.value?.topic ?? 'Your unsent words'}
				/>
			)}
		</>
	);
}

/** One screen for a memory and for a question, from the first word to the replies. */
export function RevealScreen({
	kind,
	id,
}: {
	readonly kind: RevealKind;
	readonly id: string;
}): ReactNode {
	const { reveal, isGone, ...read } = useReveal(kind, id);
	const draft = useSideDraft(kind, id);
	if (reveal) return <Loaded reveal={reveal} draft={draft} />;

	return (
		<InnerPage>
			{isGone ? <Gone kind={kind} draft={draft} /> : <ReadFallback read={read} />}
		</InnerPage>
	);
}
