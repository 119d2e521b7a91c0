import { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One row of the route table. The server binds a handler to it, and the app calls it. */
export interface Route<
	Params extends z.ZodType = z.ZodType,
	Query extends z.ZodType = z.ZodType,
	Body extends z.ZodType = z.ZodType,
	Result extends z.ZodType = z.ZodType,
> {
	readonly method: Method;
	readonly path: string;
	readonly summary: string;
	readonly params: Params;
	readonly query: Query;
	readonly body: Body;
	readonly result: Result;
	/** Open without a token. */
	readonly isPublic?: boolean;
	/** The result can be large, and is compressed for a client that accepts that. */
	readonly isCompressed?: boolean;
	/** The media type of a request that is not JSON. */
	readonly consumes?: string;
	/** The media type of a result that is not JSON. */
	readonly produces?: string;
}

/** No parameters, query or body. */
export const nothing = z.object({});
/** A 204 answer. */
export const noContent = z.void();
/** A result that is a file, of the type in `produces`. */
export const file = z.unknown();

/** Spread into a route first, so that it names only the parts that it has. */
export const bare = { params: nothing, query: nothing, body: nothing, result: noContent } as const;

export type RouteTable = Readonly<Record<string, Route>>;
export type ParamsOf<R extends Route> = z.input<R['params']>;
export type QueryOf<R extends Route> = z.input<R['query']>;
export type BodyOf<R extends Route> = z.input<R['body']>;
export type ResultOf<R extends Route> = z.output<R['result']>;

export function fillPath(path: string, params: Readonly<Record<string, unknown>> = {}): string {
	return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
