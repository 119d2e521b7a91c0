import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { haptics } from '@/services/haptics';
import { clockTime } from '@/utils/day-labels';
import { region } from '@/utils/region';

const EVENING = '19:00';

function twoDigits(count: number, step: number): string[] {
	return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

interface GridProps {
	readonly title: string;
	readonly options: readonly string[];
	readonly value: string;
	readonly onChange: (value: string) => void;
}

function NumberGrid({ title, options, value, onChange }: GridProps): ReactNode {
	return (
		<TitledGroup title={title}>
			<View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
				{options.map((option) => (
					<Touchable
						key={option}
						role="radio"
						aria-label={`${title} ${option}`}
						aria-checked={option === value}
						onPress={() => {
							haptics.tick();
							onChange(option);
						}}
						// Six exact sixths round up to more than a row on a phone, and wrap.
						className={`h-11 w-[16.6%] items-center justify-center rounded-full ${option === value ? 'bg-accent' : ''}`}
					>
						<Text
							maxFontSizeMultiplier={1.3}
							tone={option === value ? 'inverse' : undefined}
						>
							{option}
						</Text>
					</Touchable>
				))}
			</View>
		</TitledGroup>
	);
}

const HOURS = twoDigits(24, 1);
const HOURS_OF_HALF = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const HALVES = [
	{ value: 0, label: 'AM' },
	{ value: 12, label: 'PM' },
];

/** `value` is from "00" to "23" on either kind of clock. */
function HourGrid({ value, onChange }: Pick<GridProps, 'value' | 'onChange'>): ReactNode {
	if (region().is24Hour)
		return <NumberGrid title="Hour" options={HOURS} value={value} onChange={onChange} />;
	const inHalf = Number(value) % 12;
	const half = Number(value) - inHalf;
	const choose = (hour: number): void => onChange(String(hour).padStart(2, '0'));
	return (
		<>
			<Segmented
				label="AM or PM"
				options={HALVES}
				value={half}
				onChange={(next) => choose(next + inHalf)}
			/>
			<NumberGrid
				title="Hour"
				options={HOURS_OF_HALF}
				value={String(inHalf || 12)}
				onChange={(next) => choose(half + (Number(next) % 12))}
			/>
		</>
	);
}

interface Props {
	/** "HH:mm", or null for all day. */
	readonly value: string | null;
	readonly onChange: (time: string | null) => void;
	readonly onClose: () => void;
}

export function TimePickerSheet({ value, onChange, onClose }: Props): ReactNode {
	const [time, setTime] = useState(value ?? EVENING);
	const [hour = '', minute = ''] = time.split(':');

	function choose(chosen: string | null): void {
		onChange(chosen);
		onClose();
	}

	return (
		<Sheet isOpen title="What time?" onClose={onClose}>
			<HourGrid value={hour} onChange={(next) => setTime(`${next}:${minute}`)} />
			<NumberGrid
				title="Minute"
				options={twoDigits(12, 5)}
				value={minute}
				onChange={(next) => setTime(`${hour}:${next}`)}
			/>
			<View className="flex-row gap-2">
				<Button variant="secondary" label="All day" onPress={() => choose(null)} />
				<Button
					label={`Set ${clockTime(time)}`}
					className="flex-1"
					onPress={() => choose(time)}
				/>
			</View>
		</Sheet>
	);
}
