import { sql } from 'kysely';
import { z } from 'zod';

import type { Step } from './step';

const PAGE = 500;

type OldRow = Record<'id' | 'title' | 'title_authors' | 'notes' | 'notes_authors', string>;

const stretchesSchema = z.array(z.tuple([z.string(), z.int()]));

/** The author of each character, from the stored `[userId, length]` of each stretch. */
function authorsOf(stretches: string): string[] {
	return stretchesSchema
		.parse(JSON.parse(stretches))
		.flatMap(([userId, length]) => Array.from({ length }, () => userId));
}

function mostFrequent(authors: readonly string[]): string | undefined {
	const count = (userId: string): number => authors.filter((other) => other === userId).length;
	return [...new Set(authors)].sort((one, other) => count(other) - count(one))[0];
}

function lineOwners({ notes, notes_authors }: OldRow): (string | undefined)[] {
	const authors = authorsOf(notes_authors);
	let start = 0;
	return (notes === '' ? [] : notes.split('\n')).map((line) => {
		const from = start;
		start += line.length + 1;
		// An empty line goes with its line break.
		return mostFrequent(authors.slice(from, from + (line.length || 1))) ?? authors.at(-1);
	});
}

/**
 * Plans were owned word by word, and are now owned by whole lines. Who last changed a line was not
 * stored, so a title or a line that both wrote goes to the one who wrote more of it.
 */
export const planLines: Step = async (db, { key }) => {
	const events = db.schema.alterTable('events');
	await events.addColumn('title_by', key).execute();
	await events.renameColumn('notes_authors', 'notes_by').execute();
	let lastId: string | undefined = '';
	while (lastId !== undefined) {
		const { rows }: { rows: OldRow[] } = await sql<OldRow>`
			select id, title, title_authors, notes, notes_by as notes_authors
			from events where id > ${lastId} order by id limit ${PAGE}`.execute(db);
		for (const row of rows) {
			const titleBy = mostFrequent(authorsOf(row.title_authors)) ?? null;
			await sql`
				update events set title_by = ${titleBy}, notes_by = ${JSON.stringify(lineOwners(row))}
				where id = ${row.id}`.execute(db);
		}
		lastId = rows.at(-1)?.id;
	}
	await events.dropColumn('title_authors').execute();
};
