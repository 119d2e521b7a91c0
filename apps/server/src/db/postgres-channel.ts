import pg from 'pg';

import type { Log } from '../log';

const RETRY_MS = 500;
const HEARTBEAT_MS = 15_000;
const TIMEOUT_MS = 10_000;

interface ChannelListener {
	onMessage(payload: string): void;
	/** Messages were missed while the connection was down. */
	onReconnect(): void;
}

interface Channel {
	/** False if it may not have gone out, in which case `onReconnect` follows. */
	send(payload: string): Promise<boolean>;
	close(): Promise<void>;
}

/** LISTEN and NOTIFY, on one connection that comes back by itself. */
export async function openChannel(
	url: string,
	name: string,
	log: Log,
	listener: ChannelListener,
): Promise<Channel> {
	let current: pg.Client | undefined;
	let retry: NodeJS.Timeout | undefined;
	let isClosed = false;

	function lose(client: pg.Client, error: unknown): void {
		if (client !== current) return;
		current = undefined;
		log.failure('The connection for live signals', error);
		void client.end();
		reconnectSoon();
	}

	function reconnectSoon(): void {
		if (isClosed) return;
		retry = setTimeout(() => connect().then(listener.onReconnect, reconnectSoon), RETRY_MS);
	}

	async function connect(): Promise<void> {
		const client = new pg.Client({
			connectionString: url,
			application_name: name,
			connectionTimeoutMillis: TIMEOUT_MS,
			query_timeout: TIMEOUT_MS,
		});
		client.on('error', (error) => lose(client, error));
		client.on('notification', ({ payload = '' }) => {
			try {
				listener.onMessage(payload);
			} catch (error) {
				log.failure('Reading a live signal', error);
			}
		});
		try {
			await client.connect();
			await client.query(`listen ${client.escapeIdentifier(name)}`);
		} catch (error) {
			void client.end();
			throw error;
		}
		if (isClosed) await client.end();
		else current = client;
	}

	async function attempt(statement: string, values: string[] = []): Promise<boolean> {
		const client = current;
		if (!client) return false;
		try {
			await client.query(statement, values);
			return true;
		} catch (error) {
			lose(client, error);
			return false;
		}
	}

	await connect();
	// A connection that only listens would never notice that the other end has vanished.
	const heartbeat = setInterval(() => attempt('select 1'), HEARTBEAT_MS);
	return {
		send: (payload) => attempt('select pg_notify($1, $2)', [name, payload]),
		async close() {
			isClosed = true;
			clearInterval(heartbeat);
			clearTimeout(retry);
			await current?.end();
		},
	};
}
