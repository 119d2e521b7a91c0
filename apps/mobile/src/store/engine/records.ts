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
	list<Value>(schema: z.ZodType<Value>): Promise<Listing<Value>>;
	names(): Promise<string[]>;
	set(name: string, value: unknown): Promise<void>;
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
	async function store(key: string, text: string): Promise<void> {
		try {
			await storage.set(key, text);
		} catch (error) {
			// A browser's `localStorage` has a limit of its own, which nothing else can raise.
			if (COPY_KEY.test(key) || storage !== copyStorage) throw error;
			await dropSeenPhotos(services.photoFiles);
			const [oldest] = (await copyStorage.keys())
				.filter((other) => COPY_KEY.test(other))
				.sort();
			if (oldest === undefined) throw error;
			await copyStorage.remove([oldest]);
			await store(key, text);
		}
	}

	const records: Records = {
		async get(name, schema) {
			const text = await storage.get(prefix + name).catch(failWith(DEVICE_STORAGE));
			if (text === null) return undefined;
			return schema.parse(envelopeSchema.parse(JSON.parse(await cipher.open(text))).value);
		},
		async list<Value>(schema: z.ZodType<Value>) {
			const found = new Map<string, Value>();
			const unreadable: string[] = [];
			const read = (name: string): Promise<unknown> =>
				records.get(name, schema).then(
					(value) => value !== undefined && found.set(name, value),
					() => unreadable.push(name),
				);
			await Promise.all((await records.names()).map(read));
			return { found, unreadable };
		},
		names: async () =>
			(await storage.keys())
				.filter((key) => key.startsWith(prefix))
				.map((key) => key.slice(prefix.length)),
		set: (name, value) =>
			cipher
				.seal(JSON.stringify({ format: FORMAT, value }))
				.then((text) => store(prefix + name, text))
				.catch(failWith(DEVICE_STORAGE)),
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
