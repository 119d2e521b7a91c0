// Saves a small data directory of this release, with what the API read from it.
// Every later version has to open it and read the same: see released-data.test.ts.
import { randomBytes, randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { dayKeyAt } from '@journal/core';
import { keyFromSecret, NONCE_BYTES, sealEntry, SECRET_BYTES } from '@journal/core/sealing';
import { PHOTO_FOLDER } from '@journal/server/adapters/photo-store';
import { SQLITE_FILE } from '@journal/server/db/sqlite';
import { holdTexts } from '@journal/server/features/restores/held-queries';
import { readEverything } from '@journal/server/test/operations/read-everything';
import { uploadSample } from '@journal/server/test/sample-photo';
import { sql } from 'kysely';

import { version } from '../package.json';

import { PARTNERS, startDemo } from './demo/start-demo';
import { giveUp, ROOT, say } from './lib/run.js';

const TIME_ZONE = 'Europe/London';

const server = await startDemo({ timeZone: TIME_ZONE, days: 14 });
const { db, config, clock } = server.ctx;
const [a, b] = [await server.signIn(PARTNERS.a.email), await server.signIn(PARTNERS.b.email)];
const today = dayKeyAt(clock(), TIME_ZONE);

// What the demo leaves out.
await a.call('putDevice', { body: { service: 'fcm', token: 'sample-device-token' } });
await b.call('updateNoticeToggles', { body: { entries: false } });
await a.call('getTodaysQuestion');
const photoPaths = [await uploadSample(a)];
const deleted = await a.write({ dayKey: today, photoPaths, writeId: randomUUID() });
await a.call('deleteEntry', { params: { id: deleted.id } });
await b.write({ dayKey: today, text: 'Sample: блины, café, 日本語 👨‍👩‍👧' });
const writtenAt = new Date(clock().getTime() - 3_600_000).toISOString();
await b.write({ dayKey: today, text: 'Sample: sent late', writtenAt });

const sealed = { id: randomUUID() };
const ciphertext = sealEntry(
	keyFromSecret(new Uint8Array(SECRET_BYTES)),
	randomBytes(NONCE_BYTES),
	sealed.id,
	{
		text: 'Sample: sealed with a secret of zeros',
		dayKey: today,
		mood: null,
		place: null,
		photos: [],
		createdAt: clock().toISOString(),
	},
);
await a.call('putSealedEntry', { params: sealed, body: { ciphertext } });

// Someone who has signed a device out, been reminded on another, and not synced since a restore.
await server.signIn('away@example.test');
const away = await server.signIn('away@example.test');
for (const { id, isCurrent } of (await away.call('listSessions')).items)
	if (!isCurrent) await away.call('deleteSession', { params: { id } });
const reminder = db.selectFrom('sessions').where('user_id', '=', away.id);
const { token_hash: session } = await reminder.select('token_hash').executeTakeFirstOrThrow();
await db
	.insertInto('sent_reminders')
	.values({ session, key: 'sample', sent_at: clock().toISOString() })
	.execute();
await holdTexts(db, [{ user_id: away.id, item_id: randomUUID() }]);

const now = clock();
const people = [];
for (const person of [a, b]) {
	people.push({ sampleToken: person.token, reads: await readEverything(person, today) });
}

const empty = [];
for (const { name } of await db.introspection.getTables()) {
	const { rows } = await sql`select 1 from ${sql.table(name)} limit 1`.execute(db);
	if (rows.length === 0) empty.push(name);
}
if (empty.length > 0) {
	await server.close();
	giveUp(`Write something to these tables first: ${empty.join(', ')}.`);
}

const folder = join(ROOT, 'apps/server/fixtures', version);
rmSync(folder, { recursive: true, force: true });
mkdirSync(join(folder, 'data'), { recursive: true });
await sql`vacuum into ${join(folder, 'data', SQLITE_FILE)}`.execute(db);
cpSync(join(config.DATA_DIR, PHOTO_FOLDER), join(folder, 'data', PHOTO_FOLDER), {
	recursive: true,
});
writeFileSync(join(folder, 'reads.json.gz'), gzipSync(JSON.stringify({ now, today, people })));
await server.close();
say(`Saved sample data in ${folder}`);
