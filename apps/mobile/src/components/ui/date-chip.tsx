import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { formatDay } from '@/utils/day-labels';

interface Props {
	/** Heads the calendar. */
	readonly question: string;
	readonly value: string;
	/** The last day that can be picked. */
	readonly max?: string;
	readonly onChange: (dayKey: string) => void;
}

/** A form's date. Pressing it opens the calendar. */
export function DateChip({ question, ...date }: Props): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const day = formatDay(date.value, 'EEE d MMM yyyy');
	return (
		<>
			<Chip
				icon={Calendar}
				label={day}
				accessibilityLabel={`Date: ${day}`}
				onPress={() => setIsOpen(true)}
			/>
			<DatePickerSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={question}
				{...date}
			/>
		</>
	);
}
