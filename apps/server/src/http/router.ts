import { ROUTES, type BatchedReply, type BatchedWrite, type Route } from '@journal/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { Viewer } from '../context';
import { Refusal, signedOut } from '../refusal';

import { replyOf, type RefusalFor } from './errors';
import type { Gate } from './gate';
import { documentRoute } from './openapi';
import type { Room } from './room';
import { toJson } from './to-json';

declare module 'fastify' {
	interface FastifyRequest {
		viewer: Viewer | null;
	}
}

interface PublicCall<Params, Query, Body> {
	readonly params: Params;
	readonly query: Query;
	readonly body: Body;
	readonly request: FastifyRequest;
	readonly reply: FastifyReply;
}

interface SignedIn {
	readonly viewer: Viewer;
	readonly isBatched?: boolean;
}

export type BatchCall = Pick<PublicCall<unknown, unknown, unknown>, 'request' | 'reply'> & SignedIn;

type Bind<Extra, Marker> = <Params, Query, Body, Result>(
	route: Marker & Route<z.ZodType<Params>, z.ZodType<Query>, z.ZodType<Body>, z.ZodType<Result>>,
	handler: (call: PublicCall<Params, Query, Body> & Extra) => Promise<NoInfer<Result>>,
) => void;

export interface Router {
	readonly signedIn: Bind<SignedIn, { readonly isPublic?: false }>;
	readonly anyone: Bind<unknown, { readonly isPublic: true }>;
	/** Answers one write of a batch with the checks and the handler of its own route. */
	perform(write: BatchedWrite, batch: BatchCall): Promise<BatchedReply>;
	readonly countMore: Gate['countMore'];
}

/** Sees every JSON result before it is sent. Tests use it to hold results to the contract. */
export type ResultCheck = (route: Route, result: unknown) => void;

/** A photo's link carries no token, so a count by network would be shared by both partners. */
const UNCOUNTED: readonly Route[] = [ROUTES.health, ROUTES.getPhoto];

/** The writes after it would meet the same, so the whole batch gets this answer. */
const ENDS_BATCH: readonly Refusal['code'][] = ['account_deleted', 'unavailable'];

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
	const parsed = schema.safeParse(input ?? {});
	if (parsed.success) return parsed.data;
	const { message = '', path = [] } = parsed.error.issues[0] ?? {};
	// The contract's own messages are sentences. Zod's defaults need to be told what they are about.
	const subject = path.length > 0 ? path.join('.') : 'the request';
	throw new Refusal('invalid', message.endsWith('.') ? message : `Check ${subject}. ${message}.`);
}

function parseParts<Params, Query, Body>(
	route: Route<z.ZodType<Params>, z.ZodType<Query>, z.ZodType<Body>>,
	{ params, query, body }: Omit<BatchedWrite, 'route'>,
): { params: Params; query: Query; body: Body } {
	return {
		params: parse(route.params, params),
		query: parse(route.query, query),
		body: parse(route.body, body),
	};
}

export function createRouter(
	app: FastifyInstance,
	gate: Gate,
	room: Room,
	refusalFor: RefusalFor,
	check?: ResultCheck,
): Router {
	const handlers = new Map<Route, (write: BatchedWrite, batch: BatchCall) => Promise<unknown>>();
	app.decorateRequest('viewer', null);
	// Handlers get their input from `parse`, typed. The schemas that Fastify holds are for OpenAPI.
	app.setValidatorCompiler(() => () => true);
	app.setSerializerCompiler(() => JSON.stringify);

	function admission(route: Route): ((request: FastifyRequest) => Promise<void>)[] {
		if (UNCOUNTED.includes(route)) return [];
		if (route.isPublic) return [async (request) => gate.admitAnyone(request)];
		return [async (request) => void (request.viewer = await gate.admit(request))];
	}

	const bind: Bind<unknown, unknown> = (route, handler) => {
		app.route({
			method: route.method,
			url: route.path,
			schema: documentRoute(route),
			compress: route.isCompressed ? {} : false,
			onRequest: admission(route),
			async handler(request, reply) {
				const result = await handler({ ...parseParts(route, request), request, reply });
				if (result === undefined) return reply.code(204).send();
				if (route.produces) return reply.type(route.produces).send(result);
				check?.(route, result);
				return reply.type('application/json; charset=utf-8').send(toJson(result));
			},
		});
	};

	return {
		anyone: bind,
		signedIn(route, handler) {
			handlers.set(route, async (write, batch) => {
				const parts = parseParts(route, write);
				const bytes = Buffer.byteLength(JSON.stringify(write));
				const headers = { 'content-length': String(bytes) };
				await room.check(route, { ...parts, headers }, batch.viewer);
				return handler({ ...batch, ...parts, isBatched: true });
			});
			bind(route, async (call) => {
				const { viewer } = call.request;
				if (!viewer) throw signedOut();
				await room.check(route, call.request, viewer);
				return handler(Object.assign(call, { viewer }));
			});
		},
		async perform(write, batch) {
			const route = ROUTES[write.route];
			try {
				const handler = handlers.get(route);
				if (!handler) throw new Error(`No handler is bound to ${write.route}.`);
				const body = await handler(write, batch);
				if (body === undefined) return { status: 204 };
				check?.(route, body);
				return { status: 200, body };
			} catch (error) {
				const refusal = refusalFor(error, batch.request);
				if (ENDS_BATCH.includes(refusal.code)) throw refusal;
				return replyOf(refusal);
			}
		},
		countMore: gate.countMore,
	};
}
