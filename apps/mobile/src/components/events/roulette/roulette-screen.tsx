import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';

import { SpinHistory } from '@/components/events/roulette/spin-history';
import { SpinView } from '@/components/events/roulette/spin-view';
import { TargetChips, weekendSlot } from '@/components/events/roulette/target-chips';
import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { Banner } from '@/components/ui/banner';
import { LoadingState } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { useUpcoming } from '@/hooks/events/use-events';
import type { SpinTarget } from '@/hooks/events/use-roulette';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { selectSpins } from '@/store/events/event-selectors';
import { isBlankPlan } from '@/store/events/spin-first';

/** How many of the soonest dates are looked through for plans to spin for. */
const DATES_AHEAD = 30;

export function RouletteScreen(asked: Omit<SpinTarget, 'slot'>): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const { isLoading } = useReadState('list');
	const today = useToday();
	const [chosen, setChosen] = useState<SpinTarget | undefined>(asked.eventId ? asked : undefined);
	const [isFixed, setIsFixed] = useState(asked.eventId !== undefined);
	const chosenId = chosen?.eventId ?? '';
	const hasSpin = useAppSelector((state) => selectSpins(state).has(chosenId));
	const isGone = useEvent(chosenId).isGone && chosenId !== '' && !hasSpin;
	const plans = useUpcoming(DATES_AHEAD).filter(
		(plan) =>
			plan.id === chosenId ||
			(plan.kind === 'date_plan' && !plan.organiserId && !plan.spin && !isBlankPlan(plan)),
	);
	const weekend: SpinTarget | undefined = isReadOnly ? undefined : { slot: weekendSlot(today) };
	// The soonest plan is chosen once, and stays on the wheel after it has its organiser.
	if (!chosen && weekend && (plans[0] || !isLoading))
		setChosen(plans[0] ? { eventId: plans[0].id } : weekend);
	if (isGone && isFixed) setIsFixed(false);
	const target = isGone ? weekend : chosen;

	if (circleId === null) {
		return (
			<InnerPage barTitle="Roulette" isScrolling={false}>
				<PairGate>{null}</PairGate>
			</InnerPage>
		);
	}

	return (
		<InnerPage barTitle="Whose turn?">
			{isGone && <Banner icon={CalendarX} message="That plan isn’t here any more." />}
			{target && !isFixed && !isReadOnly && (
				<TargetChips plans={plans} target={target} onChange={setChosen} />
			)}
			{!target && isLoading && <LoadingState />}
			{target ? (
				<SpinView key={target.eventId ?? target.slot?.days.join()} {...target} />
			) : (
				<SpinHistory />
			)}
		</InnerPage>
	);
}
