import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectHasRefusedWrite } from '@/store/review/refused';

interface Props {
	readonly item: string;
	/** A refused write that the page already shows. */
	readonly exceptId?: string;
}

/** On an item's own page: what it shows lacks a change that is under "Couldn't send". */
export function UnsentNotice({ item, exceptId }: Props): ReactNode {
	const router = useRouter();
	const isRefused = useAppSelector((state) => selectHasRefusedWrite(state, item, exceptId));
	if (!isRefused) return null;
	const review = (): void => router.push({ pathname: '/unsent', params: { item } });
	return (
		<Banner
			icon={CircleAlert}
			message="A change you made here isn’t saved yet."
			action={{ label: 'Review', onPress: review }}
		/>
	);
}
