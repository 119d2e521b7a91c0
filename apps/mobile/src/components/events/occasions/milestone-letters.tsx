import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactNode } from 'react';

import { LetterCard } from '@/components/letters/letter-card';
import { writeLetter } from '@/components/letters/letter-links';
import { Row, RowGroup } from '@/components/ui/rows';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleLetters } from '@/store/letters/letter-selectors';

interface Props {
	readonly day: string;
	readonly canWrite: boolean;
}

/** A milestone has no event of its own, so its letters are those of its day. */
export function MilestoneLetters({ day, canWrite }: Props): ReactNode {
	const letters = useAppSelector(selectCircleLetters).filter(({ opensOn }) => opensOn === day);
	return (
		<>
			{letters.map((letter) => (
				<LetterCard key={letter.id} letter={letter} />
			))}
			{canWrite && letters.every(({ openedAt }) => openedAt) && (
				<RowGroup>
					<Row
						icon={MailPlus}
						title="Write a letter"
						detail="It opens that morning"
						onPress={() => writeLetter({ day })}
					/>
				</RowGroup>
			)}
		</>
	);
}
