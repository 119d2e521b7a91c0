import { strToU8, zipSync } from 'fflate';

const DAY_MS = 86_400_000;
const FIRST_MORNING = Date.parse('2012-01-01T09:00:00Z');

/** A sample entry as Day One exports one. Each number has a day and an id of its own. */
export function dayOneEntry(number: number, fields: object = {}): object {
	return {
		uuid: String(number).padStart(32, 'A'),
		creationDate: new Date(FIRST_MORNING + number * DAY_MS).toISOString().replace('.000', ''),
		timeZone: 'Europe/Lisbon',
		text: `Sample entry ${number}\\.`,
		starred: false,
		...fields,
	};
}

export function dayOneEntries(count: number): object[] {
	return Array.from({ length: count }, (_, number) => dayOneEntry(number));
}

/** Its file is `photos/<md5>.jpeg`. */
export function dayOnePhoto(md5: string, orderInEntry = 0): object {
	return { identifier: md5.toUpperCase(), md5, type: 'jpeg', orderInEntry };
}

export function dayOneJson(entries: readonly unknown[]): Uint8Array {
	return strToU8(JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2));
}

export function dayOneZip(
	entries: readonly unknown[],
	files: Record<string, Uint8Array> = {},
): Uint8Array {
	return zipSync({ 'Journal.json': dayOneJson(entries), ...files }, { level: 1 });
}
