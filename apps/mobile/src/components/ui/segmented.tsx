import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, withCount } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props<Value> {
	readonly label: string;
	readonly options: readonly { value: Value; label: string; count?: number }[];
	readonly value: Value;
	readonly onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
	label,
	options,
	value,
	onChange,
}: Props<Value>): ReactNode {
	return (
		<View role="tablist" aria-label={label} className="flex-row rounded-3xl bg-default px-1">
			{options.map(({ count = 0, ...option }) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.value}
						role="tab"
						aria-label={withCount(option.label, count)}
						aria-selected={isSelected}
						isRepeatable
						onPress={() => onChange(option.value)}
						className="min-w-16 shrink grow py-1"
					>
						<View
							className={`min-h-9 grow flex-row items-center justify-center gap-1 rounded-3xl px-2 ${isSelected ? 'bg-segment shadow-surface' : ''}`}
						>
							<Text
								variant="label"
								tone={isSelected ? 'foreground' : 'muted'}
								numberOfLines={1}
								adjustsFontSizeToFit
								maxFontSizeMultiplier={1.4}
								className="shrink text-center text-[14px]"
							>
								{option.label}
							</Text>
							<CountBadge count={count} />
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
