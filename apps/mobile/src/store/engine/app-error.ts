import type { ErrorCode } from '@journal/core';
import { z } from 'zod';

import { log } from '@/utils/log';

type DeviceErrorCode = 'unreachable' | 'device_storage' | 'update_needed' | 'app_fault';

/** The server's codes, those that arise on the device, and any that a newer server adds. */
export type AppErrorCode = ErrorCode | DeviceErrorCode | (string & {});

/** Every failure that the store reports. */
export interface AppError {
	readonly code: AppErrorCode;
	/** Fit to show a person. */
	readonly message: string;
	/** 0 when the server gave no answer. */
	readonly status: number;
	readonly retryAfterMs?: number;
	/** What was thrown underneath. It can quote writing or a token, so it is only for `log`. */
	readonly cause?: unknown;
}

export const UNREACHABLE: AppError = { code: 'unreachable', message: "Can't connect", status: 0 };
export const NEEDS_CONNECTION: AppError = { ...UNREACHABLE, message: 'Needs a connection' };
export const SIGNED_OUT: AppError = { code: 'signed_out', message: 'Sign in again.', status: 401 };
export const DEVICE_STORAGE: AppError = {
	code: 'device_storage',
	message: 'Couldn’t save on this device. Free up some space and try again.',
	status: 0,
};
export const UPDATE_NEEDED: AppError = {
	code: 'update_needed',
	message: 'Update the app. It can’t read what your server sent.',
	status: 0,
};
const APP_FAULT: AppError = {
	code: 'app_fault',
	message: 'Something went wrong. Try again.',
	status: 0,
};

const appErrorSchema = z.object({
	code: z.string(),
	message: z.string(),
	status: z.number(),
	retryAfterMs: z.number().optional(),
	cause: z.unknown().optional(),
});

export function invalid(message: string): AppError {
	return { code: 'invalid', message, status: 400 };
}

/** For a `catch`: rejects with `error`, and keeps what was caught as its cause. */
export function failWith(error: AppError): (cause: unknown) => Promise<never> {
	return (cause) => Promise.reject({ ...error, cause });
}

/** Whatever was thrown, as an error that a screen can show. One that nobody expected is logged. */
export function toAppError(thrown: unknown): AppError {
	if (thrown instanceof z.ZodError)
		return { ...invalid(thrown.issues[0]?.message ?? thrown.message), cause: thrown };
	const known = appErrorSchema.safeParse(thrown).data;
	if (known) return known;
	log.error('app', 'Unexpected error', thrown);
	return { ...APP_FAULT, cause: thrown };
}

const serverFaultSchema = z.object({ status: z.number().min(500) });

/** For what cannot wait in the outbox. A proxy's 500 shows that the connection is not at fault. */
export function toOnlineOnlyError(thrown: unknown): AppError {
	const error = toAppError(thrown);
	if (error.code !== 'unreachable') return error;
	const status = serverFaultSchema.safeParse(error.cause).data?.status;
	const message = status
		? `Your server answered with an error (${status}). Try again soon.`
		: NEEDS_CONNECTION.message;
	return { ...error, message };
}

/** The server said no, and asking again would change nothing. */
export function isRefusal({ status }: AppError): boolean {
	return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** The app failed, not the connection or the server. Waiting is unlikely to help. */
export function isOwnFault({ code }: AppError): boolean {
	return code === 'app_fault' || code === 'update_needed';
}
