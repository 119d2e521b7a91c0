// Keeps the app's own files, so that it starts with no network, and shows the server's notices.
// No route here matches the API, so none of its replies is ever stored.
import { twelveHourTime, type BrowserPush } from '@journal/core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the build. scripts/lib/worker-build.js fills it in. */
declare const APP_FILES: PrecacheEntry[];

const APP = '/app';

precacheAndRoute(APP_FILES);
registerRoute(
	new NavigationRoute(createHandlerBoundToURL(`${APP}/index.html`), {
		allowlist: [/^\/app([/?]|$)/],
	}),
);

// People type the bare address. The server is asked first, as something else may live there now.
registerRoute(
	new NavigationRoute(
		async ({ request }) => {
			const answer = await fetch(request).catch(() => null);
			return answer && answer.status < 500 ? answer : Response.redirect(APP);
		},
		{ allowlist: [/^\/$/] },
	),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// A new version waits until the app is closed or the person asks: an open page needs its own files.
self.addEventListener('message', (event) => {
	if (event.data === 'take-over') event.waitUntil(self.skipWaiting());
});

/** The server writes a reminder's time as "HH:mm", because only the browser knows its region. */
function onOwnClock(text: string): string {
	const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
	return hour12 ? text.replace(/\b\d\d:\d\d(?=\.$)/, twelveHourTime) : text;
}

// Safari ends a subscription whose pushes show nothing, so this shows one even while the app is open.
self.addEventListener('push', (event) => {
	const push: BrowserPush = event.data?.json();
	const options = {
		body: onOwnClock(push.text),
		tag: push.tag,
		renotify: true,
		data: push,
		icon: `${APP}/icons/icon-192.png`,
		badge: `${APP}/icons/badge.png`,
	};
	event.waitUntil(self.registration.showNotification('Couples Journal', options));
});

/** An open app is told rather than reloaded, so that whatever is being typed stays. */
async function open({ tapped, route }: BrowserPush): Promise<void> {
	const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
	const page = pages.find(({ url }) => new URL(url).pathname.startsWith(APP));
	page?.postMessage(tapped);
	await (page ? page.focus() : self.clients.openWindow(APP + route));
}

self.addEventListener('notificationclick', (event) => {
	event.notification.close();
	event.waitUntil(open(event.notification.data));
});
