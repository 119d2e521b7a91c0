import { type Context, useContext } from 'react';

/** Reads a context that the root layout always provides. */
export function useProvided<Value>(context: Context<Value | null>): Value {
	const value = useContext(context);
	if (value === null) throw new Error('This component is outside the root layout’s providers.');
	return value;
}
