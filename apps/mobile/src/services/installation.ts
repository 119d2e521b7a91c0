import type { Cancel } from './device-services';

/** The app as a browser keeps it. A phone's own build needs none of this. */
export interface Installation {
	/** The phone whose browser this is, unless the app was opened from its Home Screen. */
	readonly addableOn: 'ios' | 'android' | null;
	/** Over plain HTTP a browser offers no offline start, notices or lock. */
	readonly isPlainHttp: boolean;
	hasUpdate(): boolean;
	watchUpdate(listener: () => void): Cancel;
	restart(): Promise<void>;
	/** Whether this browser held a journal when the app last ran, and none has been opened since. */
	heldJournal(): boolean;
	/** While it holds one, the browser is asked not to clear its storage. */
	setHoldsJournal(holds: boolean): void;
}

export const installation: Installation = {
	addableOn: null,
	isPlainHttp: false,
	hasUpdate: () => false,
	watchUpdate: () => () => undefined,
	restart: async () => undefined,
	heldJournal: () => false,
	setHoldsJournal: () => undefined,
};
