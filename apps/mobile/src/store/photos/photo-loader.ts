import {
	isSealedPhoto,
	PHOTO_LINKS_AT_ONCE,
	ROUTES,
	type PhotoLinks,
	type PhotoSize,
} from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { backoffMs } from '@/store/engine/backoff';
import { keptFileOf, serverFileOf, serverPathOf, suffixOf } from '@/store/engine/photo-names';
import { entryHolding, openSealedPhoto } from '@/store/sealing/sealed-photos';

import { selectPhotoPaths } from './sweep-photos';

/** Photos that come into view within this time share one request for their links. */
const GATHER_MS = 30;

interface Want {
	readonly path: string;
	readonly size: PhotoSize;
	readonly onReady: (uri: string) => void;
}

interface OpenWant extends Want {
	/** Asks again later, if the photo is still in view by then. */
	retry(): void;
}

/** Hands `onReady` an address that an image can show, if there is one to be had. */
export type LoadPhoto = (want: Want) => Cancel;

export function createPhotoLoader(context: AccountContext): LoadPhoto {
	const { photoFiles, clock, random } = context.services;
	const suffix = suffixOf(context.userId);
	const unlinked = new Set<OpenWant>();
	const downloads = new Map<string, Promise<string>>();
	let isAsking = false;

	async function keptUri({ path, size }: Want): Promise<string | null> {
		const picked = keptFileOf(path);
		if (picked !== undefined) return photoFiles.uriOf(picked);
		const uriOf = (kept: PhotoSize) => photoFiles.uriOf(serverFileOf(path, kept, suffix));
		return (size === 'thumb' ? await uriOf('thumb') : null) ?? uriOf('full');
	}

	async function downloadSealed({ path, size }: Want, name: string, url: string): Promise<void> {
		const entryId = entryHolding(context, path) ?? '';
		const sealed = await photoFiles.fetchBytes(url);
		const bytes = sealed && (await openSealedPhoto(context, { entryId, size }, sealed));
		if (!bytes) throw new Error('The photo does not open.');
		await photoFiles.write(name, bytes);
	}

	async function download(want: Want, name: string, url: string): Promise<string> {
		if (isSealedPhoto(want.path)) await downloadSealed(want, name, url);
		else await photoFiles.download(name, url);
		// Meanwhile the account may have been signed out, or the photo taken back and its files swept.
		const state = context.getState();
		if (
			!context.isOpen() ||
			(state.copy.isWhole && !selectPhotoPaths(state).has(serverPathOf(name) ?? ''))
		)
			await photoFiles.remove(name);
		return (await photoFiles.uriOf(name)) ?? url;
	}

	function fetchOnce(want: OpenWant, links: PhotoLinks): Promise<string> {
		const { path, size } = want;
		const name = serverFileOf(path, size, suffix);
		const url =
			context.getState().session.server + (size === 'full' ? links.url : links.thumbnailUrl);
		const running =
			downloads.get(name) ?? download(want, name, url).finally(() => downloads.delete(name));
		downloads.set(name, running);
		return running.catch(() => {
			want.retry();
			// A device with no room for the photo can still show it from its link.
			return url;
		});
	}

	async function askForLinks(): Promise<void> {
		const asked = [...unlinked].slice(0, PHOTO_LINKS_AT_ONCE);
		if (asked.length === 0) return;
		const paths = [...new Set(asked.map(({ path }) => path))].join();
		const reply = await context.call(ROUTES.linkPhotos, { query: { paths } }).catch(() => null);
		for (const want of asked) {
			const links = reply?.items.find(({ path }) => path === want.path);
			if (!reply) want.retry();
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
		let failures = 0;
		const want: OpenWant = {
			path,
			size,
			onReady: (uri) => isWanted && onReady(uri),
			retry: () => void clock.after(backoffMs(++failures, random), ask),
		};
		function ask(): void {
			if (isWanted && context.isOpen() && keptFileOf(path) === undefined) unlinked.add(want);
			askSoon();
		}
		void keptUri(want)
			.catch(() => null)
			.then((uri) => (uri ? want.onReady(uri) : ask()));
		return () => {
			isWanted = false;
			unlinked.delete(want);
		};
	};
}
