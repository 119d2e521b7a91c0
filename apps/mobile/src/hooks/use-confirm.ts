import { createContext } from 'react';

import { useProvided } from '@/hooks/use-provided';

export interface Confirmation {
	readonly title: string;
	readonly message?: string;
	readonly confirmLabel: string;
	readonly cancelLabel?: string;
	readonly isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a dialog. Dismissing it in any way answers false. */
export function useConfirm(): Confirm {
	return useProvided(ConfirmContext);
}
