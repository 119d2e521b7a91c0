import type { Mailer } from './adapters/mailer';
import type { Notifier } from './adapters/notifier';
import type { PhotoStore } from './adapters/photo-store';
import type { Config, Env } from './config';
import type { Database } from './db/database';
import type { Signer } from './db/signer';
import type { Db } from './db/tables';
import type { Feature } from './features/feature';
import type { LiveHub } from './live/hub';
import type { Log } from './log';
import type { Clock } from './time';

/** All that a feature may reach outside itself. */
export interface Context {
	readonly config: Config;
	/** For a feature's own settings, read with `readSettings`. */
	readonly env: Env;
	readonly database: Database;
	readonly db: Db;
	readonly clock: Clock;
	readonly log: Log;
	readonly sign: Signer;
	/** For `nextVersion`. It rises when a device reports that the server has gone back in time. */
	versionFloor: number;
	readonly live: LiveHub;
	readonly mailer: Mailer;
	readonly notifier: Notifier;
	readonly photos: PhotoStore;
	readonly features: readonly Feature[];
	/** Tells this process's job runner that a job is due. */
	readonly wakeJobs: () => void;
}

/** The signed-in caller, as of the start of the request. */
export interface Viewer {
	readonly id: string;
	readonly tokenHash: string;
	/** The open circle, also while its creator still waits. */
	readonly circleId: string | null;
	readonly timeZone: string;
}
