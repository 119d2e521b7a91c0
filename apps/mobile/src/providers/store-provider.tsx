import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { device } from '@/services/device';
import { watchForeground, watchNetwork } from '@/services/host';
import { createRuntime, type Runtime } from '@/store/runtime';

import { RuntimeProvider } from './runtime-provider';

interface Props {
	readonly children: ReactNode;
}

let deviceRuntime: Runtime | undefined;

// One for the life of the process: Android can remount the app without restarting its code.
function startOnce(): Runtime {
	if (!deviceRuntime) {
		deviceRuntime = createRuntime(device);
		void deviceRuntime.start();
	}
	return deviceRuntime;
}

export function StoreProvider({ children }: Props): ReactElement {
	const [runtime] = useState(startOnce);

	useEffect(() => watchNetwork(runtime.wake), [runtime]);
	useEffect(
		() => watchForeground((isInFront) => (isInFront ? runtime.wake() : void runtime.sleep())),
		[runtime],
	);

	return <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
}
