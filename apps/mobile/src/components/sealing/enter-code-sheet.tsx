import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { OneFieldForm } from '@/components/ui/one-field-form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLockedRemoval } from '@/hooks/sealing/use-locked-removal';
import { useConfirm } from '@/hooks/use-confirm';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { enterCode, showCode } from '@/store/sealing/recovery-code';
import { selectHasKey } from '@/store/sealing/sealing-selectors';

export function EnterCodeSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
	const runtime = useRuntime();
	const confirm = useConfirm();
	const removeLocked = useLockedRemoval();
	const hasKey = useAppSelector(selectHasKey);

	async function startAfresh(): Promise<void> {
		const isSure = await confirm({
			title: 'Start with a new code?',
			message:
				'It won’t open the locked entries. They stay, and open if the old code turns up.',
			confirmLabel: 'Get a new code',
		});
		if (!isSure) return;
		onClose();
		showCode(runtime);
	}

	async function giveUp(): Promise<void> {
		if (await removeLocked(({ isDamaged }) => !isDamaged)) onClose();
	}

	return (
		<Sheet isOpen onClose={onClose} title="Enter your code">
			<Text tone="muted">
				Any device that opens these entries shows it in Settings, under Recovery code.
			</Text>
			<OneFieldForm
				label="Recovery code"
				submitLabel="Open my entries"
				multiline
				className="min-h-20"
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				onSubmit={(typed) => enterCode(runtime, typed).then(onClose)}
			/>
			{hasKey ? (
				<Button variant="ghost" label="Delete the locked entries" onPress={giveUp} />
			) : (
				<Button variant="ghost" label="I have lost my code" onPress={startAfresh} />
			)}
		</Sheet>
	);
}
