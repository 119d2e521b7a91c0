import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { InnerPage } from '@/components/layout/inner-page';
import { PageScroll } from '@/components/layout/page-scroll';
import { TitledGroup } from '@/components/layout/titled-group';
import { BothSides } from '@/components/reveals/both-sides';
import { LeftoverCard } from '@/components/reveals/leftover-card';
import { NoteSheet } from '@/components/reveals/note-sheet';
import { StatusBadges } from '@/components/reveals/status-badges';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { PendingMark } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import type { Leftover } from '@/hooks/reveals/use-side-draft';
import { useAppSelector } from '@/hooks/use-runtime';
import type { Person } from '@/store/circles/couple';
import type { RevealView } from '@/store/reveals/reveal-view';

interface NoteProps {
	readonly author: Person;
	readonly label?: string;
	readonly text: string | null;
	readonly isPending?: boolean;
}

function Note({ author, label, text, isPending }: NoteProps): ReactNode {
	if (text === null) return null;
	return (
		<Card className="gap-2">
			<NameTag person={author} label={label} />
			<Text selectable variant="excerpt">
				{text}
			</Text>
			{isPending && <PendingMark />}
		</Card>
	);
}

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly leftover: Leftover | null;
	readonly isJustOpened: boolean;
}

export function ReadingPage({ view, partner, leftover, isJustOpened }: Props): ReactNode {
	const { couple, mine, theirs } = view;
	const [noting, setNoting] = useState<{ from?: Leftover } | null>(null);
	const scroll = useRef<ScrollView>(null);
	const isChanged = useAppSelector(({ copy }) =>
		copy.differences.some((one) => one.id === view.reveal.id && one.isChanged),
	);
	const mayNote = mine.note === null && !couple.isReadOnly;

	return (
		<InnerPage isScrolling={false} actions={<StatusBadges view={view} />}>
			<PageScroll ref={scroll} contentContainerStyle={{ paddingBottom: 32 }}>
				<TopicHeading view={view} />
				{isChanged && (
					<Banner
						icon={RotateCcw}
						message="This is how you first saw it. Since your server was restored, it says something else there."
					/>
				)}
				<Animated.View entering={isJustOpened ? FadeInDown : undefined}>
					<BothSides
						view={view}
						partner={partner}
						onTurn={() => scroll.current?.scrollTo({ y: 0, animated: false })}
					/>
				</Animated.View>
				{leftover && (
					<LeftoverCard
						leftover={leftover}
						title="This edit came after the reveal"
						offer={
							mayNote
								? {
										label: 'Add as a note',
										onPress: () => setNoting({ from: leftover }),
									}
								: undefined
						}
					/>
				)}
				{(mayNote || mine.note !== null || theirs.note !== null) && (
					<TitledGroup title="Notes">
						<View className="gap-2">
							<Note author={partner} text={theirs.note} />
							<Note
								author={couple.me}
								label="You"
								text={mine.note}
								isPending={mine.isNotePending}
							/>
							{mayNote && (
								<Button
									variant="secondary"
									icon={MessageCircle}
									label="Leave a note"
									onPress={() => setNoting({})}
								/>
							)}
						</View>
					</TitledGroup>
				)}
			</PageScroll>
			{noting && <NoteSheet view={view} from={noting.from} onClose={() => setNoting(null)} />}
		</InnerPage>
	);
}
