import { milestoneOf, ownDateOf, type Occurrence } from '@journal/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { OccasionBanner } from '@/components/events/occasions/occasion-banner';
import { OrganiserRow } from '@/components/events/organiser-row';
import { TitledGroup } from '@/components/layout/titled-group';
import { PendingMark } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAddToCalendar } from '@/hooks/events/use-add-to-calendar';
import { useIsEventPending } from '@/hooks/events/use-event';
import { useToday } from '@/hooks/use-today';
import { clockTime, formatDay, fullDay, relativeDay } from '@/utils/day-labels';
import { countdownTo, occasionHeadline, occasionTitle, zoneLabel } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

interface Props {
	readonly occurrence: Occurrence;
}

function EventHeading({ occurrence }: Props): ReactNode {
	const { kind, occursOn, localTime } = occurrence;
	const today = useToday();
	const isOccasion = kind === 'anniversary';
	const headline = isOccasion ? occasionHeadline(occurrence, today) : null;
	const isPending = useIsEventPending(occurrence.id);
	return (
		<Card className="p-0">
			<OccasionBanner
				occurrence={occurrence}
				height={isOccasion ? 148 : 96}
				isRising={occursOn === today}
			/>
			<View className="gap-1 p-5">
				{!(headline && occursOn === today) && (
					<Text variant="overline">
						{(occursOn < today ? relativeDay : countdownTo)(occursOn, today)}
					</Text>
				)}
				{headline && <Text variant="title">{headline}</Text>}
				<Text
					role="heading"
					variant="writing"
					className={headline ? 'text-[18px]' : 'text-[24px] leading-[36px]'}
				>
					{occasionTitle(occurrence)}
				</Text>
				<Text tone="muted">
					{dotted(fullDay(occursOn), localTime && clockTime(localTime))}
				</Text>
				{isPending && <PendingMark />}
			</View>
		</Card>
	);
}

/** `children` go between the heading and the event's notes and facts. */
export function EventDetails({
	occurrence,
	children,
}: Props & { readonly children: ReactNode }): ReactNode {
	const { id, kind, title, notes, date, time, timeZone, occursOn, localTime } = occurrence;
	const calendar = useAddToCalendar(occurrence);
	const ownDate = ownDateOf(occurrence);
	const isElsewhere = timeZone !== null && (time !== localTime || ownDate !== occursOn);

	if (milestoneOf(occurrence)) {
		return (
			<>
				<EventHeading occurrence={occurrence} />
				{children}
				<RowGroup>
					<Row
						icon={Heart}
						title={title}
						detail="Your days together count from here"
						onPress={() => openOccurrence({ id, occursOn: date })}
					/>
				</RowGroup>
			</>
		);
	}
	return (
		<>
			<EventHeading occurrence={occurrence} />
			{children}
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
