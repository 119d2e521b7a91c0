import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { openLetters } from '@/components/letters/letter-links';
import { Row } from '@/components/ui/rows';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectNewLetters } from '@/store/letters/letter-selectors';
import { selectPlanChanges } from '@/store/letters/plan-changes';

/** It does not count what waits: the partner may be looking at the screen. */
export function LettersRow(): ReactNode {
	const hasNew = useAppSelector(selectNewLetters).length > 0;
	const hasChanges = useAppSelector(selectPlanChanges).size > 0;
	const news = hasNew ? 'An envelope to open' : hasChanges && 'A date has changed. Take a look';
	return (
		<Row
			icon={Mail}
			title="Letters"
			detail={news || 'Write one for a day to come'}
			onPress={openLetters}
		/>
	);
}
