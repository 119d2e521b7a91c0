import { z } from 'zod';

import { placeField, type Place } from '../contract/entries';
import { dayKeyField, instantField } from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { dayKeyAt, isTimeZone } from '../rules/day-keys';
import { countCodePoints, excerptOf, isBlank } from '../rules/text';

import {
	isAcceptable,
	storable,
	type Finding,
	type FoundPhoto,
	type ReadContext,
} from './findings';
import { ImportFault } from './limits';
import { plainText } from './plain-text';
import { splitText } from './split-text';

export interface DayOneContext extends ReadContext {
	/** For an entry that names no zone of its own. */
	readonly timeZone: string;
}

/** An entry here cannot be without words. */
const PHOTO_CAPTION = 'A photo from this day';

const words = z.string().trim().min(1).optional().catch(undefined);
const amount = z
	.union([z.number(), z.string().min(1).transform(Number)])
	.optional()
	.catch(undefined);
const list = z.array(z.unknown()).catch([]);

/** Programs that convert a journal to this format also write "2021-07-09 23:30:00 +0000". */
const asIso = (time: string): string =>
	time.replace(/^(\S+) /, '$1T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2');

const photoSchema = z
	.object({ identifier: words, md5: words, type: words, orderInEntry: amount })
	.catch({});

const entrySchema = z.object({
	uuid: words,
	creationDate: z.string().trim().transform(asIso).pipe(instantField),
	timeZone: words,
	text: z.string().nullish(),
	richText: words,
	tags: z.array(words).catch([]),
	location: z
		.object({
			userLabel: words,
			placeName: words,
			localityName: words,
			administrativeArea: words,
			country: words,
			timeZoneName: words,
			latitude: amount,
			longitude: amount,
		})
		.catch({}),
	photos: z.array(photoSchema).catch([]),
	videos: list,
	audios: list,
	pdfAttachments: list,
});

type DayOneEntry = z.infer<typeof entrySchema>;

const journalSchema = z.object({ entries: z.array(z.unknown()) });
const richTextSchema = z.object({ contents: z.array(z.object({ text: z.string().optional() })) });

/** An Apple device names a zone without a city "GMT+0530". An instant may end in "+05:30". */
const OFFSET = /(?:^GMT|^UTC|:\d\d(?:\.\d+)?)([+-])(\d\d?):?(\d\d)?$/;

function dayIn(zone: string | undefined, instant: Date): string | undefined {
	const [, sign, hours, minutes = 0] = OFFSET.exec(zone ?? '') ?? [];
	if (!sign) return zone && isTimeZone(zone) ? dayKeyAt(instant, zone) : undefined;
	const offset = Number(`${sign}60000`) * (Number(hours) * 60 + Number(minutes));
	return dayKeyAt(new Date(instant.getTime() + offset), 'UTC');
}

/** `richText` repeats `text` in Day One's own format. It is read only where it is all there is. */
function textOf({ text, richText }: DayOneEntry): string | undefined {
	if (text || !richText) return plainText(text ?? '');
	try {
		const { contents } = richTextSchema.parse(JSON.parse(richText));
		return contents
			.map((piece) => piece.text ?? '')
			.join('')
			.trim();
	} catch {
		return undefined;
	}
}

function placeNameOf({ location: at }: DayOneEntry): string {
	const name = at.userLabel ?? at.placeName ?? at.localityName ?? at.administrativeArea;
	return storable(name ?? at.country ?? '');
}

function placeOf(entry: DayOneEntry): Place | null {
	const name = placeNameOf(entry);
	const isLong = countCodePoints(name) > LIMITS.placeLabel;
	const label = isLong ? excerptOf(name, LIMITS.placeLabel - 1) : name;
	const { latitude: lat, longitude: lng } = entry.location;
	return placeField.safeParse({ label, lat, lng }).data ?? null;
}

/** What has no field here stays as a last line: tags, and a place that is not on the map. */
function lastLines(entry: DayOneEntry, place: Place | null): string {
	const [name, tags] = [placeNameOf(entry), entry.tags.filter(Boolean).join(', ')];
	const lines = [name && place?.label !== name && `Place: ${name}`, tags && `Tags: ${tags}`];
	return lines.filter(Boolean).join('\n');
}

function photosOf(
	{ photos, text }: DayOneEntry,
	{ photoAt }: ReadContext,
): { found: FoundPhoto[]; lost: string[] } {
	const listed = new Set(photos.map(({ identifier }) => identifier));
	const shown = [...(text ?? '').matchAll(/dayone-moment:\/\/([\w-]+)/g)].map(
		([, id = '']) => id,
	);
	const lost = shown.filter((identifier) => !listed.has(identifier));
	const files = new Set<string>();
	const inOrder = [...photos].sort((a, b) => (a.orderInEntry ?? 0) - (b.orderInEntry ?? 0));
	for (const { md5, type, identifier } of inOrder) {
		const name = md5 && type && `${md5}.${type}`;
		const file = name && photoAt(`photos/${name}`);
		if (file) files.add(file);
		else lost.push(name ?? md5 ?? identifier ?? 'A photo without a name');
	}
	return { found: [...files].map((file) => ({ file })), lost };
}

/** Undefined if it cannot be read. */
export function readDayOneEntry(raw: unknown, context: DayOneContext): Finding[] | undefined {
	const entry = entrySchema.safeParse(raw).data;
	const text = entry && textOf(entry);
	if (!entry || text === undefined) return undefined;

	const instant = new Date(entry.creationDate);
	if (!dayKeyField.safeParse(entry.creationDate.slice(0, 10)).success) return undefined;
	const ownDay =
		dayIn(entry.timeZone, instant) ??
		dayIn(entry.location.timeZoneName, instant) ??
		dayIn(entry.creationDate, instant);
	const dayKey = ownDay ?? dayKeyAt(instant, context.timeZone);
	const { found: photos, lost } = photosOf(entry, context);
	const omissions: Finding[] = [
		...lost.map((name) => ({ kind: 'photo', name, dayKey }) as const),
		...entry.videos.map(() => ({ kind: 'video' }) as const),
		...entry.audios.map(() => ({ kind: 'audio' }) as const),
		...entry.pdfAttachments.map(() => ({ kind: 'pdf' }) as const),
	];
	if (isBlank(text) && photos.length === 0) return [...omissions, { kind: 'empty' }];

	const place = placeOf(entry);
	const writtenAt = instant.toISOString();
	const whole = [isBlank(text) ? PHOTO_CAPTION : text, lastLines(entry, place)];
	const found = {
		key: `day-one ${entry.uuid ?? `${writtenAt} ${text}`}`,
		parts: splitText(storable(whole.filter(Boolean).join('\n\n')), LIMITS.entryText),
		dayKey,
		writtenAt,
		mood: null,
		place,
		photos,
		isCaption: isBlank(text),
		isPrivate: false,
	};
	if (!isAcceptable(found)) return undefined;
	return [found, ...omissions, ...(ownDay ? [] : [{ kind: 'zone' } as const])];
}

/** The entries of one journal's JSON file, unread. */
export function dayOneEntries(json: unknown): unknown[] {
	const journal = journalSchema.safeParse(json).data;
	if (journal) return journal.entries;
	const isOurs = Array.isArray(json) ? Object(json[0]).circleId : Object(json).pastCircles;
	throw new ImportFault(isOurs === undefined ? 'foreign' : 'part');
}
