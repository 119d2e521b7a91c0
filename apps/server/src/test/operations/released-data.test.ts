import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { copyToPostgres } from '../../db/copy-to-postgres';
import { migrate } from '../../db/migrate';
import { openPostgres } from '../../db/postgres';
import { openSqlite, SQLITE_FILE } from '../../db/sqlite';
import { createLog } from '../../log';
import { createClient } from '../client';
import { followFeed } from '../follow-feed';
import { readRecords } from '../read-records';

import { readEverything } from './read-everything';
import { scratchServer, scratchStorage } from './scratch';

// Made by `npm run fixture`, once for each release, and never changed afterwards.
const FIXTURES = fileURLToPath(new URL('../../../fixtures', import.meta.url));

/** Removes the notes of 0.1.0 from the recorded reveals, and gives the replies that they become. */
function takeNotes(recorded) {
	if (typeof recorded !== 'object' || recorded === null) return [];
	if (typeof recorded.notes !== 'object') return Object.values(recorded).flatMap(takeNotes);
	const { id: to, notes } = recorded;
	delete recorded.notes;
	return Object.entries(notes).map(([authorId, { text, notedAt }]) => ({
		to,
		authorId,
		text,
		createdAt: notedAt,
	}));
}

/** Gives PostgreSQL the release's own schema and rows, so that the later steps run there. */
async function fillAsReleased(url: string, folder: string): Promise<void> {
	const sqlite = openSqlite(join(folder, SQLITE_FILE)).db;
	const postgres = await openPostgres(url, createLog(console.error));
	const last = sql<{ name: string }>`select max(name) as name from kysely_migration`;
	await migrate(postgres, (await last.execute(sqlite)).rows[0].name);
	await copyToPostgres(sqlite, postgres.db);
	await Promise.all([sqlite.destroy(), postgres.db.destroy()]);
}

test.each(readdirSync(FIXTURES))(
	'the data of release %s opens, reads as it did, and takes new writing',
	async (release) => {
		const recorded = gunzipSync(readFileSync(join(FIXTURES, release, 'reads.json.gz')));
		const { now, today, people } = JSON.parse(String(recorded));
		const env = await scratchStorage();
		cpSync(join(FIXTURES, release, 'data'), env.DATA_DIR, { recursive: true });
		if (env.DATABASE_URL) await fillAsReleased(env.DATABASE_URL, env.DATA_DIR);
		const server = await scratchServer({ env, inMemory: false });
		server.setTime(now);

		let notesMoved = 0;
		for (const { sampleToken, reads } of people) {
			const client = createClient(server.app, sampleToken);
			// The feed has taken its place.
			delete reads['/me'].photoRemovals;
			const notes = takeNotes(reads);
			for (const { to, ...note } of notes) {
				const { items } = await client.call('listReplies', { query: { to } });
				expect(items).toContainEqual(expect.objectContaining({ ...note, isNew: false }));
			}
			notesMoved += notes.length;
			// Later versions may add routes, fields and kinds of record, and make insights and suggestions again.
			const kept = Object.entries(reads).filter(
				([path]) => !/^\/(insights|prompts|sync)/.test(path),
			);
			const readNow = await readEverything(client, today);
			// They may also change which days the Timeline shows without any entry or mood.
			for (const { '/timeline': timeline } of [reads, readNow])
				timeline.items = timeline.items.filter(
					(day) => day.entries.length + day.moods.length > 0,
				);
			expect(readNow).toMatchObject(Object.fromEntries(kept));
			for (const { id, text } of reads['/entries']?.items ?? []) {
				const { items } = await client.call('listEntries', {
					query: { q: `"${text.slice(0, 90)}` },
				});
				expect(items).toContainEqual(expect.objectContaining({ id }));
			}
			const follower = followFeed(client);
			await follower.pull();
			expect(follower.records).toEqual(await readRecords(client));
			for (const { revealedAt, revealedOn } of follower.records.values())
				expect(Boolean(revealedOn)).toBe(Boolean(revealedAt));
			expect(await client.outcome('exportMe')).toBe('200');
		}

		if (release === '0.1.0') expect(notesMoved).toBeGreaterThan(0);
		const person = await server.signIn(people[0].reads['/me'].user.email);
		expect(await person.write()).toMatchObject({ circleId: people[0].reads['/me'].circle.id });
		await server.jobs.drain();
		expect(server.logged.join('\n')).not.toContain('failed');
	},
);
