import type { Occurrence } from '@journal/core';
import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactNode, useState } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { FirstFew } from '@/components/events/occasions/first-few';
import { MemoryCard } from '@/components/reveals/memory-card';
import { MemorySheet } from '@/components/reveals/memory-sheet';
import { Button } from '@/components/ui/button';
import { useAfterwards } from '@/hooks/events/use-events';
import { revealPath } from '@/store/reveals/reveal-writes';

interface Props {
	readonly occurrence: Occurrence;
}

/** What a day that has come left in the journal. */
export function Afterwards({ occurrence }: Props): ReactNode {
	const { entries, memories } = useAfterwards(occurrence);
	return (
		<>
			<FirstFew
				title="How you remember it"
				items={memories}
				draw={(memory) => <MemoryCard key={memory.id} memory={memory} />}
			/>
			<FirstFew
				title="From that day"
				items={entries}
				draw={(entry) => <EntryRow key={entry.id} entry={entry} />}
			/>
		</>
	);
}

/** Offered until one of the two has started a memory of that day. */
export function WriteMemoryButton({ occurrence }: Props): ReactNode {
	const hasMemory = useAfterwards(occurrence).memories.length > 0;
	const [isNaming, setIsNaming] = useState(false);
	return (
		<>
			{!hasMemory && (
				<Button
					icon={Feather}
					label="Write it as a memory"
					onPress={() => setIsNaming(true)}
				/>
			)}
			{isNaming && (
				<MemorySheet
					start={{ title: occurrence.title, date: occurrence.occursOn }}
					onClose={() => setIsNaming(false)}
					onSaved={(id) => {
						setIsNaming(false);
						router.push(revealPath('memory', id));
					}}
				/>
			)}
		</>
	);
}
