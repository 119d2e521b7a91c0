import { isIP } from 'node:net';
import { resolve } from 'node:path';

import { emailField } from '@journal/core';
import { z } from 'zod';

const PORT_MESSAGE = 'use a number from 0 to 65535';

function isProxyRange(range: string): boolean {
	const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
	const isAddress = isIP(address) > 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
	return isAddress || ['loopback', 'linklocal', 'uniquelocal'].includes(range);
}

const MEGABYTES_MESSAGE = 'use a number of megabytes above 0';
const megabytes = z.coerce.number(MEGABYTES_MESSAGE).positive(MEGABYTES_MESSAGE);

const emailList = z.string().transform((list, context) => {
	const given = list.split(',').flatMap((address) => address.trim() || []);
	if (given.length === 0) context.addIssue('list email addresses, separated by commas');
	return given.flatMap((address) => {
		const { data } = emailField.safeParse(address);
		if (!data)
			context.addIssue(`"${address}" is not one email address. Separate them by commas`);
		return data ?? [];
	});
});

const settingsSchema = z.object({
	PORT: z.coerce
		.number(PORT_MESSAGE)
		.int(PORT_MESSAGE)
		.min(0, PORT_MESSAGE)
		.max(65_535, PORT_MESSAGE)
		.default(3000),
	HOST: z.string().default('127.0.0.1'),
	DATA_DIR: z
		.string()
		.default('./data')
		.transform((folder) => resolve(folder)),
	BACKUP_DIR: z
		.string()
		.transform((folder) => resolve(folder))
		.optional(),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, 'use a postgres:// URL')
		.optional(),
	SMTP_URL: z
		.string()
		.regex(/^smtps?:\/\//, 'use an smtp:// or smtps:// URL')
		.refine(
			(url) => URL.canParse(url) && !/[/?#].*@/.test(url.replace(/^\w+:\/\/|\?\w+=.*/g, '')),
			'write it as smtp://name:password@host:port, with any / ? or # in the password percent-encoded',
		)
		.optional(),
	MAIL_FROM: z.string().default('Couples Journal <journal@localhost>'),
	ALLOWED_EMAILS: emailList.optional(),
	PRIVACY_CONTACT: emailField.optional(),
	REVIEW_CODE: z
		.string()
		.regex(/^\d{12}$/, 'use 12 random digits')
		.optional(),
	BILLING: z.enum(['stores', 'local']).optional(),
	REQUESTS_PER_MINUTE: z.coerce.number().int().min(0).default(6000),
	TEXT_MB_PER_ACCOUNT: megabytes.default(250),
	PHOTO_MB_PER_ACCOUNT: megabytes.default(20_000),
	TRUST_PROXY: z
		.string()
		.default('loopback')
		.transform((list) => (list === 'none' ? [] : list.split(',').map((range) => range.trim())))
		.refine(
			(ranges) => ranges.every(isProxyRange),
			'list the proxies’ addresses or ranges, such as 10.0.0.0/8, or say loopback, uniquelocal or none',
		),
});

export type Env = Readonly<Record<string, string | undefined>>;
export type Config = z.infer<typeof settingsSchema> & { readonly BILLING: 'stores' | 'local' };

/** Something that the operator has to put right, with a message that says what. */
export class SettingError extends Error {}

/** Reads a group of settings. An empty variable counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Env): Settings {
	const given = Object.entries(env).flatMap(([name, value]) =>
		value?.trim() ? [[name, value.trim()]] : [],
	);
	const parsed = schema.safeParse(Object.fromEntries(given));
	if (parsed.success) return parsed.data;
	const problems = parsed.error.issues.map(
		(issue) => `${issue.path.join('.')}: ${issue.message}`,
	);
	throw new SettingError(`Check these settings:\n${problems.join('\n')}`);
}

/** A variable that is already set outranks the file. */
export function loadSettingsFile(file: string): void {
	try {
		process.loadEnvFile(file);
	} catch {
		throw new SettingError(`--settings: ${file} is not a file that this user may read.`);
	}
}

export function hasSettings(env: Env, prefix: string): boolean {
	return Object.keys(env).some((name) => name.startsWith(prefix) && env[name]?.trim());
}

export function readConfig(env: Env): Config {
	const settings = readSettings(settingsSchema, env);
	const hasStore = hasSettings(env, 'APP_STORE_') || hasSettings(env, 'PLAY_');
	return { ...settings, BILLING: settings.BILLING ?? (hasStore ? 'stores' : 'local') };
}
