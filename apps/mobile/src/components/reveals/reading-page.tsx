import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { PageWithReplies, type PageHandle } from '@/components/replies/page-with-replies';
import { BothSides } from '@/components/reveals/both-sides';
import { LeftoverCard } from '@/components/reveals/leftover-card';
import { StatusBadges } from '@/components/reveals/status-badges';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { Banner } from '@/components/ui/banner';
import type { Leftover } from '@/hooks/reveals/use-side-draft';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Person } from '@/store/circles/couple';
import { addReply } from '@/store/replies/save-reply';
import type { RevealView } from '@/store/reveals/reveal-view';

const AS_FIRST_SEEN =
	'This is how you first saw it. Since your server was restored, it says something else there.';
const SPANS_RESTORE =
	'Part of this was sent after your server was restored. The server can’t tell whether it had already opened before then.';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly leftover: Leftover | null;
	readonly isJustOpened: boolean;
}

export function ReadingPage({ view, partner, leftover, isJustOpened }: Props): ReactNode {
	const { id: to, kind: subject, circleId } = view.reveal;
	const thread = { to, subject, circleId };
	const runtime = useRuntime();
	const page = useRef<PageHandle>(null);
	const isChanged = useAppSelector(({ copy }) =>
		copy.differences.some((one) => one.id === to && one.isChanged),
	);
	const asReply = {
		label: 'Add as a reply',
		run: (text: string) => addReply(runtime, thread, text),
	};

	return (
		<PageWithReplies ref={page} {...thread} actions={<StatusBadges view={view} />}>
			<TopicHeading view={view} />
			{(isChanged || view.reveal.spansRestore) && (
				<Banner icon={RotateCcw} message={isChanged ? AS_FIRST_SEEN : SPANS_RESTORE} />
			)}
			<Animated.View entering={isJustOpened ? FadeInDown : undefined}>
				<BothSides
					view={view}
					partner={partner}
					isJustOpened={isJustOpened}
					onTurn={() => page.current?.scrollToTop()}
				/>
			</Animated.View>
			{leftover && (
				<LeftoverCard
					leftover={leftover}
					title="This edit came after the reveal"
					offer={view.couple.isReadOnly ? undefined : asReply}
				/>
			)}
		</PageWithReplies>
	);
}
