import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
	readonly label: string;
	/** From 0 to 1. */
	readonly fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactNode {
	const percent = Math.round(100 * fraction);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-1.5 overflow-hidden rounded-full bg-border"
		>
			<View className="h-full bg-accent" style={{ width: `${percent}%` }} />
		</View>
	);
}
