import type { ReactNode } from 'react';

export function PairGate({ children }: { readonly children: ReactNode }): ReactNode {
	return children;
}
