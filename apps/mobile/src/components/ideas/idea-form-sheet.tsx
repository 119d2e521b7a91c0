import { TAG_NAMES, type Idea } from '@journal/core';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TagChips } from '@/components/ideas/tag-chips';
import { JointFormNotices } from '@/components/outbox/joint-form-notices';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIdeaForm } from '@/hooks/ideas/use-idea-form';
import { useConfirm } from '@/hooks/use-confirm';
import { haptics } from '@/services/haptics';
import type { Write } from '@/store/engine/outbox/write-kind';

const TAG_QUESTIONS = { setting: 'Where', cost: 'Cost', duration: 'Time' };

interface Props {
	readonly id: string;
	readonly refused?: Write<Idea>;
	readonly onSaved: () => void;
	/** Closing keeps the draft, so it needs no question. */
	readonly onClose: () => void;
}

export function IdeaFormSheet({ id, refused, onSaved, onClose }: Props): ReactNode {
	const form = useIdeaForm(id, refused);
	const { idea, fields, errors, change, wasDeleted } = form;
	const confirm = useConfirm();

	function finish(): void {
		haptics.success();
		onClose();
		onSaved();
	}

	function discard(): void {
		form.discard();
		if (wasDeleted) onClose();
	}

	async function askToDelete(): Promise<void> {
		const isSure = await confirm({
			title: 'Delete this idea?',
			message: 'It goes for both of you. Plans that were made from it stay.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isSure) form.remove(onClose);
	}

	return (
		<Sheet isOpen title={idea ? 'Edit idea' : 'New idea'} onClose={onClose}>
			{form.isRestored && !wasDeleted && (
				<Banner
					icon={History}
					message="Your draft, as you left it."
					action={{ label: 'Discard', onPress: discard }}
				/>
			)}
			<TextField
				label="Some day, let’s…"
				placeholder="See the northern lights"
				value={fields.title}
				error={errors.title}
				onChangeText={(title) => change({ title })}
				returnKeyType="done"
				className="font-writing"
			/>
			<TextField
				multiline
				label="Notes"
				placeholder="Anything to remember"
				value={fields.notes}
				error={errors.notes}
				onChangeText={(notes) => change({ notes })}
				className="font-writing"
			/>
			{TAG_NAMES.map((name) => (
				<View key={name} role="group" aria-label={TAG_QUESTIONS[name]} className="-mb-2">
					<Text variant="label" className="px-1">
						{TAG_QUESTIONS[name]}
					</Text>
					<View className="flex-row flex-wrap gap-x-2">
						<TagChips name={name} tags={fields} onChange={change} />
					</View>
				</View>
			))}
			<JointFormNotices form={form} noun="idea" onDiscard={discard} />
			<View className="gap-1 pt-2">
				<Button
					label={wasDeleted ? 'Save as a new idea' : 'Save'}
					isBusy={form.isSaving}
					onPress={() => form.save(finish)}
				/>
				{idea && (
					<Button variant="ghost" label="Delete" onPress={() => void askToDelete()} />
				)}
			</View>
		</Sheet>
	);
}
