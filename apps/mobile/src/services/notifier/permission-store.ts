import { notifier } from '@/services/notifier';
import type { NoticePermission } from '@/services/notifier/notifier';

const listeners = new Set<() => void>();
let known: NoticePermission | null = null;

async function learn(answer: Promise<NoticePermission>): Promise<void> {
	known = await answer.catch(() => 'unavailable' as const);
	listeners.forEach((listener) => listener());
}

/** The system's last answer, shared by every screen. Null until it has given one. */
export const permissionStore = {
	get: (): NoticePermission | null => known,
	subscribe(listener: () => void): () => void {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	},
	refresh: (): Promise<void> => learn(notifier.getPermission()),
	ask: (): Promise<void> => learn(notifier.askPermission()),
};
