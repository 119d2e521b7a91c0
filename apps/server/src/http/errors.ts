import { ERROR_STATUS, LIMITS, type ErrorBody } from '@journal/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { errorCodeOf, type Log } from '../log';
import { Refusal, storageFull } from '../refusal';

import type { Room } from './room';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
// Socket errors, a busy SQLite, and PostgreSQL's connection, shutdown and deadlock states.
const OUT_OF_REACH =
	/^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|SQLITE_BUSY\w*|08...|57P0.|53300|40P01)$/;
// The pg driver gives these no code.
const CONNECTION_LOST =
	/^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function statusOf(error: unknown): number {
	return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function requestFault(error: unknown): Refusal | null {
	const status = statusOf(error);
	if (status === 413) {
		return new Refusal(
			'too_large',
			`That is too large. Send at most ${LIMITS.bodyBytes / 1024} KB.`,
		);
	}
	if (status === 415) return new Refusal('invalid', 'Send the body as application/json.');
	return status < 500 ? new Refusal('invalid', 'That request could not be read.') : null;
}

function serverFault(error: unknown): Refusal {
	const code = errorCodeOf(error);
	if (DISK_FULL.test(code)) return storageFull();
	if (
		OUT_OF_REACH.test(code) ||
		(error instanceof Error && CONNECTION_LOST.test(error.message))
	) {
		return new Refusal('unavailable', 'The server can’t reach its storage. Try again soon.', 2);
	}
	return new Refusal('internal', 'Something went wrong on the server. Please try again.');
}

export function replyOf({ code, message }: Refusal): { status: number; body: ErrorBody } {
	return { status: ERROR_STATUS[code], body: { error: { code, message } } };
}

export function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
	const { status, body } = replyOf(refusal);
	if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
	return reply.code(status).type('application/json').send(body);
}

/** What the caller is told of anything that was thrown. A fault of the server is logged. */
export type RefusalFor = (error: unknown, request: FastifyRequest) => Refusal;

export function createRefusalFor(log: Log, room: Room): RefusalFor {
	return (error, request) => {
		const refusal = error instanceof Refusal ? error : requestFault(error);
		// The route's pattern, not the URL: a URL can hold a search or a signature.
		if (!refusal) log.failure(`${request.method} ${request.routeOptions.url}`, error);
		if (DISK_FULL.test(errorCodeOf(error))) room.markFull();
		return refusal ?? serverFault(error);
	};
}
