import { isBlank } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryRow } from '@/components/entries/entry-row';
import { MarkedText } from '@/components/search/marked-text';
import { Card } from '@/components/ui/card';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { useAuthor } from '@/hooks/circles/use-authors';
import { useToday } from '@/hooks/use-today';
import type { Found } from '@/store/search/search';
import { SEARCH_KINDS } from '@/store/search/searchable';
import { dayLabel } from '@/utils/day-labels';

interface Props extends Found {
	readonly query: string;
}

function TitledRow({ item, writing, query }: Props): ReactNode {
	const today = useToday();
	const author = useAuthor(writing?.authorId);
	const name = SEARCH_KINDS.find(({ kind }) => kind === item.kind)?.one;
	return (
		<Card onPress={() => router.push(item.href)} className="gap-2.5">
			{item.title !== undefined && (
				<Text variant="writing" numberOfLines={3} className="text-[17px] leading-[25px]">
					<MarkedText text={item.title} query={query} />
				</Text>
			)}
			{writing && !isBlank(writing.text) && (
				<Text variant="excerpt" numberOfLines={3}>
					<MarkedText text={writing.text} query={query} />
				</Text>
			)}
			<View className="flex-row items-center gap-2">
				{author && (
					<View className="max-w-[45%]">
						<NameTag person={author} label={author.label} />
					</View>
				)}
				<Text variant="caption" numberOfLines={1} className="flex-1">
					{name} · {dayLabel(item.dayKey, today)}
				</Text>
			</View>
		</Card>
	);
}

/** One result of a search. It opens the thing's page. */
export function FoundRow(props: Props): ReactNode {
	const { entry } = props.item;
	return entry ? <EntryRow entry={entry} query={props.query} /> : <TitledRow {...props} />;
}
