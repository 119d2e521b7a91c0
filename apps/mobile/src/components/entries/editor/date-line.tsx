import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-today';
import { dayLabel, fullDay } from '@/utils/day-labels';

interface Props {
	readonly value: string;
	readonly onChange: (dayKey: string) => void;
}

/** The date at the head of the page. Pressing it backdates the entry. */
export function DateLine({ value, onChange }: Props): ReactNode {
	const today = useToday();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Touchable
				aria-label={`Date: ${dayLabel(value, today)}, ${fullDay(value)}`}
				onPress={() => setIsOpen(true)}
				className="min-h-11 shrink flex-row items-center gap-1.5"
			>
				<Text variant="title" className="shrink text-[24px] leading-[32px]">
					{dayLabel(value, today)}
				</Text>
				<Icon icon={ChevronDown} size={18} tone="muted" />
			</Touchable>
			<DatePickerSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title="Which day?"
				value={value}
				max={value > today ? value : today}
				onChange={onChange}
			/>
		</>
	);
}
