import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExportStatus } from '@/components/export/export-status';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useExport } from '@/hooks/export/use-export';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';

interface Props {
	readonly title: string;
	readonly consequences: readonly string[];
	/** The last question, and the label of its answer. */
	readonly question: string;
	readonly confirmLabel: string;
	readonly onConfirm: () => Promise<void>;
	readonly onClose: () => void;
}

/** A step that cannot be undone: says what follows, offers an export, then asks once more. */
export function PartingSheet({
	title,
	consequences,
	question,
	confirmLabel,
	onConfirm,
	onClose,
}: Props): ReactNode {
	const exporting = useExport();
	const parting = useAttempt();
	const confirm = useConfirm();

	async function part(): Promise<void> {
		const message = 'This can’t be undone.';
		if (await confirm({ title: question, message, confirmLabel, isDestructive: true }))
			await parting.run(onConfirm);
	}

	return (
		<Sheet isOpen onClose={onClose} title={title}>
			<View className="gap-2">
				{consequences.map((line) => (
					<View key={line} className="flex-row gap-2.5">
						<Text aria-hidden tone="muted">
							•
						</Text>
						<Text className="flex-1">{line}</Text>
					</View>
				))}
			</View>
			<View className="gap-2">
				<Button
					variant="secondary"
					icon={Download}
					label="Export first"
					isBusy={exporting.isBusy}
					onPress={exporting.start}
				/>
				<ExportStatus of={exporting} />
				<Button
					variant="danger"
					label={title}
					isBusy={parting.isBusy}
					isDisabled={exporting.isBusy}
					onPress={part}
				/>
				<InlineError message={parting.error} />
			</View>
		</Sheet>
	);
}
