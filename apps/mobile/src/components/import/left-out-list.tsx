import { LIMITS } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LeftOutKind, Tally } from '@/store/import/tally';
import { namedLine } from '@/utils/import-labels';
import { counted } from '@/utils/wording';

const NAMES_AT_FIRST = 3;

type Wording = readonly [one: string, many: string, why: string];

const NOT_HELD = 'This journal holds words and photos.';

/** In the order shown. */
const WORDINGS: Record<Exclude<LeftOutKind, 'zone'>, Wording> = {
	locked: ['locked private entry', 'locked private entries', 'Their recovery code opens them.'],
	file: ['file', 'files', 'Damaged, or not a journal.'],
	unreadable: ['entry that can’t be read', 'entries that can’t be read', ''],
	extra: [
		'photo beyond the limit',
		'photos beyond the limit',
		`An entry holds ${LIMITS.freePhotos}, or ${LIMITS.premiumPhotos} with Premium.`,
	],
	heic: ['HEIC photo', 'HEIC photos', 'This browser can’t read HEIC. The phone app can.'],
	photo: [
		'photo that can’t be read',
		'photos that can’t be read',
		`Missing from the file, damaged or over ${LIMITS.photoBytes / 2 ** 20}\u00a0MB.`,
	],
	video: ['video', 'videos', NOT_HELD],
	audio: ['recording', 'recordings', NOT_HELD],
	pdf: ['PDF', 'PDFs', NOT_HELD],
	empty: ['empty entry', 'empty entries', 'No words, and no photo that can come in.'],
	partner: ['entry by a partner', 'entries by a partner', 'Each of you brings your own.'],
	section: ['other part of the export', 'other parts of the export', ''],
};

interface LineProps {
	readonly wording: Wording;
	readonly of: Tally[string];
}

function Line({ wording: [one, many, why], of: { count, named } }: LineProps): ReactNode {
	const [isWhole, setIsWhole] = useState(false);
	const shown = isWhole ? named : named.slice(0, NAMES_AT_FIRST);
	const more = named.length > 0 ? count - shown.length : 0;
	const lines = [why, ...shown.map(namedLine)].filter(Boolean);
	return (
		<View className="gap-0.5">
			<Text variant="label">{counted(count, one, many)}</Text>
			<Text variant="caption">{lines.join('\n')}</Text>
			{more > 0 && isWhole && (
				<Text variant="caption">And {more.toLocaleString('en')} more</Text>
			)}
			{more > 0 && !isWhole && (
				<Touchable onPress={() => setIsWhole(true)} className="min-h-11 justify-center">
					<Text variant="label" className="text-[14px] underline">
						Show more
					</Text>
				</Touchable>
			)}
		</View>
	);
}

export function hasLeftOut(tally: Tally): boolean {
	return Object.keys(WORDINGS).some((kind) => kind in tally);
}

/** What does not come in, and why. */
export function LeftOutList({ tally }: { readonly tally: Tally }): ReactNode {
	return (
		<View className="gap-3">
			{Object.entries(WORDINGS).map(([kind, wording]) => {
				const ofKind = tally[kind];
				return ofKind && <Line key={kind} wording={wording} of={ofKind} />;
			})}
		</View>
	);
}
