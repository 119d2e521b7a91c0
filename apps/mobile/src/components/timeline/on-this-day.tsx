import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { TitledGroup } from '@/components/layout/titled-group';
import { RevealCard } from '@/components/timeline/day-reveal';
import { useOnThisDay } from '@/hooks/timeline/use-timeline';
import { useToday } from '@/hooks/use-today';

/** Ten years bring dozens of cards. Those out of view wait until the Timeline has been painted. */
const IN_VIEW = 2;

function yearsAgo(dayKey: string, today: string): string {
	const years = Number(today.slice(0, 4)) - Number(dayKey.slice(0, 4));
	return years === 1 ? 'A year ago' : `${years} years ago`;
}

export function OnThisDay(): ReactNode {
	const today = useToday();
	const items = useOnThisDay();
	const drawn = Math.max(IN_VIEW, useDeferredValue(items.length, 0));
	if (items.length === 0) return null;
	const isAlone = items.length === 1;
	const rows = items.slice(0, drawn).map(({ dayKey, item }) => {
		const card = {
			when: yearsAgo(dayKey, today),
			isCompact: !isAlone,
			className: isAlone ? undefined : 'w-66',
		};
		return 'stage' in item ? (
			<RevealCard key={item.id} reveal={item} {...card} />
		) : (
			<EntryRow key={item.id} entry={item} {...card} />
		);
	});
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
}
