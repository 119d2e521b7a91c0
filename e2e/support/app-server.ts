import type { ServerOptions } from '@journal/server/server';
import { startMailbox, type Mailbox } from '@journal/server/test/mailbox';
import { startTestServer, type TestServer } from '@journal/server/test/test-server';

import { WEB_FOLDER } from '../../scripts/lib/web-build.js';

export interface AppServer extends TestServer {
	readonly url: string;
	readonly mailbox: Mailbox;
}

/** The real server with the browser build and real mail. Its clock runs, and can be moved. */
export async function startAppServer(
	env: Record<string, string>,
	options?: Partial<ServerOptions>,
): Promise<AppServer> {
	let offset = 0;
	const mailbox = await startMailbox({ onCode: (email, code) => server.codes.set(email, code) });
	const server = await startTestServer({
		env: { SMTP_URL: mailbox.url, ...env },
		mailer: undefined,
		clock: () => new Date(Date.now() + offset),
		webFolder: WEB_FOLDER,
		...options,
	});
	return {
		...server,
		mailbox,
		url: await server.listen(),
		setTime: (instant) => void (offset = new Date(instant).getTime() - Date.now()),
		advance: (ms) => void (offset += ms),
		async close() {
			await server.close();
			await mailbox.close();
		},
	};
}
