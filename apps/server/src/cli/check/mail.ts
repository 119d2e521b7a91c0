import { smtpMailer } from '../../adapters/mailer';
import type { Config } from '../../config';
import { errorCodeOf } from '../../log';

import { mend, note, ok, type Finding } from './finding';

function adviceFor(error: unknown, host: string): string {
	const cause = `${errorCodeOf(error)} ${String(error)}`;
	if (cause.startsWith('EAUTH'))
		return `${host} refused the name or password in SMTP_URL. Many providers want an app password.`;
	if (/certificate/i.test(cause))
		return `The certificate of ${host} is not trusted. Give SMTP_URL the host name that is on it.`;
	if (/^ETLS|SSL/.test(cause))
		return `${host} does not encrypt that way. Use smtps:// with port 465, or smtp:// with 587.`;
	return `${host} did not answer (${errorCodeOf(error)}). Check the host and port in SMTP_URL, and that no firewall blocks them.`;
}

async function checkConnection(smtpUrl: string, from: string): Promise<Finding[]> {
	const { host, protocol, password, searchParams } = new URL(smtpUrl);
	if (password && protocol === 'smtp:' && searchParams.get('requireTLS') === 'false')
		return [
			mend('Take requireTLS=false out of SMTP_URL, or its password may travel unencrypted.'),
		];
	try {
		await smtpMailer(smtpUrl, from).checkConnection();
	} catch (error) {
		return [mend(adviceFor(error, host))];
	}
	const accepted = ok(`${host} lets this server in.`);
	if (!/@localhost\b/.test(from)) return [accepted];
	return [accepted, mend('Set MAIL_FROM to an address that this account may send from.')];
}

export async function checkMail(config: Config): Promise<Finding[]> {
	const { SMTP_URL, MAIL_FROM, ALLOWED_EMAILS } = config;
	const connection = SMTP_URL
		? await checkConnection(SMTP_URL, MAIL_FROM)
		: [note('Sign-in codes are printed in the server’s log. Set SMTP_URL to mail them.')];
	const audience = ALLOWED_EMAILS
		? ok(`Codes go only to ${ALLOWED_EMAILS.join(', ')}.`)
		: note('Anyone can make an account. Set ALLOWED_EMAILS to keep it to the two of you.');
	return [...connection, audience];
}
