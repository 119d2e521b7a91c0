import { createContext } from 'react';

import { useProvided } from '@/hooks/use-provided';

type Toast = (message: string) => void;

export const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
	return useProvided(ToastContext);
}
