import { countCodePoints } from '@journal/core';
import { type ReactNode, useEffect, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '@/components/ui/text';

const HINT_SHARE = 0.05;
const LEAST_HINT = 40;

interface Props extends Readonly<TextInputProps> {
	readonly label: string;
	readonly value: string;
	/** In code points. Longer text is kept and flagged, never cut: a paste loses nothing. */
	readonly limit: number;
}

export function WritingInput({ label, limit, ...input }: Props): ReactNode {
	// A browser would put the caret before the words that the page opens with.
	const [opening, setOpening] = useState<TextInputProps['selection']>({
		start: input.value.length,
		end: input.value.length,
	});
	useEffect(() => setOpening(undefined), []);
	const left = limit - countCodePoints(input.value);
	const characters = `${Math.abs(left)} ${Math.abs(left) === 1 ? 'character' : 'characters'}`;
	return (
		<View className="min-h-11 flex-1">
			<TextInput
				multiline
				selection={opening}
				aria-label={label}
				textAlignVertical="top"
				placeholderTextColorClassName="accent-muted"
				cursorColorClassName="accent-foreground"
				className="flex-1 px-0 py-2 font-writing text-[17px] leading-[30px] text-foreground web:resize-none web:outline-none"
				{...input}
			/>
			{left <= Math.max(LEAST_HINT, limit * HINT_SHARE) && (
				<Text
					role={left < 0 ? 'alert' : undefined}
					variant="caption"
					tone={left < 0 ? 'danger' : 'muted'}
					className="py-1 text-right"
				>
					{left < 0 ? `${characters} too many` : `${characters} left`}
				</Text>
			)}
		</View>
	);
}
