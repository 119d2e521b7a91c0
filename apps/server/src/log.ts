export interface Log {
	info(message: string): void;
	failure(what: string, error: unknown): void;
}

export function errorCodeOf(error: unknown): string {
	return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Leaves out the error's message: drivers and parsers quote the values that they choke on. */
function describe(error: unknown): string {
	if (!(error instanceof Error)) return 'unknown error';
	const trace = error.stack?.replace(error.message, '') ?? '';
	const frames = trace.split('\n').filter((line) => /^\s+at /.test(line));
	return [`${error.name} ${errorCodeOf(error)}`.trim(), ...frames].join('\n');
}

export function createLog(write: (line: string) => void): Log {
	return {
		info: write,
		failure: (what, error) => write(`${what} failed: ${describe(error)}`),
	};
}
