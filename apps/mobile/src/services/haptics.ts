import * as Haptics from 'expo-haptics';

// A phone without a vibrator refuses, and nothing depends on the buzz.
function play(feedback: Promise<void>): void {
	feedback.catch(() => undefined);
}

export const haptics = {
	/** A step of a slider or a wheel. */
	tick: (): void => play(Haptics.selectionAsync()),
	tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
	success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
