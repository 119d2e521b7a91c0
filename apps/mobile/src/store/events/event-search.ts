import { searchSource } from '@/store/search/searchable';

import { selectCircleEvents } from './event-selectors';

/** Either may edit a plan. To the filter by person, it is the one who made it that counts. */
export const eventSearch = searchSource(
	selectCircleEvents,
	({ id, date, createdAt, createdBy, title, notes }) => ({
		kind: 'event',
		id,
		href: `/event/${id}`,
		dayKey: date,
		createdAt,
		title,
		writings: [{ authorId: createdBy, text: notes }],
	}),
);
