import type { Phone } from './fixtures';

/** The app still loads, as it would on a phone, but nothing of the API answers. */
export async function cutOffApi({ context }: Phone): Promise<void> {
	await context.route(
		({ pathname }) => !pathname.startsWith('/app'),
		(route) => route.abort(),
	);
	await context.routeWebSocket('**/live', (socket) => socket.close());
}
