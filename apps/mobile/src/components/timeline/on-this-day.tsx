import { memo, type ReactNode, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { TitledGroup } from '@/components/layout/titled-group';
import { RevealCard } from '@/components/timeline/day-reveal';
import { useOnThisDay } from '@/hooks/timeline/use-timeline';
import { useToday } from '@/hooks/use-today';
import type { EarlierItem } from '@/store/timeline/timeline-selectors';
import { relativeDay } from '@/utils/day-labels';

/** Ten years bring dozens of cards. Those out of view wait until the Timeline has been painted. */
const IN_VIEW = 2;

interface CardProps extends EarlierItem {
	readonly isCompact: boolean;
}

export function EarlierCard({ dayKey, item, isCompact }: CardProps): ReactNode {
	const when = relativeDay(dayKey, useToday());
	const card = { when, isCompact, className: isCompact ? 'w-66' : undefined };
	return 'stage' in item ? (
		<RevealCard reveal={item} {...card} />
	) : (
		<EntryRow entry={item} {...card} />
	);
}

export const OnThisDay = memo(function OnThisDay(): ReactNode {
	const items = useOnThisDay();
	const drawn = Math.max(IN_VIEW, useDeferredValue(items.length, 0));
	if (items.length === 0) return null;
	const isAlone = items.length === 1;
	const rows = items
		.slice(0, drawn)
		.map((one) => <EarlierCard key={one.item.id} {...one} isCompact={!isAlone} />);
	return (
		<View testID="on-this-day" className="py-2">
			<TitledGroup title="On this day">
				{isAlone ? (
					rows
				) : (
					<ScrollView
						horizontal
						showsHorizontalScrollIndicator={false}
						className="-mx-4 -my-1"
						contentContainerStyle={{
							gap: 12,
							paddingHorizontal: 16,
							paddingVertical: 4,
						}}
					>
						{rows}
					</ScrollView>
				)}
			</TitledGroup>
		</View>
	);
});
