import { sameDateIn, type Occurrence } from '@journal/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OccurrenceBadges } from '@/components/events/occurrence-badges';
import { OrganiserRow } from '@/components/events/organiser-row';
import { TitledGroup } from '@/components/layout/titled-group';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useAddToCalendar } from '@/hooks/events/use-add-to-calendar';
import { useToday } from '@/hooks/use-today';
import { clockTime, formatDay, fullDay, relativeDay } from '@/utils/day-labels';
import { countdownTo, dotted, zoneLabel } from '@/utils/event-labels';

export function EventDetails({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, kind, title, notes, date, time, timeZone, occursOn, localTime } = occurrence;
	const today = useToday();
	const calendar = useAddToCalendar(occurrence);
	const ownDate = sameDateIn(Number(date.slice(0, 4)) + occurrence.years, date);
	const isElsewhere = timeZone !== null && (time !== localTime || ownDate !== occursOn);

	return (
		<>
			<Card className="p-0">
				{kind === 'anniversary' && <WaveBanner seed={id} />}
				<View className="gap-1 p-5">
					<Text variant="overline">
						{occursOn < today
							? relativeDay(occursOn, today)
							: countdownTo(occursOn, today)}
					</Text>
					<Text role="heading" variant="writing" className="text-[24px] leading-[36px]">
						{title}
					</Text>
					<Text tone="muted">
						{dotted(fullDay(occursOn), localTime && clockTime(localTime))}
					</Text>
					<OccurrenceBadges occurrence={{ ...occurrence, organiserId: null }} />
				</View>
			</Card>
			{notes.trim() !== '' && (
				<TitledGroup title="Notes">
					<Card>
						<Text selectable variant="writing">
							{notes}
						</Text>
					</Card>
				</TitledGroup>
			)}
			<View className="gap-2">
				<RowGroup>
					{(kind === 'date_plan' || occurrence.organiserId !== null) && (
						<OrganiserRow occurrence={occurrence} />
					)}
					{isElsewhere && time && (
						<Row
							icon={Globe}
							title={`${clockTime(time)} in ${zoneLabel(timeZone)}`}
							detail={`${formatDay(ownDate, 'EEEE, d MMMM')} there. The time above is yours.`}
						/>
					)}
					{occurrence.recursYearly && (
						<Row
							icon={Repeat}
							title="Every year"
							detail={`Since ${formatDay(date, 'd MMMM yyyy')}`}
						/>
					)}
					{occurrence.isStart && (
						<Row
							icon={Heart}
							title="Our start"
							detail="Your days together count from here"
						/>
					)}
					<Row
						icon={CalendarPlus}
						title="Add to calendar"
						detail={calendar.caveat}
						isDisabled={calendar.isBusy}
						onPress={calendar.add}
					/>
				</RowGroup>
				<InlineError message={calendar.error} />
			</View>
		</>
	);
}
