import { excerptOf } from '@journal/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EventSheet } from '@/components/events/event-sheet';
import { OddsLegend } from '@/components/events/roulette/odds-legend';
import { SpinHistory } from '@/components/events/roulette/spin-history';
import { SpinView } from '@/components/events/roulette/spin-view';
import { Wheel } from '@/components/events/roulette/wheel';
import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { useUpcoming } from '@/hooks/events/use-events';
import { useNextOdds } from '@/hooks/events/use-roulette';
import { useReadState } from '@/hooks/use-read-state';

const CHIP_LETTERS = 24;

function NothingToSpin({ onPlan }: { readonly onPlan: () => void }): ReactNode {
	const odds = useNextOdds();
	return (
		<View className="gap-4">
			<Text tone="muted" className="text-center">
				Make a plan, and the wheel picks who organises.
			</Text>
			<Wheel
				odds={odds}
				isWaiting={false}
				angle={undefined}
				isStopped={false}
				onSpin={onPlan}
				onStopped={onPlan}
			/>
			<OddsLegend odds={odds} />
			<Button label="Make a plan" onPress={onPlan} />
		</View>
	);
}

export function RouletteScreen({ eventId }: { readonly eventId?: string }): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const { isLoading } = useReadState('list');
	const [chosenId, setChosenId] = useState(eventId);
	const [revealedId, setRevealedId] = useState<string>();
	const [isPlanning, setIsPlanning] = useState(false);
	const plans = useUpcoming().filter(
		({ id, kind, organiserId, spin }) =>
			id === chosenId || (kind === 'date_plan' && !organiserId && !spin),
	);
	const canChoose = !isReadOnly && eventId === undefined;
	// The soonest plan is chosen once, and stays on the wheel after it has its organiser.
	if (canChoose && chosenId === undefined && plans[0]) setChosenId(plans[0].id);

	if (circleId === null) {
		return (
			<InnerPage barTitle="Roulette" isScrolling={false}>
				<PairGate>{null}</PairGate>
			</InnerPage>
		);
	}

	return (
		<InnerPage barTitle="Whose turn?">
			{canChoose && plans.length > 0 && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					className="-mx-4 -mt-1 -mb-2 grow-0"
					contentContainerClassName="gap-2 px-4"
				>
					<Chip icon={Plus} label="New plan" onPress={() => setIsPlanning(true)} />
					{plans.map(({ id, title }) => (
						<Chip
							key={id}
							label={excerptOf(title, CHIP_LETTERS)}
							isSelected={id === chosenId}
							onPress={() => setChosenId(id)}
						/>
					))}
				</ScrollView>
			)}
			{chosenId && (
				<SpinView
					key={chosenId}
					eventId={chosenId}
					onRevealed={() => setRevealedId(chosenId)}
				/>
			)}
			{!chosenId && isLoading && <LoadingState />}
			{!chosenId && !isLoading && canChoose && (
				<NothingToSpin onPlan={() => setIsPlanning(true)} />
			)}
			<SpinHistory hiddenId={revealedId === chosenId ? undefined : chosenId} />
			{isPlanning && (
				<EventSheet
					isForRoulette
					draftKey={eventDraftKey(`${circleId}:roulette`)}
					onSaved={setChosenId}
					onClose={() => setIsPlanning(false)}
				/>
			)}
		</InnerPage>
	);
}
