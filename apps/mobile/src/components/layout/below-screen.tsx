import { type ReactNode, useDeferredValue } from 'react';

/** The part of a page that lies beyond the screen when it opens. It is drawn after the rest. */
export function BelowScreen({ children }: { readonly children: ReactNode }): ReactNode {
	return useDeferredValue(true, false) ? children : null;
}
