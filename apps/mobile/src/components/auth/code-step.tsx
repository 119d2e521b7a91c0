import { signInCodeField } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Doorstep } from '@/components/auth/doorstep';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { CODE_FIELD, OneFieldForm } from '@/components/ui/one-field-form';
import { useSession } from '@/hooks/account/use-session';
import { useAttempt } from '@/hooks/use-attempt';
import { useToast } from '@/hooks/use-toast';

interface Props {
	readonly email: string;
	readonly onBack: () => void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
	const { signIn, requestCode } = useSession();
	const toast = useToast();
	const resending = useAttempt();
	const [codesSent, setCodesSent] = useState(1);

	async function resend(): Promise<void> {
		await requestCode(email);
		setCodesSent(codesSent + 1);
		toast('A new code is on its way');
	}

	return (
		<Doorstep
			title="Check your mail"
			message={`We sent six digits to ${email}. They work for ten minutes.`}
		>
			<OneFieldForm
				key={codesSent}
				{...CODE_FIELD}
				label="Sign-in code"
				inputMode="numeric"
				autoComplete="one-time-code"
				submitLabel="Sign in"
				isComplete={(typed) => signInCodeField.safeParse(typed).success}
				onSubmit={(code) => signIn(email, code)}
			/>
			<InlineError message={resending.error} />
			<View className="-my-2 flex-row flex-wrap justify-center">
				<Button variant="ghost" size="sm" label="Change email" onPress={onBack} />
				<Button
					variant="ghost"
					size="sm"
					label="Send again"
					isBusy={resending.isBusy}
					onPress={() => resending.run(resend)}
				/>
			</View>
		</Doorstep>
	);
}
