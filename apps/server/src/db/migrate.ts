import { Migrator, sql, type Kysely } from 'kysely';

import { SettingError } from '../config';

import type { Database } from './database';
import { accounts } from './migrations/0001-accounts';
import { journal } from './migrations/0002-journal';
import { reveals } from './migrations/0003-reveals';
import { events } from './migrations/0004-events';
import { insights } from './migrations/0005-insights';
import { premium } from './migrations/0006-premium';
import { notices } from './migrations/0007-notices';
import { devices } from './migrations/0008-devices';
import { signIn } from './migrations/0009-sign-in';
import { limits } from './migrations/0010-limits';
import { planLines } from './migrations/0011-plan-lines';
import { insightAuthors } from './migrations/0012-insight-authors';
import { feed } from './migrations/0013-feed';
import { browsers } from './migrations/0014-browsers';
import { promptsAndSearch } from './migrations/0015-prompts-and-search';
import { sealing } from './migrations/0016-sealing';
import { replies } from './migrations/0017-replies';
import { sidePhotos } from './migrations/0018-side-photos';
import { memoryDays } from './migrations/0019-memory-days';
import { letters } from './migrations/0020-letters';
import { ideas } from './migrations/0021-ideas';
import { yearlySpins } from './migrations/0022-yearly-spins';
import { noticeRuns } from './migrations/0023-notice-runs';
import { puttingBack } from './migrations/0025-putting-back';
import { organiserYears } from './migrations/0028-organiser-years';
import type { Step } from './migrations/step';

/** Released steps never change. Add a new one at the end. */
const STEPS: Readonly<Record<string, Step>> = {
	'0001-accounts': accounts,
	'0002-journal': journal,
	'0003-reveals': reveals,
	'0004-events': events,
	'0005-insights': insights,
	'0006-premium': premium,
	'0007-notices': notices,
	'0008-devices': devices,
	'0009-sign-in': signIn,
	'0010-limits': limits,
	'0011-plan-lines': planLines,
	'0012-insight-authors': insightAuthors,
	'0013-feed': feed,
	'0014-browsers': browsers,
	'0015-prompts-and-search': promptsAndSearch,
	'0016-sealing': sealing,
	'0017-replies': replies,
	'0018-side-photos': sidePhotos,
	'0019-memory-days': memoryDays,
	'0020-letters': letters,
	'0021-ideas': ideas,
	'0022-yearly-spins': yearlySpins,
	'0023-notice-runs': noticeRuns,
	'0025-putting-back': puttingBack,
	'0028-organiser-years': organiserYears,
};

/** Up to and including `lastStep`, if one is named. */
export async function migrate({ db, kind }: Database, lastStep?: string): Promise<void> {
	const types = { key: kind === 'postgres' ? sql`text collate "C"` : sql`text` };
	const migrations = Object.fromEntries(
		Object.entries(STEPS).map(([name, step]) => [
			name,
			{ up: (target: Kysely<unknown>) => step(target, types) },
		]),
	);
	const provider = { getMigrations: () => Promise.resolve(migrations) };
	async function run(target: typeof db): Promise<void> {
		const migrator = new Migrator({ db: target, provider });
		const { error } = await (lastStep
			? migrator.migrateTo(lastStep)
			: migrator.migrateToLatest());
		if (error instanceof Error && /executed migration \S+ is missing/.test(error.message)) {
			throw new SettingError(
				'This journal was last opened by a newer version of Couples Journal. Install that version or a later one. Nothing was changed.',
			);
		}
		if (error) throw error;
	}

	if (kind === 'postgres') return run(db);
	// Kysely runs SQLite's migrations outside a transaction, where a kill would leave half a step.
	await db.connection().execute(async (connection) => {
		await sql`begin immediate`.execute(connection);
		await run(connection);
		await sql`commit`.execute(connection);
	});
}
