import type { LocalReminder, Notifier } from '@/services/notifier/notifier';

export interface RecordingNotifier extends Notifier {
	readonly recorded: { registrations: number; reminders: readonly LocalReminder[] };
}

/** For wherever nothing can ring: it remembers what it was asked to do. */
export function createRecordingNotifier(): RecordingNotifier {
	const recorded: RecordingNotifier['recorded'] = { registrations: 0, reminders: [] };
	return {
		recorded,
		getPermission: async () => 'unavailable',
		askPermission: async () => 'unavailable',
		async register() {
			recorded.registrations += 1;
			return null;
		},
		scheduleLocal: async (reminders) => void (recorded.reminders = reminders),
		listen: async () => () => undefined,
		forget: async () => void (recorded.reminders = []),
	};
}
