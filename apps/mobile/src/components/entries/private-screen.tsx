import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';

import { DraftCards } from '@/components/entries/editor/draft-cards';
import { TabPage } from '@/components/layout/tab-page';
import { LockGate } from '@/components/lock/lock-gate';
import { EntrySearch } from '@/components/search/entry-search';
import { RoundAction } from '@/components/ui/round-action';
import { NothingHere } from '@/components/ui/states';
import { useEntryList } from '@/hooks/entries/use-entry-list';
import { useReadState } from '@/hooks/use-read-state';

const WRITE = {
	label: 'Write privately',
	onPress: () => router.push('/write?visibility=private'),
};

function PrivateEntries(): ReactNode {
	const entries = useEntryList('private');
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
			<EntrySearch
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
