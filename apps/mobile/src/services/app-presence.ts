import { AppState, Platform } from 'react-native';

const LONGEST_DIALOG_MS = 120_000;

let openDialogs = 0;

/** Marks the time that the system's own prompt or picker is up, at the app's request. */
export async function duringSystemDialog<Result>(show: () => Promise<Result>): Promise<Result> {
	openDialogs += 1;
	try {
		return await show();
	} finally {
		openDialogs -= 1;
	}
}

export function isSystemDialogOpen(): boolean {
	return openDialogs > 0;
}

/**
 * Calls back when the person has left the app. On iOS a system dialog only makes the app
 * inactive. Android runs it as another activity and reports "background", as it does for the home
 * button, so there a dialog counts as leaving only when it took too long to be just that.
 */
export function onLeavingApp(listener: () => void): () => void {
	let behindDialogSince: number | null = null;
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'background') {
			if (Platform.OS !== 'ios' && isSystemDialogOpen()) behindDialogSince = Date.now();
			else listener();
		} else if (behindDialogSince !== null) {
			if (Date.now() - behindDialogSince > LONGEST_DIALOG_MS) listener();
			behindDialogSince = null;
		}
	});
	return () => subscription.remove();
}
