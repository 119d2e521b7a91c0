import { mergeSide } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { LeftoverCard } from '@/components/reveals/leftover-card';
import { OptionsButton } from '@/components/reveals/options-button';
import { SideCard } from '@/components/reveals/side-card';
import { StatusBadges } from '@/components/reveals/status-badges';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { Text } from '@/components/ui/text';
import { useRevealActions } from '@/hooks/reveals/use-reveal-actions';
import type { Leftover, SideDraft } from '@/hooks/reveals/use-side-draft';
import { useGoBack } from '@/hooks/use-go-back';
import type { RevealView } from '@/store/reveals/reveal-view';
import { draftOfSide } from '@/store/reveals/side-draft';

function reasonOf({ reveal }: RevealView): string {
	if (reveal.state === 'passed')
		return 'Not this one. It stays unopened, and there are plenty more.';
	if (reveal.state === 'removed') return 'This memory was removed. Your draft is still yours.';
	return 'The circle closed before this was opened, so it stays sealed.';
}

interface Props {
	readonly view: RevealView;
	readonly draft: SideDraft;
	readonly leftover: Leftover | null;
}

/** An item that will never be revealed: set aside, removed, or in a closed circle. */
export function ClosedPage({ view, draft, leftover }: Props): ReactNode {
	const { reveal, couple, mine } = view;
	const actions = useRevealActions();
	const goBack = useGoBack();
	const mayLetGo = reveal.state === 'removed' && !couple.isReadOnly;

	// Words that had yet to be saved belong to the same draft.
	const text = leftover ? mergeSide(draft.value?.before, leftover.text, mine.text) : mine.text;

	const change = (edited: string): void =>
		draft.setValue((now) => ({ ...now, ...draftOfSide(view), text: edited }));

	async function letGo(): Promise<void> {
		await actions.remove(reveal);
		await leftover?.clear();
		goBack();
	}

	return (
		<InnerPage actions={<OptionsButton view={view} draft={draft} />}>
			<View className="gap-3">
				<TopicHeading view={view} />
				<StatusBadges view={view} />
				<Text tone="muted" className="px-1">
					{reasonOf(view)}
				</Text>
			</View>
			{mayLetGo ? (
				<LeftoverCard leftover={{ text, change, clear: letGo }} title="Your draft" />
			) : (
				mine.text !== '' && (
					<SideCard
						author={couple.me}
						label="Only you"
						text={mine.text}
						photo={mine.photo}
					/>
				)
			)}
			{leftover && !mayLetGo && (
				<LeftoverCard leftover={leftover} title="Your unsent words" />
			)}
		</InnerPage>
	);
}
