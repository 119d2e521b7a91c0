import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/hooks/use-runtime';
import type { Runtime } from '@/store/runtime';

interface Props {
	readonly runtime: Runtime;
	readonly children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: Props): ReactElement {
	return (
		<RuntimeContext value={runtime}>
			<Provider store={runtime.store}>{children}</Provider>
		</RuntimeContext>
	);
}
