import { excerptOf, LIMITS } from '@journal/core';
import { type ReactNode, useMemo } from 'react';
import { Text as Span } from 'react-native';

import { matchingPart } from '@/utils/matching-part';

interface Props {
	readonly text: string;
	readonly query: string;
}

/** Goes inside a Text: the part that a search matched, marked, or else the text's start. */
export function MarkedText({ text, query }: Props): ReactNode {
	const stretches = useMemo(() => query.trim() && matchingPart(text, query), [text, query]);
	if (!stretches) return excerptOf(text, LIMITS.excerpt);
	return stretches.map((stretch, index) =>
		stretch.isMatch ? (
			<Span
				key={index}
				testID="match"
				className="bg-border font-writing text-foreground underline"
			>
				{stretch.text}
			</Span>
		) : (
			stretch.text
		),
	);
}
