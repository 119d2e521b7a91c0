import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MonthCalendar } from '@/components/ui/month-calendar';
import { Sheet } from '@/components/ui/sheet';

interface Props {
	readonly isOpen: boolean;
	readonly onClose: () => void;
	readonly title: string;
	readonly value: string | null;
	readonly onChange: (dayKey: string) => void;
	readonly min?: string;
	readonly max?: string;
}

export function DatePickerSheet({ isOpen, onClose, title, onChange, ...range }: Props): ReactNode {
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title={title}>
			<View className="-mx-2">
				<MonthCalendar
					{...range}
					onChange={(dayKey) => {
						onChange(dayKey);
						onClose();
					}}
				/>
			</View>
		</Sheet>
	);
}
