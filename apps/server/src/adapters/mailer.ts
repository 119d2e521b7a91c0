import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import type { Log } from '../log';

export interface Mailer {
	sendSignInCode(email: string, code: string): Promise<void>;
	/** Signs in to the mail server, if there is one, and sends nothing. */
	checkConnection?(): Promise<void>;
}

// The app gives up on a call after 15 seconds, and should hear of a dead mail server before that.
const SMTP_TIMEOUT_MS = 6000;

export function smtpMailer(url: string, from: string): Required<Mailer> {
	const { password, searchParams } = new URL(url);
	const transport = createTransport({
		url,
		// Without this, the password goes unencrypted to any server that offers no STARTTLS.
		requireTLS: password !== '' && searchParams.get('requireTLS') !== 'false',
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS * 2,
	});
	return {
		async sendSignInCode(email, code) {
			await transport.sendMail({
				from,
				to: { name: '', address: email },
				subject: 'Your Couples Journal sign-in code',
				text: `Your sign-in code is ${code}\n\nIt works once, for ten minutes.\nIf you did not ask for it, you can ignore this mail.\n`,
			});
		},
		checkConnection: async () => void (await transport.verify()),
	};
}

export function createMailer(config: Config, log: Log): Mailer {
	if (config.SMTP_URL) return smtpMailer(config.SMTP_URL, config.MAIL_FROM);
	log.info('SMTP_URL is not set, so sign-in codes are printed here.');
	return {
		sendSignInCode: async (email, code) => log.info(`Sign-in code for ${email}: ${code}`),
	};
}
