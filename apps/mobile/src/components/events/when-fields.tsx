import { occurrenceAfter, type EventFields } from '@journal/core';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TimePickerSheet } from '@/components/events/time-picker-sheet';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { DateChip } from '@/components/ui/date-chip';
import { Text } from '@/components/ui/text';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { clockTime, shortDay } from '@/utils/day-labels';
import { zoneLabel } from '@/utils/event-labels';

export interface FieldsProps {
	readonly fields: EventFields;
	readonly onChange: (change: Partial<EventFields>) => void;
}

/** Says so when the time as typed is not what this device's clock will show. */
function ZoneNote({ fields, onChange }: FieldsProps): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	const { date, time, timeZone } = fields;
	const { occursOn, localTime } = occurrenceAfter(fields, 0, zone);
	if (!time || !localTime || (occursOn === date && localTime === time)) return null;
	if (timeZone === null || timeZone === zone) {
		const message = `The clocks skip ${clockTime(time)} that day, so it starts at ${clockTime(localTime)}.`;
		return <Banner icon={Clock} message={message} />;
	}
	return (
		<Banner
			icon={Globe}
			message={`That’s ${zoneLabel(timeZone)} time: ${shortDay(occursOn, today)}, ${clockTime(localTime)} for you.`}
			action={{
				label: 'Use my time',
				onPress: () => onChange({ date: occursOn, time: localTime, timeZone: zone }),
			}}
		/>
	);
}

export function WhenFields({ fields, onChange }: FieldsProps): ReactNode {
	const zone = useTimeZone();
	const [isPickingTime, setIsPickingTime] = useState(false);
	const { date, time, timeZone } = fields;
	const timeLabel = time ? clockTime(time) : 'All day';

	return (
		<View className="gap-1">
			<Text variant="label" className="px-1">
				When
			</Text>
			<View className="flex-row flex-wrap gap-x-2">
				<DateChip
					question="Which day?"
					value={date}
					onChange={(next) => onChange({ date: next })}
				/>
				<Chip
					icon={Clock}
					label={timeLabel}
					accessibilityLabel={`Time: ${timeLabel}`}
					onPress={() => setIsPickingTime(true)}
				/>
			</View>
			<ZoneNote fields={fields} onChange={onChange} />
			{isPickingTime && (
				<TimePickerSheet
					value={time}
					onChange={(next) =>
						onChange({ time: next, timeZone: next && (timeZone ?? zone) })
					}
					onClose={() => setIsPickingTime(false)}
				/>
			)}
		</View>
	);
}
