import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { calendarFile } from './calendar-file';
import { dateReminder } from './date-reminder';
import { eraseEventWords } from './erase-service';
import { eventSections } from './event-export';
import { eventFeed, spinFeed } from './event-feed';
import { listEvents, listPastEvents, readAgenda, readEvent } from './read-service';
import { listSpins, markSpinSeen, putSpinBack, readSpin, spinEvent } from './spin-service';
import { deleteEvent, putEvent } from './write-service';

export const eventsFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putEvent, ({ viewer, params, body }) =>
			putEvent(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.getEvent, ({ viewer, params }) => readEvent(ctx.db, viewer, params.id));
		signedIn(ROUTES.deleteEvent, ({ viewer, params, query }) =>
			deleteEvent(ctx, viewer, params.id, query.baseVersion),
		);
		signedIn(ROUTES.listEvents, ({ viewer, query }) => listEvents(ctx, viewer, query));
		signedIn(ROUTES.getEventCalendar, async ({ viewer, params, reply }) => {
			const event = await readEvent(ctx.db, viewer, params.id);
			reply.header('content-disposition', `attachment; filename="date-${event.date}.ics"`);
			return calendarFile(event);
		});
		signedIn(ROUTES.getAgenda, ({ viewer, query }) => readAgenda(ctx, viewer, query));
		signedIn(ROUTES.listPastEvents, ({ viewer, query }) => listPastEvents(ctx, viewer, query));

		signedIn(ROUTES.spinEvent, ({ viewer, params, body }) =>
			spinEvent(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.putSpinBack, ({ viewer, params, body }) =>
			putSpinBack(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.getSpin, ({ viewer, params }) => readSpin(ctx.db, viewer, params.id));
		signedIn(ROUTES.markSpinSeen, ({ viewer, params }) => markSpinSeen(ctx, viewer, params.id));
		signedIn(ROUTES.listSpins, ({ viewer, query }) => listSpins(ctx, viewer, query));
	},
	feed: [eventFeed, spinFeed],
	reminders: [dateReminder],
	exportSections: eventSections,
	erase: eraseEventWords,
};
