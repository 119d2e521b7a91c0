import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MoodSlider } from '@/components/ui/mood-slider';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/hooks/use-theme-colours';

interface Props {
	readonly isOpen: boolean;
	readonly onClose: () => void;
	readonly value: number | null;
	readonly onChange: (mood: number | null) => void;
	readonly tone?: Tone;
}

export function MoodSheet({ isOpen, onClose, ...slider }: Props): ReactNode {
	function clear(): void {
		slider.onChange(null);
		onClose();
	}
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title="How did it feel?">
			<Text tone="muted">
				From 1, low, to 10, wonderful. It is for this entry alone: your daily mood stays as
				it is.
			</Text>
			<MoodSlider label="Mood of this entry" {...slider} />
			<View className="flex-row justify-end gap-2">
				{slider.value !== null && (
					<Button label="No mood" variant="ghost" onPress={clear} />
				)}
				<Button label="Done" onPress={onClose} />
			</View>
		</Sheet>
	);
}
