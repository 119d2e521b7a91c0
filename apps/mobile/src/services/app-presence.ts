import { AppState } from 'react-native';

const dialogListeners = new Set<(isOpen: boolean) => void>();
let openDialogs = 0;

export function isSystemDialogOpen(): boolean {
	return openDialogs > 0;
}

function countDialogs(change: 1 | -1): void {
	openDialogs += change;
	dialogListeners.forEach((listener) => listener(isSystemDialogOpen()));
}

/** Marks the time that the system's own prompt or picker is up, at the app's request. */
export async function duringSystemDialog<Result>(show: () => Promise<Result>): Promise<Result> {
	countDialogs(1);
	try {
		return await show();
	} finally {
		countDialogs(-1);
	}
}

/** Calls back whenever one opens or closes. */
export function onSystemDialog(listener: (isOpen: boolean) => void): () => void {
	dialogListeners.add(listener);
	return () => void dialogListeners.delete(listener);
}

/**
 * Calls back when the app goes to the background. On Android that includes opening the photo
 * picker: the app is told nothing more if Home is pressed there, so the picker counts as leaving.
 */
export function onLeavingApp(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'background') listener();
	});
	return () => subscription.remove();
}
