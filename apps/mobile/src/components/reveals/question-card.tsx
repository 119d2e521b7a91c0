import { dayKeyAt, type Question } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusBadges } from '@/components/reveals/status-badges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRevealView } from '@/hooks/reveals/use-reveal';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { revealPath } from '@/store/reveals/reveal-writes';
import { dayLabel } from '@/utils/day-labels';

interface Props {
	readonly question: Question;
	readonly isTodays: boolean;
}

export function QuestionCard({ question, isTodays }: Props): ReactNode {
	const view = useRevealView(question);
	const { me, partner } = view.couple;
	const asker = question.askedBy === me.id ? 'You' : partner?.name;
	const day = dayKeyAt(new Date(question.createdAt), useTimeZone());
	const origin = `${asker} asked · ${dayLabel(day, useToday())}`;
	return (
		<Card className="gap-2" onPress={() => router.push(revealPath('question', question.id))}>
			<Text variant="caption">{isTodays ? 'Today’s question' : origin}</Text>
			<Text variant="writing" className="mb-1 leading-[25px]">
				{question.text}
			</Text>
			<StatusBadges view={view} />
		</Card>
	);
}
