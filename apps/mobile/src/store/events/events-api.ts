import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { onlineOnly, read, readPages } from '@/store/endpoints';

export const eventsApi = api.injectEndpoints({
	endpoints: (build) => ({
		agenda: read(build, ROUTES.getAgenda, ['events']),
		event: read(build, ROUTES.getEvent, ['events']),
		eventsInRange: read(build, ROUTES.listEvents, ['events'], { slot: () => null }),
		pastEvents: readPages(build, ROUTES.listPastEvents, ['events']),
		spinRecord: read(build, ROUTES.getSpin, ['events'], { slot: () => null }),
		spinHistory: readPages(build, ROUTES.listSpins, ['events']),
		spinEvent: onlineOnly(build, ROUTES.spinEvent, ['events', 'me']),
		markSpinSeen: onlineOnly(build, ROUTES.markSpinSeen, ['events']),
	}),
});
