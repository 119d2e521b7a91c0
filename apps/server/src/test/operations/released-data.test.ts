import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { createClient } from '../client';
import { followFeed } from '../follow-feed';
import { readRecords } from '../read-records';

import { readEverything } from './read-everything';
import { ON_POSTGRES, scratchFolder, scratchServer } from './scratch';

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

test.skipIf(ON_POSTGRES).each(readdirSync(FIXTURES))(
	'the data of release %s opens, reads as it did, and takes new writing',
	async (release) => {
		const recorded = gunzipSync(readFileSync(join(FIXTURES, release, 'reads.json.gz')));
		const { now, today, people } = JSON.parse(String(recorded));
		const DATA_DIR = scratchFolder();
		cpSync(join(FIXTURES, release, 'data'), DATA_DIR, { recursive: true });
		const server = await scratchServer({ env: { DATA_DIR }, inMemory: false });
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
			// Later versions may add routes and fields, and make insights and suggestions again.
			const kept = Object.entries(reads).filter(
				([path]) => !/^\/(insights|prompts)/.test(path),
			);
			expect(await readEverything(client, today)).toMatchObject(Object.fromEntries(kept));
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
