import { signInCodeField } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { CODE_FIELD, OneFieldForm } from '@/components/ui/one-field-form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMailedProof } from '@/hooks/lock/use-mailed-proof';
import { useAttempt } from '@/hooks/use-attempt';
import { lockRepair } from '@/services/device-lock';

interface Props {
	/** Asks for the lock again. */
	readonly onRetry: () => void;
}

function RepairChoices({ onRetry }: Props): ReactNode {
	const { email, sent, send, check } = useMailedProof();
	const sending = useAttempt();

	async function openByCode(code: string): Promise<void> {
		await check(code);
		lockRepair?.waive();
		onRetry();
	}

	function setUpAgain(): void {
		lockRepair?.forgetCredential();
		onRetry();
	}

	if (sent) {
		const where = {
			mail: `We sent it to ${email}.`,
			terminal: 'Your server sends no mail, so it printed the code in its terminal.',
			nowhere: 'It is in the review notes.',
		}[sent.sentTo];
		return (
			<OneFieldForm
				{...CODE_FIELD}
				label="Code"
				hint={`${where} It lifts the lock for five minutes.`}
				inputMode="numeric"
				submitLabel="Unlock"
				isComplete={(typed) =>
					signInCodeField.safeParse(typed).data?.length === sent.codeLength
				}
				onSubmit={openByCode}
			/>
		);
	}
	return (
		<View className="gap-3">
			<Text tone="muted">
				The lock is a passkey on this device. If that was removed, make a new one. Your
				writing stays as it is.
			</Text>
			<Button label="Set up the lock again" onPress={setUpAgain} />
			<Button
				variant="secondary"
				label="Email me a code instead"
				isBusy={sending.isBusy}
				onPress={() => sending.run(send)}
			/>
			<InlineError message={sending.error} />
		</View>
	);
}

/** The ways past a browser's lock that has stopped working. A phone has its passcode for that. */
export function LockHelp({ onRetry }: Props): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	if (!lockRepair) return null;

	function retry(): void {
		setIsOpen(false);
		onRetry();
	}

	return (
		<View className="items-center pb-4">
			<Button
				variant="ghost"
				size="sm"
				label="Can’t unlock?"
				onPress={() => setIsOpen(true)}
			/>
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Can’t unlock?">
				<RepairChoices onRetry={retry} />
			</Sheet>
		</View>
	);
}
