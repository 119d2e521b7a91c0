import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { EntrySearch } from '@/components/search/entry-search';
import { NothingHere } from '@/components/ui/states';

export function SearchScreen(): ReactNode {
	return (
		<InnerPage barTitle="Search" isScrolling={false}>
			<PairGate>
				<EntrySearch
					autoFocus
					visibility="shared"
					label="Search shared entries"
					empty={
						<NothingHere
							icon={Search}
							title="Nothing to search yet"
							message="Whatever you share can be found here by a word or a place."
						/>
					}
				/>
			</PairGate>
		</InnerPage>
	);
}
