import type { NoticeToggles, PushService } from '@journal/core';

export interface DeviceRow {
	/** The hash of the session's token. The device goes when its session does. */
	session: string;
	service: PushService;
	token: string;
	/** JSON: a browser's `keys` and `reminders`. Null for a phone. */
	browser: string | null;
}

export interface NoticeTables {
	devices: DeviceRow;
	/** Kept for a few days, so that a change of zone cannot bring a reminder round again. */
	sent_reminders: { session: string; key: string; sent_at: string };
	/** When the latest of a run of entries, such as an import, arrived for this user. */
	notice_runs: { user_id: string; last_at: string };
	/** Every toggle is on until it has a row here. */
	muted_notices: { user_id: string; toggle: keyof NoticeToggles };
}
