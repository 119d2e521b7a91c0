import { LIMITS, type Visibility } from '@journal/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { LongList } from '@/components/layout/long-list';
import { SearchField } from '@/components/ui/search-field';
import { NothingHere } from '@/components/ui/states';
import { useEntryList } from '@/hooks/entries/use-entry-list';
import { useDebounced } from '@/hooks/use-debounced';

const TYPING_PAUSE_MS = 150;

interface Props {
	readonly visibility: Visibility;
	readonly label: string;
	readonly autoFocus?: boolean;
	/** Above the entries, and in their place when there are none, while nothing is searched for. */
	readonly header?: ReactElement;
	readonly empty: ReactNode;
}

/** A search field over the shared or the private entries, which are all listed until it is used. */
export function EntrySearch({ visibility, label, autoFocus, header, empty }: Props): ReactNode {
	const [typed, setTyped] = useState('');
	const query = useDebounced(typed.trim(), TYPING_PAUSE_MS);
	const entries = useEntryList(visibility, query);
	const isSearching = query !== '';

	const nothingFound = (
		<NothingHere
			icon={SearchX}
			title="Nothing found"
			message="Try fewer words, or part of one."
		/>
	);

	return (
		<View className="flex-1">
			<View className="px-4 pb-2">
				<SearchField
					label={label}
					value={typed}
					onChangeText={setTyped}
					maxLength={LIMITS.searchQuery}
					autoFocus={autoFocus}
				/>
			</View>
			<LongList
				key={query}
				items={entries}
				header={isSearching ? undefined : header}
				empty={isSearching ? nothingFound : empty}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <EntryRow entry={item} query={query} />}
			/>
		</View>
	);
}
