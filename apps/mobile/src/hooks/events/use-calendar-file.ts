import { fillPath, ROUTES, type CoupleEvent } from '@journal/core';

import { useAttempt, type Attempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { shareFile } from '@/services/share-file';
import { NEEDS_CONNECTION } from '@/store/engine/app-error';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { eventItem } from '@/store/events/event-writes';

/** "Add to calendar": hands the event's .ics file to the share sheet, or downloads it. */
export function useCalendarFile({
	id,
	date,
}: CoupleEvent): Pick<Attempt, 'isBusy' | 'error'> & { readonly share: () => void } {
	const runtime = useRuntime();
	const { run, isBusy, error } = useAttempt();

	async function share(): Promise<void> {
		await whenItemSent(runtime, eventItem(id));
		const { server, token } = runtime.account().credentials;
		await shareFile({
			name: `date-${date}.ics`,
			mimeType: 'text/calendar',
			uti: 'com.apple.ical.ics',
			content: { url: server + fillPath(ROUTES.getEventCalendar.path, { id }), token },
		}).catch(() => Promise.reject(NEEDS_CONNECTION));
	}

	return { isBusy, error, share: () => void run(share) };
}
