import { z } from 'zod';

import { daysBetween, isDayKey, isTimeZone } from '../rules/day-keys';
import { countCodePoints, isBlank, isStorable } from '../rules/text';

import { LIMITS } from './limits';

/** Text as typed, which may be blank. `label` opens its messages: "The title". */
export function optionalText(label: string, max: number): z.ZodString {
	return z
		.string(`${label} is missing.`)
		.refine(isStorable, `${label} holds a broken character. Remove it and try again.`)
		.refine(
			(text) => countCodePoints(text) <= max,
			`${label} is too long. Keep it to ${String(max).replace(/\B(?=\d{3}$)/, ',')} characters.`,
		)
		.meta({ maxLength: max });
}

export function requiredText(label: string, max: number): z.ZodString {
	return optionalText(label, max)
		.refine((text) => !isBlank(text), `${label} can’t be empty.`)
		.meta({ minLength: 1, maxLength: max });
}

export const idField = z.guid('That id is not a UUID.').toLowerCase();

const DAY_MESSAGE = 'Use a real date from 1900 to 2199, written as YYYY-MM-DD.';
export const dayKeyField = z
	.string(DAY_MESSAGE)
	.refine((day) => isDayKey(day) && day >= '1900' && day < '2200', DAY_MESSAGE)
	.meta({ format: 'date' });

export const instantField = z.iso.datetime({
	offset: true,
	error: 'Use a time written like 2027-01-31T18:30:00Z.',
});

export const timeZoneField = z
	.string('The time zone is missing.')
	.refine(isTimeZone, 'That time zone is unknown. Use an IANA name such as Europe/Berlin.');

const MOOD_MESSAGE = 'A mood is a whole number from 1 to 10.';
export const moodField = z.int(MOOD_MESSAGE).min(1, MOOD_MESSAGE).max(10, MOOD_MESSAGE);

export const versionField = z.int32('baseVersion is a whole number.').min(0);

/** In a deletion: the version that its author saw. It is checked when given. */
export const versionQuery = z.object({
	baseVersion: z.coerce
		.number<number>('baseVersion is a whole number.')
		.pipe(versionField)
		.optional(),
});

export const idParams = z.object({ id: idField });
export const dayParams = z.object({ dayKey: dayKeyField });

/** In a read, a closed circle that the caller kept. In a write, the circle it was written for. */
export const circleScope = z.object({ circleId: idField.nullish() });

const PAGE_MESSAGE = `limit is a whole number from 1 to ${LIMITS.page}.`;
export const pageQuery = circleScope.extend({
	cursor: z.string().max(400, 'That cursor is not valid.').optional(),
	limit: z.coerce
		.number<number>(PAGE_MESSAGE)
		.int(PAGE_MESSAGE)
		.min(1, PAGE_MESSAGE)
		.max(LIMITS.page, PAGE_MESSAGE)
		.default(LIMITS.defaultPage),
});

export type PageQuery = z.output<typeof pageQuery>;

export const rangeQuery = circleScope
	.extend({ from: dayKeyField, to: dayKeyField })
	.refine(({ from, to }) => from <= to, 'The range ends before it starts.')
	.refine(
		({ from, to }) => daysBetween(from, to) <= Math.ceil(LIMITS.rangeYears * 365.25),
		`Ask for at most ${LIMITS.rangeYears} years at a time.`,
	);

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
	return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function itemsOf<Item>(item: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
	return z.object({ items: z.array(item) });
}
