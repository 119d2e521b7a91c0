import { signInCodeField } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WelcomePage } from '@/components/auth/welcome-page';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { CODE_FIELD, OneFieldForm } from '@/components/ui/one-field-form';
import { useSession } from '@/hooks/account/use-session';
import { useAttempt } from '@/hooks/use-attempt';
import { useToast } from '@/hooks/use-toast';
import type { AwaitedCode } from '@/store/engine/session/session-slice';

/** Twelve digits fit a small phone only at this size. */
const LONG_CODE = 'min-h-16 text-center font-medium text-[22px] tracking-[2px]';

interface Props {
	readonly awaited: AwaitedCode;
	readonly onBack: () => void;
}

function wordingOf({ email, codeLength, sentTo }: AwaitedCode): { title: string; message: string } {
	const digits = `${codeLength === 6 ? 'six' : 'twelve'} digits`;
	if (sentTo === 'nowhere')
		return { title: 'Enter your code', message: `Use the ${digits} from the review notes.` };
	if (sentTo === 'mail') {
		return {
			title: 'Check your mail',
			message: `We sent ${digits} to ${email}. They work for ten minutes.`,
		};
	}
	return {
		title: 'Find your code',
		message: `Your server sends no mail, so it printed ${digits} for ${email} in its terminal. They work for ten minutes.`,
	};
}

export function CodeStep({ awaited, onBack }: Props): ReactNode {
	const { email, attempt, codeLength } = awaited;
	const { signIn, requestCode } = useSession();
	const toast = useToast();
	const resending = useAttempt();

	async function resend(): Promise<void> {
		await requestCode(email);
		toast(awaited.sentTo === 'nowhere' ? 'Use the same code' : 'A new code is on its way');
	}

	return (
		<WelcomePage {...wordingOf(awaited)}>
			<OneFieldForm
				key={attempt}
				{...CODE_FIELD}
				className={codeLength === 6 ? CODE_FIELD.className : LONG_CODE}
				label="Sign-in code"
				inputMode="numeric"
				autoComplete="one-time-code"
				submitLabel="Sign in"
				isComplete={(typed) => signInCodeField.safeParse(typed).data?.length === codeLength}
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
		</WelcomePage>
	);
}
