import { Input } from 'heroui-native/input';
import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';

interface Props extends Readonly<TextInputProps> {
	readonly label: string;
	readonly error?: string | null;
	readonly hint?: string;
}

export function TextField({ label, error, hint, className, ...rest }: Props): ReactNode {
	return (
		<View className="gap-1.5">
			<Text aria-hidden variant="label" className="px-1">
				{label}
			</Text>
			<Input
				aria-label={label}
				aria-invalid={Boolean(error)}
				isInvalid={Boolean(error)}
				textAlignVertical={rest.multiline ? 'top' : 'center'}
				className={twMerge(
					'min-h-13 rounded-xl border bg-surface px-4 py-3 text-[16px] shadow-none outline-0 web:resize-none',
					// heroui styles each phone apart, and those classes outrank the plain ones.
					'ios:shadow-none ios:outline-0 android:border android:shadow-none',
					error
						? 'border-danger'
						: 'border-border focus:border-foreground android:border-border android:focus:border-foreground',
					rest.multiline && 'max-h-48 min-h-28',
					className,
				)}
				{...rest}
			/>
			<InlineError message={error} />
			{hint && !error ? (
				<Text variant="caption" className="px-1">
					{hint}
				</Text>
			) : null}
		</View>
	);
}
