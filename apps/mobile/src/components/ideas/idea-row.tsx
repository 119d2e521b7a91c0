import {
	occurrencesBetween,
	shiftDay,
	tagLabelsOf,
	upcomingOccurrences,
	type IdeaFields,
} from '@journal/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, PendingMark } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/circles/use-member';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectPlansOfIdea } from '@/store/ideas/idea-selectors';
import { shortDay } from '@/utils/day-labels';
import { shortName } from '@/utils/names';
import { dotted } from '@/utils/wording';

/** One of the couple's own, or a suggestion, which nobody added. */
export interface AnyIdea extends IdeaFields {
	readonly id: string;
	readonly createdBy?: string;
	readonly isPending?: boolean;
}

interface Props {
	readonly idea: AnyIdea;
}

/** Who added it, its tags, and when it was last done or is next planned. */
export function IdeaFacts({ idea }: Props): ReactNode {
	const [today, zone, member] = [useToday(), useTimeZone(), useMember()];
	const plans = useAppSelector(selectPlansOfIdea)(idea);
	const past = { from: '1900-01-01', to: shiftDay(today, -1) };
	const last = occurrencesBetween(plans, past, zone).at(-1);
	const [next] = upcomingOccurrences(plans, today, zone);
	const adder = idea.createdBy ? member(idea.createdBy) : undefined;
	return (
		<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
			{adder && (
				<NameTag
					person={adder}
					label={`Added by ${adder.isMe ? 'you' : shortName(adder.name)}`}
				/>
			)}
			<Text variant="caption" className="shrink">
				{dotted(...tagLabelsOf(idea))}
			</Text>
			{last && <Badge icon={Check} label={`Done ${shortDay(last.occursOn, today)}`} />}
			{next && (
				<Badge icon={Calendar} label={`Planned for ${shortDay(next.occursOn, today)}`} />
			)}
			{idea.isPending && <PendingMark />}
		</View>
	);
}

export function IdeaRow({ idea, onPress }: Props & { readonly onPress: () => void }): ReactNode {
	return (
		<View className="pb-2">
			<Card className="gap-1.5" onPress={onPress}>
				<Text variant="writing" className="leading-[24px]">
					{idea.title}
				</Text>
				{idea.notes.trim() !== '' && (
					<Text
						variant="excerpt"
						tone="muted"
						numberOfLines={2}
						className="text-[13px] leading-[21px]"
					>
						{idea.notes}
					</Text>
				)}
				<IdeaFacts idea={idea} />
			</Card>
		</View>
	);
}
