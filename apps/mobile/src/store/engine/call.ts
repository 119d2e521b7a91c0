import {
	errorBodySchema,
	fillPath,
	noContent,
	type BodyOf,
	type ParamsOf,
	type QueryOf,
	type ResultOf,
	type Route,
} from '@journal/core';
import { z } from 'zod';

import type { DeviceServices, HttpReply, Upload } from '@/services/device-services';
import { log } from '@/utils/log';

import { failWith, isOwnFault, UNREACHABLE, UPDATE_NEEDED, type AppError } from './app-error';

const NO_CONTENT = 204;
const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 60_000;
/** An upload gets extra time for its size, enough for 80 kbit/s. */
const UPLOAD_BYTES_PER_MS = 10;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

export interface RequestParts {
	readonly params?: unknown;
	readonly query?: unknown;
	readonly body?: unknown;
	readonly upload?: Upload;
	/** The size of a large body, which gets time like an upload. */
	readonly bytes?: number;
	readonly onProgress?: (fraction: number) => void;
}

type Part<Name extends string, Value> =
	Record<string, never> extends Value
		? { readonly [Key in Name]?: Value }
		: { readonly [Key in Name]: Value };

/** The parts of a request to one route. Those that the route does not need may be left out. */
export type RequestOf<R extends Route> = RequestParts &
	Part<'params', ParamsOf<R>> &
	Part<'query', QueryOf<R>> &
	Part<'body', BodyOf<R>>;

/** Calls a route. Rejects with an AppError. */
export type Call = <R extends Route>(route: R, request: RequestOf<R>) => Promise<ResultOf<R>>;
export type UncheckedCall = <R extends Route>(
	route: R,
	request: RequestParts,
) => Promise<ResultOf<R>>;

/** What `Call` resolves to for a route that produces a file. */
export const fileSchema = z.instanceof(Uint8Array);

function retryAfterOf({ retryAfter }: HttpReply, now: number): number | undefined {
	if (!retryAfter) return undefined;
	const ms = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
	return ms > 0 ? Math.min(ms, LONGEST_RETRY_AFTER_MS) : undefined;
}

function errorOf(reply: HttpReply, now: number): AppError {
	const { status } = reply;
	const retryAfterMs = retryAfterOf(reply, now);
	const body = errorBodySchema.safeParse(reply.body);
	if (body.success) return { ...body.data.error, status, retryAfterMs };
	if (status === 413) return { code: 'too_large', message: 'That is too large to send.', status };
	// A proxy or a Wi-Fi sign-in page answered. Its 401 or 404 says nothing about the journal.
	return { ...UNREACHABLE, retryAfterMs, cause: { status } };
}

/** A proxy or a Wi-Fi sign-in page can also say 200, with a page or with nothing. */
function isFromJournal(route: Route, { status, body }: HttpReply): boolean {
	if (route.result === noContent) return status === NO_CONTENT;
	return typeof body === 'object' && body !== null;
}

export function resultOf<R extends Route>(route: R, reply: HttpReply, now: number): ResultOf<R> {
	if (reply.status < 200 || reply.status > 299) throw errorOf(reply, now);
	if (!isFromJournal(route, reply)) throw { ...UNREACHABLE, cause: { status: reply.status } };
	const result = z.safeParse<R['result']>(route.result, reply.body);
	if (!result.success) throw { ...UPDATE_NEEDED, cause: result.error };
	return result.data;
}

/** A token is bound to its server here, so no change of address can send it elsewhere. */
export function createCall(
	{ http, clock }: DeviceServices,
	server: string,
	token?: string,
): UncheckedCall {
	return async <R extends Route>(route: R, request: RequestParts) => {
		const { params, query, body, upload, bytes = 0, onProgress } = request;
		return http({
			method: route.method,
			url: server + fillPath(route.path, Object(params)),
			token,
			query,
			body: upload?.form ?? body ?? (/^P/.test(route.method) ? {} : undefined),
			fileType: route.produces,
			timeoutMs:
				(route.produces ? FILE_TIMEOUT_MS : TIMEOUT_MS) +
				Math.round((upload?.bytes ?? bytes) / UPLOAD_BYTES_PER_MS),
			onProgress,
		})
			.catch(failWith(UNREACHABLE))
			.then((reply) => resultOf(route, reply, clock.now()))
			.catch((error: AppError) => {
				// The route's pattern, because a real address can hold an id or a search.
				const level = isOwnFault(error) ? 'error' : 'warn';
				log[level]('request', `${route.method} ${route.path} failed`, error);
				throw error;
			});
	};
}
