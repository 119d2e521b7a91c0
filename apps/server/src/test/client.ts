import {
	fillPath,
	ROUTES,
	type BodyOf,
	type ResultOf,
	type Route,
	type RouteName,
} from '@journal/core';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

type Named<Name extends RouteName> = (typeof ROUTES)[Name];

export interface Input<Body = unknown> {
	readonly params?: Record<string, unknown>;
	readonly query?: Record<string, unknown>;
	readonly body?: Body;
}

export interface Client {
	readonly token: string | undefined;
	inject(options: InjectOptions): Promise<LightMyRequestResponse>;
	/** The raw response, whatever its status. */
	send(name: RouteName, input?: Input): Promise<LightMyRequestResponse>;
	/** The result of a call that has to succeed. */
	call<Name extends RouteName>(
		name: Name,
		input?: Input<BodyOf<Named<Name>>>,
	): Promise<ResultOf<Named<Name>>>;
	/** The status and code of an answer, such as "409 stale" or "200". */
	outcome(name: RouteName, input?: Input): Promise<string>;
	upload(bytes: Uint8Array): Promise<LightMyRequestResponse>;
}

export function createClient(app: FastifyInstance, token?: string, remoteAddress?: string): Client {
	const authorization = token ? { authorization: `Bearer ${token}` } : {};
	const inject: Client['inject'] = (options) =>
		app.inject({
			remoteAddress,
			...options,
			headers: { ...authorization, ...options.headers },
		});

	const send: Client['send'] = (name, { params, query = {}, body } = {}) => {
		const route: Route = ROUTES[name];
		const given = Object.entries(query).filter(
			([, value]) => value !== undefined && value !== null,
		);
		return inject({
			method: route.method,
			url: fillPath(route.path, params),
			query: Object.fromEntries(given.map(([key, value]) => [key, String(value)])),
			...(body !== undefined && {
				payload: JSON.stringify(body),
				headers: { 'content-type': 'application/json' },
			}),
		});
	};

	return {
		token,
		inject,
		send,
		async call(name, input) {
			const response = await send(name, input);
			if (response.statusCode >= 300)
				throw new Error(`${name}: ${response.statusCode} ${response.body}`);
			return JSON.parse(response.body || 'null') ?? undefined;
		},
		async outcome(name, input) {
			const response = await send(name, input);
			const status = response.statusCode;
			return status < 400 ? String(status) : `${status} ${response.json().error.code}`;
		},
		upload(bytes) {
			const form = new FormData();
			form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
			return inject({ method: 'POST', url: ROUTES.uploadPhoto.path, payload: form });
		},
	};
}
