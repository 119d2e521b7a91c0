import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { LIST_PADDING } from '@/constants/layout';

interface Props extends Readonly<ScrollViewProps> {
	readonly ref?: Ref<ScrollView>;
}

export function PageScroll({ contentContainerStyle, ...rest }: Props): ReactNode {
	return (
		<ScrollView
			// A page of plain text must scroll from a browser's keyboard too.
			tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
			keyboardShouldPersistTaps="handled"
			className="flex-1"
			contentContainerStyle={[LIST_PADDING, { flexGrow: 1, gap: 24 }, contentContainerStyle]}
			{...rest}
		/>
	);
}
