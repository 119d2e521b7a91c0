import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';

interface Props extends Readonly<TextInputProps> {
	readonly label: string;
	readonly value: string;
	readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactNode {
	return (
		<View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-surface pl-3 shadow-surface">
			<Icon icon={Search} size={18} tone="muted" />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColorClassName="accent-muted"
				enterKeyHint="search"
				autoCapitalize="none"
				autoCorrect={false}
				className="min-w-0 flex-1 py-3 font-normal text-[16px] text-foreground web:outline-none"
				{...input}
			/>
			{input.value !== '' && (
				<IconButton icon={X} label="Clear search" onPress={() => input.onChangeText('')} />
			)}
		</View>
	);
}
