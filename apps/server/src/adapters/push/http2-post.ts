import { once } from 'node:events';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

type Post = (
	headers: OutgoingHttpHeaders,
	body: string,
) => Promise<{ status: number; body: string }>;

/** Posts over one lasting HTTP/2 connection, as APNs demands and `fetch` cannot. */
export function http2Poster(origin: string, timeoutMs: number): Post {
	let shared: ClientHttp2Session | undefined;

	function open(): ClientHttp2Session {
		if (shared && !shared.closed && !shared.destroyed) return shared;
		// A session's error also reaches each of its requests, which report it.
		shared = connect(origin).on('error', () => undefined);
		shared.unref();
		return shared;
	}

	return async (headers, body) => {
		const session = open();
		const signal = AbortSignal.timeout(timeoutMs);
		try {
			const request = session.request({ ...headers, ':method': 'POST' }, { signal });
			request.end(body);
			const [[answer], content] = await Promise.all([
				once(request, 'response', { signal }),
				text(request),
			]);
			return { status: Number(answer[':status']), body: content };
		} catch (error) {
			// A connection that went silent would time out every later request too.
			session.destroy();
			throw error;
		}
	};
}
