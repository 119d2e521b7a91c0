import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { RevealView } from '@/store/reveals/reveal-view';
import { formatDay } from '@/utils/day-labels';
import { shortName } from '@/utils/names';

/** How many characters get the large type, on a small phone and on any other. */
const LARGE_UP_TO = { small: 48, other: 120 };
const SMALL_PHONE_HEIGHT = 700;

interface Props {
	readonly view: RevealView;
	/** Leaves the room to an editor. */
	readonly isCompact?: boolean;
}

function originOf({ reveal, couple }: RevealView): string {
	if (reveal.kind === 'memory') return reveal.date && formatDay(reveal.date, 'd MMMM yyyy');
	return `${reveal.askedBy === couple.me.id ? 'You' : shortName(couple.partner?.name ?? '')} asked`;
}

export function TopicHeading({ view, isCompact = false }: Props): ReactNode {
	const phone = useWindowDimensions().height < SMALL_PHONE_HEIGHT ? 'small' : 'other';
	const isSmall = isCompact || view.topic.length > LARGE_UP_TO[phone];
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
