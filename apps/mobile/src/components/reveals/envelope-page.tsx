import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { InnerPage } from '@/components/layout/inner-page';
import { Envelope, OPENING_MS } from '@/components/reveals/envelope';
import { Button } from '@/components/ui/button';
import { shielded } from '@/components/ui/tap-shield';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { haptics } from '@/services/haptics';

interface Props extends Omit<ComponentProps<typeof Envelope>, 'state'> {
	readonly headline: string;
	readonly message: string;
	readonly onOpened: () => void;
	/** Stands above the envelope. */
	readonly children?: ReactNode;
}

/** A sealed envelope, and the opening of it. */
export function EnvelopePage(props: Props): ReactNode {
	const { seed, authors, headline, message, onOpened, children } = props;
	const [isOpening, setIsOpening] = useState(false);
	const isStill = useReducedMotion();
	const opened = useEffectEvent(onOpened);
	useAnnouncement(`${headline}. The envelope is ready to open.`);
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
			{children}
			<View className="grow justify-center gap-3">
				{/* The button below does the same for a keyboard and a screen reader. */}
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={shielded(open)}
					className="self-center"
				>
					<Envelope
						state={isOpening ? 'opening' : 'sealed'}
						seed={seed}
						authors={authors}
					/>
				</Pressable>
				<View role="status" className="items-center gap-1">
					<Text variant="title" className="text-center">
						{headline}
					</Text>
					<Text tone="muted" className="text-center">
						{message}
					</Text>
				</View>
			</View>
		</InnerPage>
	);
}
