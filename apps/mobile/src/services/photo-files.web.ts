import { promisifyRequest } from 'idb-keyval';

import type { PhotoFiles } from './device-services';
import { bytesOfReply, thumbnailAt } from './photo-bytes';

const STORE = 'photos';
const objectUrls = new Map<string, string>();

let connection: Promise<IDBDatabase> | undefined;

/** One connection serves every photo. One that fails, or that the browser closes, is made anew. */
function openDatabase(): Promise<IDBDatabase> {
	const forget = (): void => (connection = undefined);
	return (connection ??= new Promise((resolve, reject) => {
		const request = indexedDB.open('journal', 1);
		request.onupgradeneeded = () => request.result.createObjectStore(STORE);
		request.onsuccess = () => resolve(Object.assign(request.result, { onclose: forget }));
		request.onerror = () => {
			forget();
			reject(request.error);
		};
	}));
}

/** Resolves once the transaction has committed and its request has succeeded. */
async function transact<Result>(
	mode: IDBTransactionMode,
	act: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
	const database = await openDatabase();
	const transaction = database.transaction(STORE, mode, { durability: 'strict' });
	const request = act(transaction.objectStore(STORE));
	// Otherwise a page that Safari freezes now would block the next one.
	transaction.commit();
	// Chromium reads a large value from a file of its own, and may answer after the commit.
	const [result] = await Promise.all([promisifyRequest(request), promisifyRequest(transaction)]);
	return result;
}

async function blobOf(name: string): Promise<Blob | null> {
	// Stored as bytes, because Safari's private windows refuse to store a Blob.
	const bytes = await transact<unknown>('readonly', (store) => store.get(name));
	return bytes instanceof ArrayBuffer ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const photoFiles: PhotoFiles = {
	async keep(name, sourceUri) {
		const bytes = await (await fetch(sourceUri)).arrayBuffer();
		await transact('readwrite', (store) => store.put(bytes, name));
	},
	async download(name, url) {
		// The browser's own cache is passed by, because the app could not remove a photo from it.
		const response = await fetch(url, { cache: 'no-store' });
		if (!response.ok || response.headers.get('content-type') !== 'image/jpeg')
			throw new Error('The answer is not a photo.');
		const bytes = await response.arrayBuffer();
		await transact('readwrite', (store) => store.put(bytes, name));
	},
	fetchBytes: (url) => fetch(url, { cache: 'no-store' }).then(bytesOfReply),
	async read(name) {
		const blob = await blobOf(name);
		return blob && new Uint8Array(await blob.arrayBuffer());
	},
	async write(name, bytes) {
		await transact('readwrite', (store) => store.put(bytes.slice().buffer, name));
	},
	thumbnailOf: async (name) => thumbnailAt((await photoFiles.uriOf(name)) ?? ''),
	async uriOf(name) {
		const blob = objectUrls.has(name) ? null : await blobOf(name);
		if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
		return objectUrls.get(name) ?? null;
	},
	async uploadOf(name) {
		const blob = await blobOf(name);
		if (!blob) return null;
		const form = new FormData();
		form.append('file', blob, 'photo.jpg');
		return { form, bytes: blob.size };
	},
	names: async () => (await transact('readonly', (store) => store.getAllKeys())).map(String),
	async remove(name) {
		await transact('readwrite', (store) => store.delete(name));
		URL.revokeObjectURL(objectUrls.get(name) ?? '');
		objectUrls.delete(name);
	},
};
