import type { Occurrence } from '@journal/core';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ideasPath, showPlan } from '@/components/events/event-links';
import { EventSheet } from '@/components/events/event-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent, useIsSpinHidden } from '@/hooks/events/use-event';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { useSurprise } from '@/hooks/letters/use-surprise';
import { useAppSelector } from '@/hooks/use-runtime';
import { isBlankPlan } from '@/store/events/spin-first';
import { selectCircleLetters } from '@/store/letters/letter-selectors';

interface Props {
	readonly plan: Occurrence;
	/** Called before another screen opens. */
	readonly onLeave: () => void;
}

/** Under "You organise!": the ways to fill the plan in. */
export function OrganiserSteps({ plan, onLeave }: Props): ReactNode {
	const { event } = useEvent(plan.id);
	const surprise = useSurprise(plan);
	const [isEditing, setIsEditing] = useState(false);
	const isBlank = isBlankPlan(plan);

	function leave(go: () => void): void {
		onLeave();
		go();
	}

	return (
		<View className="gap-2">
			{isBlank && (
				<Button
					icon={Lightbulb}
					label="Find an idea"
					onPress={() => leave(() => router.replace(ideasPath(plan.id)))}
				/>
			)}
			<View className="flex-row gap-2">
				<Button
					variant={isBlank ? 'secondary' : 'primary'}
					label="Set the details"
					className="flex-1 px-2"
					onPress={() => setIsEditing(true)}
				/>
				{surprise.canWrite && (
					<Button
						variant="secondary"
						label="Keep a surprise"
						className="flex-1 px-2"
						onPress={() => leave(surprise.write)}
					/>
				)}
			</View>
			{isEditing && (
				<EventSheet
					draftKey={eventDraftKey(plan.id)}
					event={event}
					onSaved={(id) => leave(() => showPlan(id))}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</View>
	);
}

/** On the page of a plan that is mine to organise, for as long as it says nothing. */
export function BlankPlanCard({ plan }: Pick<Props, 'plan'>): ReactNode {
	const { me } = useCouple();
	const hasSurprise = useAppSelector(selectCircleLetters).some(
		({ eventId }) => eventId === plan.id,
	);
	const isHidden = useIsSpinHidden(plan.id);
	if (!isBlankPlan(plan) || plan.organiserId !== me.id || isHidden || hasSurprise) return null;
	return (
		<Card className="gap-3">
			<View className="gap-1">
				<Text variant="heading">Yours to plan</Text>
				<Text tone="muted">Pick an idea, or let chance draw one.</Text>
			</View>
			<Button
				icon={Lightbulb}
				label="Find an idea"
				onPress={() => router.push(ideasPath(plan.id))}
			/>
		</Card>
	);
}
