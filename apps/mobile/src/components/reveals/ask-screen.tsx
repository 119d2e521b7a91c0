import { LIMITS, promptCategoryField, promptSubjectField, type Prompt } from '@journal/core';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FlashList } from '@/components/layout/flash-list';
import { InnerPage } from '@/components/layout/inner-page';
import { OwnQuestionSheet } from '@/components/reveals/own-question-sheet';
import { GROUP_NAMES, PromptSheet } from '@/components/reveals/prompt-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { groupOf, usePrompts, type PromptGroup } from '@/hooks/reveals/use-prompts';
import { revealPath } from '@/store/reveals/reveal-writes';

interface RowProps {
	readonly prompt: Prompt;
	readonly onPress: () => void;
}

function PromptRow({ prompt, onPress }: RowProps): ReactNode {
	return (
		<View className="pb-2">
			<Card className="gap-2" onPress={onPress}>
				<Text
					variant="excerpt"
					tone={prompt.questionId ? 'muted' : undefined}
					className="text-[15px]"
				>
					{prompt.text}
				</Text>
				<View className="flex-row items-center justify-between gap-2">
					<Text variant="caption">{GROUP_NAMES[groupOf(prompt)]}</Text>
					{prompt.questionId && <Badge label="Already asked" icon={Check} />}
				</View>
			</Card>
		</View>
	);
}

export function AskScreen(): ReactNode {
	const { isPaired } = useCouple();
	const [group, setGroup] = useState<PromptGroup | null>(null);
	const [search, setSearch] = useState('');
	const [chosen, setChosen] = useState<Prompt | 'own' | null>(null);
	const prompts = usePrompts(group, search);
	if (!isPaired) return <Redirect href="/together" />;

	const close = (): void => setChosen(null);
	const writeOwn = { label: 'Write your own', onPress: () => setChosen('own') };
	function open(questionId: string): void {
		close();
		router.replace(revealPath('question', questionId));
	}

	return (
		<InnerPage
			isScrolling={false}
			barTitle="Ask"
			actions={<Button size="sm" variant="secondary" icon={PenLine} {...writeOwn} />}
		>
			<View className="px-4">
				<SearchField
					label="Search questions"
					maxLength={LIMITS.searchQuery}
					value={search}
					onChangeText={setSearch}
				/>
			</View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				className="shrink-0 grow-0"
				contentContainerClassName="gap-2 px-4 py-2"
			>
				{[null, ...promptCategoryField.options, ...promptSubjectField.options].map(
					(option) => (
						<Chip
							key={option}
							label={option ? GROUP_NAMES[option] : 'All'}
							isSelected={option === group}
							onPress={() => setGroup(option)}
						/>
					),
				)}
			</ScrollView>
			<FlashList
				// Each filter starts at its top.
				key={`${group} ${search}`}
				data={prompts}
				keyExtractor={({ id }) => id}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
				contentContainerStyle={LIST_PADDING}
				renderItem={({ item }) => (
					<PromptRow prompt={item} onPress={() => setChosen(item)} />
				)}
				ListEmptyComponent={
					<NothingHere
						icon={SearchX}
						title="No question like that"
						message="Try another word, or ask it your way."
						action={{ ...writeOwn, label: 'Ask your own' }}
					/>
				}
			/>
			{chosen === 'own' && <OwnQuestionSheet onClose={close} onSaved={open} />}
			{chosen && chosen !== 'own' && (
				<PromptSheet prompt={chosen} onClose={close} onOpen={open} />
			)}
		</InnerPage>
	);
}
