import { LIMITS, ROUTES, type QueryOf } from '@journal/core';

import { api } from '@/store/api';
import { read, readPages } from '@/store/endpoints';

import { timelineOutline } from './timeline-days';

const ALL_OF_A_DAY = ['entries', 'moods', 'memories', 'events'] as const;

export const entriesApi = api.injectEndpoints({
	endpoints: (build) => ({
		timeline: readPages(build, ROUTES.getTimeline, ALL_OF_A_DAY, {
			slot: ({ query }) => (query?.until ? null : String(query?.circleId)),
			outline: timelineOutline,
		}),
		day: read(build, ROUTES.getDay, ALL_OF_A_DAY),
		entry: read(build, ROUTES.getEntry, ['entries'], { slot: () => null }),
		entryPages: readPages(build, ROUTES.listEntries, ['entries']),
		recentEntries: read(build, ROUTES.listEntries, ['entries']),
		onThisDay: read(build, ROUTES.onThisDay, ['entries']),
	}),
});

type ListRequest = { readonly query: QueryOf<typeof ROUTES.listEntries> };

export const RECENT_PRIVATE: ListRequest = { query: { visibility: 'private', limit: LIMITS.page } };

export function recentShared(circleId: string): ListRequest {
	return { query: { visibility: 'shared', circleId, limit: LIMITS.page } };
}
