import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useAuthors } from '@/hooks/circles/use-authors';
import type { Search } from '@/store/search/search';
import { SEARCH_KINDS } from '@/store/search/searchable';

export type Filters = Omit<Search, 'query'>;

interface Props {
	readonly value: Filters;
	readonly onChange: (filters: Filters) => void;
}

/** At most one person and one kind. A second tap clears a chip. */
export const SearchFilters = memo(function SearchFilters({ value, onChange }: Props): ReactNode {
	const authors = useAuthors();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="shrink-0 grow-0"
			contentContainerClassName="items-center gap-2 px-4 pb-2"
		>
			{authors.map(({ id, label }) => (
				<View key={id} className="max-w-36">
					<Chip
						label={label}
						accessibilityLabel={`Written by ${label}`}
						isSelected={value.authorId === id}
						onPress={() =>
							onChange({ ...value, authorId: value.authorId === id ? undefined : id })
						}
					/>
				</View>
			))}
			<View className="h-5 w-px bg-border" />
			{SEARCH_KINDS.map(({ kind, many }) => (
				<Chip
					key={kind}
					label={many}
					isSelected={value.kind === kind}
					onPress={() =>
						onChange({ ...value, kind: value.kind === kind ? undefined : kind })
					}
				/>
			))}
		</ScrollView>
	);
});
