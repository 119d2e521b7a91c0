import { resolve } from 'node:path';

import { z } from 'zod';

const settingsSchema = z.object({
	PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
	HOST: z.string().default('127.0.0.1'),
	DATA_DIR: z
		.string()
		.default('./data')
		.transform((folder) => resolve(folder)),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, 'use a postgres:// URL')
		.optional(),
	SMTP_URL: z
		.string()
		.regex(/^smtps?:\/\//, 'use an smtp:// or smtps:// URL')
		.optional(),
	MAIL_FROM: z.string().default('Couples Journal <journal@localhost>'),
	BILLING: z.enum(['stores', 'local']).default('stores'),
	REQUESTS_PER_MINUTE: z.coerce.number().int().min(0).default(1200),
	TRUST_PROXY: z.string().default('loopback'),
});

export type Env = Readonly<Record<string, string | undefined>>;
export type Config = z.infer<typeof settingsSchema>;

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

export function readConfig(env: Env): Config {
	return readSettings(settingsSchema, env);
}
