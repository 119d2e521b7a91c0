import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface Mailbox {
	readonly url: string;
	readonly port: number;
	/** The code in the latest mail to this address. */
	codeFor(email: string): string;
	close(): Promise<void>;
}

interface MailboxOptions {
	readonly port?: number;
	/** In place of the defaults, which need neither TLS nor a password. */
	readonly smtp?: SMTPServerOptions;
	onCode?(email: string, code: string): void;
}

/** A real SMTP server on loopback, which keeps the sign-in codes that it is sent. */
export async function startMailbox(options: MailboxOptions = {}): Promise<Mailbox> {
	const codes = new Map<string, string>();
	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		...options.smtp,
		onData(stream, { envelope }, done) {
			text(stream).then((mail) => {
				const code =
					/\b(\d{6}){1,2}\b/.exec(mail.slice(mail.indexOf('\r\n\r\n')))?.[0] ?? '';
				for (const { address } of envelope.rcptTo) {
					codes.set(address, code);
					options.onCode?.(address, code);
				}
				done();
			}, done);
		},
	});
	// A sender that is killed resets its connection.
	smtp.on('error', () => undefined);
	await once(smtp.listen(options.port ?? 0, '127.0.0.1'), 'listening');
	const { port } = smtp.server.address() as AddressInfo;
	return {
		url: `smtp://127.0.0.1:${port}`,
		port,
		codeFor(email) {
			const code = codes.get(email.trim().toLowerCase());
			if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
			return code;
		},
		close: () => new Promise((resolve) => smtp.close(resolve)),
	};
}
