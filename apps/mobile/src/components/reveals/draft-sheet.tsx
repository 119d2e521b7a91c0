import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAttempt } from '@/hooks/use-attempt';

interface Props {
	readonly title: string;
	readonly label: string;
	readonly hint?: string;
	readonly draft: { readonly value: string; setValue(text: string): void };
	readonly saveLabel: string;
	/** Whatever it throws is shown under the field. */
	readonly onSave: () => Promise<void>;
	/** A quieter second button. */
	readonly other?: { readonly label: string; run(): Promise<void> };
	/** Closing keeps the draft, so it needs no question. */
	readonly onClose: () => void;
}

/** A sheet for writing a few lines. */
export function DraftSheet({
	title,
	draft,
	saveLabel,
	onSave,
	other,
	onClose,
	...field
}: Props): ReactNode {
	const { run, isBusy, error, clearError } = useAttempt();
	return (
		<Sheet isOpen onClose={onClose} title={title}>
			<TextField
				multiline
				autoFocus
				{...field}
				className="font-writing"
				value={draft.value}
				error={error}
				onChangeText={(text) => {
					draft.setValue(text);
					clearError();
				}}
			/>
			<Button label={saveLabel} isBusy={isBusy} onPress={() => void run(onSave)} />
			{other && (
				<Button variant="ghost" label={other.label} onPress={() => void run(other.run)} />
			)}
		</Sheet>
	);
}
