import type { DeviceServices } from '@/services/device-services';
import type { Keys } from '@/store/engine/keys';
import type { RootState } from '@/store/store';

import type { UncheckedCall } from './call';
import type { Records } from './records';

/** What the parts of one signed-in account share. Once it closes, none of it reaches the next. */
export interface AccountContext {
	readonly services: DeviceServices;
	readonly userId: string;
	readonly records: Records;
	readonly keys: Keys;
	readonly call: UncheckedCall;
	/** Does nothing once the account has closed. */
	readonly dispatch: (action: { readonly type: string }) => void;
	readonly getState: () => RootState;
	readonly isOpen: () => boolean;
	readonly reportStorageFailure: (cause?: unknown) => void;
}
