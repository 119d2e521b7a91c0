import { rouletteOdds, ROUTES, type Odds, type Spin } from '@journal/core';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { selectSpins } from '@/store/events/event-selectors';
import { eventItem } from '@/store/events/event-writes';

import { useEvent } from './use-event';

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
	const { openCircleId } = useCouple();
	const { event, isGone, error: readError } = useEvent(id);
	const record = useAppSelector((state) => selectSpins(state).get(id));
	const sendNow = useSendNow();
	const { run, isBusy, error } = useAttempt();
	const nextOdds = useNextOdds();
	// The circle's odds turn over as soon as the server has spun, maybe before its answer is here.
	const [askedOdds, setAskedOdds] = useState(nextOdds);
	const spin = event?.spin ?? record;

	function problem(): string | null {
		if (spin) return null;
		if (isGone) return 'That plan isn’t here any more.';
		if (event?.kind === 'anniversary') return 'The roulette is for plans, not anniversaries.';
		return readError?.code === 'unreachable'
			? 'Needs a connection'
			: (readError?.message ?? null);
	}

	return {
		title: event?.title ?? record?.title,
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
				await sendNow(ROUTES.spinEvent, {
					params: { id },
					body: { circleId: openCircleId },
				});
			}),
		markSeen() {
			if (record?.isSeen !== false) return;
			// Offline, it merely waits to be watched again.
			sendNow(ROUTES.markSpinSeen, { params: { id } }).catch(() => undefined);
		},
	};
}
