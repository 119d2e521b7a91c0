import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { openLetter } from '@/components/letters/letter-links';
import { TodayRow } from '@/components/timeline/today-row';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectNewLetters } from '@/store/letters/letter-selectors';
import { letterNoun } from '@/utils/letter-labels';
import { shortName } from '@/utils/names';
import { dotted } from '@/utils/wording';

export function NewLetterRow(): ReactNode {
	const { partner } = useCouple();
	const [first, ...others] = useAppSelector(selectNewLetters);
	if (!first || !partner) return null;
	return (
		<TodayRow icon={Mail} tone={partner.role} onPress={() => openLetter(first.id)}>
			{dotted(
				`A ${letterNoun(first)} from ${shortName(partner.name)}`,
				others.length > 0 && `${others.length} more`,
			)}
		</TodayRow>
	);
}
