import { z } from 'zod';

import type { Cancel, DeviceServices } from '@/services/device-services';
import { dropSeenPhotos } from '@/store/engine/photo-names';

import { DEVICE_STORAGE, failWith } from './app-error';

/** Format 2 only added to format 1, so both are read alike. */
const FORMAT = 2;
const ROOT = 'journal/';
const COPY_KEY = /^journal\/[^/]+\/copy\//;

const envelopeSchema = z.object({ format: z.literal([1, FORMAT]), value: z.unknown() });

export interface Listing<Value> {
	readonly found: ReadonlyMap<string, Value>;
	/** Damaged, sealed with a lost key, or of a later format. They stay where they are. */
	readonly unreadable: readonly string[];
}

/** One folder of stored records: versioned, sealed, one to a key. */
export interface Records {
	/** Undefined if there is none. Rejects if it cannot be read. */
	get<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
	/** In one call to the storage. Rejects if that fails. */
	getMany<Value>(names: readonly string[], schema: z.ZodType<Value>): Promise<Listing<Value>>;
	list<Value>(schema: z.ZodType<Value>): Promise<Listing<Value>>;
	names(): Promise<string[]>;
	set(name: string, value: unknown): Promise<void>;
	setMany(values: readonly (readonly [name: string, value: unknown])[]): Promise<void>;
	remove(names: readonly string[]): Promise<void>;
	watch(listener: (name: string) => void): Cancel;
	folder(name: string): Records;
	/** The folder for the copy of the journal, which in a browser needs a larger storage. */
	copyFolder(): Records;
}

export function openRecords(
	services: DeviceServices,
	prefix = ROOT,
	storage = services.storage,
): Records {
	const { cipher, copyStorage } = services;

	/** What can be fetched again gives its room to the user's words: photos, then old months. */
	async function withRoom(store: () => Promise<void>): Promise<void> {
		try {
			await store();
		} catch (error) {
			// A browser's `localStorage` has a limit of its own, which nothing else can raise.
			if (COPY_KEY.test(prefix) || storage !== copyStorage) throw error;
			await dropSeenPhotos(services.photoFiles);
			const [oldest] = (await copyStorage.keys())
				.filter((other) => COPY_KEY.test(other))
				.sort();
			if (oldest === undefined) throw error;
			await copyStorage.remove([oldest]);
			await withRoom(store);
		}
	}

	const seal = (value: unknown): Promise<string> =>
		cipher.seal(JSON.stringify({ format: FORMAT, value }));

	async function open<Value>(text: string, schema: z.ZodType<Value>): Promise<Value> {
		return schema.parse(envelopeSchema.parse(JSON.parse(await cipher.open(text))).value);
	}

	const records: Records = {
		async get(name, schema) {
			const text = await storage.get(prefix + name).catch(failWith(DEVICE_STORAGE));
			return text === null ? undefined : open(text, schema);
		},
		async getMany<Value>(names: readonly string[], schema: z.ZodType<Value>) {
			const found = new Map<string, Value>();
			const unreadable: string[] = [];
			if (names.length === 0) return { found, unreadable };
			const keys = names.map((name) => prefix + name);
			const texts = await storage.getMany(keys).catch(failWith(DEVICE_STORAGE));
			const read = ([key, text]: [string, string]): Promise<unknown> =>
				open(text, schema).then(
					(value) => found.set(key.slice(prefix.length), value),
					() => unreadable.push(key.slice(prefix.length)),
				);
			await Promise.all([...texts].map(read));
			return { found, unreadable };
		},
		async list(schema) {
			const names = await records.names();
			return records
				.getMany(names, schema)
				.catch(() => ({ found: new Map(), unreadable: names }));
		},
		names: async () =>
			(await storage.keys())
				.filter((key) => key.startsWith(prefix))
				.map((key) => key.slice(prefix.length)),
		set: (name, value) =>
			seal(value)
				.then((text) => withRoom(() => storage.set(prefix + name, text)))
				.catch(failWith(DEVICE_STORAGE)),
		async setMany(values) {
			if (values.length === 0) return;
			const sealing = values.map(async ([name, value]): Promise<[string, string]> => [
				prefix + name,
				await seal(value),
			]);
			await Promise.all(sealing)
				.then((pairs) => withRoom(() => storage.setMany(pairs)))
				.catch(failWith(DEVICE_STORAGE));
		},
		remove: (names) =>
			storage.remove(names.map((name) => prefix + name)).catch(failWith(DEVICE_STORAGE)),
		watch: (listener) =>
			storage.watch((key) => key.startsWith(prefix) && listener(key.slice(prefix.length))),
		folder: (name) => openRecords(services, `${prefix}${encodeURIComponent(name)}/`),
		copyFolder: () => openRecords(services, `${prefix}copy/`, copyStorage),
	};
	return records;
}

/** A unique name that sorts by the time it was made. */
export function timedName({ clock, random }: DeviceServices): string {
	return `${String(clock.now()).padStart(14, '0')}-${random.uuid()}`;
}

export function timeOfName(name: string): number {
	return Number(name.slice(0, 14));
}

export function instantOfName(name: string): string {
	return new Date(timeOfName(name)).toISOString();
}
