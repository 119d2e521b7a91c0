import { isBlank } from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DraftSheet } from '@/components/reveals/draft-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import type { Leftover } from '@/hooks/reveals/use-side-draft';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import {} from '@/store/review/refused';
import { savePrivately } from '@/store/review/keep-private';

interface Props {
	readonly leftover: Leftover;
	readonly title: string;
	/** Puts the words somewhere else, after which they are cleared here. */
	readonly offer?: { readonly label: string; run(text: string): Promise<unknown> };
}

function EditSheet({
	leftover,
	onClose,
}: Pick<Props, 'leftover'> & { readonly onClose: () => void }): ReactNode {
	const [value, setValue] = useState(leftover.text);
	function change(text: string): void {
		setValue(text);
		// Only Discard gives up all of the words.
		if (!isBlank(text)) leftover.change(text);
	}
	return (
		<DraftSheet
			title="Edit"
			label="Your words"
			draft={{ value, setValue: change }}
			saveLabel="Done"
			onSave={async () => onClose()}
			onClose={onClose}
		/>
	);
}

/** Words that missed their place, with ways to keep them. */
export function LeftoverCard({ leftover, title, offer }: Props): ReactNode {
	const runtime = useRuntime();
	const dayKey = useToday();
	const confirm = useConfirm();
	const toast = useToast();
	const { run, error } = useAttempt();
	const [isEditing, setIsEditing] = useState(false);
	const keptText = useRef<string>(undefined);

	async function keep(): Promise<void> {
		const { text } = leftover;
		// Clearing may need a connection, and trying that again must not make a second entry.
		if (keptText.current !== text) await savePrivately(runtime, { text, dayKey, photos: [] });
		keptText.current = text;
		toast('Kept in Just for me');
		await leftover.clear();
	}

	async function takeOffer(): Promise<void> {
		await offer?.run(leftover.text);
		await leftover.clear();
	}

	async function discard(): Promise<void> {
		const isSure = await confirm({
			title: 'Discard these words?',
			message: 'They aren’t saved anywhere else.',
			confirmLabel: 'Discard',
			isDestructive: true,
		});
		if (isSure) await leftover.clear();
	}

	return (
		<Card className="gap-3">
			<View className="gap-0.5">
				<Text variant="label">{title}</Text>
				<Text variant="caption">Only you can see this.</Text>
			</View>
			<Text selectable variant="excerpt" numberOfLines={12}>
				{leftover.text}
			</Text>
			<InlineError message={error} />
			<View className="flex-row flex-wrap gap-2">
				{offer && (
					<Button size="sm" label={offer.label} onPress={() => void run(takeOffer)} />
				)}
				<Button
					size="sm"
					variant="secondary"
					label="Keep as private"
					onPress={() => void run(keep)}
				/>
				<Button size="sm" variant="ghost" label="Edit" onPress={() => setIsEditing(true)} />
				<Button
					size="sm"
					variant="ghost"
					label="Discard"
					onPress={() => void run(discard)}
				/>
			</View>
			{isEditing && <EditSheet leftover={leftover} onClose={() => setIsEditing(false)} />}
		</Card>
	);
}
