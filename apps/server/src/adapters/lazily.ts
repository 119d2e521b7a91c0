/** Makes a value on first use, so that a vendor's library loads only where it is needed. */
export function lazily<Value>(make: () => Promise<Value>): () => Promise<Value> {
	let made: Promise<Value> | undefined;
	return () => (made ??= make());
}
