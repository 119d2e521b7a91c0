import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { SearchList } from '@/components/search/search-list';
import { NothingHere } from '@/components/ui/states';

/** With `tag` in the address, it opens searching for that. */
export function SearchScreen(): ReactNode {
	const tag = String(useLocalSearchParams().tag ?? '');
	return (
		<InnerPage barTitle="Search" isScrolling={false}>
			<PairGate>
				<SearchList
					key={tag}
					startWith={tag.includes(' ') ? `“${tag}”` : tag}
					autoFocus={tag === ''}
					visibility="shared"
					label="Search your journal"
					empty={
						<NothingHere
							icon={Search}
							title="Nothing to search yet"
							message="Whatever you share can be found here by a word, a place or a date."
						/>
					}
				/>
			</PairGate>
		</InnerPage>
	);
}
