import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

/** The round "+": a page's main action, at the bottom right of its parent. */
export function RoundAction({ label, onPress }: Action): ReactNode {
	return (
		<Touchable
			aria-label={label}
			onPress={() => onPress()}
			className="absolute right-4 bottom-4 size-16 items-center justify-center rounded-full bg-accent shadow-lg active:opacity-80"
		>
			<Icon icon={Plus} size={26} tone="inverse" />
		</Touchable>
	);
}
