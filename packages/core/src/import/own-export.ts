import { z } from 'zod';

import { FORMER_PARTNER } from '../contract/circles';
import { placeField } from '../contract/entries';
import { LIMITS } from '../contract/limits';
import { isSealedPhoto } from '../contract/photos';
import type { Reveal } from '../contract/reveals';
import { RECORD_SCHEMAS } from '../contract/sync';
import { photoFileName } from '../export/files';
import { dayKeyAt, isTimeZone } from '../rules/day-keys';
import { textBy, topicOf } from '../rules/reveals';
import { countCodePoints, excerptOf, isBlank } from '../rules/text';
import { isLocked, openEntry, type Key } from '../sealing';

import {
	isAcceptable,
	storable,
	type Finding,
	type FoundEntry,
	type ReadContext,
} from './findings';
import { ImportFault } from './limits';
import { splitText } from './split-text';

const personSchema = z.object({ id: z.string(), displayName: z.string() });
const circleSchema = z.object({ members: z.array(personSchema) });
const accountSchema = z.object({
	user: personSchema.extend({ email: z.string(), timeZone: z.string().refine(isTimeZone) }),
	circle: circleSchema.nullable(),
	pastCircles: z.array(circleSchema),
});

/** The person who imports, and everyone with whom they have or had a circle. */
export interface Importer {
	readonly userId: string;
	readonly partnerIds: readonly string[];
}

/** Whose words are taken from an export. */
export interface ExportOwner {
	readonly userId: string;
	readonly name: string;
	/** Undefined if the export is known to be a partner's. */
	readonly email?: string;
	readonly timeZone: string;
	readonly names: ReadonlyMap<string, string>;
}

export interface OwnExportContext extends ReadContext {
	readonly owner: ExportOwner;
	/** They open the private entries of the server's export. */
	readonly keys: readonly Key[];
}

/** Reads `account.json`. From a partner's export, a person gets only what they wrote themselves. */
export function exportOwner(json: unknown, importer: Importer): ExportOwner {
	const account = accountSchema.safeParse(json).data;
	if (!account) throw new ImportFault('foreign');
	const { user, circle, pastCircles } = account;
	const members = [circle, ...pastCircles].flatMap((one) => one?.members ?? []);
	const isPartners =
		user.id !== importer.userId &&
		(importer.partnerIds.includes(user.id) || members.some(({ id }) => id === importer.userId));
	const names = new Map(
		[...(circle?.members ?? []), user].map(({ id, displayName }) => [id, displayName]),
	);
	const userId = isPartners ? importer.userId : user.id;
	const email = isPartners ? undefined : user.email;
	return { userId, name: names.get(userId) || 'I', email, timeZone: user.timeZone, names };
}

function withPhotos(
	entry: Omit<FoundEntry, 'photos'>,
	paths: readonly string[],
	{ photoAt }: ReadContext,
): Finding[] | undefined {
	const lost: Finding[] = [];
	const photos = paths.flatMap((path) => {
		const file = photoAt(photoFileName(path));
		if (!file) lost.push({ kind: 'photo', name: path, dayKey: entry.dayKey });
		return file ? { file, sealedFor: isSealedPhoto(path) ? entry.originalId : undefined } : [];
	});
	const found = { ...entry, photos };
	return isAcceptable(found) ? [found, ...lost] : undefined;
}

/** Reads an item of `entries.json` or `just-for-me.json`. Undefined if it cannot be read. */
export function readOwnEntry(raw: unknown, context: OwnExportContext): Finding[] | undefined {
	const stored = RECORD_SCHEMAS.entry.safeParse(raw).data;
	if (!stored) return undefined;
	if (stored.authorId !== context.owner.userId) return [{ kind: 'partner' }];
	const entry = openEntry(context.keys, stored);
	if (isBlank(entry.text)) {
		if (entry.isDamaged) return undefined;
		return [{ kind: isLocked(entry) ? 'locked' : 'empty' }];
	}

	// Only its author's own export has a place's coordinates, without which it can't be a place.
	const place = placeField.safeParse(entry.place).data ?? null;
	const text =
		entry.place && !place ? `${entry.text}\n\nPlace: ${entry.place.label}` : entry.text;
	const found = {
		key: `entry ${entry.id}`,
		originalId: entry.id,
		parts: splitText(storable(text), LIMITS.entryText),
		dayKey: entry.dayKey,
		writtenAt: entry.createdAt,
		mood: entry.mood,
		place,
		isPrivate: entry.visibility === 'private',
	};
	return withPhotos(found, entry.photoPaths, context);
}

interface Quote {
	readonly name: string;
	readonly text: string;
}

/** One text if it fits. Otherwise each part names the topic and its speaker again. */
function quoting(topic: string, quotes: readonly Quote[]): string[] {
	const quote = (name: string, text: string): string => `${name} wrote:\n“${text}”`;
	const whole = [topic, ...quotes.map(({ name, text }) => quote(name, text))].join('\n\n');
	if (countCodePoints(whole) <= LIMITS.entryText) return [whole];
	return quotes.flatMap(({ name, text }) => {
		const part = (piece: string): string => `${topic}\n\n${quote(name, piece)}`;
		return splitText(text, LIMITS.entryText - countCodePoints(part(''))).map(part);
	});
}

function dayOfReveal(reveal: Reveal, instant: Date, timeZone: string): string {
	if (reveal.kind === 'memory') return reveal.date;
	return reveal.revealedOn ?? dayKeyAt(instant, timeZone);
}

/** Reads an item of `memories.json` or `questions.json`. Undefined if it cannot be read. */
export function readOwnReveal(raw: unknown, context: OwnExportContext): Finding[] | undefined {
	const { owner } = context;
	// An export of 0.1.0 has no `revealedOn`, and keeps replies in `notes`.
	const reveal = RECORD_SCHEMAS.reveal.safeParse({ revealedOn: null, ...Object(raw) }).data;
	const hasNotes = Object.keys(Object(Object(raw).notes)).length > 0;
	const instant = new Date(reveal?.revealedAt ?? reveal?.createdAt ?? NaN);
	if (!reveal || Number.isNaN(instant.getTime())) return undefined;

	const isRevealed = reveal.state === 'revealed';
	const writers = Object.keys(reveal.kind === 'memory' ? reveal.perspectives : reveal.answers);
	if (!writers.includes(owner.userId)) return isRevealed ? [{ kind: 'partner' }] : [];
	const sides = [...new Set([owner.userId, ...(isRevealed ? writers : [])])].map((id) => {
		const name = id === owner.userId ? owner.name : owner.names.get(id) || FORMER_PARTNER;
		return { ...textBy(reveal, id), name: excerptOf(name, LIMITS.displayName) };
	});
	const quotes = sides.flatMap(({ name, text }) => (text ? { name, text } : []));
	const paths = sides.flatMap(({ photo }) => photo?.path ?? []);
	if (quotes.length + paths.length === 0) return [];

	const found = {
		key: `${isRevealed ? 'reveal' : 'side'} ${reveal.id}`,
		originalId: reveal.id,
		parts: quoting(excerptOf(topicOf(reveal), LIMITS.questionText), quotes).map(storable),
		dayKey: dayOfReveal(reveal, instant, owner.timeZone),
		writtenAt: instant.toISOString(),
		mood: null,
		place: null,
		isPrivate: true,
	};
	const findings = withPhotos(found, paths, context);
	return findings && hasNotes ? [...findings, { kind: 'section', name: 'Replies' }] : findings;
}
