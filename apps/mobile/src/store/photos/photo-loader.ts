import { PHOTO_LINKS_AT_ONCE, ROUTES, type PhotoLinks, type PhotoSize } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';

import { keptFileOf, serverFileOf, suffixOf } from './photo-names';

/** Photos that come into view within this time share one request for their links. */
const GATHER_MS = 30;

interface Want {
	readonly path: string;
	readonly size: PhotoSize;
	readonly onReady: (uri: string) => void;
}

/** Hands `onReady` an address that an image can show, if there is one to be had. */
export type LoadPhoto = (want: Want) => Cancel;

export function createPhotoLoader(context: AccountContext): LoadPhoto {
	const { photoFiles, clock } = context.services;
	const suffix = suffixOf(context.userId);
	const unlinked = new Set<Want>();
	const downloads = new Map<string, Promise<string>>();
	let isAsking = false;

	async function keptUri({ path, size }: Want): Promise<string | null> {
		const picked = keptFileOf(path);
		if (picked !== undefined) return photoFiles.uriOf(picked);
		const uriOf = (kept: PhotoSize) => photoFiles.uriOf(serverFileOf(path, kept, suffix));
		return (size === 'thumb' ? await uriOf('thumb') : null) ?? uriOf('full');
	}

	async function download(name: string, url: string): Promise<string> {
		await photoFiles.download(name, url);
		// Signing out may have cleared the account's files in the meantime.
		if (!context.isOpen()) await photoFiles.remove(name);
		return (await photoFiles.uriOf(name)) ?? url;
	}

	function fetchOnce({ path, size }: Want, links: PhotoLinks): Promise<string> {
		const name = serverFileOf(path, size, suffix);
		const url =
			context.getState().session.server + (size === 'full' ? links.url : links.thumbnailUrl);
		const running =
			downloads.get(name) ??
			download(name, url)
				// A device with no room for the photo can still show it from its link.
				.catch(() => url)
				.finally(() => downloads.delete(name));
		downloads.set(name, running);
		return running;
	}

	async function askForLinks(): Promise<void> {
		const asked = [...unlinked].slice(0, PHOTO_LINKS_AT_ONCE);
		if (asked.length === 0) return;
		const paths = [...new Set(asked.map(({ path }) => path))].join();
		const { items } = await context
			.call(ROUTES.linkPhotos, { query: { paths } })
			.catch(() => ({ items: [] }));
		for (const want of asked) {
			const links = items.find(({ path }) => path === want.path);
			// What has scrolled out of view since is not fetched.
			if (unlinked.delete(want) && links) void fetchOnce(want, links).then(want.onReady);
		}
	}

	function askSoon(): void {
		if (isAsking || unlinked.size === 0) return;
		isAsking = true;
		clock.after(GATHER_MS, async () => {
			await askForLinks();
			isAsking = false;
			askSoon();
		});
	}

	return ({ path, size, onReady }) => {
		let isWanted = true;
		const want: Want = { path, size, onReady: (uri) => isWanted && onReady(uri) };
		void keptUri(want)
			.catch(() => null)
			.then((uri) => {
				if (uri) return want.onReady(uri);
				if (isWanted && keptFileOf(path) === undefined) unlinked.add(want);
				askSoon();
			});
		return () => {
			isWanted = false;
			unlinked.delete(want);
		};
	};
}
