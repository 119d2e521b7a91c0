export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks that it is given one after another. A failure reaches only its own caller. */
export function createTurns(): InTurn {
	let last: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = last.then(task);
		last = result.catch(() => undefined);
		return result;
	};
}

/** The calls that are made while a turn is awaited share that turn, and its result or failure. */
export function gatherInTurn<Item, Result>(
	inTurn: InTurn,
	task: (items: readonly Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
	let items: Item[] = [];
	let next: Promise<Result> | undefined;
	return (item) => {
		items.push(item);
		return (next ??= inTurn(() => {
			const gathered = items;
			[items, next] = [[], undefined];
			return task(gathered);
		}));
	};
}
