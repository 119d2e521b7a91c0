import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';

import { DraftCards } from '@/components/entries/editor/draft-cards';
import { TabPage } from '@/components/layout/tab-page';
import { LockGate } from '@/components/lock/lock-gate';
import { SearchList } from '@/components/search/search-list';
import { RoundAction } from '@/components/ui/round-action';
import { NothingHere } from '@/components/ui/states';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectPrivateEntries } from '@/store/entries/entry-selectors';

const WRITE = {
	label: 'Write privately',
	onPress: () => router.push('/write?visibility=private'),
};

function PrivateEntries(): ReactNode {
	const entries = useAppSelector(selectPrivateEntries);
	const { isLoading, error } = useReadState('list');
	const drafts = <DraftCards visibility="private" />;
	const empty = (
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
				header={drafts}
				empty={empty}
			/>
			{(entries.length > 0 || isLoading || error) && <RoundAction {...WRITE} />}
		</>
	);
}

export function PrivateScreen(): ReactNode {
	return (
		<TabPage title="Just for me">
			<LockGate>
				<PrivateEntries />
			</LockGate>
		</TabPage>
	);
}
