/** A browser gives a page no say over its snapshots. */
export function guardSwitcher(): Promise<void> {
	return Promise.resolve();
}
