/**
 * The next suggestion in a circle's own order of the library: the first after `previous` among
 * those asked least often. So nothing repeats until everything has been asked, and a suggestion
 * that nobody took up waits for a whole round.
 */
export function nextPrompt<Item extends { readonly id: string }>(
	order: readonly Item[],
	previous: string | undefined,
	timesAsked: ReadonlyMap<string, number>,
): Item | undefined {
	const times = ({ id }: Item): number => timesAsked.get(id) ?? 0;
	const fewest = Math.min(...order.map(times));
	const start = order.findIndex(({ id }) => id === previous) + 1;
	return [...order.slice(start), ...order.slice(0, start)].find((item) => times(item) === fewest);
}
