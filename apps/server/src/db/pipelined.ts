/**
 * Waits for steps of one transaction that were started together. On PostgreSQL their first
 * statements share a round trip, and run in the order of the list. Unlike `Promise.all`, a failure
 * waits for the other steps, so that none of them runs on after the rollback.
 */
export async function pipelined<const Steps extends readonly unknown[]>(
	steps: Steps,
): Promise<{ -readonly [At in keyof Steps]: Awaited<Steps[At]> }> {
	await Promise.allSettled(steps);
	return Promise.all(steps);
}
