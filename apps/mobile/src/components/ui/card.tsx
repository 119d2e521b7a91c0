import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/touchable';

interface Props {
	readonly children: ReactNode;
	readonly onPress?: () => void;
	/** What a screen reader says in place of a pressable card's content. */
	readonly label?: string;
	readonly className?: string;
	readonly testID?: string;
}

export function Card({ onPress, label, className, ...rest }: Props): ReactNode {
	if (!onPress) return <Surface className={className} {...rest} />;

	return (
		<Surface asChild className={className}>
			<Touchable aria-label={label} onPress={() => onPress()} {...rest} />
		</Surface>
	);
}
