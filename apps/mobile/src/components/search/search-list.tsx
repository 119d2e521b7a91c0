import { LIMITS, typedDays, type Visibility } from '@journal/core';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/layout/long-list';
import { FoundRow } from '@/components/search/found-row';
import { SearchFilters, type Filters } from '@/components/search/search-filters';
import { Row, RowGroup } from '@/components/ui/rows';
import { SearchField } from '@/components/ui/search-field';
import { NothingHere } from '@/components/ui/states';
import { useSearch } from '@/hooks/search/use-search';
import { useToday } from '@/hooks/use-today';
import { fullDay } from '@/utils/day-labels';

interface ListProps {
	readonly visibility: Visibility;
	/** Above the list, and in its place when it is empty, while nothing is searched for. */
	readonly header?: ReactElement;
	readonly empty: ReactNode;
}

function DayOffers({ days }: { readonly days: readonly string[] }): ReactNode {
	if (days.length === 0) return null;
	return (
		<View className="pb-3">
			<RowGroup>
				{days.map((dayKey) => (
					<Row
						key={dayKey}
						icon={CalendarDays}
						title={fullDay(dayKey)}
						onPress={() => router.push(`/day/${dayKey}`)}
					/>
				))}
			</RowGroup>
		</View>
	);
}

const Results = memo(function Results({
	visibility,
	header,
	empty,
	...search
}: ListProps & Filters & { readonly query: string }): ReactNode {
	const { query, kind, authorId } = search;
	const found = useSearch(visibility, search);
	const today = useToday();
	// A day's page shows only what is shared.
	const days = visibility === 'shared' ? typedDays(query, today) : [];
	const isFiltered = Boolean(kind ?? authorId);
	const isSearching = query !== '' || isFiltered;
	const nothingFound = days.length === 0 && (
		<NothingHere
			icon={SearchX}
			title="Nothing found"
			message={isFiltered ? 'Try it without the filter.' : 'Try fewer words, or part of one.'}
		/>
	);
	return (
		<LongList
			searchKey={`${kind} ${authorId} ${query}`}
			items={found}
			header={isSearching ? <DayOffers days={days} /> : header}
			empty={isSearching ? nothingFound : empty}
			// By place, so that a keystroke rewrites the rows in view and builds none.
			keyExtractor={(_, index) => String(index)}
			getItemType={({ item }) => (item.entry ? 'entry' : 'titled')}
			renderItem={({ item }) => <FoundRow {...item} query={query} />}
		/>
	);
});

interface Props extends ListProps {
	readonly label: string;
	readonly startWith?: string;
	readonly autoFocus?: boolean;
}

/** A search field over what is shared or what is private, all of which is listed until it is used. */
export function SearchList({ label, startWith = '', autoFocus, ...list }: Props): ReactNode {
	const [typed, setTyped] = useState(startWith.slice(0, LIMITS.searchQuery));
	const [filters, setFilters] = useState<Filters>({});
	// The letter shows first, and the results follow.
	const query = useDeferredValue(typed.trim());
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
			{list.visibility === 'shared' && (
				<SearchFilters value={filters} onChange={setFilters} />
			)}
			<Results {...list} {...filters} query={query} />
		</View>
	);
}
