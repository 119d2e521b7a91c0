import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { InnerPage } from '@/components/layout/inner-page';
import { Envelope, OPENING_MS } from '@/components/reveals/envelope';
import { TopicHeading } from '@/components/reveals/topic-heading';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { haptics } from '@/services/haptics';
import type { Person } from '@/store/circles/couple';
import type { RevealView } from '@/store/reveals/reveal-view';

const HEADLINE = 'You’re both in';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly onOpened: () => void;
}

export function SealedPage({ view, partner, onOpened }: Props): ReactNode {
	const [isOpening, setIsOpening] = useState(false);
	const isStill = useReducedMotion();
	const opened = useEffectEvent(onOpened);
	useAnnouncement(`${HEADLINE}. The envelope is ready to open.`);
	// It can arrive in the middle of an edit.
	useEffect(() => Keyboard.dismiss(), []);

	useEffect(() => {
		if (!isOpening) return;
		haptics.tap();
		const timers = [
			setTimeout(haptics.success, OPENING_MS.letters),
			setTimeout(() => opened(), OPENING_MS.end),
		];
		return () => timers.forEach(clearTimeout);
	}, [isOpening]);

	function open(): void {
		if (!isStill) return setIsOpening(true);
		haptics.success();
		onOpened();
	}

	return (
		<InnerPage
			footer={<Button label="Open the envelope" isDisabled={isOpening} onPress={open} />}
		>
			<TopicHeading view={view} />
			<View className="grow justify-center gap-3">
				{/* The button below does the same for a keyboard and a screen reader. */}
				<Pressable aria-hidden tabIndex={-1} onPress={open} className="self-center">
					<Envelope
						state={isOpening ? 'opening' : 'sealed'}
						seed={view.reveal.id}
						me={view.couple.me}
						partner={partner}
					/>
				</Pressable>
				<View role="status" className="items-center gap-1">
					<Text variant="title">{HEADLINE}</Text>
					<Text tone="muted" className="text-center">
						Open it whenever you’re ready.
					</Text>
				</View>
			</View>
		</InnerPage>
	);
}
