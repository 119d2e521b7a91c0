import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { keepAsPrivate } from '@/store/review/keep-private';
import { discardRefused, type Refused } from '@/store/review/refused';

export function UnsentActions({ refused }: { readonly refused: Refused }): ReactNode {
	const [router, runtime, confirm, toast] = [useRouter(), useRuntime(), useConfirm(), useToast()];
	const { item } = useLocalSearchParams<{ item?: string }>();
	const { run, error } = useAttempt();
	const { edit, text, resend, canKeepPrivate, staysShared } = refused;

	async function sendAgain(): Promise<void> {
		await resend?.run(runtime);
		if (resend) toast(resend.doneMessage);
	}

	async function keep(): Promise<void> {
		await keepAsPrivate(runtime, refused);
		toast(staysShared ? 'A copy is in Just for me' : 'Kept in Just for me');
	}

	async function discard(): Promise<void> {
		const isSure =
			text === '' ||
			(await confirm({
				title: 'Discard these words?',
				message:
					'What you wrote here is only on this device, so this can’t be undone. What is already saved stays.',
				confirmLabel: 'Discard',
				isDestructive: true,
			}));
		if (isSure) await discardRefused(runtime, refused);
	}

	if (resend?.isDeletion) {
		return (
			<View className="gap-2">
				<InlineError message={error} />
				<Button label="Keep it" size="sm" onPress={() => void run(discard)} />
				<Button
					label={resend.label}
					variant="secondary"
					size="sm"
					onPress={() => void run(sendAgain)}
				/>
			</View>
		);
	}
	return (
		<View className="gap-2">
			<InlineError message={error} />
			{resend && (
				<Button label={resend.label} size="sm" onPress={() => void run(sendAgain)} />
			)}
			<View className="flex-row flex-wrap gap-2">
				{edit && (
					<Button
						label={edit.label}
						variant={resend ? 'secondary' : 'primary'}
						size="sm"
						className="grow"
						// The item's own page is open beneath, and one draft must not have two editors.
						onPress={() =>
							item ? router.dismissTo(edit.href) : router.push(edit.href)
						}
					/>
				)}
				{canKeepPrivate && (
					<Button
						label={staysShared ? 'Keep a private copy' : 'Keep as private'}
						variant="secondary"
						size="sm"
						className="grow"
						onPress={() => void run(keep)}
					/>
				)}
			</View>
			<Button label="Discard" variant="ghost" size="sm" onPress={() => void run(discard)} />
		</View>
	);
}
