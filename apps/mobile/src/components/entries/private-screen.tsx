import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactNode, useState } from 'react';

import { DraftCards } from '@/components/entries/editor/draft-cards';
import { TabPage } from '@/components/layout/tab-page';
import { LockGate } from '@/components/lock/lock-gate';
import { EnterCodeSheet } from '@/components/sealing/enter-code-sheet';
import { SealingCards } from '@/components/sealing/sealing-cards';
import { SearchList } from '@/components/search/search-list';
import { RoundAction } from '@/components/ui/round-action';
import { NothingHere } from '@/components/ui/states';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectPrivateEntries } from '@/store/entries/entry-selectors';
import { selectLocked } from '@/store/sealing/sealing-selectors';

const WRITE = {
	label: 'Write privately',
	onPress: () => router.push('/write?visibility=private'),
};

function PrivateEntries({ onEnterCode }: { readonly onEnterCode: () => void }): ReactNode {
	const entries = useAppSelector(selectPrivateEntries);
	const { isLoading, error } = useReadState('list');
	const hasLocked = useAppSelector((state) => selectLocked(state).count > 0);
	const header = (
		<>
			<SealingCards onEnterCode={onEnterCode} />
			<DraftCards visibility="private" />
		</>
	);
	const empty = !hasLocked && (
		<NothingHere
			icon={Feather}
			title="Private thoughts live here"
			message="Only you can read them. Your partner can’t even tell they exist."
			action={WRITE}
		/>
	);
	return (
		<>
			<SearchList
				visibility="private"
				label="Search your private entries"
				header={header}
				empty={empty}
			/>
			{(entries.length > 0 || hasLocked || isLoading || error) && <RoundAction {...WRITE} />}
		</>
	);
}

export function PrivateScreen(): ReactNode {
	// Outside the gate, so that the sheet is back after the code was fetched from another app.
	const [isEntering, setIsEntering] = useState(false);
	return (
		<TabPage title="Just for me">
			<LockGate>
				<PrivateEntries onEnterCode={() => setIsEntering(true)} />
				{isEntering && <EnterCodeSheet onClose={() => setIsEntering(false)} />}
			</LockGate>
		</TabPage>
	);
}
