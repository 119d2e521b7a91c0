import { router } from 'expo-router';
import Mails from 'lucide-react-native/icons/mails';
import { useState, type ReactNode } from 'react';

import { MemorySheet } from '@/components/reveals/memory-sheet';
import { RevealList } from '@/components/reveals/reveal-list';
import { RoundAction } from '@/components/ui/round-action';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { selectRevealList } from '@/store/reveals/reveal-selectors';
import { revealPath } from '@/store/reveals/reveal-writes';

export function MemoriesPane(): ReactNode {
	const { isReadOnly } = useCouple();
	const isEmpty = useAppSelector((state) => selectRevealList(state, 'memory').length === 0);
	const today = useToday();
	const [isAdding, setIsAdding] = useState(false);

	const invitation = {
		message:
			'Pick a moment you shared. You each write how it was, unseen, then open both together.',
		action: { label: 'New memory', onPress: () => setIsAdding(true) },
	};
	return (
		<>
			<RevealList
				kind="memory"
				empty={
					isReadOnly ? (
						<NothingHere icon={Mails} title="No memories here" />
					) : (
						<NothingHere icon={Mails} title="One moment, two sides" {...invitation} />
					)
				}
			/>
			{!isReadOnly && !isEmpty && (
				<RoundAction label="New memory" onPress={() => setIsAdding(true)} />
			)}
			{!isReadOnly && isAdding && (
				<MemorySheet
					start={{ title: '', date: today }}
					onClose={() => setIsAdding(false)}
					onSaved={(id) => {
						setIsAdding(false);
						router.push(revealPath('memory', id));
					}}
				/>
			)}
		</>
	);
}
