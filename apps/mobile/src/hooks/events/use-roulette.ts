import { rouletteOdds, type Odds, type Spin, type SpinRecord } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, type PagedState } from '@/hooks/read-state';
import { useAttempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { eventItem } from '@/store/events/event-writes';
import { eventsApi } from '@/store/events/events-api';

import { useEvent } from './use-event';

const SPINS_A_PAGE = 10;

/** The odds of the circle's next spin. */
export function useNextOdds(): Odds {
	const { circle } = useCouple();
	const [creator, joiner] = circle?.members ?? [];
	return rouletteOdds(
		[creator?.id ?? '', joiner?.id ?? ''],
		circle?.roulette.lastOrganiserId ?? null,
	);
}

export interface PlanSpin {
	/** Undefined while the plan loads. */
	readonly title: string | undefined;
	/** Why there is nothing to spin for or to watch. */
	readonly problem: string | null;
	readonly odds: Odds;
	/** The server's answer, whoever asked for it. */
	readonly spin: Spin | undefined;
	/** Who organises it now, which a change by hand may have made someone else. */
	readonly organiserId: string | null;
	readonly isAsking: boolean;
	readonly error: string | null;
	ask(): void;
	markSeen(): void;
}

export function usePlanSpin(id: string): PlanSpin {
	const runtime = useRuntime();
	const { me, openCircleId } = useCouple();
	const { event, isGone, error: readError } = useEvent(id);
	const record = eventsApi.useSpinRecordQuery(isGone ? { params: { id } } : skipToken);
	const [spinEvent, { data: answered }] = eventsApi.useSpinEventMutation();
	const [markSpinSeen] = eventsApi.useMarkSpinSeenMutation();
	const { run, isBusy, error } = useAttempt();
	const nextOdds = useNextOdds();
	// The circle's odds turn over as soon as the server has spun, maybe before its answer is here.
	const [askedOdds, setAskedOdds] = useState(nextOdds);
	const spin = event?.spin ?? answered?.spin ?? record.currentData;

	function problem(): string | null {
		if (spin) return null;
		if (isGone) return record.isError ? 'That plan isn’t here any more.' : null;
		if (event?.kind === 'anniversary') return 'The roulette is for plans, not anniversaries.';
		return readError?.code === 'unreachable'
			? 'Needs a connection'
			: (readError?.message ?? null);
	}

	return {
		title: event?.title ?? record.currentData?.title,
		problem: problem(),
		odds: spin?.odds ?? (isBusy ? askedOdds : nextOdds),
		spin,
		organiserId: event?.spin ? event.organiserId : (spin?.organiserId ?? null),
		isAsking: isBusy,
		error: spin ? null : error,
		ask: () =>
			void run(async () => {
				setAskedOdds(nextOdds);
				await whenItemSent(runtime, eventItem(id));
				await spinEvent({ params: { id }, body: { circleId: openCircleId } }).unwrap();
			}),
		markSeen() {
			if (spin && spin.spunBy !== me.id) void markSpinSeen({ params: { id } });
		},
	};
}

export function useSpinHistory(): PagedState & { readonly spins: readonly SpinRecord[] } {
	const { circleId } = useCouple();
	const result = eventsApi.useSpinHistoryInfiniteQuery(
		circleId ? { query: { circleId, limit: SPINS_A_PAGE } } : skipToken,
	);
	const spins = result.currentData?.pages.flatMap(({ items }) => items);
	return { ...pagedState(result, spins !== undefined), spins: spins ?? [] };
}
