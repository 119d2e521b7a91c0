import type { Device, NoticeTarget, Tapped } from '@journal/core';

/** `askable`: the system would show its prompt. `refused`: only its settings can change that. */
export type NoticePermission = 'granted' | 'askable' | 'refused' | 'unavailable';

export interface LocalReminder {
	readonly key: string;
	readonly title: string;
	readonly body: string;
	readonly target: NoticeTarget;
	readonly dayKey: string;
	readonly hour: number;
	/** That hour of that day in the device's present zone, as an epoch time. */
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
	/** This device's own push token, or null. Only a browser asks for the server's key. */
	register(serverKey: () => Promise<string>): Promise<Device | null>;
	/** Replaces all the reminders on this device. A browser gets them from the server instead. */
	scheduleLocal(reminders: readonly LocalReminder[]): Promise<void>;
	/** Resolves to the function that stops listening. */
	listen(listeners: NoticeListeners): Promise<() => void>;
	/** Leaves nothing of an account that signed out: no reminder, shown notice or push token. */
	forget(): Promise<void>;
}
