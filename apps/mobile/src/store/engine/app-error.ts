import type { ErrorCode } from '@journal/core';
import { z } from 'zod';

/** The server's codes, and the two that arise on the device. */
export type AppErrorCode = ErrorCode | 'unreachable' | 'device_storage' | (string & {});

/** Every failure that the store reports. It is plain data, so it can sit in Redux. */
export interface AppError {
	readonly code: AppErrorCode;
	/** Fit to show a person. */
	readonly message: string;
	/** 0 when the server gave no answer. */
	readonly status: number;
	readonly retryAfterMs?: number;
}

export const UNREACHABLE: AppError = { code: 'unreachable', message: "Can't connect", status: 0 };
export const NEEDS_CONNECTION: AppError = { ...UNREACHABLE, message: 'Needs a connection' };
export const SIGNED_OUT: AppError = { code: 'signed_out', message: 'Sign in again.', status: 401 };
export const DEVICE_STORAGE: AppError = {
	code: 'device_storage',
	message: 'Couldn’t save on this device. Free up some space and try again.',
	status: 0,
};
const UNEXPECTED: AppError = {
	code: 'internal',
	message: 'Something went wrong. Try again.',
	status: 0,
};

const appErrorSchema = z.object({
	code: z.string(),
	message: z.string(),
	status: z.number(),
	retryAfterMs: z.number().optional(),
});

export function invalid(message: string): AppError {
	return { code: 'invalid', message, status: 400 };
}

/** Whatever was thrown, as an error that a screen can show. */
export function toAppError(thrown: unknown): AppError {
	if (thrown instanceof z.ZodError) return invalid(thrown.issues[0]?.message ?? thrown.message);
	return appErrorSchema.safeParse(thrown).data ?? UNEXPECTED;
}

export function toOnlineOnlyError(thrown: unknown): AppError {
	const error = toAppError(thrown);
	return error.code === 'unreachable' ? NEEDS_CONNECTION : error;
}

/** The server said no, and asking again would change nothing. */
export function isRefusal({ status }: AppError): boolean {
	return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
