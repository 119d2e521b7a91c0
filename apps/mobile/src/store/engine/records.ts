import { z } from 'zod';

import type { Cancel, DeviceServices } from '@/services/device-services';
import { dropSeenPhotos } from '@/store/photos/photo-names';

import { DEVICE_STORAGE } from './app-error';

const FORMAT = 1;
const ROOT = 'journal/';
const CACHE_KEY = /^journal\/[^/]+\/cache\//;

const envelopeSchema = z.object({ format: z.literal(FORMAT), value: z.unknown() });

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
}

export function openRecords(services: DeviceServices, prefix = ROOT): Records {
	const { storage, cipher } = services;

	async function store(key: string, text: string): Promise<void> {
		try {
			await storage.set(key, text);
		} catch (error) {
			if (CACHE_KEY.test(key)) throw error;
			// The cache can be fetched again, so it gives up its room to the user's own words.
			await dropSeenPhotos(services.photoFiles);
			await storage.remove((await storage.keys()).filter((other) => CACHE_KEY.test(other)));
			await storage.set(key, text);
		}
	}

	const records: Records = {
		async get(name, schema) {
			const text = await storage.get(prefix + name);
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
				.catch(() => Promise.reject(DEVICE_STORAGE)),
		remove: (names) =>
			storage
				.remove(names.map((name) => prefix + name))
				.catch(() => Promise.reject(DEVICE_STORAGE)),
		watch: (listener) =>
			storage.watch((key) => key.startsWith(prefix) && listener(key.slice(prefix.length))),
		folder: (name) => openRecords(services, `${prefix}${encodeURIComponent(name)}/`),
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
