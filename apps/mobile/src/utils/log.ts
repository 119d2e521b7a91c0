/* eslint-disable no-console -- This is the one place that writes to the console. */
import { describeError } from './describe-error';

function lineOf(scope: string, message: string, error: unknown): string {
	return `[${scope}] ${message}${error === undefined ? '' : `: ${describeError(error)}`}`;
}

/** The device's log. `message` is fixed wording: it never holds writing, an address or a token. */
export const log = {
	/** Something that happens in ordinary use, such as a lost connection. Development builds only. */
	warn(scope: string, message: string, error?: unknown): void {
		if (process.env.NODE_ENV === 'development') console.warn(lineOf(scope, message, error));
	},
	error(scope: string, message: string, error?: unknown): void {
		console.error(lineOf(scope, message, error));
	},
};
