import { useEffect, useState } from 'react';

/** A value once it has stopped changing for a moment, such as a search while it is typed. */
export function useSettled<Value>(value: Value, delayMs: number): Value {
	const [settled, setSettled] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(value), delayMs);
		return () => clearTimeout(timer);
	}, [value, delayMs]);
	return settled;
}
