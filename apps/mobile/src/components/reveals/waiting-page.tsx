import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { Envelope } from '@/components/reveals/envelope';
import { LeftoverCard } from '@/components/reveals/leftover-card';
import { OptionsButton } from '@/components/reveals/options-button';
import { SideCard } from '@/components/reveals/side-card';
import { StatusBadges } from '@/components/reveals/status-badges';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useRevealActions } from '@/hooks/reveals/use-reveal-actions';
import type { Leftover, SideDraft } from '@/hooks/reveals/use-side-draft';
import { useAttempt } from '@/hooks/use-attempt';
import type { Person } from '@/store/circles/couple';
import { revealItem } from '@/store/reveals/reveal-start';
import type { RevealView } from '@/store/reveals/reveal-view';
import { draftOfSide } from '@/store/reveals/side-draft';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly draft: SideDraft;
	readonly leftover: Leftover | null;
}

export function WaitingPage({ view, partner, draft, leftover }: Props): ReactNode {
	const { reveal, couple, mine } = view;
	const actions = useRevealActions();
	const { run, isBusy, error } = useAttempt();
	const isMemory = reveal.kind === 'memory';

	return (
		<InnerPage actions={<OptionsButton view={view} draft={draft} />}>
			<View className="gap-3">
				<TopicHeading view={view} />
				<StatusBadges view={view} />
				<UnsentNotice item={revealItem(reveal)} />
			</View>
			<View className="items-center gap-3">
				<Envelope state="waiting" seed={reveal.id} authors={[couple.me, partner]} />
				<Text tone="muted" className="max-w-80 text-center">
					{mine.isPending
						? 'Saved on this device. It opens as soon as both are in.'
						: `Yours is in. It opens once ${partner.name} has ${isMemory ? 'finished' : 'answered'}.`}
				</Text>
				{!mine.isPending && (
					<Button
						size="sm"
						variant="secondary"
						icon={mine.hasNudged ? Check : Bell}
						label={mine.hasNudged ? 'Nudge sent' : 'Send a nudge'}
						isBusy={isBusy}
						isDisabled={mine.hasNudged}
						onPress={() => void run(() => actions.nudge(reveal))}
					/>
				)}
				<InlineError message={error} />
			</View>
			<SideCard author={couple.me} label="You" text={mine.text} photo={mine.photo}>
				{!isMemory && (
					<Button
						size="sm"
						variant="ghost"
						icon={Pencil}
						label="Edit answer"
						className="-mb-2 -ml-4 self-start"
						onPress={() => draft.setValue(draftOfSide(view))}
					/>
				)}
			</SideCard>
			{leftover && draft.value && (
				<LeftoverCard leftover={leftover} title="This edit wasn’t saved" />
			)}
		</InnerPage>
	);
}
