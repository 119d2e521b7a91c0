import { log } from '@/utils/log';

import { watchForeground } from './host';
import type { Installation } from './installation';

// A cookie outlasts the storage that a browser evicts. Cookies ignore ports, so its name has one.
const HELD_COOKIE = `journal-held-${location.port}`;
const YEAR_SECONDS = 31_536_000;

const listeners = new Set<() => void>();
let hasUpdate = false;
let heldJournal = hasCookie();

function hasCookie(): boolean {
	return document.cookie.split('; ').includes(`${HELD_COOKIE}=1`);
}

function phoneOfBrowser(): Installation['addableOn'] {
	if (matchMedia('(display-mode: standalone)').matches) return null;
	const { userAgent, maxTouchPoints } = navigator;
	// An iPad calls itself a Mac.
	if (/iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0) return 'ios';
	return /Android/.test(userAgent) ? 'android' : null;
}

async function startWorker(): Promise<void> {
	const registration = await navigator.serviceWorker.register('/app/service-worker.js', {
		scope: '/',
	});
	function look(): void {
		// The very first version also waits for a moment, with none before it.
		hasUpdate ||= registration.waiting !== null && registration.active !== null;
		listeners.forEach((listener) => listener());
		registration.installing?.addEventListener('statechange', look);
	}
	registration.addEventListener('updatefound', look);
	look();
	// An installed app can stay open for weeks, and a browser only checks when a page loads.
	watchForeground((isInFront) => isInFront && void registration.update().catch(doWithout));
}

/** The app works without its worker or lasting storage, and the next start tries again. */
function doWithout(error: unknown): void {
	log.warn('installation', 'The browser turned a request down', error);
}

// The development server has no worker to give.
if ('serviceWorker' in navigator && !__DEV__) startWorker().catch(doWithout);

export const installation: Installation = {
	addableOn: phoneOfBrowser(),
	isPlainHttp: !isSecureContext,
	hasUpdate: () => hasUpdate,
	watchUpdate(listener) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	},
	async restart() {
		const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
		// Another tab has already let the new version in.
		if (!waiting) return location.reload();
		waiting.addEventListener('statechange', () => location.reload(), { once: true });
		waiting.postMessage('take-over');
	},
	heldJournal: () => heldJournal,
	setHoldsJournal(holds) {
		// Setting it again would undo the server's renewal, which is what Safari keeps.
		if (holds !== hasCookie())
			document.cookie = `${HELD_COOKIE}=1; Path=/app; Max-Age=${holds ? YEAR_SECONDS : 0}; SameSite=Lax`;
		if (!holds) return;
		heldJournal = false;
		if ('storage' in navigator) navigator.storage.persist().catch(doWithout);
	},
};
