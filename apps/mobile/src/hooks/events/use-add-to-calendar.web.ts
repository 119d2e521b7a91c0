import { type Occurrence, ROUTES } from '@journal/core';

import { useAttempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { shareFile } from '@/services/share-file';
import { toOnlineOnlyError } from '@/store/engine/app-error';
import { fileSchema } from '@/store/engine/call';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { explainShareFailure } from '@/store/engine/share-failure';
import { eventItem } from '@/store/events/event-writes';

import type { AddToCalendar } from './use-add-to-calendar';

/** Downloads the event's .ics file, which the server writes. */
export function useAddToCalendar({ id, date }: Occurrence): AddToCalendar {
	const runtime = useRuntime();
	const { run, isBusy, error } = useAttempt();

	async function add(): Promise<void> {
		await whenItemSent(runtime, eventItem(id));
		const file = await runtime
			.account()
			.call(ROUTES.getEventCalendar, { params: { id } })
			.catch((error: unknown) => Promise.reject(toOnlineOnlyError(error)));
		await shareFile({
			name: `date-${date}.ics`,
			mimeType: ROUTES.getEventCalendar.produces,
			uti: 'com.apple.ical.ics',
			content: fileSchema.parse(file),
		}).catch(explainShareFailure);
	}

	return { isBusy, error, add: () => void run(add) };
}
