import type { NoticeToggles, PushService } from '@journal/core';

export interface DeviceRow {
	/** The hash of the session's token. The device goes when its session does. */
	session: string;
	service: PushService;
	token: string;
}

export interface NoticeTables {
	devices: DeviceRow;
	/** Every toggle is on until it has a row here. */
	muted_notices: { user_id: string; toggle: keyof NoticeToggles };
}
