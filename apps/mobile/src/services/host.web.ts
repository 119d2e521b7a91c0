import type { Cancel } from './device-services';

export const defaultServer: string = window.location.origin;

function listen<Name extends keyof WindowEventMap>(
	names: readonly Name[],
	listener: (event: WindowEventMap[Name]) => void,
): Cancel {
	names.forEach((name) => window.addEventListener(name, listener));
	return () => names.forEach((name) => window.removeEventListener(name, listener));
}

export function watchOtherTabs(listener: (key: string) => void): Cancel {
	return listen(['storage'], ({ key }) => key !== null && listener(key));
}

export function watchNetwork(listener: (isConnected: boolean) => void): Cancel {
	return listen(['online', 'offline'], ({ type }) => listener(type === 'online'));
}

export function watchForeground(listener: (isInFront: boolean) => void): Cancel {
	const report = (): void => listener(document.visibilityState === 'visible');
	document.addEventListener('visibilitychange', report);
	const stop = listen(['pagehide'], () => listener(false));
	return () => {
		document.removeEventListener('visibilitychange', report);
		stop();
	};
}
