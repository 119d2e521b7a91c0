import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useAttempt } from '@/hooks/use-attempt';

interface Props extends Omit<ComponentProps<typeof TextField>, 'value' | 'error'> {
	readonly submitLabel: string;
	/** Whatever it throws is shown under the field, which keeps what was typed. */
	readonly onSubmit: (typed: string) => Promise<unknown>;
	/** Sends the form by itself, as when a whole code has been typed or pasted. */
	readonly isComplete?: (typed: string) => boolean;
}

export function OneFieldForm({
	submitLabel,
	onSubmit,
	isComplete,
	defaultValue = '',
	onChangeText,
	...field
}: Props): ReactNode {
	const [typed, setTyped] = useState(defaultValue);
	const { run, isBusy, error, clearError } = useAttempt();
	const submit = (text: string): void => void run(() => onSubmit(text));
	return (
		<View className="gap-3">
			<TextField
				value={typed}
				error={error}
				enterKeyHint="go"
				submitBehavior="submit"
				blurOnSubmit={false}
				onSubmitEditing={() => submit(typed)}
				onChangeText={(text) => {
					setTyped(text);
					clearError();
					onChangeText?.(text);
					if (isComplete?.(text)) submit(text);
				}}
				{...field}
			/>
			<Button label={submitLabel} isBusy={isBusy} onPress={() => submit(typed)} />
		</View>
	);
}

/** The look and keyboard of a field that takes a short code. */
export const CODE_FIELD = {
	autoFocus: true,
	autoCorrect: false,
	spellCheck: false,
	className: 'min-h-16 text-center font-medium text-[26px] tracking-[6px]',
} as const;
