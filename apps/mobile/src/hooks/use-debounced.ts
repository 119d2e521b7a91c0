import { useEffect, useState } from 'react';

/** A value once it has stopped changing for a moment, such as a search while it is typed. */
export function useDebounced<Value>(value: Value, delayMs: number): Value {
	const [debounced, setDebounced] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setDebounced(value), delayMs);
		return () => clearTimeout(timer);
	}, [value, delayMs]);
	return debounced;
}
