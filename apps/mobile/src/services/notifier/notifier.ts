import type { Device, Notice, NoticeTarget } from '@journal/core';

/** `askable`: the system would show its prompt. `refused`: only its settings can change that. */
export type NoticePermission = 'granted' | 'askable' | 'refused' | 'unavailable';

/** A pushed notice has a kind, and a reminder has none. */
export type Tapped = NoticeTarget & Partial<Pick<Notice, 'kind'>>;

export interface LocalReminder {
	readonly key: string;
	readonly title: string;
	readonly body: string;
	readonly target: NoticeTarget;
	readonly dayKey: string;
	/** 09:00 on that day in the device's present zone, as an epoch time. */
	readonly at: number;
	readonly repeatsYearly: boolean;
}

export interface NoticeListeners {
	/** The system replaced the push token. */
	onToken(device: Device): void;
	/** Also called for the tap that started the app. */
	onTap(tapped: Tapped): void;
}

export interface Notifier {
	getPermission(): Promise<NoticePermission>;
	askPermission(): Promise<NoticePermission>;
	/** This device's own APNs or FCM token, or null where there is none. */
	register(): Promise<Device | null>;
	/** Replaces all the reminders on this device. */
	scheduleLocal(reminders: readonly LocalReminder[]): Promise<void>;
	/** Resolves to the function that stops listening. */
	listen(listeners: NoticeListeners): Promise<() => void>;
	/** Leaves nothing of an account that signed out: no reminder, shown notice or push token. */
	forget(): Promise<void>;
}
