import type { ChangeKind } from '@journal/core';

export interface Listener {
	readonly tokenHash: string;
	onChange(kinds: readonly ChangeKind[]): void;
	onSignOut(): void;
	onInterrupt?(): void;
}

export interface LiveHub {
	/** Returns the function that stops listening. */
	listen(userId: string, listener: Listener): () => void;
	/** This process's listeners of one token or, without `tokenHash`, all of the user's. */
	count(userId: string, tokenHash?: string): number;
	publish(userIds: readonly string[], kinds: readonly ChangeKind[]): void;
	/** Ends the sockets of one token or, without `tokenHash`, all of the user's. */
	signOut(userId: string, tokenHash?: string): void;
	/** Tells every listener that it may have missed changes or a sign-out. */
	interrupt(): void;
	close(): Promise<void>;
}

export function createLiveHub(): LiveHub {
	const listeners = new Map<string, Set<Listener>>();
	const listenersOf = (userId: string, tokenHash?: string): Listener[] =>
		[...(listeners.get(userId) ?? [])].filter(
			(listener) => tokenHash === undefined || listener.tokenHash === tokenHash,
		);
	return {
		count: (userId, tokenHash) => listenersOf(userId, tokenHash).length,
		listen(userId, listener) {
			const own = listeners.get(userId) ?? new Set();
			listeners.set(userId, own.add(listener));
			return () => {
				if (own.delete(listener) && own.size === 0) listeners.delete(userId);
			};
		},
		publish(userIds, kinds) {
			for (const userId of userIds) {
				listeners.get(userId)?.forEach((listener) => listener.onChange(kinds));
			}
		},
		signOut(userId, tokenHash) {
			for (const listener of listenersOf(userId, tokenHash)) listener.onSignOut();
		},
		interrupt() {
			for (const own of listeners.values()) own.forEach((one) => one.onInterrupt?.());
		},
		close: () => Promise.resolve(),
	};
}
