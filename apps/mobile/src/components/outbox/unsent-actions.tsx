import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useKeepAsPrivate } from '@/hooks/outbox/use-refused';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';
import type { Refused } from '@/store/review/refused';

interface Props {
	readonly refused: Refused;
}

export function UnsentActions({ refused }: Props): ReactNode {
	const router = useRouter();
	const confirm = useConfirm();
	const toast = useToast();
	const { discard } = useOutbox();
	const keepAsPrivate = useKeepAsPrivate();
	const isBusy = useRef(false);
	const { edit, text, write, canKeepPrivate } = refused;

	function once(task: () => Promise<void>): () => Promise<void> {
		return async () => {
			if (isBusy.current) return;
			isBusy.current = true;
			await task().catch((error: unknown) => toast(toAppError(error).message));
			isBusy.current = false;
		};
	}

	async function keep(): Promise<void> {
		await keepAsPrivate(refused);
		toast('Kept in Just for me');
	}

	async function remove(): Promise<void> {
		const isSure =
			text === '' ||
			(await confirm({
				title: 'Discard these words?',
				message: 'They are only on this device, so this can’t be undone.',
				confirmLabel: 'Discard',
				isDestructive: true,
			}));
		if (isSure) await discard(write.id);
	}

	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-2">
				{edit && (
					<Button
						label={edit.label}
						size="sm"
						className="grow"
						onPress={() => router.push(edit.href)}
					/>
				)}
				{canKeepPrivate && (
					<Button
						label="Keep as private"
						variant="secondary"
						size="sm"
						className="grow"
						onPress={once(keep)}
					/>
				)}
			</View>
			<Button label="Discard" variant="ghost" size="sm" onPress={once(remove)} />
		</View>
	);
}
