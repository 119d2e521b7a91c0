import {
	nextOccurrence,
	rouletteOdds,
	ROUTES,
	type Occurrence,
	type Odds,
	type Spin,
	type SpinRecord,
} from '@journal/core';
import { useMemo, useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import {
	eventView,
	selectCircleEvents,
	selectEvents,
	selectSpins,
	selectSpinsToWatch,
} from '@/store/events/event-selectors';
import { eventItem, spinSeen } from '@/store/events/event-writes';
import { planForSlot, planInSlot, type Slot } from '@/store/events/spin-first';

import { useEvent } from './use-event';

/** The odds of the circle's next spin. */
function useNextOdds(): Odds {
	const { circle } = useCouple();
	const [creator, joiner] = circle?.members ?? [];
	return rouletteOdds(
		[creator?.id ?? '', joiner?.id ?? ''],
		circle?.roulette.lastOrganiserId ?? null,
	);
}

/** A spin that cannot be noted as watched merely waits to be watched again. */
export function useMarkSpinSeen(): (eventId: string) => void {
	const runtime = useRuntime();
	return (id) =>
		void runtime
			.account()
			.enqueue(spinSeen, { id })
			.catch(() => undefined);
}

/** What is on the wheel: a plan, perhaps with one of its past spins, or only roughly when. */
export interface SpinTarget {
	readonly eventId?: string;
	readonly spinId?: string;
	readonly slot?: Slot;
}

export interface PlanSpin {
	/** Undefined while the plan loads, and before a slot has one. */
	readonly title: string | undefined;
	/** The plan's next date, unless the spin is for an earlier one. */
	readonly coming: Occurrence | undefined;
	/** Why there is nothing to spin for or to watch. */
	readonly problem: string | null;
	readonly odds: Odds;
	/** The server's answer, whoever asked for it. */
	readonly spin: Spin | undefined;
	/** Who organises it now, which a change by hand may have made someone else. */
	readonly organiserId: string | null;
	/** An earlier spin, whose result these odds would give away. */
	readonly toWatchFirst: SpinRecord | undefined;
	/** The slot turned out to have had its spin. */
	readonly isRepeat: boolean;
	readonly isAsking: boolean;
	readonly error: string | null;
	/** Replaces `organiserId`, and is refused if that has changed. */
	ask(): void;
	markSeen(): void;
}

export function usePlanSpin({ eventId, spinId, slot }: SpinTarget): PlanSpin {
	const [runtime, today, zone] = [useRuntime(), useToday(), useTimeZone()];
	const { openCircleId } = useCouple();
	const [found, setFound] = useState<{ id: string; isRepeat: boolean }>();
	const events = useAppSelector(selectCircleEvents);
	const existing = useMemo(
		() => slot && planInSlot(events, slot, today, zone),
		[events, slot, today, zone],
	);
	// One that has been spun stays off the wheel until asked for, or choosing its days would play it.
	const id = eventId ?? found?.id ?? (existing && !existing.spin ? existing.id : '');
	const { event, error: readError } = useEvent(id);
	const record = useAppSelector((state) => selectSpins(state).get(spinId ?? id));
	const toWatch = useAppSelector(selectSpinsToWatch);
	const markSpinSeen = useMarkSpinSeen();
	const { run, isBusy, error } = useAttempt();
	const nextOdds = useNextOdds();
	// The circle's odds turn over as soon as the server has spun, maybe before its answer is here.
	const [askedOdds, setAskedOdds] = useState(nextOdds);
	const next = event && nextOccurrence(event, today, zone);
	const plan = next ?? event;
	const spin = spinId || !plan ? record : (plan.spin ?? undefined);
	const isCurrent = plan !== undefined && plan.spin?.year === spin?.year;
	const organiserId = (isCurrent ? plan : spin)?.organiserId ?? null;
	const isEarlier = ({ spunAt }: Spin): boolean => !spin || spunAt < spin.spunAt;

	function problem(): string | null {
		if (spin || !id) return null;
		if (event?.kind === 'anniversary') return 'The roulette is for plans, not anniversaries.';
		return readError?.code === 'unreachable'
			? 'Needs a connection'
			: (readError?.message ?? null);
	}

	async function planToSpin(): Promise<string> {
		if (!slot) return id;
		const planId =
			id || (existing?.id ?? (await planForSlot(runtime, openCircleId ?? '', slot)));
		const made = selectEvents(runtime.store.getState()).get(planId);
		const isRepeat = Boolean(made && nextOccurrence(eventView(made), today, zone)?.spin);
		setFound({ id: planId, isRepeat });
		return planId;
	}

	return {
		title: event?.title ?? record?.title,
		coming: isCurrent ? next : undefined,
		problem: problem(),
		odds: spin?.odds ?? (isBusy ? askedOdds : nextOdds),
		spin,
		organiserId,
		toWatchFirst: isBusy || (found && spin) ? undefined : toWatch.filter(isEarlier).at(-1),
		isRepeat: found?.isRepeat ?? false,
		isAsking: isBusy,
		error: spin ? null : error,
		ask: () =>
			void run(async () => {
				setAskedOdds(nextOdds);
				const params = { id: await planToSpin() };
				await whenItemSent(runtime, eventItem(params.id));
				const body = { circleId: openCircleId, replaces: organiserId };
				await runtime.account().sendNow(ROUTES.spinEvent, { params, body });
			}),
		markSeen() {
			if (toWatch.some((unseen) => unseen.eventId === id)) markSpinSeen(id);
		},
	};
}
