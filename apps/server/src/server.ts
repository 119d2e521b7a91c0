import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { createMailer } from './adapters/mailer';
import { createNotifier } from './adapters/notifier';
import { folderPhotoStore, PHOTO_FOLDER } from './adapters/photo-store';
import { readConfig, type Env } from './config';
import type { Context } from './context';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { loadSigner } from './db/signer';
import { openSqlite, SQLITE_FILE } from './db/sqlite';
import { FEATURES } from './features';
import { createApp, type AppOptions } from './http/app';
import { createJobRunner, type JobRunner } from './jobs/runner';
import { createLiveHub } from './live/hub';
import { createLog } from './log';

export interface ServerOptions
	extends AppOptions, Partial<Pick<Context, 'clock' | 'log' | 'mailer' | 'notifier'>> {
	readonly env: Env;
	/** Keeps the embedded database in memory. */
	readonly inMemory?: boolean;
}

export interface Server {
	readonly app: FastifyInstance;
	readonly ctx: Context;
	readonly jobs: JobRunner;
	/** Starts to take requests and to run jobs, and returns the address. */
	listen(): Promise<string>;
	/** Finishes the requests and jobs that are under way, then lets go of the database. */
	close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
	const { env, log = createLog((line) => process.stdout.write(`${line}\n`)) } = options;
	const config = readConfig(env);
	await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
	const database = config.DATABASE_URL
		? openPostgres(config.DATABASE_URL, log)
		: openSqlite(options.inMemory ? ':memory:' : join(config.DATA_DIR, SQLITE_FILE));
	await migrate(database);

	const ctx: Context = {
		config,
		env,
		database,
		db: database.db,
		log,
		clock: options.clock ?? (() => new Date()),
		sign: await loadSigner(database.db),
		live: createLiveHub(),
		mailer: options.mailer ?? createMailer(config, log),
		notifier: options.notifier ?? createNotifier(env, log),
		photos: folderPhotoStore(join(config.DATA_DIR, PHOTO_FOLDER)),
		features: FEATURES,
		wakeJobs: () => jobs.wake(),
	};
	const jobs = await createJobRunner(ctx);
	const app = await createApp(ctx, options);

	return {
		app,
		ctx,
		jobs,
		async listen() {
			const address = await app.listen({ port: config.PORT, host: config.HOST });
			jobs.start();
			return address;
		},
		async close() {
			await Promise.all([app.close(), jobs.stop()]);
			await database.db.destroy();
		},
	};
}
