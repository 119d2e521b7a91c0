import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { hasSettings, readSettings, type Env } from '../config';

/** A setting that names a file, read at start-up so that a wrong one stops the server there. */
export function fileSetting<Value>(
	holding: string,
	parse: (content: Buffer) => Value,
): z.ZodType<Value> {
	const message = `give the path of ${holding}`;
	return z.string(message).transform((path, context) => {
		try {
			return parse(readFileSync(path));
		} catch {
			context.addIssue({ code: 'custom', message });
			return z.NEVER;
		}
	});
}

export const appleKeyFile = fileSetting('a .p8 key from Apple', (content) => {
	const key = createPrivateKey(content);
	z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
	return key;
});

export const appIdSetting = z.string().default('app.couplesjournal');

/** How long a call to Apple or Google may take. The app gives up on us after 15 seconds. */
export const timeoutSetting = z.coerce.number().int().min(1).default(10_000);

export function urlSetting(fallback: string): z.ZodType<string> {
	return z
		.url({ protocol: /^https?$/ })
		.default(fallback)
		.transform((url) => new URL(url).origin);
}

/** The settings of a service that is optional. Once one with its prefix is set, all are checked. */
export function readServiceSettings<Settings>(
	prefix: string,
	schema: z.ZodType<Settings>,
	env: Env,
): Settings | undefined {
	return hasSettings(env, prefix) ? readSettings(schema, env) : undefined;
}
