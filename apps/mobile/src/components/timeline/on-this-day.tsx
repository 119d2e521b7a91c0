import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { TitledGroup } from '@/components/layout/titled-group';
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
	const entries = useOnThisDay();
	const drawn = Math.max(IN_VIEW, useDeferredValue(entries.length, 0));
	if (entries.length === 0) return null;
	const rows = entries
		.slice(0, drawn)
		.map((entry) => (
			<EntryRow
				key={entry.id}
				entry={entry}
				when={yearsAgo(entry.dayKey, today)}
				className={entries.length > 1 ? 'w-66' : undefined}
			/>
		));
	return (
		<View testID="on-this-day" className="pb-5">
			<TitledGroup title="On this day">
				{entries.length === 1 ? (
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
