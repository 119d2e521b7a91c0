import { AxiosError, AxiosHeaders } from 'axios';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { describeError } from './describe-error';

const SECRET = 'blue sock';

function thrownBy(task: () => unknown): unknown {
	try {
		return task();
	} catch (error) {
		return error;
	}
}

const request = { data: SECRET, headers: new AxiosHeaders({ Authorization: `Bearer ${SECRET}` }) };

test.each([
	['SyntaxError', thrownBy(() => JSON.parse(SECRET))],
	['unrecognized_keys', z.strictObject({}).safeParse({ [SECRET]: 1 }).error],
	[
		'invalid_type at notes.*',
		z.object({ notes: z.record(z.string(), z.number()) }).safeParse({ notes: { [SECRET]: '' } })
			.error,
	],
	['AxiosError ERR_NETWORK', new AxiosError(SECRET, 'ERR_NETWORK', request)],
	['describe-error.test.ts', new TypeError(`Bad line\n    at the ${SECRET} 10:30:00`)],
	['string', SECRET],
	['stale 409', { code: 'stale', status: 409, message: SECRET }],
])('an error is described by "%s", and never by its text', (fact, cause) => {
	const description = describeError({ code: 'app_fault', cause });
	expect(description).toMatch(/^app_fault\n {2}caused by /);
	expect(description).toContain(fact);
	expect(description).not.toMatch(/blue|sock/);
});

test('an error that is its own cause still has an end', () => {
	const error: { code: string; cause?: unknown } = { code: 'loop' };
	error.cause = error;
	expect(describeError(error).match(/loop/g)).toHaveLength(5);
});
