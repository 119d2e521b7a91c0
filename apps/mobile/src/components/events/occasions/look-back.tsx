import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FirstFew } from '@/components/events/occasions/first-few';
import { YearInPhotos } from '@/components/events/occasions/year-in-photos';
import { OccurrenceCard } from '@/components/events/occurrence-card';
import { BelowScreen } from '@/components/layout/below-screen';
import { LetterCard } from '@/components/letters/letter-card';
import { RevealCard } from '@/components/timeline/day-reveal';
import { EarlierCard } from '@/components/timeline/on-this-day';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Text } from '@/components/ui/text';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectLookBack } from '@/store/events/occasion-selectors';
import { relativeDay, shortDay } from '@/utils/day-labels';

/** The year that ends on `dayKey`. */
export function LookBack({ dayKey }: { readonly dayKey: string }): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	const read = useReadState('list');
	const { photos, memories, plans, earlier, earlierLetters } = useAppSelector((state) =>
		selectLookBack(state, today, zone, dayKey),
	);
	if (read.isLoading || read.error) return <ReadFallback read={read} />;
	if ([photos, memories, plans, earlier, earlierLetters].every((list) => list.length === 0)) {
		return (
			dayKey === today && (
				<Text tone="muted" className="px-4 text-center">
					The photos, memories and dates that you share gather here, ready for next time.
				</Text>
			)
		);
	}
	return (
		<View testID="look-back" className="gap-6">
			<YearInPhotos photos={photos} />
			<BelowScreen>
				<FirstFew
					title="On this day before"
					items={earlier}
					draw={(one) => <EarlierCard key={one.item.id} {...one} isCompact={false} />}
				/>
				<FirstFew
					title="Letters from other years"
					items={earlierLetters}
					draw={(letter) => (
						<LetterCard
							key={letter.id}
							letter={letter}
							caption={relativeDay(letter.opensOn, today)}
						/>
					)}
				/>
				<FirstFew
					title="Memories of the year"
					items={memories}
					draw={(memory) => (
						<RevealCard
							key={memory.id}
							reveal={memory}
							when={shortDay(memory.date, today)}
						/>
					)}
				/>
				<FirstFew
					title="Dates you went on"
					items={plans}
					draw={(plan) => (
						<OccurrenceCard key={plan.id + plan.occursOn} occurrence={plan} />
					)}
				/>
			</BelowScreen>
		</View>
	);
}
