import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { RevealView } from '@/store/reveals/reveal-overlay';
import { formatDay } from '@/utils/day-labels';

const LONG_TOPIC = 120;

interface Props {
	readonly view: RevealView;
	/** Leaves the room to an editor. */
	readonly isCompact?: boolean;
}

function originOf({ reveal, couple }: RevealView): string {
	if (reveal.kind === 'memory') return reveal.date && formatDay(reveal.date, 'd MMMM yyyy');
	return `${reveal.askedBy === couple.me.id ? 'You' : couple.partner?.name} asked`;
}

export function TopicHeading({ view, isCompact = false }: Props): ReactNode {
	const isSmall = isCompact || view.topic.length > LONG_TOPIC;
	return (
		<View className={isCompact ? 'gap-1' : 'gap-2 px-1'}>
			<Text variant="overline">{originOf(view)}</Text>
			<Text
				role="heading"
				variant="writing"
				className={isSmall ? 'text-[18px] leading-[27px]' : 'text-[22px] leading-[32px]'}
			>
				{view.topic}
			</Text>
		</View>
	);
}
