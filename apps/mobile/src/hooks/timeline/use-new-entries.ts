import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAwayState } from '@/hooks/use-away-state';
import { usePreference } from '@/hooks/use-preference';
import { onLeavingApp } from '@/services/app-presence';
import type { ShownDay } from '@/store/timeline/timeline-selectors';

/** Only the latest days are watched, which keeps the stored list short. */
const WATCHED_DAYS = 30;
const NONE: ReadonlySet<string> = new Set();

const seenSchema = z.object({ since: z.string(), ids: z.array(z.string()) }).nullable();

export interface NewEntries {
	readonly ids: ReadonlySet<string>;
	readonly markRead: (day: ShownDay) => void;
}

/**
 * The partner's entries that this device had not shown before. They stay new until their day is
 * opened or the app is left. `days` is undefined unless it holds the Timeline's latest days.
 */
export function useNewEntries(days: readonly ShownDay[] | undefined): NewEntries {
	const { me, circleId } = useCouple();
	const [seen, setSeen] = usePreference(`seen-entries:${circleId}`, seenSchema, null);
	const [ids, setIds] = useState(NONE);
	const isAway = useAwayState() !== null;

	useEffect(() => onLeavingApp(() => setIds(NONE)), []);

	const noteSeen = useCallback(() => {
		if (!days || isAway) return;
		const oldestWatched = days[WATCHED_DAYS - 1]?.dayKey ?? '';
		const since = [oldestWatched, seen?.since ?? ''].reduce((a, b) => (a > b ? a : b));
		const theirs = days
			.slice(0, WATCHED_DAYS)
			.filter(({ dayKey }) => dayKey >= since)
			.flatMap(({ entries }) => entries.filter(({ authorId }) => authorId !== me.id))
			.map(({ id }) => id);
		const unseen = theirs.filter((id) => !seen?.ids.includes(id));
		if (seen && unseen.length === 0) return;
		// On a new device everything is unseen, and none of it is news.
		if (seen) setIds((before) => new Set([...before, ...unseen]));
		setSeen({ since, ids: theirs });
	}, [days, isAway, me.id, seen, setSeen]);
	useFocusEffect(noteSeen);

	const markRead = useCallback(({ entries }: ShownDay) => {
		setIds((before) => {
			const left = [...before].filter((id) => !entries.some((entry) => entry.id === id));
			return left.length === before.size ? before : new Set(left);
		});
	}, []);

	return { ids, markRead };
}
