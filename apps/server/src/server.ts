import type { FastifyInstance } from 'fastify';

import { createMailer } from './adapters/mailer';
import { createNotifier } from './adapters/notifier';
import { openPhotoStore } from './adapters/photo-store';
import { readConfig, type Env } from './config';
import type { Context } from './context';
import { refuseIgnoredJournal } from './db/ignored-journal';
import { migrate } from './db/migrate';
import { openDatabase } from './db/open-database';
import { loadSigner } from './db/signer';
import { readVersionFloor } from './db/versions';
import { FEATURES } from './features';
import { createApp, type AppOptions } from './http/app';
import { createJobRunner, type JobRunner } from './jobs/runner';
import { createLiveHub } from './live/hub';
import { relayThroughPostgres } from './live/relay';
import { createLog } from './log';

export interface ServerOptions
	extends
		AppOptions,
		Partial<Pick<Context, 'clock' | 'log' | 'mailer' | 'notifier' | 'features'>> {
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

type Foundation = Pick<Context, 'config' | 'env' | 'log' | 'database' | 'live'>;

async function assemble(options: ServerOptions, base: Foundation): Promise<Server> {
	const { config, env, log, database } = base;
	await migrate(database);
	await refuseIgnoredJournal(database.db, config);
	const sign = await loadSigner(database.db);
	const ctx: Context = {
		...base,
		db: database.db,
		clock: options.clock ?? (() => new Date()),
		sign,
		versionFloor: await readVersionFloor(database.db),
		mailer: options.mailer ?? createMailer(config, log),
		notifier: options.notifier ?? createNotifier(env, log, sign),
		photos: await openPhotoStore(config, env, log),
		features: options.features ?? FEATURES,
		wakeJobs: () => jobs.wake(),
	};
	const jobs = await createJobRunner(ctx);
	for (const feature of ctx.features) await feature.start?.(ctx);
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
			await release(base);
		},
	};
}

async function release({ live, database }: Foundation): Promise<void> {
	await live.close();
	await database.db.destroy();
}

export async function createServer(options: ServerOptions): Promise<Server> {
	const { env, log = createLog((line) => process.stdout.write(`${line}\n`)) } = options;
	const config = readConfig(env);
	const database = await openDatabase(config, log, options.inMemory);
	const live = config.DATABASE_URL
		? await relayThroughPostgres(createLiveHub(), config.DATABASE_URL, log)
		: createLiveHub();
	const base = { config, env, log, database, live };
	return assemble(options, base).catch(async (error: unknown) => {
		await release(base);
		throw error;
	});
}
