import { z } from 'zod';

const MOST_CAUSES = 5;
const MOST_FRAMES = 8;
const MOST_ISSUES = 5;
/** The end of a line of a stack trace: "file:12:34", with or without a bracket. */
const FRAME = /:\d+:\d+\)?$/;

const word = z.string().regex(/^\w{1,60}$/);
const factsSchema = z.object({
	name: word.optional().catch(undefined),
	code: word.optional().catch(undefined),
	status: z.number().positive().optional().catch(undefined),
	cause: z.unknown().optional(),
});

function framesOf({ stack = '', message }: Error): string[] {
	// V8 and Hermes begin the trace with the message, whose own lines can look like frames.
	const start = stack.indexOf(message);
	return (start < 0 ? stack : stack.slice(start + message.length))
		.split('\n')
		.filter((line) => FRAME.test(line))
		.slice(0, MOST_FRAMES)
		.map((line) => `\n    ${line.trim()}`);
}

function issuesOf({ issues }: z.ZodError): string[] {
	return issues.slice(0, MOST_ISSUES).map(({ code, path }) => {
		const steps = path.map((step) => word.safeParse(String(step)).data ?? '*');
		return `(${code} at ${steps.join('.') || 'the top'})`;
	});
}

/**
 * An error and its causes, fit for a log: their kinds, their codes and where they were thrown.
 * Messages and all other fields are left out, because a parser's message quotes its input and a
 * failed request holds its body and token.
 */
export function describeError(error: unknown, depth = 1): string {
	const facts = factsSchema.safeParse(error).data;
	if (!facts) return typeof error;
	const { name, code, status, cause } = facts;
	const issues = error instanceof z.ZodError ? issuesOf(error) : [];
	const frames = error instanceof Error ? framesOf(error) : [];
	const heading = [name, code, status, ...issues].filter(Boolean).join(' ') || 'object';
	const hasCause = cause !== undefined && depth < MOST_CAUSES;
	return (
		heading +
		frames.join('') +
		(hasCause ? `\n  caused by ${describeError(cause, depth + 1)}` : '')
	);
}
